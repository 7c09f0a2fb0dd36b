import { type BillingSummary, getBillingAvailability, getMyBilling } from '@combat/contract';
import { type CheckoutStatus, ownsStoreItem, type ViewerAccess } from '@combat/domain';
import { useQuery } from '@tanstack/react-query';

import {
  StoreError,
  type StoreProduct,
  type SubscriptionPlan,
} from '../interfaces/billing-service';
import { useAppStore, useServices } from '../stores/app-context';
import { useApiQuery } from './api';
import { getErrorMessage, type QueryResult } from './results';

export type StoreItemStatus = 'available' | CheckoutStatus | 'owned';

/** What the viewer has paid for, by the server's last answer of the past 24 hours. */
export function useViewerAccess(): ViewerAccess {
  return useAppStore('billing', (state) => state.access);
}

export function useMyBilling(timing?: {
  staleTime?: number;
  refetchOnMount?: 'always';
  refetchInterval?: number;
}): QueryResult<BillingSummary> {
  return useApiQuery(getMyBilling, {}, { ...timing, isPersisted: true });
}

/** For a screen that shows or sells access: it asks the server whenever it opens or regains focus. */
export function useCurrentBilling(): QueryResult<BillingSummary> {
  return useMyBilling({ staleTime: 0, refetchOnMount: 'always' });
}

/** `eventId` names a pay-per-view, and null the subscription. */
export function useStoreItemStatus(eventId: string | null): StoreItemStatus {
  const isForItem = (checkout: { eventId: string | null }): boolean => checkout.eventId === eventId;
  const access = useViewerAccess();
  const unsentCheckout = useAppStore('billing', (state) => state.unsentCheckouts.find(isForItem));
  const reportedCheckout = useMyBilling().data?.checkouts.find(isForItem);

  if (ownsStoreItem(access, eventId)) return 'owned';
  const checkout = unsentCheckout ?? reportedCheckout;
  if (!checkout || checkout.status === 'open') return 'available';
  return checkout.status === 'awaiting_approval' ? checkout.status : 'confirming';
}

/** Why nothing can be bought; null when buying is possible, and until the server has answered. */
export function useBillingUnavailableMessage(): string | null {
  return useApiQuery(getBillingAvailability, {}).data?.unavailableMessage ?? null;
}

export function useSubscriptionPlans(): QueryResult<SubscriptionPlan[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['store-plans'], queryFn: () => billing.getPlans() });
}

export function usePpvProduct(productId: string): QueryResult<StoreProduct> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['store-product', productId],
    queryFn: () => billing.getPpvProduct(productId),
  });
}

export function getBillingErrorMessage(error: Error): string {
  return error instanceof StoreError ? error.message : getErrorMessage(error);
}

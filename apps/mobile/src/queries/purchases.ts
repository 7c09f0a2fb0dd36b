import { ApiError, checkPurchase, refreshMyBilling, reportCheckout } from '@combat/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { type PurchaseOutcome, StoreError, type StoreProduct } from '../interfaces/billing-service';
import { useAppContext } from '../stores/app-context';
import type { AppStores } from '../stores/app-stores';
import type { UnsentCheckout } from '../stores/billing-store';
import { useApiClient } from './api';
import { invalidateTags } from './query-client';
import type { MutationResult } from './results';

/** Asks the server, then opens the store's sheet. `eventId` is null for the subscription. */
export function usePurchase(eventId: string | null): MutationResult<StoreProduct, PurchaseOutcome> {
  const { services, stores } = useAppContext();
  const api = useApiClient();
  const refetchBilling = useRefetchBilling();
  return useMutation({
    async mutationFn(product: StoreProduct) {
      await api.call(checkPurchase, { body: { eventId } });
      const { saveCheckout, removeCheckout } = stores.billing.getState();
      const checkout: UnsentCheckout = { eventId, productId: product.id, status: 'open' };
      saveCheckout(checkout);
      try {
        const outcome = await services.billing.purchaseProduct(getUserId(stores), product);
        if (outcome === 'purchased') saveCheckout({ ...checkout, status: 'confirming' });
        else if (outcome === 'pending') saveCheckout({ ...checkout, status: 'awaiting_approval' });
        else removeCheckout(checkout);
        return outcome;
      } catch (error) {
        saveCheckout({ ...checkout, status: 'interrupted' });
        throw error;
      }
    },
    // A refusal usually means that the item was bought on another device.
    onError: () => void refetchBilling(),
  });
}

/** Reports a checkout to the server, and retries until the request succeeds. */
export function useSendCheckout(): MutationResult<UnsentCheckout, void> {
  const { services, stores } = useAppContext();
  const api = useApiClient();
  const refetchBilling = useRefetchBilling();

  /** False only when the store answers, and has no such purchase. */
  function isPossiblyPaid({ productId }: UnsentCheckout): Promise<boolean> {
    return services.billing.getEntitlements(getUserId(stores)).then(
      ({ productIds }) => productIds.includes(productId),
      () => true,
    );
  }

  return useMutation({
    async mutationFn(checkout: UnsentCheckout) {
      const { eventId, status } = checkout;
      if (status === 'interrupted' && !(await isPossiblyPaid(checkout))) return;
      // A sign-out between two attempts removes the checkout.
      if (!stores.billing.getState().unsentCheckouts.includes(checkout)) return;
      await api.call(reportCheckout, {
        body: { eventId, status: status === 'awaiting_approval' ? status : 'confirming' },
      });
      await refetchBilling();
    },
    networkMode: 'online',
    retry: (_failureCount, error) => !isPermanentError(error),
    onSettled: (_data, _error, checkout) => stores.billing.getState().removeCheckout(checkout),
  });
}

/** Resolves once the server has queued its rebuild; `isRefreshPending` is true until that ends. */
export function useRestorePurchases(): MutationResult<void, void> {
  const { services, stores } = useAppContext();
  const api = useApiClient();
  return useMutation({
    async mutationFn() {
      await services.billing.restorePurchases(getUserId(stores));
      await api.call(refreshMyBilling);
    },
    onSuccess: useRefetchBilling(),
  });
}

export function useOpenSubscriptionManagement(): MutationResult<void, void> {
  const { services, stores } = useAppContext();
  return useMutation({
    async mutationFn() {
      const { managementUrl } = await services.billing.getEntitlements(getUserId(stores));
      if (managementUrl === null) {
        throw new StoreError('Manage this subscription in the store where you bought it.');
      }
      await Linking.openURL(managementUrl);
    },
  });
}

function useRefetchBilling(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, ['my-billing']);
}

function getUserId(stores: AppStores): string {
  const { session } = stores.session.getState();
  if (!session) throw new ApiError(401, 'unauthenticated', 'Sign in to continue.');
  return session.userId;
}

function isPermanentError(error: Error): boolean {
  return error instanceof ApiError && error.status < 500 && error.status !== 429;
}

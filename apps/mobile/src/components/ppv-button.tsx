import type { EventSummary } from '@combat/contract';
import { joinDetails } from '@combat/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { usePpvProduct, useStoreItemStatus } from '../queries/billing';
import { useIsOnline } from '../queries/online-status';
import { Button, Notice } from '../ui';
import { CheckoutNotice } from './checkout-notice';

type PpvEvent = Pick<EventSummary, 'id' | 'status' | 'ppvProductId'>;

/** Offers an event's pay-per-view, or says that the fan has it. Empty for an event without one. */
export function PpvButton({ event }: { event: PpvEvent }): ReactNode {
  const status = useStoreItemStatus(event.id);
  if (event.ppvProductId === null) return null;
  if (status === 'owned') return <Notice tone="success" message="You own this pay-per-view." />;
  return (
    <>
      <CheckoutNotice status={status} />
      {status !== 'confirming' && <OfferButton event={event} productId={event.ppvProductId} />}
    </>
  );
}

function OfferButton({ event, productId }: { event: PpvEvent; productId: string }): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const product = usePpvProduct(productId).data;
  return (
    <Button
      label={joinDetails('Buy pay-per-view', product?.priceText)}
      disabled={!isOnline || event.status === 'cancelled'}
      onPress={() => router.push({ pathname: '/paywall', params: { eventId: event.id } })}
    />
  );
}

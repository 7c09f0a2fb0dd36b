import type { EventSummary } from '@combat/contract';
import { joinDetails } from '@combat/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { CheckoutNotice } from '../../components/checkout-notice';
import { usePpvProduct, useStoreItemStatus } from '../../queries/billing';
import { useIsOnline } from '../../queries/online-status';
import { Button, type ButtonProps, Notice } from '../../ui';

interface PpvButtonProps {
  event: Pick<EventSummary, 'id' | 'status' | 'ppvProductId'>;
  variant: ButtonProps['variant'];
}

/** Offers an event's pay-per-view, or says that the fan has it. Empty for an event without one. */
export function PpvButton({ event, variant }: PpvButtonProps): ReactNode {
  const status = useStoreItemStatus(event.id);
  if (event.ppvProductId === null) return null;
  if (status === 'owned') return <Notice tone="success" message="You own this pay-per-view." />;
  return (
    <>
      <CheckoutNotice status={status} />
      {status !== 'confirming' && (
        <OfferButton event={event} variant={variant} productId={event.ppvProductId} />
      )}
    </>
  );
}

function OfferButton({
  event,
  variant,
  productId,
}: PpvButtonProps & { productId: string }): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const product = usePpvProduct(productId).data;
  return (
    <Button
      variant={variant}
      label={joinDetails('Buy pay-per-view', product?.priceText)}
      disabled={!isOnline || event.status === 'cancelled'}
      onPress={() => router.push({ pathname: '/paywall', params: { eventId: event.id } })}
    />
  );
}

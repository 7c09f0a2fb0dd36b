import type { TicketOrder } from '@combat/contract';
import { SECOND_MS, TICKET_RESERVATION_MS, toEpochMs } from '@combat/domain';
import { type ReactNode, useEffect, useState } from 'react';

import { QueryView } from '../../components/query-view';
import { useNow } from '../../hooks/use-now';
import type { PaymentOutcome } from '../../interfaces/payment-service';
import { getErrorMessage } from '../../queries/results';
import {
  useCancelTicketOrder,
  useConfirmTicketOrder,
  useMyTicketOrders,
  useTicketPayment,
} from '../../queries/tickets';
import { useServices } from '../../stores/app-context';
import { AccessoryRow, Button, Card, Column, Content, Notice, Text, useIsStacked } from '../../ui';
import { usePriceFormatter } from './use-price-formatter';

const EXPIRY_POLL_INTERVAL_MS = 3 * SECOND_MS;

interface PaymentStepProps {
  order: TicketOrder;
  /** Called before the order is cancelled: with the cause, or null when the fan chose to. */
  onAbandon: (failureMessage: string | null) => void;
}

export function PaymentStep({ order, onAbandon }: PaymentStepProps): ReactNode {
  const { PaymentForm } = useServices().paymentService;
  const formatPrice = usePriceFormatter();
  const paymentQuery = useTicketPayment(order.id);
  const confirmation = useConfirmTicketOrder();
  const cancellation = useCancelTicketOrder();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const input = { params: { id: order.id } };
  const total = formatPrice(order.totalMinor, order.currency);

  function abandonOrder(failureMessage: string | null): void {
    onAbandon(failureMessage);
    cancellation.mutate(input);
  }

  function handleOutcome(outcome: PaymentOutcome): void {
    if (outcome.type === 'failed') return abandonOrder(outcome.message);
    setIsSubmitted(true);
    confirmation.mutate(input);
  }

  if (isSubmitted) {
    return (
      <Content width="narrow">
        <Notice
          message="Confirming your payment. You don’t need to pay again."
          action={{
            label: 'Check now',
            isLoading: confirmation.isPending,
            onPress: () => confirmation.mutate(input),
          }}
        />
      </Content>
    );
  }
  return (
    <>
      <Content width="narrow">
        <Card>
          <AccessoryRow accessory={<ReservationCountdown expiresAt={order.expiresAt} />}>
            <Text variant="name">
              {order.quantity} × {order.tier}
            </Text>
            <Text variant="caption" color="textSecondary">
              Total {total}
            </Text>
          </AccessoryRow>
        </Card>
      </Content>
      <QueryView query={paymentQuery} width="narrow" skeletonHeights={[180]}>
        {(payment) => (
          <Content width="narrow" pointerEvents={cancellation.isPending ? 'none' : 'auto'}>
            <PaymentForm payment={payment} payLabel={`Pay ${total}`} onOutcome={handleOutcome} />
          </Content>
        )}
      </QueryView>
      <Content width="narrow" gap="sm">
        {cancellation.error && (
          <Notice tone="error" message={getErrorMessage(cancellation.error)} />
        )}
        <Button
          variant="plain"
          label="Release these seats"
          isLoading={cancellation.isPending}
          onPress={() => abandonOrder(null)}
        />
      </Content>
    </>
  );
}

/** The server ends the reservation; at zero this only asks for the order's state. */
function ReservationCountdown({ expiresAt }: { expiresAt: string }): ReactNode {
  const { refetch } = useMyTicketOrders();
  const remainingMs = Math.min(
    TICKET_RESERVATION_MS,
    Math.max(0, toEpochMs(expiresAt) - useNow(SECOND_MS)),
  );
  const isStacked = useIsStacked();
  const hasExpired = remainingMs === 0;

  useEffect(() => {
    const timer = hasExpired
      ? setInterval(() => void refetch(), EXPIRY_POLL_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [hasExpired, refetch]);

  return (
    <Column role="timer" align={isStacked ? 'flex-start' : 'flex-end'}>
      <Text variant="label" color="textSecondary">
        Reserved for
      </Text>
      <Text variant="title" color="gold">
        {new Date(remainingMs).toISOString().slice(14, 19)}
      </Text>
    </Column>
  );
}

import type { FightEvent } from '@combat/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';

import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { useEvent } from '../../queries/events';
import { useIsOnline } from '../../queries/online-status';
import { useMyTicketOrders } from '../../queries/tickets';
import { Content, MessageView, Notice } from '../../ui';
import { PaymentStep } from './payment-step';
import { type SeatChoice, SeatStep } from './seat-step';
import { TicketBanner } from './ticket-banner';

const EXPIRY_MESSAGE = 'Your reservation has ended.';

export function CheckoutScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const eventQuery = useEvent(id);
  return (
    <Screen title="Tickets" width="narrow">
      <QueryView query={eventQuery} width="narrow">
        {(event) => (
          <ScreenScrollView>
            <Content width="narrow">
              <TicketBanner event={event} />
            </Content>
            <CheckoutSteps event={event} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

/** The step follows the server's pending order, so a restart or a second device resumes it. */
function CheckoutSteps({ event }: { event: FightEvent }): ReactNode {
  const isOnline = useIsOnline();
  const orders = useMyTicketOrders().data ?? [];
  const [choice, setChoice] = useState<SeatChoice>({ quantity: 1 });
  const [attempt, setAttempt] = useState<{ orderId: string; failureMessage: string | null }>();

  const pendingOrder = orders.find(
    (order) => order.eventId === event.id && order.status === 'pending',
  );
  if (pendingOrder && pendingOrder.id !== attempt?.orderId)
    setAttempt({ orderId: pendingOrder.id, failureMessage: EXPIRY_MESSAGE });

  const settledOrder = orders.find(
    (order) => order.id === attempt?.orderId && order.status !== 'pending',
  );
  if (settledOrder) return <Redirect href={`/tickets/${settledOrder.id}?isNew=true`} />;
  if (event.status === 'cancelled')
    return (
      <MessageView
        icon={Ban}
        title="Event cancelled"
        message="Tickets are no longer sold for this event."
      />
    );
  if (pendingOrder)
    return (
      <PaymentStep
        order={pendingOrder}
        onAbandon={(failureMessage) => setAttempt({ orderId: pendingOrder.id, failureMessage })}
      />
    );
  if (['live', 'completed'].includes(event.status) && !event.ticketsOnSale)
    return (
      <MessageView
        icon={Ban}
        title="No tickets on sale"
        message={event.status === 'live' ? 'This event has started.' : 'This event is over.'}
        action={{ label: 'See upcoming events', href: '/schedule' }}
      />
    );
  if (!isOnline)
    return <MessageView icon={WifiOff} title="No connection" message="Go online to buy tickets." />;
  return (
    <>
      {attempt?.failureMessage ? (
        <Content width="narrow">
          <Notice tone="error" message={`${attempt.failureMessage} The seats were released.`} />
        </Content>
      ) : null}
      <SeatStep
        eventId={event.id}
        choice={choice}
        onChange={setChoice}
        isRetry={Boolean(attempt?.failureMessage)}
      />
    </>
  );
}

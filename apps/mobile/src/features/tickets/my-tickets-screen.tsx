import type { TicketOrder } from '@combat/contract';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { QueryList } from '../../components/query-list';
import { Screen } from '../../components/screen';
import { SignInPrompt } from '../../components/sign-in-prompt';
import { useMyTicketOrders } from '../../queries/tickets';
import { useUserId } from '../../stores/app-context';
import { AccessoryRow, Badge, cardStyle, space, Text, Touchable } from '../../ui';
import { getOrderStatus } from './order-status';
import { TicketBanner } from './ticket-banner';

export function MyTicketsScreen(): ReactNode {
  const isSignedIn = useUserId() !== null;
  const ordersQuery = useMyTicketOrders();
  return (
    <Screen title="My tickets">
      {isSignedIn ? (
        <QueryList
          query={ordersQuery}
          getKey={(order) => order.id}
          renderItem={(order) => <OrderCard order={order} />}
          minColumnWidth={340}
          rowGap="md"
          skeletonHeights={[210, 210]}
          empty={{
            icon: Ticket,
            title: 'No tickets yet',
            message: 'Tickets you buy appear here, and open without a connection.',
            action: { label: 'See upcoming events', href: '/schedule' },
          }}
        />
      ) : (
        <SignInPrompt message="Sign in to see the tickets you have bought." />
      )}
    </Screen>
  );
}

function OrderCard({ order }: { order: TicketOrder }): ReactNode {
  return (
    <Touchable
      href={
        order.status === 'pending' ? `/events/${order.eventId}/tickets` : `/tickets/${order.id}`
      }
      style={[cardStyle, { padding: 0 }]}
    >
      <TicketBanner event={order.event} />
      <AccessoryRow accessory={<Badge {...getOrderStatus(order)} />} style={{ padding: space.lg }}>
        <Text variant="name">
          {order.quantity} × {order.tier}
        </Text>
        {order.status !== 'pending' && (
          <Text variant="caption" color="textSecondary">
            {order.code}
          </Text>
        )}
      </AccessoryRow>
    </Touchable>
  );
}

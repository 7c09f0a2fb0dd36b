import type { TicketOrder } from '@combat/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { SignInPrompt } from '../../components/sign-in-prompt';
import { useMyTicketOrders, useTicketOrder } from '../../queries/tickets';
import { useUserId } from '../../stores/app-context';
import {
  AccessoryRow,
  Badge,
  Button,
  Card,
  Content,
  Divider,
  Notice,
  radii,
  space,
  Text,
} from '../../ui';
import { getOrderStatus } from './order-status';
import { TicketBanner } from './ticket-banner';
import { usePriceFormatter } from './use-price-formatter';

export function TicketScreen(): ReactNode {
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  const isSignedIn = useUserId() !== null;
  // The list is saved on the device, so a ticket that was never opened still opens offline.
  const listedOrder = useMyTicketOrders().data?.find((order) => order.id === id);
  const orderQuery = useTicketOrder(id);
  return (
    <Screen title="Your tickets" width="narrow">
      {isSignedIn ? (
        <QueryView
          query={{ ...orderQuery, data: listedOrder ?? orderQuery.data }}
          width="narrow"
          skeletonHeights={[150, 380]}
        >
          {(order) => (
            <ScreenScrollView>
              <Content width="narrow" gap="md">
                {isNew !== undefined && order.status === 'paid' && (
                  <Notice tone="success" message="You’re going! We’re emailing you a copy." />
                )}
                <TicketBanner event={order.event} />
                <OrderCode order={order} />
                {isNew !== undefined && (
                  <Button variant="secondary" label="My tickets" href="/tickets" />
                )}
              </Content>
            </ScreenScrollView>
          )}
        </QueryView>
      ) : (
        <SignInPrompt message="Sign in to see these tickets." />
      )}
    </Screen>
  );
}

function OrderCode({ order }: { order: TicketOrder }): ReactNode {
  const formatPrice = usePriceFormatter();
  const status = getOrderStatus(order);
  return (
    <Card gap="md" style={{ padding: space.lg }}>
      <AccessoryRow accessory={<Badge {...status} />}>
        <Text variant="name">
          {order.quantity} × {order.tier} · {formatPrice(order.totalMinor, order.currency)}
        </Text>
      </AccessoryRow>
      <Divider />
      {status.isValid && (
        <View
          role="img"
          aria-label="QR code of the order"
          style={{ alignSelf: 'center', borderRadius: radii.md, overflow: 'hidden' }}
        >
          <QRCode value={order.code} size={220} quietZone={28} />
        </View>
      )}
      <View>
        <Text variant="label" color="textSecondary" align="center">
          Order code
        </Text>
        <Text
          selectable
          variant="title"
          color={status.isValid ? 'text' : 'textSecondary'}
          align="center"
        >
          {order.code}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {status.explanation}
      </Text>
    </Card>
  );
}

import type { TicketTier } from '@combat/contract';
import { hasPassed, MAX_TICKETS_PER_ORDER, SECOND_MS } from '@combat/domain';
import { randomUUID } from 'expo-crypto';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { QueryView } from '../../components/query-view';
import { useNow } from '../../hooks/use-now';
import { useRequireSession } from '../../hooks/use-require-session';
import { getErrorMessage } from '../../queries/results';
import { useMyTicketOrders, useReserveTickets, useTicketTiers } from '../../queries/tickets';
import {
  Button,
  Card,
  Column,
  Content,
  IconButton,
  MessageView,
  Notice,
  Row,
  Section,
  Text,
} from '../../ui';
import { TierOption } from './tier-option';
import { usePriceFormatter } from './use-price-formatter';

export interface SeatChoice {
  tierId?: string;
  quantity: number;
}

interface SeatStepProps {
  eventId: string;
  choice: SeatChoice;
  onChange: (choice: SeatChoice) => void;
  isRetry: boolean;
}

export function SeatStep(props: SeatStepProps): ReactNode {
  return (
    <QueryView query={useTicketTiers(props.eventId)} width="narrow">
      {(tiers) =>
        tiers.length > 0 ? (
          <SeatForm {...props} tiers={tiers} />
        ) : (
          <MessageView
            icon={Ticket}
            title="Not on sale yet"
            message="We can tell you the moment tickets are released."
            action={{ label: 'Set up alerts', href: '/alerts' }}
          />
        )
      }
    </QueryView>
  );
}

function SeatForm({
  tiers,
  choice,
  onChange,
  isRetry,
}: SeatStepProps & { tiers: TicketTier[] }): ReactNode {
  const nowMs = useNow(SECOND_MS);
  const formatPrice = usePriceFormatter();
  const reservation = useReserveTickets();
  const ordersQuery = useMyTicketOrders();

  const openTiers = tiers.filter(
    (tier) => tier.availableCount > 0 && hasPassed(tier.onSaleAt, nowMs),
  );
  const selectedTier = choice.tierId
    ? openTiers.find((tier) => tier.id === choice.tierId)
    : openTiers[0];
  const maxQuantity = Math.min(MAX_TICKETS_PER_ORDER, selectedTier?.availableCount ?? 1);
  const quantity = Math.min(choice.quantity, maxQuantity);

  const reserveSeats = useRequireSession((tierId: string) =>
    reservation.mutate(
      { headers: { 'idempotency-key': randomUUID() }, body: { tierId, quantity } },
      // After a timeout the order may exist; finding it moves on to payment.
      { onError: () => void ordersQuery.refetch() },
    ),
  );

  return (
    <Content width="narrow" gap="md">
      <Section title="Choose your seats">
        <Column role="radiogroup" aria-label="Ticket tier" gap="sm">
          {tiers.map((tier) => (
            <TierOption
              key={tier.id}
              tier={tier}
              isOnSale={hasPassed(tier.onSaleAt, nowMs)}
              isSelected={tier === selectedTier}
              onPress={() => onChange({ ...choice, tierId: tier.id })}
            />
          ))}
        </Column>
      </Section>
      {selectedTier && (
        <Card>
          <Row justify="space-between" wrap>
            <Row gap="sm">
              <IconButton
                icon={Minus}
                label="Fewer tickets"
                hasBackdrop
                disabled={quantity === 1}
                onPress={() => onChange({ tierId: selectedTier.id, quantity: quantity - 1 })}
              />
              <Text
                role="status"
                aria-live="polite"
                variant="title"
                align="center"
                style={{ minWidth: 24 }}
              >
                {quantity}
              </Text>
              <IconButton
                icon={Plus}
                label="More tickets"
                hasBackdrop
                disabled={quantity === maxQuantity}
                onPress={() => onChange({ tierId: selectedTier.id, quantity: quantity + 1 })}
              />
            </Row>
            <Column align="flex-end" style={{ marginLeft: 'auto' }}>
              <Text variant="label" color="textSecondary">
                Total
              </Text>
              <Text variant="title">
                {formatPrice(selectedTier.priceMinor * quantity, selectedTier.currency)}
              </Text>
            </Column>
          </Row>
        </Card>
      )}
      {reservation.error && <Notice tone="error" message={getErrorMessage(reservation.error)} />}
      <Button
        label={isRetry ? 'Try again' : 'Continue to payment'}
        disabled={!selectedTier}
        isLoading={reservation.isPending}
        onPress={() => selectedTier && reserveSeats(selectedTier.id)}
      />
    </Content>
  );
}

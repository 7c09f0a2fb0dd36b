import type { FightEvent } from '@combat/contract';
import { getEventTitles, joinDetails } from '@combat/domain';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';

import { BoutRow, removeBoutResult } from '../../components/fight-card';
import { PriceRow } from '../../components/price-option';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { usePpvProduct } from '../../queries/billing';
import { useEvent } from '../../queries/events';
import { Card, MessageView, Row, Section, space } from '../../ui';
import { PaywallLayout } from './paywall-layout';
import { PriceView } from './price-view';
import { PurchasePanel } from './purchase-panel';

export function PpvPaywall({ eventId }: { eventId: string }): ReactNode {
  const eventQuery = useEvent(eventId);
  const event = eventQuery.data;
  if (event?.ppvProductId && event.status !== 'cancelled') {
    return <PpvOffer event={event} productId={event.ppvProductId} />;
  }
  return (
    <Screen title="Pay-per-view" navigation="close" width="narrow">
      <QueryView query={eventQuery} width="narrow" skeletonHeights={[180, 72, 72]}>
        {({ name, status }) => (
          <MessageView
            icon={CircleSlash}
            title="Not on sale"
            message={
              status === 'cancelled'
                ? `${name} was cancelled.`
                : `${name} has no pay-per-view on sale right now.`
            }
            action={{ label: 'See the schedule', href: '/schedule' }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function PpvOffer({ event, productId }: { event: FightEvent; productId: string }): ReactNode {
  const { formatDateTime } = useDateFormatter();
  const productQuery = usePpvProduct(productId);
  const product = productQuery.data;
  const { overline, headline } = getEventTitles(event);
  const segments = event.segments.filter(({ channel }) => channel === 'ppv');
  const bouts = event.bouts.filter(
    ({ segmentId, status }) =>
      status !== 'cancelled' && segments.some(({ id }) => id === segmentId),
  );
  const benefits = [
    ...(event.status === 'completed' ? [] : ['The main card, live']),
    'The replay, as often as you like',
    'On your phone and in your browser',
  ];
  return (
    <PaywallLayout
      title="Pay-per-view"
      imageUrl={event.imageUrl}
      overline={overline}
      headline={headline}
      benefits={benefits}
      details={
        bouts.length > 0 && (
          <Section title="On the card">
            {bouts.map((bout) => (
              // Someone who buys the replay has not seen it yet.
              <BoutRow key={bout.id} bout={removeBoutResult(bout, event)} />
            ))}
          </Section>
        )
      }
      footer={
        <PurchasePanel
          eventId={event.id}
          product={product}
          label={joinDetails('Buy now', product?.priceText)}
          ownedMessage="This pay-per-view is yours. Enjoy the fights."
          terms="One payment, with no subscription needed. Early prelims are only in the subscription."
        />
      }
    >
      <PriceView query={productQuery} skeletonHeights={[72]}>
        {({ priceText }) => (
          <Card style={{ padding: space.lg }}>
            <Row>
              <PriceRow
                name="Pay-per-view"
                detail={segments[0] ? formatDateTime(segments[0].broadcastAt) : event.name}
                priceText={priceText}
              />
            </Row>
          </Card>
        )}
      </PriceView>
    </PaywallLayout>
  );
}

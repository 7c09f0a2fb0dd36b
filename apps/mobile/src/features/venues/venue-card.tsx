import type { NearbyVenue } from '@combat/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cardStyle, Column, Divider, Row, space, Text, Touchable } from '../../ui';
import { EventShowing } from './event-showing';
import { formatAddress } from './venue-formatting';

export function VenueCard({
  venue,
  distance,
}: {
  venue: NearbyVenue;
  distance: string;
}): ReactNode {
  const [nextEvent, ...laterEvents] = venue.events;
  return (
    <Touchable href={`/venues/${venue.id}`} style={[cardStyle, styles.card]}>
      <Column gap="xxs">
        <Row gap="md" align="flex-start" justify="space-between">
          <Text variant="heading" numberOfLines={2}>
            {venue.name}
          </Text>
          <Text variant="bodyStrong" style={styles.unshrinkable}>
            {distance}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatAddress(venue)}
        </Text>
      </Column>
      <Divider />
      {nextEvent ? (
        <Row gap="sm">
          <EventShowing event={nextEvent} isCompact />
          {laterEvents.length > 0 && (
            <Text variant="caption" color="textSecondary" style={styles.unshrinkable}>
              +{laterEvents.length} more
            </Text>
          )}
        </Row>
      ) : (
        <Text variant="caption" color="textSecondary">
          No event listed yet
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  unshrinkable: { flexShrink: 0 },
});

import type { NearbyVenue } from '@combat/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AccessoryRow, cardStyle, Column, Divider, space, Text, Touchable } from '../../ui';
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
        <AccessoryRow align="flex-start" accessory={<Text variant="bodyStrong">{distance}</Text>}>
          <Text variant="heading">{venue.name}</Text>
        </AccessoryRow>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {formatAddress(venue)}
        </Text>
      </Column>
      <Divider />
      {nextEvent ? (
        <AccessoryRow
          accessory={
            laterEvents.length > 0 && (
              <Text variant="caption" color="textSecondary">
                +{laterEvents.length} more
              </Text>
            )
          }
        >
          <EventShowing event={nextEvent} isCompact />
        </AccessoryRow>
      ) : (
        <Text variant="caption" color="textSecondary">
          No event listed yet
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.md },
});

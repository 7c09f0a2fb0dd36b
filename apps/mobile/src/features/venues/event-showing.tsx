import type { VenueEvent } from '@combat/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Poster } from '../../components/poster';
import { formatEventStart } from '../../formatting/event-start';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { Badge, Column, radii, Row, Text, useIsStacked } from '../../ui';

/** An event that a venue shows: its artwork, its name and when it is on. */
export function EventShowing({
  event,
  isCompact = false,
}: {
  event: VenueEvent;
  isCompact?: boolean;
}): ReactNode {
  const dateFormatter = useDateFormatter();
  const isStacked = useIsStacked();
  return (
    <Row gap="md">
      {!isStacked && (
        <Poster
          url={event.imageUrl}
          variant="thumbnail"
          style={[styles.poster, { width: isCompact ? 64 : 96 }]}
        />
      )}
      <Column grow gap="xxs">
        <Text
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          numberOfLines={isCompact ? 2 : undefined}
        >
          {event.name}
        </Text>
        {event.status === 'live' ? (
          <Badge tone="live" label="Live now" />
        ) : (
          <Text variant="caption" color="textSecondary">
            {formatEventStart(event, dateFormatter)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  poster: { aspectRatio: 3 / 2, borderRadius: radii.sm },
});

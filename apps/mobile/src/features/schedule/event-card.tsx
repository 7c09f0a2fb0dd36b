import type { EventSummary } from '@combat/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EventHeading } from '../../components/fight-card';
import { Poster } from '../../components/poster';
import { Card, Column, radii, space, Touchable } from '../../ui';
import { SegmentRow } from './segment-row';

interface EventCardProps {
  event: EventSummary;
  /** Shows the poster as a thumbnail beside the titles. */
  isCompact: boolean;
}

export const EventCard = memo(function EventCard({ event, isCompact }: EventCardProps): ReactNode {
  const href = `/events/${event.id}` as const;
  const isCancelled = event.status === 'cancelled';
  return (
    <Card role="group" aria-label={event.name} style={styles.card}>
      {isCompact ? (
        <Touchable href={href} style={styles.compactHeader}>
          <Poster url={event.imageUrl} variant="thumbnail" style={styles.thumbnail} />
          <Column grow>
            <EventHeading event={event} variant="heading" />
          </Column>
        </Touchable>
      ) : (
        <Touchable href={href} style={styles.header}>
          <Poster url={event.imageUrl} variant="medium" hasScrim style={styles.poster}>
            <EventHeading event={event} variant="title" />
          </Poster>
        </Touchable>
      )}
      {!isCancelled &&
        event.segments.map((segment) => (
          <SegmentRow key={segment.id} event={event} segment={segment} />
        ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  header: { flexGrow: 1 },
  poster: { flexGrow: 1, minHeight: 200, padding: space.md, paddingTop: 96 },
  compactHeader: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  thumbnail: { width: 84, height: 64, borderRadius: radii.md },
});

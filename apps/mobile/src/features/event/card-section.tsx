import type { Bout, FightEvent, Segment } from '@combat/contract';
import {
  formatSegmentChannel,
  joinDetails,
  SEGMENT_KIND_LABELS,
  type SegmentStatus,
} from '@combat/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FightCard, StreamIcon, useSegmentStream } from '../../components/fight-card';
import { PickSummary } from '../../components/pick-summary';
import { formatBroadcastTime } from '../../formatting/event-start';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useIsOnline } from '../../queries/online-status';
import {
  Badge,
  cardStyle,
  colors,
  Section,
  sizes,
  space,
  Text,
  Touchable,
  useContentLayout,
} from '../../ui';
import { ReminderToggle } from './reminder-toggle';

const MIN_BOUT_WIDTH = 400;

const STREAM_LABELS: Record<SegmentStatus, string> = {
  upcoming: 'Live stream',
  live: 'Watch now',
  ended: 'Watch the replay',
};

interface CardSectionProps {
  event: FightEvent;
  /** Null for the bouts that have no segment. */
  segment: Segment | null;
  bouts: Bout[];
}

export function CardSection({ event, segment, bouts }: CardSectionProps): ReactNode {
  const formatter = useDateFormatter();
  const columnCount = useContentLayout().getColumnCount(MIN_BOUT_WIDTH);
  const card = (
    <FightCard event={event} bouts={bouts} columnCount={columnCount} Footer={PickSummary} />
  );
  if (!segment) {
    return (
      <Section
        title={event.segments.length > 0 ? 'Also on the card' : 'Fight card'}
        subtitle={event.status === 'scheduled' ? 'Broadcast time to be announced' : undefined}
      >
        {card}
      </Section>
    );
  }
  return (
    <Section
      title={SEGMENT_KIND_LABELS[segment.kind]}
      subtitle={joinDetails(
        formatBroadcastTime(event, segment.broadcastAt, formatter),
        formatSegmentChannel(segment),
      )}
      accessory={<ReminderToggle event={event} segment={segment} />}
    >
      <StreamLink event={event} segment={segment} />
      {bouts.length > 0 ? card : <Text color="textSecondary">Bouts to be announced.</Text>}
    </Section>
  );
}

function StreamLink({ event, segment }: { event: FightEvent; segment: Segment }): ReactNode {
  const isOnline = useIsOnline();
  const stream = useSegmentStream(event, segment);
  if (!stream) return null;
  return (
    <Touchable href={stream.href} disabled={!isOnline} style={styles.streamLink}>
      <StreamIcon isLocked={stream.isLocked} />
      <Text variant="captionStrong" style={styles.streamLabel}>
        {STREAM_LABELS[stream.status]}
      </Text>
      {stream.status === 'live' && <Badge label="Live" tone="live" />}
      <ChevronRight aria-hidden size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  streamLink: {
    ...cardStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: space.xs,
  },
  streamLabel: { flex: 1 },
});

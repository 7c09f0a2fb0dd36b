import type { EventSummary, Segment } from '@combat/contract';
import { formatSegmentChannel, SEGMENT_KIND_LABELS } from '@combat/domain';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StreamIcon, useSegmentStream } from '../../components/fight-card';
import { formatBroadcastTime } from '../../formatting/event-start';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useIsOnline } from '../../queries/online-status';
import {
  AccessoryRow,
  Badge,
  colors,
  Row,
  sizes,
  space,
  Text,
  Touchable,
  useIsStacked,
} from '../../ui';

/** A segment's channel and local time. It opens the segment's stream, when there is one. */
export function SegmentRow({
  event,
  segment,
}: {
  event: EventSummary;
  segment: Segment;
}): ReactNode {
  const formatter = useDateFormatter();
  const isOnline = useIsOnline();
  const isStacked = useIsStacked();
  const stream = useSegmentStream(event, segment);
  const content = (
    <>
      <AccessoryRow
        grow
        gap="xxs"
        accessory={
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            style={!isStacked && styles.channel}
          >
            {formatSegmentChannel(segment)}
          </Text>
        }
      >
        <Row wrap style={styles.name}>
          <Text variant="bodyStrong">{SEGMENT_KIND_LABELS[segment.kind]}</Text>
          {stream?.status === 'live' && <Badge label="Live" tone="live" />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {formatBroadcastTime(event, segment.broadcastAt, formatter)}
        </Text>
      </AccessoryRow>
      {stream ? (
        <StreamIcon isLocked={stream.isLocked} />
      ) : (
        <Tv aria-hidden size={16} color={colors.textSecondary} />
      )}
    </>
  );
  // Offline, the row is text instead of a disabled link, which would dim the broadcast time.
  return stream && isOnline ? (
    <Touchable href={stream.href} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  name: { columnGap: space.sm },
  channel: { maxWidth: '40%' },
});

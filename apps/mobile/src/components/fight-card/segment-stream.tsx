import type { EventSummary, Segment } from '@combat/contract';
import {
  canAccessVideo,
  getSegmentAccessLevel,
  getSegmentStatus,
  SECOND_MS,
  type SegmentStatus,
} from '@combat/domain';
import type { Href } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/use-now';
import { getVideoHref } from '../../hooks/use-open-video';
import { useViewerAccess } from '../../queries/billing';
import { colors } from '../../ui';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

interface SegmentStream {
  status: SegmentStatus;
  isLocked: boolean;
  /** The Player, or the Paywall when the stream is locked. */
  href: Href;
}

/** Undefined when fans cannot watch the segment in the app. */
export function useSegmentStream(
  event: EventSummary,
  segment: Segment | undefined,
): SegmentStream | undefined {
  const viewer = useViewerAccess();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  if (!segment) return undefined;
  const { streamId, channel } = segment;
  if (streamId === null || channel === 'unknown' || event.status === 'cancelled') return undefined;
  const access = getSegmentAccessLevel(channel, event.libraryReleaseAt, nowMs);
  if (access === null) return undefined;

  const video = { id: streamId, eventId: event.id, access, isIncludedInPpv: channel === 'ppv' };
  const isLocked = !canAccessVideo(video, viewer);
  return {
    status: getSegmentStatus(event, segment.id, nowMs),
    isLocked,
    href: getVideoHref(video, isLocked),
  };
}

export function StreamIcon({ isLocked }: { isLocked: boolean }): ReactNode {
  const Icon = isLocked ? Lock : Play;
  return (
    <View role="img" aria-label={isLocked ? 'Locked' : 'Watch'}>
      <Icon aria-hidden size={16} color={isLocked ? colors.textSecondary : colors.text} />
    </View>
  );
}

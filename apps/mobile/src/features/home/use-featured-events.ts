import type { EventSummary, Video } from '@combat/contract';
import { getVideoStatus, SECOND_MS } from '@combat/domain';

import { useNow } from '../../hooks/use-now';
import { useEvents } from '../../queries/events';
import { useLiveVideos } from '../../queries/videos';

const STREAM_CHECK_INTERVAL_MS = 15 * SECOND_MS;

export interface FeaturedEvent {
  event: EventSummary;
  isLive: boolean;
  /** Absent before the event, and while a segment airs on TV. */
  stream: Video | undefined;
}

interface FeaturedEvents {
  featuredEvents: FeaturedEvent[];
  isLoading: boolean;
  refetch: () => Promise<unknown>;
}

/** Every live event, or else the next scheduled one. */
export function useFeaturedEvents(): FeaturedEvents {
  const eventsQuery = useEvents('upcoming');
  const videosQuery = useLiveVideos();
  const nowMs = useNow(STREAM_CHECK_INTERVAL_MS);
  const liveStreams = videosQuery.data?.filter((video) => getVideoStatus(video, nowMs) === 'live');
  const candidates = (eventsQuery.data ?? [])
    .filter(({ status }) => status === 'live' || status === 'scheduled')
    .map((event) => {
      const stream = liveStreams?.findLast(({ id }) =>
        event.segments.some(({ streamId }) => streamId === id),
      );
      return { event, stream, isLive: event.status === 'live' || stream !== undefined };
    });
  const liveEvents = candidates.filter(({ isLive }) => isLive);
  return {
    featuredEvents: liveEvents.length > 0 ? liveEvents : candidates.slice(0, 1),
    isLoading: eventsQuery.isLoading,
    refetch: () => Promise.all([eventsQuery.refetch(), videosQuery.refetch()]),
  };
}

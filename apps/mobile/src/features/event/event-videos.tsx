import type { ReactNode } from 'react';

import { VideoCarousel } from '../../components/video-carousel';
import { useEventVideos } from '../../queries/videos';
import { Content, Notice } from '../../ui';

/** Streams and replays are not listed here, because their segments link to them. */
const VIDEO_GROUPS = [
  { title: 'Fight videos', kinds: ['fight'] },
  { title: 'Interviews and press', kinds: ['interview', 'press'] },
];

export function EventVideos({ eventId }: { eventId: string }): ReactNode {
  const { data: videos, error, refetch } = useEventVideos(eventId);
  if (error && !videos) {
    return (
      <Content>
        <Notice
          tone="warning"
          message="We couldn’t load this event’s videos."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      </Content>
    );
  }
  return VIDEO_GROUPS.map(({ title, kinds }) => (
    <VideoCarousel
      key={title}
      title={title}
      videos={videos?.filter(({ kind }) => kinds.includes(kind)) ?? []}
    />
  ));
}

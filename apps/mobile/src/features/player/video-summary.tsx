import type { VideoDetails } from '@combat/contract';
import { joinDetails } from '@combat/domain';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { getVideoSubtitle, VideoCard } from '../../components/video-card';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useShareLink } from '../../hooks/use-share-link';
import { useEventVideos } from '../../queries/videos';
import { Column, IconButton, Row, Section, Text } from '../../ui';

const MAX_RELATED_VIDEO_COUNT = 16;

export function VideoHeading({ video }: { video: VideoDetails }): ReactNode {
  const { formatDate, formatDateTime } = useDateFormatter();
  const shareLink = useShareLink();
  const formatStart = video.kind === 'live' ? formatDateTime : formatDate;
  return (
    <Row gap="sm">
      <Column grow gap="xxs">
        <Text role="heading" aria-level={1} variant="title">
          {video.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(getVideoSubtitle(video), formatStart(video.startsAt))}
        </Text>
      </Column>
      <IconButton
        icon={Share}
        label="Share"
        onPress={() => shareLink(video.title, `/videos/${video.id}`)}
      />
    </Row>
  );
}

export function RelatedVideos({
  video,
  eventId,
}: {
  video: VideoDetails;
  eventId: string;
}): ReactNode {
  const { nextVideo } = video;
  const otherVideos = (useEventVideos(eventId).data ?? [])
    .filter(({ id }) => id !== video.id && id !== nextVideo?.id)
    .slice(0, MAX_RELATED_VIDEO_COUNT);
  return (
    <>
      {nextVideo && (
        <Section title="Up next">
          <VideoCard video={nextVideo} layout="row" />
        </Section>
      )}
      {otherVideos.length > 0 && (
        <Section title="More from this event">
          {otherVideos.map((otherVideo) => (
            <VideoCard key={otherVideo.id} video={otherVideo} layout="row" />
          ))}
        </Section>
      )}
    </>
  );
}

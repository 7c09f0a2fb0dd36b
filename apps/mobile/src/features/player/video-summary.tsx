import type { VideoDetails } from '@combat/contract';
import { joinDetails } from '@combat/domain';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { VideoCard } from '../../components/video-card';
import { getVideoSubtitle } from '../../formatting/video-subtitle';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useShareLink } from '../../hooks/use-share-link';
import { useEventVideos } from '../../queries/videos';
import { Column, FittedText, Grid, IconButton, Row, Section, Text } from '../../ui';

const MAX_RELATED_VIDEO_COUNT = 16;

export function VideoHeading({ video }: { video: VideoDetails }): ReactNode {
  const { formatDate, formatDateTime } = useDateFormatter();
  const shareLink = useShareLink();
  const formatStart = video.kind === 'live' ? formatDateTime : formatDate;
  return (
    <Row gap="sm">
      <Column grow gap="xxs">
        <FittedText role="heading" aria-level={1} variant="title">
          {video.title}
        </FittedText>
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

interface RelatedVideosProps {
  video: VideoDetails;
  eventId: string;
  columnCount: number;
}

export function RelatedVideos({ video, eventId, columnCount }: RelatedVideosProps): ReactNode {
  const { nextVideo } = video;
  const otherVideos = (useEventVideos(eventId).data ?? [])
    .filter(({ id }) => id !== video.id && id !== nextVideo?.id)
    // A fight's video would tell a viewer who is behind live that the bout has ended.
    .filter(({ boutId }) => video.kind !== 'live' || boutId === null)
    .slice(0, MAX_RELATED_VIDEO_COUNT);
  const sections = { 'Up next': nextVideo ? [nextVideo] : [], 'More from this event': otherVideos };
  return Object.entries(sections)
    .filter(([, videos]) => videos.length > 0)
    .map(([title, videos]) => (
      <Section key={title} title={title}>
        <Grid
          items={videos}
          columnCount={columnCount}
          gap="md"
          renderItem={(item) => <VideoCard video={item} layout="row" />}
        />
      </Section>
    ));
}

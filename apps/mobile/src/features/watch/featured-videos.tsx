import type { Video } from '@combat/contract';
import { type Discipline, getVideoStatus, SECOND_MS } from '@combat/domain';
import type { ReactNode } from 'react';

import { VideoCarousel } from '../../components/video-carousel';
import { useNow } from '../../hooks/use-now';
import { useContinueWatching } from '../../queries/playback-progress';
import { useLiveVideos, useVideos } from '../../queries/videos';
import { Column, Content, Section } from '../../ui';
import { LiveBanner } from './live-banner';

const STATUS_INTERVAL_MS = 5 * SECOND_MS;

/** The rows above the library. Each is absent when it has no videos. */
export function FeaturedVideos({ discipline }: { discipline: Discipline | undefined }): ReactNode {
  const nowMs = useNow(STATUS_INTERVAL_MS);
  const hasDiscipline = (video: Video): boolean => !discipline || video.discipline === discipline;
  const streams = (useLiveVideos().data ?? []).filter(hasDiscipline);
  const liveStreams = streams.filter((video) => getVideoStatus(video, nowMs) === 'live');
  const upcomingStreams = streams.filter((video) => getVideoStatus(video, nowMs) === 'upcoming');
  const unfinishedVideos = useContinueWatching().filter(hasDiscipline);
  const freeVideos = (useVideos({ access: 'free', discipline }).data ?? []).filter(hasDiscipline);

  return (
    <Column gap="md">
      {liveStreams.length > 0 && (
        <Content>
          <Section title="Live now">
            {liveStreams.map((video) => (
              <LiveBanner key={video.id} video={video} />
            ))}
          </Section>
        </Content>
      )}
      <VideoCarousel title="Continue watching" videos={unfinishedVideos} />
      <VideoCarousel title="Upcoming streams" videos={upcomingStreams} />
      <VideoCarousel
        title="Free to watch"
        videos={freeVideos}
        seeAllHref={{ pathname: '/library', params: { access: 'free', discipline } }}
      />
    </Column>
  );
}

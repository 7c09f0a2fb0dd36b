import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useOpenPlaybackSession } from '../../queries/playback';
import { useResumePositionLoader } from '../../queries/playback-progress';
import { useServices, useUserId } from '../../stores/app-context';
import { PlayerContext } from './player-context';
import { PlayerController } from './player-controller';
import { PlayerLayout } from './player-layout';

export function PlayerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Player key={`${id} ${useUserId()}`} videoId={id} />;
}

/** The playback session is requested beside the video's details, not after them. */
function Player({ videoId }: { videoId: string }): ReactNode {
  const { errorReporter } = useServices();
  const openSession = useOpenPlaybackSession(videoId);
  const loadResumePosition = useResumePositionLoader(videoId);
  const [controller] = useState(
    () =>
      new PlayerController({
        openSession,
        loadResumePosition,
        reportError: (error) => errorReporter.reportError(error, { source: 'playback', videoId }),
      }),
  );
  return (
    <PlayerContext value={controller}>
      <PlayerLayout videoId={videoId} />
    </PlayerContext>
  );
}

import type { Bout, VideoChapter, VideoDetails } from '@combat/contract';
import Play from 'lucide-react-native/icons/play';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { FightCard } from '../../components/fight-card';
import { PickSummary } from '../../components/pick-summary';
import { useEvent } from '../../queries/events';
import type { Masked } from '../../queries/spoilers';
import { useAppStore } from '../../stores/app-context';
import { Button, space } from '../../ui';
import { getBoutProgress, isBoutInVideo, rewindBout } from './bout-progress';
import { usePlayer, usePlayerState } from './player-context';

const ChaptersContext = createContext<readonly VideoChapter[]>([]);

/**
 * The video's bouts. Beside a stream or its replay, they are as they were at the playhead. A fight
 * video's result is hidden until it ends or the fan reveals it, whatever the age of the fight.
 */
export function PlayerCard({ video }: { video: VideoDetails }): ReactNode {
  const { segmentId, boutId } = video;
  const { data: event } = useEvent(segmentId || boutId ? video.eventId : null);
  const progressByIndex = usePlayerState(
    useShallow((state) =>
      event?.bouts.map((bout) =>
        boutId === null && isBoutInVideo(bout, video)
          ? getBoutProgress(bout, video, state)
          : undefined,
      ),
    ),
  );
  const hasEnded = usePlayerState((state) => state.phase === 'ended');
  const isRevealed = useAppStore('spoilers', ({ settings }) =>
    settings.revealedIds.some((id) => id === boutId || id === video.eventId),
  );
  if (!event) return null;
  const bouts = event.bouts.map((bout, index) =>
    bout.id === boutId && bout.result && !hasEnded && !isRevealed
      ? { ...rewindBout(bout, 'live', event), status: bout.status, isHidden: true }
      : rewindBout(bout, progressByIndex?.[index], event),
  );
  return (
    <ChaptersContext value={video.chapters}>
      <FightCard
        event={{ status: event.status, bouts }}
        bouts={bouts.filter((bout) => isBoutInVideo(bout, video))}
        Footer={BoutFooter}
      />
    </ChaptersContext>
  );
}

function BoutFooter({ bout }: { bout: Masked<Bout> }): ReactNode {
  const player = usePlayer();
  const chapter = use(ChaptersContext).find(({ boutId }) => boutId === bout.id);
  const isInProgress = bout.status === 'live' || chapter?.endSec === null;
  const label = isInProgress ? 'Restart this fight' : 'Watch this fight';
  return (
    <>
      <PickSummary bout={bout} />
      {chapter && (
        <Button
          label={label}
          aria-label={`${label}: ${chapter.title}`}
          icon={Play}
          variant="plain"
          shape="pill"
          onPress={() => player.playFrom(chapter.startSec)}
          style={[styles.chapterButton, bout.isHidden && styles.belowRevealButton]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chapterButton: { marginVertical: -space.sm },
  // Overlapping touch targets would let a press reveal the result by accident.
  belowRevealButton: { marginTop: 0 },
});

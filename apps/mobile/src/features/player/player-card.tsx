import type { Bout, VideoChapter, VideoDetails } from '@combat/contract';
import Play from 'lucide-react-native/icons/play';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { FightCard } from '../../components/fight-card';
import { PickSummary } from '../../components/pick-summary';
import { useEvent } from '../../queries/events';
import { Button, space } from '../../ui';
import { usePlayer } from './player-context';

const ChaptersContext = createContext<readonly VideoChapter[]>([]);

/** The bouts that the video shows: a segment's card, or the one bout of a fight video. */
export function PlayerCard({ video }: { video: VideoDetails }): ReactNode {
  const { segmentId, boutId } = video;
  const { data: event } = useEvent(segmentId || boutId ? video.eventId : null);
  if (!event) return null;
  const bouts = event.bouts.filter((bout) =>
    boutId === null ? bout.segmentId === segmentId : bout.id === boutId,
  );
  return (
    <ChaptersContext value={video.chapters}>
      <FightCard event={event} bouts={bouts} Footer={BoutFooter} />
    </ChaptersContext>
  );
}

function BoutFooter({ bout }: { bout: Bout }): ReactNode {
  const player = usePlayer();
  const chapter = use(ChaptersContext).find(({ boutId }) => boutId === bout.id);
  const label = chapter?.endSec === null ? 'Restart this fight' : 'Watch this fight';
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
          style={styles.chapterButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chapterButton: { marginVertical: -space.sm },
});

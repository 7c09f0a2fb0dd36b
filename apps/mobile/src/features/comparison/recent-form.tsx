import type { Bout, FighterBout, FighterSummary } from '@combat/contract';
import { getFamilyName, RESULT_METHOD_LABELS } from '@combat/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OutcomeMark } from '../../components/outcome-mark';
import { QueryView } from '../../components/query-view';
import { VideoCard } from '../../components/video-card';
import { useRecentBouts } from '../../queries/fighters';
import type { Masked } from '../../queries/spoilers';
import { useVideos } from '../../queries/videos';
import {
  Card,
  Column,
  Content,
  FittedText,
  Grid,
  Section,
  sizes,
  space,
  Text,
  Touchable,
  useContentLayout,
  useIsStacked,
} from '../../ui';
import { combineCornerQueries } from './corner-queries';

const MIN_COLUMN_WIDTH = 170;

/** Both fighters' last bouts before `startsAt`, and the videos of those bouts. */
export function RecentForm({ bout, startsAt }: { bout: Bout; startsAt: string }): ReactNode {
  const columnCount = Math.min(useContentLayout('narrow').getColumnCount(MIN_COLUMN_WIDTH), 2);
  const boutsQuery = combineCornerQueries(
    useRecentBouts(bout.redFighterId, startsAt),
    useRecentBouts(bout.blueFighterId, startsAt),
  );
  return (
    <QueryView query={boutsQuery} width="narrow" skeletonHeights={[160]}>
      {({ red, blue = [] }) => {
        const videoIds = [...red, ...blue].flatMap(({ video }) => video?.id ?? []);
        return (
          <Content width="narrow" gap="lg">
            <Section title="Recent form">
              <Grid
                items={compact([bout.redFighter, bout.blueFighter])}
                columnCount={columnCount}
                renderItem={(fighter) => (
                  <FormColumn fighter={fighter} bouts={fighter === bout.redFighter ? red : blue} />
                )}
              />
            </Section>
            {videoIds.length > 0 && <EarlierFights videoIds={videoIds} />}
          </Content>
        );
      }}
    </QueryView>
  );
}

function FormColumn({
  fighter,
  bouts,
}: {
  fighter: FighterSummary;
  bouts: Masked<FighterBout>[];
}): ReactNode {
  return (
    <Card style={styles.card} role="group" aria-label={fighter.name} gap="xs">
      <FittedText variant="name" color="textSecondary">
        {getFamilyName(fighter.name)}
      </FittedText>
      {bouts.map((bout) => (
        <Touchable key={bout.id} href={`/events/${bout.eventId}`} style={styles.bout}>
          <OutcomeMark bout={bout} fighterId={fighter.id} />
          <Column grow>
            <Text variant="captionStrong">
              {bout.opponent && getFamilyName(bout.opponent.name)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {bout.isHidden && 'Open to reveal'}
              {bout.result?.method && RESULT_METHOD_LABELS[bout.result.method]}
            </Text>
          </Column>
        </Touchable>
      ))}
      {bouts.length === 0 && (
        <Text variant="caption" color="textSecondary">
          No earlier bouts with us.
        </Text>
      )}
    </Card>
  );
}

function EarlierFights({ videoIds }: { videoIds: string[] }): ReactNode {
  const { data: videos = [] } = useVideos({ ids: videoIds });
  const isStacked = useIsStacked();
  if (videos.length === 0) return null;
  return (
    <Section title="Earlier fights">
      <Grid
        items={videos}
        columnCount={isStacked ? 1 : 2}
        gap="md"
        renderItem={(video) => <VideoCard video={video} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  bout: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.touchTarget },
});

import type { RankingList } from '@combat/contract';
import { CHAMPION_RANK } from '@combat/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { partition } from 'es-toolkit/array/partition';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { QueryView } from '../../components/query-view';
import { ScreenScrollView } from '../../components/screen';
import { SpoilerNotice } from '../../components/spoiler-notice';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useRankings } from '../../queries/rankings';
import type { Masked } from '../../queries/spoilers';
import { ChipRow, Column, Content, MessageView, Row, Text, useContentLayout } from '../../ui';
import { ChampionCard, VacantTitleCard } from './champion-card';
import { RankingRow } from './ranking-row';

const MIN_COLUMN_WIDTH = 340;

export function Rankings(): ReactNode {
  const router = useRouter();
  const { division } = useLocalSearchParams<{ division?: string }>();
  return (
    <QueryView query={useRankings()} skeletonHeights={[36, 160, 56, 56, 56]}>
      {(lists) => {
        const list = lists.find(({ weightClass }) => weightClass === division) ?? lists[0];
        if (!list) {
          return (
            <MessageView
              icon={Trophy}
              title="No rankings yet"
              message="The official rankings will appear here when they are published."
            />
          );
        }
        return (
          <Column grow gap="xs">
            <ChipRow
              label="Division"
              options={lists.map(({ weightClass }) => ({ value: weightClass, label: weightClass }))}
              value={list.weightClass}
              onChange={(weightClass) => router.setParams({ division: weightClass })}
            />
            <DivisionRanking key={list.weightClass} list={list} />
          </Column>
        );
      }}
    </QueryView>
  );
}

function DivisionRanking({ list }: { list: Masked<RankingList> }): ReactNode {
  const { formatDate } = useDateFormatter();
  const columnCount = useContentLayout().getColumnCount(MIN_COLUMN_WIDTH);
  if (list.isHidden) {
    return (
      <Content>
        <SpoilerNotice message="This ranking came out after an event that you haven’t revealed." />
      </Content>
    );
  }
  const [champions, contenders] = partition(list.entries, ({ rank }) => rank === CHAMPION_RANK);
  const isTitleVacant = !list.isPoundForPound && champions.every(({ isInterim }) => isInterim);
  const columns = chunk(contenders, Math.ceil(contenders.length / columnCount) || 1);
  return (
    <ScreenScrollView>
      <Content gap="sm">
        <Row wrap gap="sm" align="stretch">
          {isTitleVacant && <VacantTitleCard />}
          {champions.map((entry) => (
            <ChampionCard key={entry.fighter.id} entry={entry} />
          ))}
        </Row>
        <Row gap="xxl" align="flex-start">
          {columns.map((entries, columnIndex) => (
            <Column key={columnIndex} grow>
              {entries.map((entry) => (
                <RankingRow
                  key={entry.fighter.id}
                  entry={entry}
                  isTied={contenders.some((other) => other !== entry && other.rank === entry.rank)}
                />
              ))}
            </Column>
          ))}
        </Row>
        <Text variant="caption" color="textSecondary">
          Updated {formatDate(list.publishedOn, 'UTC')}. Arrows show movement since the previous
          list.
        </Text>
      </Content>
    </ScreenScrollView>
  );
}

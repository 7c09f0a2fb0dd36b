import type { FighterBout } from '@combat/contract';
import { partition } from 'es-toolkit/array/partition';
import type { ReactNode } from 'react';

import { QueryView } from '../../components/query-view';
import type { PagedQueryResult } from '../../queries/results';
import { Button, Content, Notice, Section } from '../../ui';
import { FighterBoutRow } from './fighter-bout-row';

interface BoutHistoryProps {
  fighterId: string;
  query: PagedQueryResult<FighterBout>;
}

export function BoutHistory({ fighterId, query }: BoutHistoryProps): ReactNode {
  const renderBout = (bout: FighterBout): ReactNode => (
    <FighterBoutRow key={bout.id} fighterId={fighterId} bout={bout} />
  );
  return (
    <QueryView query={query} width="narrow" skeletonHeights={[64, 64, 64]}>
      {(bouts) => {
        const [completedBouts, bookedBouts] = partition(
          bouts,
          ({ status }) => status === 'completed',
        );
        return (
          <Content width="narrow" gap="lg">
            {bookedBouts.length > 0 && (
              <Section title="Next bout">{bookedBouts.reverse().map(renderBout)}</Section>
            )}
            <Section title="Recent bouts">
              {completedBouts.map(renderBout)}
              {completedBouts.length === 0 && <Notice message="No bouts recorded yet." />}
              {query.hasNextPage && (
                <Button
                  variant="secondary"
                  label="Show earlier bouts"
                  isLoading={query.isFetchingNextPage}
                  onPress={() => void query.fetchNextPage()}
                />
              )}
            </Section>
          </Content>
        );
      }}
    </QueryView>
  );
}

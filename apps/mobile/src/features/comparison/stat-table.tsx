import type { Bout, FighterProfile } from '@combat/contract';
import {
  formatHeight,
  formatRank,
  formatReach,
  formatRecord,
  type UnitSystem,
} from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryView } from '../../components/query-view';
import { useFighter } from '../../queries/fighters';
import { useAppStore } from '../../stores/app-context';
import { Card, colors, Content, Row, space, Text, useIsStacked } from '../../ui';
import { combineCornerQueries } from './corner-queries';

type FormatStat = (fighter: FighterProfile, unitSystem: UnitSystem) => string | number | null;

const STATS: Record<string, FormatStat> = {
  'MMA record': formatRecord,
  Rank: formatRank,
  Height: ({ heightCm }, unitSystem) => heightCm && formatHeight(heightCm, unitSystem),
  Reach: ({ reachCm }, unitSystem) => reachCm && formatReach(reachCm, unitSystem),
  Stance: ({ stance }) => stance,
};

export function StatTable({ bout }: { bout: Bout }): ReactNode {
  const unitSystem = useAppStore('locale', (state) => state.unitSystem);
  const isStacked = useIsStacked();
  const profilesQuery = combineCornerQueries(
    useFighter(bout.redFighterId),
    useFighter(bout.blueFighterId),
  );
  return (
    <QueryView query={profilesQuery} width="narrow" skeletonHeights={[220]}>
      {({ red, blue }) => (
        <Content width="narrow">
          <Card role="table" aria-label="Comparison">
            {Object.entries(STATS).map(([label, formatStat], index) => {
              const header = (
                <Text
                  role="rowheader"
                  variant="label"
                  color="textSecondary"
                  align="center"
                  style={isStacked && styles.stackedHeader}
                >
                  {label}
                </Text>
              );
              return (
                <Row
                  key={label}
                  role="row"
                  accessible
                  wrap={isStacked}
                  style={[styles.row, index > 0 && styles.laterRow]}
                >
                  {isStacked && header}
                  <Text role="cell" variant="name" style={styles.value}>
                    {formatStat(red, unitSystem) ?? '–'}
                  </Text>
                  {!isStacked && header}
                  <Text role="cell" variant="name" align="right" style={styles.value}>
                    {(blue && formatStat(blue, unitSystem)) ?? '–'}
                  </Text>
                </Row>
              );
            })}
          </Card>
        </Content>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  laterRow: { borderTopWidth: 1, borderColor: colors.border },
  stackedHeader: { width: '100%' },
  value: { flex: 1 },
});

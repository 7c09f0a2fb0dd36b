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
import { Card, colors, Content, Row, space, Text } from '../../ui';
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
  const profilesQuery = combineCornerQueries(
    useFighter(bout.redFighterId),
    useFighter(bout.blueFighterId),
  );
  return (
    <QueryView query={profilesQuery} width="narrow" skeletonHeights={[220]}>
      {({ red, blue }) => (
        <Content width="narrow">
          <Card role="table" aria-label="Comparison">
            {Object.entries(STATS).map(([label, formatStat], index) => (
              <Row
                key={label}
                role="row"
                accessible
                style={[styles.row, index > 0 && styles.laterRow]}
              >
                <Text role="cell" variant="name" style={styles.value}>
                  {formatStat(red, unitSystem) ?? '–'}
                </Text>
                <Text role="rowheader" variant="label" color="textSecondary">
                  {label}
                </Text>
                <Text role="cell" variant="name" align="right" style={styles.value}>
                  {(blue && formatStat(blue, unitSystem)) ?? '–'}
                </Text>
              </Row>
            ))}
          </Card>
        </Content>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  laterRow: { borderTopWidth: 1, borderColor: colors.border },
  value: { flex: 1 },
});

import type { FighterProfile } from '@combat/contract';
import { formatCount } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, Row, Section, space, Text } from '../../ui';

export function WinsByMethod({ fighter }: { fighter: FighterProfile }): ReactNode {
  const { koTko, submission, decision } = fighter.winsByMethod;
  const otherCount = fighter.wins - koTko - submission - decision;
  if (otherCount === fighter.wins) return null;

  const methods = [
    { count: koTko, color: colors.redCorner, label: `${koTko} KO/TKO` },
    { count: submission, color: colors.blueCorner, label: formatCount(submission, 'submission') },
    { count: decision, color: colors.gold, label: formatCount(decision, 'decision') },
    { count: otherCount, color: colors.surfaceSelected, label: `${otherCount} other` },
  ].filter(({ count }) => count > 0);
  return (
    <Section title="Wins by method">
      <Row aria-hidden gap="xxs">
        {methods.map(({ count, color }) => (
          <View key={color} style={[styles.swatch, { flex: count, backgroundColor: color }]} />
        ))}
      </Row>
      <Row wrap justify="space-between" style={styles.legend}>
        {methods.map(({ label, color }) => (
          <Row key={color} gap="xs">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: space.sm, height: space.sm, borderRadius: radii.full },
  legend: { columnGap: space.md },
});

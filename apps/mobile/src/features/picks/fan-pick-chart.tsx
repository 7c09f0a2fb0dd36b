import { joinDetails, PICK_METHODS, RESULT_METHOD_LABELS } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPickPercentage } from '../../formatting/pick-labels';
import { colors, Column, FixedSizeArea, radii, Row, Text } from '../../ui';
import type { PickRow } from './pick-row';

/** How all fans picked a locked bout. */
export function FanPickChart({ bout, tallies }: Pick<PickRow, 'bout' | 'tallies'>): ReactNode {
  const redPercentage = getPickPercentage(tallies, (tally) => tally.winnerId === bout.redFighterId);
  const bluePercentage = 100 - redPercentage;
  const methodShares = PICK_METHODS.map(
    (method) =>
      `${RESULT_METHOD_LABELS[method]} ${getPickPercentage(tallies, (tally) => tally.method === method)}%`,
  );
  return (
    <Column gap="xs">
      <Column
        accessible
        role="img"
        aria-label={`${redPercentage}% of fans picked ${bout.redFighter.name}, ${bluePercentage}% picked ${bout.blueFighter?.name}`}
        gap="xs"
      >
        <FixedSizeArea>
          <Row justify="space-between">
            <Text variant="name">{redPercentage}%</Text>
            <Text variant="label" color="textSecondary">
              How fans picked
            </Text>
            <Text variant="name">{bluePercentage}%</Text>
          </Row>
        </FixedSizeArea>
        <Row align="stretch" style={styles.bar}>
          <View style={{ flexGrow: redPercentage, backgroundColor: colors.redCorner }} />
          <View style={{ flexGrow: bluePercentage, backgroundColor: colors.blueCorner }} />
        </Row>
      </Column>
      <Text variant="caption" color="textSecondary" align="center">
        {joinDetails(...methodShares)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full, overflow: 'hidden' },
});

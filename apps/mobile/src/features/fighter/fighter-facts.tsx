import type { FighterProfile } from '@combat/contract';
import { formatHeight, formatReach, formatRecord } from '@combat/domain';
import type { ReactNode } from 'react';

import { useAppStore } from '../../stores/app-context';
import { Card, Column, Row, Text } from '../../ui';

export function FighterFacts({ fighter }: { fighter: FighterProfile }): ReactNode {
  const unitSystem = useAppStore('locale', (state) => state.unitSystem);
  const facts = {
    Record: formatRecord(fighter),
    Height: fighter.heightCm && formatHeight(fighter.heightCm, unitSystem),
    Reach: fighter.reachCm && formatReach(fighter.reachCm, unitSystem),
    Stance: fighter.stance,
  };
  return (
    <Card>
      <Row role="list" wrap gap="sm" justify="space-around">
        {Object.entries(facts).map(([label, value]) => (
          <Column
            key={label}
            role="listitem"
            accessible
            aria-label={`${label}: ${value ?? 'unknown'}`}
            align="center"
          >
            <Text variant="name">{value ?? '–'}</Text>
            <Text variant="label" color="textSecondary">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

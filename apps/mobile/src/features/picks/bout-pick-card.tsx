import {
  CORNERS,
  formatBoutClass,
  formatMatchup,
  type PickMethod,
  RESULT_METHOD_LABELS,
} from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BoutResultText, useCornerLayout } from '../../components/fight-card';
import { PickSummary } from '../../components/pick-summary';
import { getErrorMessage } from '../../queries/results';
import { useAppStore } from '../../stores/app-context';
import type { PickDraft } from '../../stores/pick-draft-store';
import { Card, Chip, type ColorName, Divider, Notice, Row, space, Text } from '../../ui';
import { FanPickChart } from './fan-pick-chart';
import { FighterOption } from './fighter-option';
import type { PickRow } from './pick-row';

interface BoutPickCardProps {
  row: PickRow;
  methods: readonly PickMethod[];
  isDisabled: boolean;
  saveError: unknown;
  onChange: (draft: PickDraft) => void;
}

export function BoutPickCard({
  row,
  methods,
  isDisabled,
  saveError,
  onChange,
}: BoutPickCardProps): ReactNode {
  const { bout, selection } = row;
  const layout = useCornerLayout(bout);
  const statusLabel = getStatusLabel(row);
  const isReadOnly = isDisabled || row.status !== 'open';
  return (
    <Card
      role="group"
      aria-label={formatMatchup(bout.redFighter.name, bout.blueFighter?.name)}
      gap="sm"
      style={styles.card}
    >
      <Row wrap justify="space-between" style={{ columnGap: space.sm }}>
        <Text variant="label" color={bout.isTitleBout ? 'gold' : 'textSecondary'}>
          {formatBoutClass(bout) ?? 'Bout'}
        </Text>
        {statusLabel && (
          <Text variant="label" color={statusLabel.color}>
            {statusLabel.text}
          </Text>
        )}
      </Row>
      <Row role="radiogroup" aria-label="Winner" align="stretch" gap="sm" wrap={layout.isStacked}>
        {CORNERS.map((corner) => {
          const fighter = bout[`${corner}Fighter`];
          return (
            <FighterOption
              key={corner}
              corner={corner}
              fighter={fighter}
              layout={layout}
              isSelected={fighter !== null && fighter.id === selection.winnerId}
              isDisabled={isReadOnly}
              onSelect={() => onChange({ ...selection, winnerId: fighter?.id })}
            />
          );
        })}
      </Row>
      <Row role="radiogroup" aria-label="Method" wrap style={styles.methods}>
        {methods.map((method) => (
          <Chip
            key={method}
            label={RESULT_METHOD_LABELS[method]}
            isSelected={method === selection.method}
            disabled={isReadOnly}
            onPress={() => onChange({ ...selection, method })}
            style={styles.method}
          />
        ))}
      </Row>
      {saveError !== undefined && <Notice tone="error" message={getErrorMessage(saveError)} />}
      <PickOutcome row={row} />
    </Card>
  );
}

function PickOutcome({ row }: { row: PickRow }): ReactNode {
  const { bout, tallies } = row;
  const removeDrafts = useAppStore('pickDrafts', (state) => state.removeDrafts);
  return (
    <>
      {row.draftStatus === 'expired' && (
        <Notice
          tone="warning"
          message="This bout locked or changed before your selection was saved."
          action={{ label: 'Dismiss', onPress: () => removeDrafts([bout.id]) }}
        />
      )}
      {tallies.length > 0 && <FanPickChart bout={bout} tallies={tallies} />}
      {bout.status === 'completed' && <Divider />}
      <BoutResultText bout={bout} />
      {(row.status !== 'open' || row.savedStatus === 'replaced') && <PickSummary bout={bout} />}
    </>
  );
}

function getStatusLabel(row: PickRow): { text: string; color: ColorName } | undefined {
  if (row.status === 'cancelled') return { text: 'Cancelled', color: 'danger' };
  if (row.status === 'unannounced') return { text: 'Not open yet', color: 'textSecondary' };
  if (row.status !== 'open') return { text: 'Locked', color: 'text' };
  if (row.draftStatus === 'complete') return { text: 'Not saved', color: 'gold' };
  if (row.draftStatus === 'incomplete')
    return { text: row.selection.winnerId ? 'Choose a method' : 'Choose a winner', color: 'gold' };
  return row.savedStatus === 'valid' ? { text: 'Saved', color: 'success' } : undefined;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 10 },
  methods: { columnGap: 6 },
  method: { flexGrow: 1 },
});

import { formatCount, PICK_METHOD_POINTS, PICK_WINNER_POINTS } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../queries/online-status';
import { Button, Column, FixedSizeArea, sizes, Text } from '../../ui';
import type { PickForm } from './use-pick-form';

export function SavePicksFooter({ form }: { form: PickForm }): ReactNode {
  const isOnline = useIsOnline();
  const { completeCount, saveErrors } = form;
  return (
    <Column gap="sm" style={styles.footer}>
      <FixedSizeArea>
        <Text
          variant="caption"
          color={saveErrors.size > 0 ? 'danger' : 'textSecondary'}
          align="center"
        >
          {getHint(form)}
        </Text>
      </FixedSizeArea>
      <Button
        label={completeCount > 0 ? `Save ${formatCount(completeCount, 'pick')}` : 'Save picks'}
        disabled={completeCount === 0 || !isOnline}
        isLoading={form.isSaving}
        onPress={form.savePicks}
      />
    </Column>
  );
}

function getHint({ saveErrors, incompleteCount }: PickForm): string {
  if (saveErrors.size > 0) return `${formatCount(saveErrors.size, 'pick')} could not be saved.`;
  if (incompleteCount > 0)
    return `${formatCount(incompleteCount, 'pick needs', 'picks need')} both a winner and a method.`;
  return `Winner ${PICK_WINNER_POINTS} points · method +${PICK_METHOD_POINTS}`;
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center', width: '100%', maxWidth: sizes.narrowContent },
});

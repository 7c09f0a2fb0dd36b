import type { ReactNode } from 'react';

import { getErrorMessage } from '../queries/results';
import { Button, Notice, Sheet, Text } from '../ui';

interface ConfirmationSheetProps {
  title: string;
  consequence: string;
  warning?: string;
  label: string;
  cancelLabel?: string;
  mutation: { error: Error | null; isPending: boolean };
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  consequence,
  warning,
  label,
  cancelLabel = 'Cancel',
  mutation,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{consequence}</Text>
      {warning !== undefined && <Notice tone="warning" message={warning} />}
      {mutation.error && <Notice tone="error" message={getErrorMessage(mutation.error)} />}
      <Button label={label} isLoading={mutation.isPending} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}

import type { ReactNode } from 'react';

import { useToast } from '../../hooks/use-toast';
import { useDeleteAccount } from '../../queries/account';
import { getErrorMessage } from '../../queries/results';
import { Button, Notice, Sheet, Text } from '../../ui';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const showToast = useToast();
  const deletion = useDeleteAccount(() => showToast('Your account has been deleted.'));
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text color="textSecondary">
        Your picks, favourites, alert settings and viewing progress are removed for good, and your
        tickets no longer show in the app. We keep records of purchases and orders without your name
        or email.
      </Text>
      <Notice
        tone="warning"
        message="This does not cancel a subscription. The store keeps billing you until you cancel there."
      />
      {deletion.error && <Notice tone="error" message={getErrorMessage(deletion.error)} />}
      <Button
        label="Delete my account"
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate({})}
      />
      <Button variant="secondary" label="Keep my account" onPress={onClose} />
    </Sheet>
  );
}

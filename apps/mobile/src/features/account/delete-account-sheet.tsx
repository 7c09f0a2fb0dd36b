import type { ReactNode } from 'react';

import { ConfirmationSheet } from '../../components/confirmation-sheet';
import { useToast } from '../../hooks/use-toast';
import { useDeleteAccount } from '../../queries/account';
import {} from '../../ui';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const showToast = useToast();
  const deletion = useDeleteAccount(() => showToast('Your account has been deleted.'));
  return (
    <ConfirmationSheet
      title="Delete your account?"
      consequence="Your picks, favourites, alert settings and viewing progress are removed for good, and your tickets no longer show in the app. We keep records of purchases and orders without your name or email."
      warning="This does not cancel a subscription. The store keeps billing you until you cancel there."
      label="Delete my account"
      cancelLabel="Keep my account"
      mutation={deletion}
      onConfirm={() => deletion.mutate({})}
      onClose={onClose}
    />
  );
}

import { isSubscribed } from '@combat/domain';
import type { ReactNode } from 'react';

import { useRequireSession } from '../hooks/use-require-session';
import {
  getBillingErrorMessage,
  useBillingUnavailableMessage,
  useMyBilling,
  useViewerAccess,
} from '../queries/billing';
import { useIsOnline } from '../queries/online-status';
import { useRestorePurchases } from '../queries/purchases';
import { Button, Notice } from '../ui';

/** "Restore purchases" with its result. */
export function RestoreButton(): ReactNode {
  const isOnline = useIsOnline();
  const isAvailable = useBillingUnavailableMessage() === null;
  const restoration = useRestorePurchases();
  const restorePurchases = useRequireSession(() => restoration.mutate());
  return (
    <>
      <Button
        variant="plain"
        label="Restore purchases"
        disabled={!isOnline || !isAvailable}
        isLoading={restoration.isPending}
        onPress={restorePurchases}
      />
      {restoration.error && (
        <Notice tone="error" message={getBillingErrorMessage(restoration.error)} />
      )}
      {restoration.isSuccess && <RestorationResult />}
    </>
  );
}

function RestorationResult(): ReactNode {
  const { entitlement, ppvEventIds } = useViewerAccess();
  const isRefreshPending = useMyBilling().data?.isRefreshPending;
  if (isRefreshPending) {
    return <Notice message="Checking with the store. You can leave this screen." />;
  }
  return isSubscribed(entitlement) || ppvEventIds.length > 0 ? (
    <Notice tone="success" message="Your purchases are restored." />
  ) : (
    <Notice message="The store has no active purchases for you. Check that this device uses the store account that paid." />
  );
}

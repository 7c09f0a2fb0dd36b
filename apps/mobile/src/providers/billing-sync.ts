import { MINUTE_MS, SECOND_MS } from '@combat/domain';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo } from 'react';

import { useNow } from '../hooks/use-now';
import { useMyBilling } from '../queries/billing';
import { useSendCheckout } from '../queries/purchases';
import { useAppContext, useAppStore } from '../stores/app-context';
import { subscribeToSignOut } from '../stores/session-store';

/** The socket announces each change; polling covers a network that blocks it. */
const POLL_INTERVAL_MS = 10 * MINUTE_MS;
const CONFIRMATION_POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Keeps the billing store and the server in step. */
export function BillingSync(): null {
  useStoreIdentitySync();
  useKnownAccessSync();
  useCheckoutSync();
  return null;
}

function useStoreIdentitySync(): void {
  const { services, stores } = useAppContext();
  const userId = useAppStore('session', (state) => state.session?.userId);
  const reportError = useEffectEvent((error: unknown) =>
    services.errorReporter.reportError(error, { source: 'billing' }),
  );
  useEffect(() => {
    if (userId) services.billing.signIn(userId).catch((error: unknown) => reportError(error));
  }, [services, userId]);
  useEffect(
    () =>
      subscribeToSignOut(
        stores.session,
        () => void services.billing.signOut().catch((error: unknown) => reportError(error)),
      ),
    [services, stores],
  );
}

function useKnownAccessSync(): void {
  const confirmAccess = useAppStore('billing', (state) => state.confirmAccess);
  const discardStaleAccess = useAppStore('billing', (state) => state.discardStaleAccess);
  const nowMs = useNow(MINUTE_MS);
  const { data, dataUpdatedAt } = useMyBilling();
  const { entitlement, ppvEventIds, checkouts, isRefreshPending } = data ?? {};
  const isConfirming = isRefreshPending || checkouts?.some(({ status }) => status === 'confirming');
  useMyBilling({
    refetchInterval: isConfirming ? CONFIRMATION_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  });

  const access = useMemo(
    () =>
      entitlement &&
      ppvEventIds && { entitlement: entitlement === 'unknown' ? 'none' : entitlement, ppvEventIds },
    [entitlement, ppvEventIds],
  );
  // Before the paint, so that no frame offers an item between "confirming" and "owned".
  useLayoutEffect(() => {
    if (access) confirmAccess(access, dataUpdatedAt);
  }, [access, dataUpdatedAt, confirmAccess]);
  useLayoutEffect(() => discardStaleAccess(nowMs), [nowMs, discardStaleAccess]);
}

function useCheckoutSync(): void {
  const { mutate: sendCheckout } = useSendCheckout();
  const nextCheckout = useAppStore('billing', (state) =>
    state.unsentCheckouts.find(({ status }) => status !== 'open'),
  );
  useEffect(() => {
    if (nextCheckout) sendCheckout(nextCheckout);
  }, [nextCheckout, sendCheckout]);
}

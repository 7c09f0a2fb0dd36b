import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { CheckoutNotice } from '../../components/checkout-notice';
import { RestoreButton } from '../../components/restore-button';
import { useRequireSession } from '../../hooks/use-require-session';
import type { PurchaseOutcome, StoreProduct } from '../../interfaces/billing-service';
import {
  getBillingErrorMessage,
  useBillingUnavailableMessage,
  useStoreItemStatus,
} from '../../queries/billing';
import { useIsOnline } from '../../queries/online-status';
import { usePurchase } from '../../queries/purchases';
import { useServices, useUserId } from '../../stores/app-context';
import { Button, Column, Notice, Row, Text } from '../../ui';
import { usePaywallExit } from './use-paywall-exit';

const OUTCOME_MESSAGES: Partial<Record<PurchaseOutcome, string>> = {
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  already_owned: 'Your store account already has this. Restore purchases to use it here.',
};

const LEGAL_PAGES = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

interface PurchasePanelProps {
  /** Null for the subscription. */
  eventId: string | null;
  /** Undefined until the store has given its price. */
  product: StoreProduct | undefined;
  label: string;
  ownedMessage: string;
  terms: string;
}

/** The Paywall's buttons, with the state of the purchase and the small print. */
export function PurchasePanel({
  eventId,
  product,
  label,
  ownedMessage,
  terms,
}: PurchasePanelProps): ReactNode {
  const isGuest = useUserId() === null;
  const disabledReason = useDisabledReason();
  const status = useStoreItemStatus(eventId);
  const purchase = usePurchase(eventId);
  const purchaseProduct = useRequireSession(() => product && purchase.mutate(product));
  const exitPaywall = usePaywallExit(status === 'owned', ownedMessage);
  const message = disabledReason ?? (purchase.data && OUTCOME_MESSAGES[purchase.data]);

  if (status === 'owned') {
    return (
      <Column gap="sm">
        <Notice tone="success" message={ownedMessage} />
        <Button label="Continue" onPress={exitPaywall} />
      </Column>
    );
  }
  return (
    <Column gap="xs">
      <Column gap="sm">
        <CheckoutNotice status={status} />
        {status !== 'confirming' && (
          <>
            {message !== undefined && <Notice message={message} />}
            {purchase.error && (
              <Notice tone="error" message={getBillingErrorMessage(purchase.error)} />
            )}
            {isGuest && disabledReason === null && (
              <SmallPrint text="You’ll sign in first, so that it works on all your devices." />
            )}
            <Button
              variant={status === 'available' ? 'primary' : 'secondary'}
              label={status === 'available' ? label : 'Pay another way'}
              disabled={!product || disabledReason !== null}
              isLoading={purchase.isPending}
              onPress={purchaseProduct}
            />
          </>
        )}
      </Column>
      <RestoreButton />
      <SmallPrint text={terms} />
      <LegalLinks />
    </Column>
  );
}

function useDisabledReason(): string | null {
  const unavailableMessage = useBillingUnavailableMessage();
  return useIsOnline() ? unavailableMessage : 'Connect to the internet to buy or restore.';
}

function SmallPrint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {text}
    </Text>
  );
}

function LegalLinks(): ReactNode {
  const { apiUrl } = useServices();
  return (
    <Row justify="center">
      {LEGAL_PAGES.map(({ label, path }) => (
        <Button
          key={path}
          role="link"
          variant="plain"
          shape="pill"
          label={label}
          onPress={() => void Linking.openURL(apiUrl + path)}
        />
      ))}
    </Row>
  );
}

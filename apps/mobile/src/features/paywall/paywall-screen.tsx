import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentBilling } from '../../queries/billing';
import { PpvPaywall } from './ppv-paywall';
import { SubscriptionPaywall } from './subscription-paywall';

export function PaywallScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  // An owner must never be asked to pay because of a saved answer.
  useCurrentBilling();
  return eventId ? <PpvPaywall eventId={eventId} /> : <SubscriptionPaywall />;
}

import { addMs, DAY_MS, hasPassed, type Instant } from '../time';

export const ENTITLEMENTS = ['none', 'active', 'grace', 'expired'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

/** What one viewer has paid for. */
export interface ViewerAccess {
  entitlement: Entitlement;
  ppvEventIds: readonly string[];
}

export const NO_VIEWER_ACCESS: ViewerAccess = { entitlement: 'none', ppvEventIds: [] };

const KNOWN_ACCESS_LIFETIME_MS = DAY_MS;

export function isSubscribed(entitlement: Entitlement): boolean {
  return entitlement === 'active' || entitlement === 'grace';
}

/** While the server is unreachable, the app relies on its last answer until this is true. */
export function isKnownAccessStale(confirmedAt: Instant, now: Instant): boolean {
  return hasPassed(addMs(confirmedAt, KNOWN_ACCESS_LIFETIME_MS), now);
}

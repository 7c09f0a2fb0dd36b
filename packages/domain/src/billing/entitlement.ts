export const ENTITLEMENTS = ['none', 'active', 'grace', 'expired'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

/** What one viewer has paid for. */
export interface ViewerAccess {
  entitlement: Entitlement;
  ppvEventIds: readonly string[];
}

export function isSubscribed(entitlement: Entitlement): boolean {
  return entitlement === 'active' || entitlement === 'grace';
}

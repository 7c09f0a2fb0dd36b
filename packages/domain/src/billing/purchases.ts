import { isSubscribed, type ViewerAccess } from './entitlement';

/** A purchase is `pending` while its product is mapped to no event. */
export const PURCHASE_STATUSES = ['pending', 'granted', 'refunded'] as const;
export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

/** `confirming` waits for the provider's webhook; `awaiting_approval` for a parent or a bank. */
export const CHECKOUT_STATUSES = ['confirming', 'awaiting_approval'] as const;
export type CheckoutStatus = (typeof CHECKOUT_STATUSES)[number];

export const TEMPORARY_ACCESS_HOURS = 12;

/** `eventId` names a pay-per-view, and null the subscription. */
export function ownsStoreItem(access: ViewerAccess, eventId: string | null): boolean {
  return eventId === null ? isSubscribed(access.entitlement) : access.ppvEventIds.includes(eventId);
}

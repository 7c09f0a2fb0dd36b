import type { PlanMonthCount } from '@combat/domain';

export interface StoreProduct {
  id: string;
  kind: 'subscription' | 'ppv';
  /** The total, formatted by the store in the fan's currency. */
  priceText: string;
}

export interface SubscriptionPlan extends StoreProduct {
  monthCount: PlanMonthCount;
  price: number;
  monthlyPriceText: string | null;
}

/** `pending` waits for a parent or a bank. `already_owned` refers to the fan's store account. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'already_owned';

export interface StoreEntitlements {
  /** Active subscriptions and one-time purchases. */
  productIds: string[];
  managementUrl: string | null;
}

/** A failure of the store, with a `message` for the fan. */
export class StoreError extends Error {
  override readonly name = 'StoreError';
}

/** The store that takes payments. Only the server grants access, from the store's webhooks. */
export interface BillingService {
  getPlans(): Promise<SubscriptionPlan[]>;
  getPpvProduct(productId: string): Promise<StoreProduct>;
  /** Opens the store's sheet. A rejection does not prove that the fan was not charged. */
  purchaseProduct(userId: string, product: StoreProduct): Promise<PurchaseOutcome>;
  /** Moves the purchases of the device's store account to `userId`. */
  restorePurchases(userId: string): Promise<void>;
  /** Asks the store, never a cache. */
  getEntitlements(userId: string): Promise<StoreEntitlements>;
  /** Lets the store finish, for `userId`, the purchases that were paid while the app was closed. */
  signIn(userId: string): Promise<void>;
  /** Removes the previous user's data from the device. */
  signOut(): Promise<void>;
}

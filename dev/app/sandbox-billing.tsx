import { createApiClient } from '@combat/contract';
import type { DeviceServices } from '@combat/mobile/src/interfaces/app-services';
import { type BillingService, StoreError } from '@combat/mobile/src/interfaces/billing-service';
import type { ReactNode } from 'react';
import { createStore } from 'zustand';

import {
  createSandboxPurchase,
  getSandboxEntitlements,
  restoreSandboxPurchases,
  SANDBOX_CURRENCY,
  SANDBOX_PLANS,
  SANDBOX_PPV_PRICE,
} from '../server/sandbox/sandbox-store-api';
import { SandboxStoreSheet, type SheetChoice, type SheetRequest } from './sandbox-store-sheet';

const STORE_ACCOUNT_KEY = 'sandbox-store-account';

const priceFormat = new Intl.NumberFormat(undefined, {
  style: 'currency',
  currency: SANDBOX_CURRENCY,
});

/** A `BillingService` on the dev server's fake store, and the sheet that it opens. */
export function createSandboxBilling({ apiUrl, storage }: DeviceServices): {
  service: BillingService;
  overlay: ReactNode;
} {
  const api = createApiClient({ baseUrl: apiUrl, getToken: () => undefined });
  const requestStore = createStore<SheetRequest | null>(() => null);

  async function getStoreAccountId(): Promise<string> {
    const storeAccountId = (await storage.getItem(STORE_ACCOUNT_KEY)) ?? String(Math.random());
    await storage.setItem(STORE_ACCOUNT_KEY, storeAccountId);
    return storeAccountId;
  }

  const service: BillingService = {
    getPlans: () =>
      Promise.resolve(
        SANDBOX_PLANS.map((plan) => ({
          ...plan,
          kind: 'subscription',
          priceText: priceFormat.format(plan.price),
          monthlyPriceText: priceFormat.format(plan.price / plan.monthCount),
        })),
      ),
    getPpvProduct: (id) =>
      Promise.resolve({ id, kind: 'ppv', priceText: priceFormat.format(SANDBOX_PPV_PRICE) }),
    async purchaseProduct(userId, product) {
      const choice = await new Promise<SheetChoice>((resolve) =>
        requestStore.setState({ product, onChoose: resolve }, true),
      );
      requestStore.setState(null, true);
      if (choice === 'cancel') return 'cancelled';
      if (choice === 'fail') throw new StoreError('The store couldn’t take your payment.');
      const { outcome } = await api.call(createSandboxPurchase, {
        body: {
          userId,
          storeAccountId: await getStoreAccountId(),
          productId: product.id,
          needsApproval: choice === 'request_approval',
        },
      });
      return outcome;
    },
    async restorePurchases(userId) {
      const storeAccountId = await getStoreAccountId();
      await api.call(restoreSandboxPurchases, { body: { userId, storeAccountId } });
    },
    getEntitlements: async (userId) => ({
      ...(await api.call(getSandboxEntitlements, { query: { userId } })),
      managementUrl: `${apiUrl}/dev`,
    }),
    signIn: () => Promise.resolve(),
    signOut: () => Promise.resolve(requestStore.getState()?.onChoose('cancel')),
  };
  return { service, overlay: <SandboxStoreSheet requestStore={requestStore} /> };
}

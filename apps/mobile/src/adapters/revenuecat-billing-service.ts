import { PLAN_MONTH_COUNTS } from '@combat/domain';
import { Platform } from 'react-native';
import type { PurchasesPackage, PurchasesStoreProduct } from 'react-native-purchases';

import {
  type BillingService,
  type PurchaseOutcome,
  type StoreEntitlements,
  StoreError,
  type StoreProduct,
  type SubscriptionPlan,
} from '../interfaces/billing-service';

type PurchasesSdk = typeof import('react-native-purchases').default;

const PLAN_PACKAGES = { 1: 'monthly', 6: 'sixMonth', 12: 'annual' } as const;

/** By PURCHASES_ERROR_CODE, which cannot be imported without loading the whole SDK. */
const ERROR_OUTCOMES: Record<string, PurchaseOutcome> = {
  '1': 'cancelled',
  '6': 'already_owned',
  '20': 'pending',
};
const ERROR_MESSAGES: Record<string, string> = {
  '3': 'Purchases are turned off on this device. Allow them in its settings.',
  '7': 'This purchase belongs to another account. Sign in with the email that bought it.',
  '10': 'We can’t reach the store. Check your connection.',
};

const NOT_ON_SALE_MESSAGE = 'This isn’t on sale in your store right now.';

/** `apiKey` is RevenueCat's public key for this platform. The SDK is imported on first use. */
export function createRevenueCatBillingService(
  apiKey: string | undefined,
  importSdk = async (): Promise<PurchasesSdk> => (await import('react-native-purchases')).default,
): BillingService {
  let isConfigured = false;

  async function loadSdk(userId: string | null): Promise<PurchasesSdk> {
    if (!apiKey) throw new StoreError('Purchases aren’t available in this version of the app.');
    const sdk = await importSdk();
    if (!isConfigured) sdk.configure({ apiKey, appUserID: userId });
    isConfigured = true;
    if (userId !== null && (await sdk.getAppUserID()) !== userId) await sdk.logIn(userId);
    return sdk;
  }

  /** With a null `userId`, `operation` runs as whoever the SDK has identified. */
  function callSdk<Result>(
    userId: string | null,
    operation: (sdk: PurchasesSdk) => Promise<Result>,
  ): Promise<Result> {
    return loadSdk(userId).then(operation).catch(throwStoreError);
  }

  return {
    getPlans: () => callSdk(null, getPlans),
    async getPpvProduct(id) {
      const { priceString } = await callSdk(null, (sdk) => getPpvStoreProduct(sdk, id));
      return { id, kind: 'ppv', priceText: priceString };
    },
    purchaseProduct: (userId, product) => callSdk(userId, (sdk) => purchaseProduct(sdk, product)),
    async restorePurchases(userId) {
      await callSdk(userId, (sdk) => sdk.restorePurchases());
    },
    getEntitlements: (userId) => callSdk(userId, getEntitlements),
    // A phone reports its unfinished transactions only while the SDK is configured, and Google Play
    // refunds one that is not acknowledged in three days. A browser holds no transactions.
    async signIn(userId) {
      if (apiKey && Platform.OS !== 'web') await loadSdk(userId);
    },
    async signOut() {
      if (!apiKey) return;
      await callSdk(null, async (sdk) => {
        if (!(await sdk.isAnonymous())) await sdk.logOut();
      });
    },
  };
}

async function getPlans(sdk: PurchasesSdk): Promise<SubscriptionPlan[]> {
  const { current: offering } = await sdk.getOfferings();
  const plans = PLAN_MONTH_COUNTS.flatMap((monthCount): SubscriptionPlan | [] => {
    const product = offering?.[PLAN_PACKAGES[monthCount]]?.product;
    if (!product) return [];
    return {
      id: product.identifier,
      kind: 'subscription',
      monthCount,
      price: product.price,
      priceText: product.priceString,
      monthlyPriceText: product.pricePerMonthString,
    };
  });
  if (plans.length === 0) throw new StoreError(NOT_ON_SALE_MESSAGE);
  return plans;
}

/** The browser SDK has no `getProducts`: it sells only the packages of offerings. */
async function getPpvStoreProduct(
  sdk: PurchasesSdk,
  productId: string,
): Promise<PurchasesStoreProduct> {
  if (Platform.OS === 'web') return (await getPackage(sdk, productId)).product;
  const [product] = await sdk.getProducts([productId], sdk.PRODUCT_CATEGORY.NON_SUBSCRIPTION);
  if (!product) throw new StoreError(NOT_ON_SALE_MESSAGE);
  return product;
}

async function getPackage(sdk: PurchasesSdk, productId: string): Promise<PurchasesPackage> {
  const { current, all } = await sdk.getOfferings();
  const productPackage = [current, ...Object.values(all)]
    .flatMap((offering) => offering?.availablePackages ?? [])
    .find(({ product }) => product.identifier === productId);
  if (!productPackage) throw new StoreError(NOT_ON_SALE_MESSAGE);
  return productPackage;
}

async function purchaseProduct(
  sdk: PurchasesSdk,
  { id, kind }: StoreProduct,
): Promise<PurchaseOutcome> {
  try {
    if (kind === 'ppv' && Platform.OS !== 'web') {
      await sdk.purchaseStoreProduct(await getPpvStoreProduct(sdk, id));
    } else {
      await sdk.purchasePackage(await getPackage(sdk, id));
    }
    return 'purchased';
  } catch (error) {
    return ERROR_OUTCOMES[getErrorCode(error)] ?? throwStoreError(error);
  }
}

async function getEntitlements(sdk: PurchasesSdk): Promise<StoreEntitlements> {
  // The browser SDK keeps no cache, and throws on this call.
  if (Platform.OS !== 'web') await sdk.invalidateCustomerInfoCache();
  const customer = await sdk.getCustomerInfo();
  return {
    productIds: [
      ...customer.activeSubscriptions,
      ...customer.nonSubscriptionTransactions.map(({ productIdentifier }) => productIdentifier),
    ],
    managementUrl: customer.managementURL,
  };
}

function getErrorCode(error: unknown): string {
  return String((error as { code?: string | number } | undefined)?.code);
}

function throwStoreError(error: unknown): never {
  if (error instanceof StoreError) throw error;
  const message = ERROR_MESSAGES[getErrorCode(error)] ?? 'The store had a problem. Try again.';
  throw new StoreError(message, { cause: error });
}

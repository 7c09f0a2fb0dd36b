import { Platform } from 'react-native';

import { createRevenueCatBillingService } from './revenuecat-billing-service';

function createPackage(identifier: string, price: number) {
  return { product: { identifier, price, priceString: `${price} zł`, pricePerMonthString: null } };
}

const monthly = createPackage('pass:monthly', 40);
const annual = createPackage('pass:annual', 400);
const ppvPackage = createPackage('ppv_88', 99);
const current = { monthly, sixMonth: null, annual, availablePackages: [monthly, annual] };

const mockSdk = {
  PRODUCT_CATEGORY: { NON_SUBSCRIPTION: 'NON_SUBSCRIPTION' },
  configure: jest.fn(),
  getAppUserID: async () => '$RCAnonymousID:1',
  logIn: jest.fn(),
  getOfferings: async () => ({
    current,
    all: { current, ppv: { availablePackages: [ppvPackage] } },
  }),
  getProducts: jest.fn(async () => [ppvPackage.product]),
  purchasePackage: jest.fn(),
  purchaseStoreProduct: jest.fn(),
};

const createService = () => createRevenueCatBillingService('key', async () => mockSdk as never);

beforeEach(() => jest.clearAllMocks());

test('a guest sees the store’s prices, and is identified before paying', async () => {
  const service = createService();
  const plans = await service.getPlans();
  expect(plans).toMatchObject([
    { monthCount: 12, priceText: '400 zł' },
    { monthCount: 1, priceText: '40 zł' },
  ]);

  expect(await service.purchaseProduct('user-1', plans[1])).toBe('purchased');

  expect(mockSdk.configure).toHaveBeenCalledTimes(1);
  expect(mockSdk.logIn).toHaveBeenCalledWith('user-1');
  expect(mockSdk.purchasePackage).toHaveBeenCalledWith(monthly);
});

test('signing in configures the SDK on a phone, but not in a browser or without a key', async () => {
  await createRevenueCatBillingService(undefined).signIn('user-1');
  const platform = jest.replaceProperty(Platform, 'OS', 'web');
  await createService().signIn('user-1');
  platform.restore();
  expect(mockSdk.configure).not.toHaveBeenCalled();

  await createService().signIn('user-1');

  expect(mockSdk.configure).toHaveBeenCalledWith({ apiKey: 'key', appUserID: 'user-1' });
});

test('a phone buys a pay-per-view as a non-subscription product', async () => {
  const service = createService();

  await service.purchaseProduct('user-1', await service.getPpvProduct('ppv_88'));

  expect(mockSdk.getProducts).toHaveBeenCalledWith(['ppv_88'], 'NON_SUBSCRIPTION');
  expect(mockSdk.purchaseStoreProduct).toHaveBeenCalledWith(ppvPackage.product);
});

test('a browser buys a pay-per-view as the package of an offering', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'web');
  const service = createService();

  await service.purchaseProduct('user-1', await service.getPpvProduct('ppv_88'));
  platform.restore();

  expect(mockSdk.getProducts).not.toHaveBeenCalled();
  expect(mockSdk.purchasePackage).toHaveBeenCalledWith(ppvPackage);
});

test.each([
  ['1', 'cancelled'],
  ['6', 'already_owned'],
  ['20', 'pending'],
])('error code %s is the outcome %s', async (code, outcome) => {
  const service = createService();
  mockSdk.purchasePackage.mockRejectedValueOnce({ code });

  expect(await service.purchaseProduct('user-1', (await service.getPlans())[0])).toBe(outcome);
});

test('another error, or a missing key, rejects with a message for the fan', async () => {
  const service = createService();
  mockSdk.getProducts.mockRejectedValueOnce({ code: '10' });

  await expect(service.getPpvProduct('ppv_88')).rejects.toThrow('We can’t reach the store');
  await expect(createRevenueCatBillingService(undefined).getPlans()).rejects.toThrow(
    'Purchases aren’t available',
  );
});

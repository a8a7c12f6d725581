import ExpoIapModule from 'expo-iap/build/ExpoIapModule';

import { createAndroidBilling } from './createAndroidBilling';

// Only the native module is mocked, so expo-iap's own JavaScript validates and converts each value.
jest.mock('expo-iap/build/ExpoIapModule', () => {
  const nativeModule = {};
  return { __esModule: true, default: nativeModule, getNativeModule: () => nativeModule, NATIVE_ERROR_CODES: {} };
});

const NATIVE_PURCHASE = {
  id: 'GPA.1234',
  productId: 'pro_unlock',
  purchaseToken: 'token',
  purchaseState: 'purchased',
  isAcknowledgedAndroid: false,
  isAutoRenewing: false,
  quantity: 1,
  store: 'google',
  transactionDate: 1_799_000_000_000,
};

const PURCHASE = { productId: 'pro_unlock', purchaseToken: 'token', state: 'purchased', isAcknowledged: false };

function createBilling(nativeFunctions) {
  Object.assign(ExpoIapModule, { initConnection: async () => true }, nativeFunctions);
  return createAndroidBilling();
}

function createRejection(code) {
  return () => Promise.reject(Object.assign(new Error('Billing failed'), { code }));
}

test("returns the store's formatted price", async () => {
  const product = { id: 'pro_unlock', platform: 'android', displayPrice: '4,99 €' };
  const billing = createBilling({ fetchProducts: async () => [product] });

  expect(await billing.getPrice('pro_unlock')).toBe('4,99 €');
});

test('returns no price for a product that the store does not sell', async () => {
  expect(await createBilling({ fetchProducts: async () => [] }).getPrice('pro_unlock')).toBeNull();
});

test.each([
  { overrides: {}, expectedOverrides: {} },
  { overrides: { isAcknowledgedAndroid: true }, expectedOverrides: { isAcknowledged: true } },
  { overrides: { purchaseState: 'pending' }, expectedOverrides: { state: 'pending' } },
  { overrides: { purchaseState: 'unknown' }, expectedOverrides: { state: 'pending' } },
])('lists a purchase with $overrides', async ({ overrides, expectedOverrides }) => {
  const billing = createBilling({ getAvailableItems: async () => [{ ...NATIVE_PURCHASE, ...overrides }] });

  expect(await billing.listPurchases()).toEqual([{ ...PURCHASE, ...expectedOverrides }]);
});

test.each([
  ['initConnection', 'init-connection'],
  ['getAvailableItems', 'service-error'],
])('returns null, not an empty list, if %s fails', async (functionName, code) => {
  const billing = createBilling({ getAvailableItems: async () => [], [functionName]: createRejection(code) });

  expect(await billing.listPurchases()).toBeNull();
});

test('rejects with an error that does not come from the store', async () => {
  const billing = createBilling({ getAvailableItems: () => Promise.reject(new TypeError('Unexpected value')) });

  await expect(billing.listPurchases()).rejects.toThrow('Unexpected value');
});

test('buys the product as a one-time purchase', async () => {
  const requestPurchase = jest.fn(async () => [NATIVE_PURCHASE]);

  const result = await createBilling({ requestPurchase }).requestPurchase('pro_unlock');

  expect(requestPurchase).toHaveBeenCalledWith(expect.objectContaining({ type: 'in-app', skus: ['pro_unlock'] }));
  expect(result).toEqual(PURCHASE);
});

test.each([
  ['user-cancelled', 'refused'],
  ['billing-unavailable', 'refused'],
  ['already-owned', 'alreadyOwned'],
])('maps the purchase error %s to %s', async (code, expectedResult) => {
  const billing = createBilling({ requestPurchase: createRejection(code) });

  expect(await billing.requestPurchase('pro_unlock')).toBe(expectedResult);
});

test('takes a payment sheet that returns no purchase as refused', async () => {
  expect(await createBilling({ requestPurchase: async () => [] }).requestPurchase('pro_unlock')).toBe('refused');
});

test('acknowledges a purchase by its token', async () => {
  const acknowledgePurchaseAndroid = jest.fn(async () => ({ responseCode: 0 }));

  await createBilling({ acknowledgePurchaseAndroid }).acknowledgePurchase('token');

  expect(acknowledgePurchaseAndroid).toHaveBeenCalledWith('token');
});

test('forwards purchase updates', async () => {
  const nativeListeners = {};
  const listener = jest.fn();
  const billing = createBilling({ addListener: (name, nativeListener) => (nativeListeners[name] = nativeListener) });
  await billing.addPurchaseListener(listener);

  nativeListeners['purchase-updated'](NATIVE_PURCHASE);

  expect(listener).toHaveBeenCalledWith(PURCHASE);
});

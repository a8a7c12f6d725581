import { createTestPlatform } from '../../support/createTestPlatform';
import { PRO_PURCHASE, reopenApp, startCheckedServices } from '../../support/pro';

async function createPlatformWithPurchase(overrides) {
  const platform = await createTestPlatform();
  platform.billing.store.setState({ purchases: [{ ...PRO_PURCHASE, ...overrides }] });
  return platform;
}

function isAcknowledged({ billing }) {
  return billing.store.getState().purchases[0].isAcknowledged;
}

test('a new purchase is acknowledged', async () => {
  const { platform, services } = await startCheckedServices();

  await services.pro.buyPro();

  expect(isAcknowledged(platform)).toBe(true);
});

test('a purchase that completed while the app was closed is acknowledged at the start', async () => {
  const platform = await createPlatformWithPurchase({ isAcknowledged: false });

  await startCheckedServices({ platform });

  expect(isAcknowledged(platform)).toBe(true);
});

test('a payment that completes behind another app is acknowledged at once', async () => {
  const platform = await createPlatformWithPurchase({ state: 'pending', isAcknowledged: false });
  await startCheckedServices({ platform });
  platform.appLifecycle.showOtherApp('Maps');

  platform.billing.completePendingPayments();

  expect(isAcknowledged(platform)).toBe(true);
});

test('a failed acknowledgement is repeated by the next check', async () => {
  const platform = await createPlatformWithPurchase({ isAcknowledged: false });
  jest.spyOn(platform.billing, 'acknowledgePurchase').mockRejectedValueOnce(new Error('Service unavailable'));
  await startCheckedServices({ platform });

  await reopenApp(platform);

  expect(isAcknowledged(platform)).toBe(true);
});

test.each([
  { state: 'pending', isAcknowledged: false },
  { state: 'purchased', isAcknowledged: true },
])('a purchase with %j gets no acknowledgement', async (overrides) => {
  const platform = await createPlatformWithPurchase(overrides);
  const acknowledgePurchase = jest.spyOn(platform.billing, 'acknowledgePurchase');

  await startCheckedServices({ platform });

  expect(acknowledgePurchase).not.toHaveBeenCalled();
});

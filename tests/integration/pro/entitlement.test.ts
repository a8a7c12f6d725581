import { createProPlatform, PRO_PURCHASE, reopenApp, startCheckedServices, startProServices } from '../../support/pro';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';

const DAY_MS = 86_400_000;
const STORE_TIMEOUT_MS = 10_000;

/** Returns a Pro user's phone, `dayCount` days after the last successful check and with no process running. */
async function createPlatformWithCache(dayCount) {
  const platform = createRestartedPlatform((await startProServices()).platform);
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  return platform;
}

async function startOffline(dayCount) {
  const platform = await createPlatformWithCache(dayCount);
  platform.connectivity.store.setState({ isOnline: false });
  return startCheckedServices({ platform });
}

/** Returns the function that resolves the next `listPurchases` call. */
function deferNextResponse({ billing }) {
  const { promise, resolve } = Promise.withResolvers();
  jest.spyOn(billing, 'listPurchases').mockReturnValueOnce(promise);
  return async (purchases) => {
    resolve(purchases);
    await jest.advanceTimersByTimeAsync(0);
  };
}

test('the store is not queried before a screen is shown', async () => {
  const platform = await createProPlatform();
  const listPurchases = jest.spyOn(platform.billing, 'listPurchases');

  await startTestServices({ platform });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listPurchases).not.toHaveBeenCalled();
});

test('a reinstalled app finds its purchase without Restore', async () => {
  const { getProStatus } = await startProServices();

  expect(getProStatus()).toBe('active');
});

test('a month-old cache counts until the store has been queried', async () => {
  const { services } = await startTestServices({ platform: await createPlatformWithCache(30) });

  expect(services.pro.store.getState().status).toBe('active');
});

test('an unreachable store keeps a 6-day-old entitlement', async () => {
  const { getProStatus } = await startOffline(6);

  expect(getProStatus()).toBe('active');
});

test('an unreachable store leaves an 8-day-old entitlement unverified', async () => {
  const { getProStatus } = await startOffline(8);

  expect(getProStatus()).toBe('unverified');
});

test('an unverified entitlement shows a notice', async () => {
  const { getNoticeCode } = await startOffline(8);

  expect(getNoticeCode()).toBe('proUnverified');
});

test('reconnecting reactivates Pro without a tap', async () => {
  const { platform, getProStatus } = await startOffline(8);

  platform.connectivity.store.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getProStatus()).toBe('active');
});

test.each([
  { dayCount: 6, expectedStatus: 'active' },
  { dayCount: 8, expectedStatus: 'unverified' },
])('a slow store leaves a cache of $dayCount days $expectedStatus', async ({ dayCount, expectedStatus }) => {
  const platform = await createPlatformWithCache(dayCount);
  deferNextResponse(platform);
  const { getProStatus } = await startCheckedServices({ platform });

  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

  expect(getProStatus()).toBe(expectedStatus);
});

test('a response after the timeout is still applied', async () => {
  const platform = await createPlatformWithCache(8);
  const resolveResponse = deferNextResponse(platform);
  const { getProStatus } = await startCheckedServices({ platform });
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

  await resolveResponse([PRO_PURCHASE]);

  expect(getProStatus()).toBe('active');
});

test('a refund is detected when the app returns to the foreground', async () => {
  const { platform, getProStatus } = await startProServices();
  platform.billing.refundPurchases();

  await reopenApp(platform);

  expect(getProStatus()).toBe('free');
});

test('a refund also clears the cache', async () => {
  const { platform } = await startProServices();
  platform.billing.refundPurchases();
  await reopenApp(platform);

  const { services } = await startTestServices({ platform: createRestartedPlatform(platform) });

  expect(services.pro.store.getState().status).toBe('free');
});

test('an error of the billing library is no refund', async () => {
  const { platform, getProStatus } = await startProServices();
  jest.spyOn(platform.billing, 'listPurchases').mockRejectedValue(new Error('Native module failed'));

  await reopenApp(platform);

  expect(getProStatus()).toBe('active');
});

test('an empty list while the phone is offline is no refund', async () => {
  const { platform, getProStatus } = await startProServices();
  platform.connectivity.store.setState({ isOnline: false });
  jest.spyOn(platform.billing, 'listPurchases').mockResolvedValue([]);

  await reopenApp(platform);

  expect(getProStatus()).toBe('active');
});

test('a list with the purchase renews the entitlement while the phone is offline', async () => {
  const { platform, getProStatus } = await startOffline(8);
  jest.spyOn(platform.billing, 'listPurchases').mockResolvedValue([PRO_PURCHASE]);

  await reopenApp(platform);

  expect(getProStatus()).toBe('active');
});

test('an empty list that was requested before the purchase is no refund', async () => {
  const { platform, services, getProStatus } = await startCheckedServices();
  const resolveResponse = deferNextResponse(platform);
  await reopenApp(platform);
  await services.pro.buyPro();

  await resolveResponse([]);

  expect(getProStatus()).toBe('active');
});

test('a purchase counts even if it cannot be cached', async () => {
  const { platform, services, getProStatus } = await startCheckedServices();
  jest.spyOn(platform.sqlDriver, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));

  await services.pro.buyPro();

  expect(getProStatus()).toBe('active');
});

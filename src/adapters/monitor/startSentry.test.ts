import * as Sentry from '@sentry/react-native';

import { startSentry } from './startSentry';

const mockInitNativeSdk = jest.fn(async () => true);
const mockCaptureEnvelope = jest.fn(async () => true);

// These tests run the real JavaScript SDK and inspect what it hands to its native module for sending.
jest.mock('react-native', () => {
  // Importing Sentry starts an interval, which as a real timer would delay Jest's exit.
  jest.useFakeTimers();
  const reactNative = jest.requireActual('react-native');
  const functions = {
    initNativeSdk: (options) => mockInitNativeSdk(options),
    captureEnvelope: (base64) => mockCaptureEnvelope(base64),
    fetchNativeRelease: async () => ({ id: 'app.cardock.launcher', version: '1.0.0', build: '1' }),
    fetchNativeDeviceContexts: async () => ({
      contexts: { device: { name: 'Phone of Erika', model: 'Pixel 9', timezone: 'Europe/Berlin' } },
      breadcrumbs: [{ category: 'device.event', data: { name: 'Golf BT 4711' } }],
    }),
  };
  reactNative.NativeModules.RNSentry = new Proxy(functions, {
    get: (target, name) => target[name] ?? (async () => null),
  });
  return reactNative;
});

const DSN = 'https://key@sentry.invalid/1';
const PRIVATE_VALUE_PATTERN = /52\.52|Berlin|3920012|Erika|Seite drei|Golf BT|running late/;

beforeEach(() => {
  // On any engine but Hermes, Sentry replaces the global Promise.
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
  mockCaptureEnvelope.mockClear();
});

/** Returns the payload of each envelope, which follows the envelope header and the item header. */
async function getSentPayloads() {
  await jest.advanceTimersByTimeAsync(0);
  return mockCaptureEnvelope.mock.calls.map(([base64]) => JSON.parse(atob(base64).split('\n')[2]));
}

test('sends none of the private values in an error, its scope and its breadcrumbs', async () => {
  const monitor = startSentry(DSN);
  Sentry.addBreadcrumb({ type: 'http', data: { url: 'https://places.invalid/place?lat=52.52&lon=13.4' } });
  Sentry.addBreadcrumb({ category: 'touch', message: 'Touch event within element: Call Erika' });
  Sentry.setExtra('transcript', 'Seite drei');
  Sentry.setContext('sms', { body: 'I am running late' });
  Sentry.setTag('place', 'Berlin');

  monitor.captureError(new Error('No Activity found for tel:+491713920012\nhttps://places.invalid/place?lat=52.52'));

  const payloads = await getSentPayloads();
  expect(payloads).toHaveLength(1);
  expect(JSON.stringify(payloads)).not.toMatch(PRIVATE_VALUE_PATTERN);
});

test.each(['Call Erika', { label: 'Call Erika', name: 'Erika', code: 'Berlin' }])(
  'sends none of the private values in the thrown value %j',
  async (thrownValue) => {
    startSentry(DSN).captureError(thrownValue);

    const payloads = await getSentPayloads();
    expect(payloads).toHaveLength(1);
    expect(JSON.stringify(payloads)).not.toMatch(PRIVATE_VALUE_PATTERN);
  },
);

test('sends the type, code and stack trace of an error, with the release and the phone model', async () => {
  startSentry(DSN).captureError(Object.assign(new TypeError('Launch failed'), { code: 'ERR_MISSING_ACTIVITY' }));

  const [event] = await getSentPayloads();
  const expectedFrames = expect.arrayContaining([expect.objectContaining({ lineno: expect.any(Number) })]);
  expect(event).toMatchObject({
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: expectedFrames } }] },
    tags: { errorCode: 'ERR_MISSING_ACTIVITY' },
    release: 'app.cardock.launcher@1.0.0+1',
    contexts: { device: { model: 'Pixel 9' } },
  });
});

test.each([
  ['voice_error', 'language-not-supported'],
  ['trigger_fired', 'bluetooth'],
  ['import_failed', 'notJson'],
])('sends %s with the reason %s without waiting for a timer', async (name, reasonCode) => {
  startSentry(DSN).logEvent(name, reasonCode);

  expect(await getSentPayloads()).toMatchObject([
    { items: [{ body: name, attributes: { reasonCode: { value: reasonCode } } }] },
  ]);
});

test('omits a reason that is not an identifier', async () => {
  startSentry(DSN).logEvent('trigger_fired', 'Golf BT 4711');

  const payloads = await getSentPayloads();
  expect(payloads).toHaveLength(1);
  expect(JSON.stringify(payloads)).not.toMatch(PRIVATE_VALUE_PATTERN);
});

test('drops any other log', async () => {
  startSentry(DSN);

  Sentry.logger.info('Entered Berlin');
  void Sentry.flush();

  expect(await getSentPayloads()).toEqual([]);
});

test('stops the native SDK from capturing events and breadcrumbs, which no filter would see', async () => {
  startSentry(DSN);
  await jest.advanceTimersByTimeAsync(0);

  expect(mockInitNativeSdk).toHaveBeenLastCalledWith(
    expect.objectContaining({ enableNativeCrashHandling: false, enableNdk: false, maxBreadcrumbs: 0 }),
  );
});

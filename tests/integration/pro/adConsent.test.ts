import { createTestPlatform } from '../../support/createTestPlatform';
import { createProPlatform, reopenApp, startCheckedServices } from '../../support/pro';

const FORM_DELAY_MS = 5_000;

async function startInConsentRegion(permissions = { location: 'granted' }) {
  const platform = await createTestPlatform();
  platform.adNetwork.store.setState({ isConsentRegion: true });
  const { services } = await startCheckedServices({ platform, permissions });
  return { platform, services, getAnsweredForms: () => platform.adNetwork.store.getState().answeredForms };
}

test('the SDK starts without a form where the law needs no consent', async () => {
  const { platform } = await startCheckedServices();

  expect(platform.adNetwork.isSdkStarted()).toBe(true);
});

test('the SDK waits for the consent form', async () => {
  const { platform } = await startInConsentRegion();

  expect(platform.adNetwork.isSdkStarted()).toBe(false);
});

test('the SDK starts once the consent form is answered', async () => {
  const { platform, getAnsweredForms } = await startInConsentRegion();

  await jest.advanceTimersByTimeAsync(FORM_DELAY_MS);

  expect(getAnsweredForms()).toEqual(['consent']);
  expect(platform.adNetwork.isSdkStarted()).toBe(true);
});

test.each([
  ['the car is moving', ({ platform }) => platform.locationSource.emitFix({ speedMps: 14 })],
  ['the phone is locked', ({ platform }) => platform.keyguard.setStatus('dismissible')],
  ['another app is in front', ({ platform }) => platform.appLifecycle.showOtherApp('Maps')],
  ['the Cockpit is open', ({ services }) => services.navigation.setScreenKind('cockpit')],
])('the consent form waits while %s', async (_description, applyCondition) => {
  const app = await startInConsentRegion();

  applyCondition(app);
  await jest.advanceTimersByTimeAsync(FORM_DELAY_MS);

  expect(app.getAnsweredForms()).toEqual([]);
});

test.each([
  { stopDurationMs: 120_000, expectedForms: [] },
  { stopDurationMs: 300_000, expectedForms: ['consent'] },
])(
  'a stop of $stopDurationMs ms after driving shows the forms $expectedForms',
  async ({ stopDurationMs, expectedForms }) => {
    const { platform, getAnsweredForms } = await startInConsentRegion();
    platform.locationSource.emitFix({ speedMps: 14 });
    await jest.advanceTimersByTimeAsync(1_000);

    platform.locationSource.emitFix({ speedMps: 0 });
    await jest.advanceTimersByTimeAsync(stopDurationMs);

    expect(getAnsweredForms()).toEqual(expectedForms);
  },
);

test('the consent form waits when the GPS fix is lost while driving', async () => {
  const { platform, getAnsweredForms } = await startInConsentRegion();
  platform.locationSource.emitFix({ speedMps: 14 });

  await jest.advanceTimersByTimeAsync(120_000);

  expect(getAnsweredForms()).toEqual([]);
});

test('the consent form does not cover the location intro of the first start', async () => {
  const { getAnsweredForms } = await startInConsentRegion({});

  await jest.advanceTimersByTimeAsync(FORM_DELAY_MS);

  expect(getAnsweredForms()).toEqual([]);
});

test('returning to an open consent form does not open a second one', async () => {
  const { platform } = await startInConsentRegion();
  const showConsentForm = jest.spyOn(platform.adNetwork, 'showConsentForm').mockReturnValue(new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(FORM_DELAY_MS);

  await reopenApp(platform);
  await jest.advanceTimersByTimeAsync(FORM_DELAY_MS);

  expect(showConsentForm).toHaveBeenCalledTimes(1);
});

test('after an offline start, the SDK starts when the app next enters the foreground', async () => {
  const platform = await createTestPlatform();
  platform.connectivity.store.setState({ isOnline: false });
  await startCheckedServices({ platform });
  platform.connectivity.store.setState({ isOnline: true });

  await reopenApp(platform);

  expect(platform.adNetwork.isSdkStarted()).toBe(true);
});

test('with Pro the ad network is never contacted, not even after a reinstallation', async () => {
  const platform = await createProPlatform();
  const updateConsent = jest.spyOn(platform.adNetwork, 'updateConsent');

  await startCheckedServices({ platform });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(updateConsent).not.toHaveBeenCalled();
  expect(platform.adNetwork.isSdkStarted()).toBe(false);
});

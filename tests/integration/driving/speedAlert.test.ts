import { emitFixAfter, holdSpeed, startOnDock } from '../../support/driving';

let platform;
let services;

function getAlert() {
  return { isWarning: services.speedAlert.store.getState().isWarning, ...platform.alertTone.store.getState() };
}

beforeEach(async () => {
  ({ platform, services } = await startOnDock({ settings: { speedAlert: true, speedAlertLimitKmh: 100 } }));
});

test('is off by default', async () => {
  ({ platform, services } = await startOnDock());

  await holdSpeed(platform, 200, 10);

  expect(getAlert()).toEqual({ isWarning: false, toneCount: 0 });
});

test.each([
  [100, 10, { isWarning: false, toneCount: 0 }],
  [101, 2, { isWarning: false, toneCount: 0 }],
  [101, 3, { isWarning: true, toneCount: 1 }],
  [101, 60, { isWarning: true, toneCount: 1 }],
])('%i km/h for %i s gives %j', async (speedKmh, durationSec, expectedAlert) => {
  await holdSpeed(platform, speedKmh, durationSec);

  expect(getAlert()).toEqual(expectedAlert);
});

test('a fix without a speed does not restart the 3 s delay', async () => {
  await holdSpeed(platform, 110, 1);
  await emitFixAfter(platform, 1_000, { speedMps: null });

  await holdSpeed(platform, 110);

  expect(getAlert()).toEqual({ isWarning: true, toneCount: 1 });
});

describe('after a warning', () => {
  beforeEach(() => holdSpeed(platform, 110, 3));

  test.each([
    [96, 60, 1],
    [95, 7, 1],
    [95, 8, 2],
  ])('%i km/h for %i s and speeding again gives a tone count of %i', async (speedKmh, durationSec, toneCount) => {
    await holdSpeed(platform, speedKmh, durationSec);

    await holdSpeed(platform, 110, 3);

    expect(getAlert()).toEqual({ isWarning: true, toneCount });
  });

  test('losing the fix ends the warning', async () => {
    await jest.advanceTimersByTimeAsync(7_000);

    expect(getAlert().isWarning).toBe(false);
  });

  test('switching the alert off ends the warning', async () => {
    await services.settings.updateSettings({ speedAlert: false });

    expect(getAlert().isWarning).toBe(false);
  });
});

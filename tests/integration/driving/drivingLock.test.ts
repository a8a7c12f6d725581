import * as fc from 'fast-check';

import { isSetupLocked } from '../../../src/features/driving-lock/createDrivingLockService';
import { emitFixAfter, holdSpeed, startOnDock } from '../../support/driving';

let platform;
let services;

async function startApp(settings = { drivingLock: true }) {
  ({ platform, services } = await startOnDock({ settings }));
}

function isLocked() {
  return isSetupLocked(services.drivingLock.store.getState());
}

beforeEach(() => startApp());

test('is off by default', async () => {
  await startApp({});

  await holdSpeed(platform, 100);

  expect(isLocked()).toBe(false);
});

test.each([
  [10, false],
  [11, true],
])('at %i km/h isSetupLocked is %s', async (speedKmh, expected) => {
  await holdSpeed(platform, speedKmh);

  expect(isLocked()).toBe(expected);
});

test('locks when the car starts moving with a set-up screen open', async () => {
  services.navigation.setScreenKind('setup');

  await holdSpeed(platform, 30);

  expect(isLocked()).toBe(true);
});

test('does not watch the location behind another app', async () => {
  await services.apps.launchApp('com.example.calculator');

  expect(platform.locationSource.getWatchAccuracies()).toEqual([]);
});

describe('on a set-up screen opened at 80 km/h', () => {
  beforeEach(async () => {
    await holdSpeed(platform, 80);
    services.navigation.setScreenKind('setup');
  });

  test.each([
    [299_999, true],
    [300_000, false],
  ])('after %i ms without a fix isSetupLocked is %s', async (durationMs, expected) => {
    await jest.advanceTimersByTimeAsync(durationMs);

    expect(isLocked()).toBe(expected);
  });

  test('a fix without a speed keeps the lock', async () => {
    await emitFixAfter(platform, 1_000, { speedMps: null });

    expect(isLocked()).toBe(true);
  });

  test('stopping unlocks at once', async () => {
    await holdSpeed(platform, 0);

    expect(isLocked()).toBe(false);
  });

  test('a confirmed passenger stays unlocked', async () => {
    services.drivingLock.confirmPassenger();

    await holdSpeed(platform, 80, 5);

    expect(isLocked()).toBe(false);
  });

  test('returning to the Dock ends the confirmation', () => {
    services.drivingLock.confirmPassenger();

    services.navigation.setScreenKind('dock');

    expect(isLocked()).toBe(true);
  });

  test('switching the setting off unlocks', async () => {
    await services.settings.updateSettings({ drivingLock: false });

    expect(isLocked()).toBe(false);
  });
});

test('always unlocks 5 minutes after the last fix', async () => {
  const step = fc.record({
    delayMs: fc.nat(400_000),
    speedMps: fc.option(fc.nat(40)),
    screenKind: fc.constantFrom('dock', 'setup'),
  });

  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    await startApp();
    for (const { delayMs, speedMps, screenKind } of steps) {
      services.navigation.setScreenKind(screenKind);
      await emitFixAfter(platform, delayMs, { speedMps });
    }
    await jest.advanceTimersByTimeAsync(300_000);

    expect(isLocked()).toBe(false);
  });

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

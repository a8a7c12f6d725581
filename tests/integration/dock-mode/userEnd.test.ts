import { ALL_TRIGGERS, restartInBackground, startInBackground } from '../../support/dockMode';

import { dockOnPower } from './dockOnPower';

async function exitWhileOnPower() {
  const app = await dockOnPower();
  await app.services.buttonActions.exitApp();
  return app;
}

test('ends on Exit although power is present', async () => {
  const { isActive } = await exitWhileOnPower();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(isActive()).toBe(false);
});

test("ends on the notification's Stop button", async () => {
  const { platform, isActive } = await dockOnPower();

  platform.dockWatcher.pressStop();

  expect(isActive()).toBe(false);
});

test.each([
  [14_999, false],
  [15_000, true],
])('after Exit, power that returns after %i ms makes isActive %s', async (absenceMs, expectedIsActive) => {
  const { isActive, setPower } = await exitWhileOnPower();

  await setPower(false, absenceMs);
  await setPower(true, 60_000);

  expect(isActive()).toBe(expectedIsActive);
});

test('starts on a trigger that was absent at Exit', async () => {
  const { isActive, setCarBluetooth } = await exitWhileOnPower();

  await setCarBluetooth(true);

  expect(isActive()).toBe(true);
});

test('does not let an ignored trigger hold a later run', async () => {
  const { isActive, setCarBluetooth } = await exitWhileOnPower();
  await setCarBluetooth(true);

  await setCarBluetooth(false, 15_000);

  expect(isActive()).toBe(false);
});

test('lets an ignored trigger hold a run that the user starts', async () => {
  const { services, isActive, setScreenOn } = await exitWhileOnPower();

  services.dockMode.startDockMode();
  await setScreenOn(false, 600_000);

  expect(isActive()).toBe(true);
});

test('keeps ignoring power across a process restart', async () => {
  const { platform } = await exitWhileOnPower();

  const { isActive } = await restartInBackground(platform);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(isActive()).toBe(false);
});

test('keeps ignoring a magnet that is first sampled long after a process restart', async () => {
  const { platform, setField } = await startInBackground({ settings: ALL_TRIGGERS });
  await setField(900, 2_000);
  platform.dockWatcher.pressStop();
  const { isActive, setScreenOn } = await restartInBackground(platform, { isScreenOn: false });
  await jest.advanceTimersByTimeAsync(60_000);

  await setScreenOn(true, 60_000);

  expect(isActive()).toBe(false);
});

test('stops ignoring power that is absent for 15 s after a process restart', async () => {
  const { platform } = await exitWhileOnPower();
  const { isActive, setPower } = await restartInBackground(platform, { isPowerConnected: false });
  await jest.advanceTimersByTimeAsync(15_000);

  await setPower(true);

  expect(isActive()).toBe(true);
});

import { CAR_DEVICE } from '../../../dev/fakes/createFakeBluetoothDevices';
import {
  ALL_TRIGGERS,
  createBackgroundPlatform,
  killProcess,
  rebootPhone,
  restartInBackground,
  startInBackground,
} from '../../support/dockMode';

import { dockOnPower } from './dockOnPower';

const settings = ALL_TRIGGERS;

test('starts dock mode and opens the Dock on a cold start by a trigger', async () => {
  const platform = await createBackgroundPlatform();
  platform.dockWatcher.setPowerConnected(true);

  const { isActive } = await startInBackground({ platform, settings });

  expect(isActive()).toBe(true);
  expect(platform.appLifecycle.isForeground()).toBe(true);
});

test('continues a run after a process restart without a second trigger_fired', async () => {
  const { platform: oldPlatform } = await dockOnPower();

  const { platform, services } = await restartInBackground(oldPlatform);

  expect(services.dockMode.store.getState()).toEqual({ isActive: true, isHeld: true });
  expect(platform.monitor.loggedEvents).toEqual([]);
});

test('does not cover the app in front after a process restart', async () => {
  const { platform: oldPlatform } = await dockOnPower();

  const { platform } = await restartInBackground(oldPlatform);

  expect(platform.appLifecycle.isForeground()).toBe(false);
});

test('ends a restored run whose trigger was lost while no process ran', async () => {
  const { platform } = await dockOnPower();

  const { isActive } = await restartInBackground(platform, { isPowerConnected: false });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(isActive()).toBe(false);
});

test("opens the Dock when the car's Bluetooth starts a process that was killed on a charger", async () => {
  const platform = await killProcess((await dockOnPower()).platform, { isPowerConnected: false });
  platform.bluetoothDevices.setConnected(CAR_DEVICE.id, true);

  await startInBackground({ platform });

  expect(platform.appLifecycle.isForeground()).toBe(true);
});

test('ends dock mode if Stop was pressed before JavaScript was running', async () => {
  const platform = await killProcess((await dockOnPower()).platform);
  platform.dockWatcher.pressStop();

  const { isActive } = await startInBackground({ platform });

  expect(isActive()).toBe(false);
});

test('ignores Bluetooth that is first reported after Stop has ended a restored run', async () => {
  const oldApp = await startInBackground({ settings });
  await oldApp.setCarBluetooth(true);
  const platform = await killProcess(oldApp.platform);
  // A restarted service reads the existing Bluetooth links asynchronously.
  platform.bluetoothDevices.setConnected(CAR_DEVICE.id, false);
  platform.dockWatcher.pressStop();
  const { isActive, setCarBluetooth } = await startInBackground({ platform });

  await setCarBluetooth(true);

  expect(isActive()).toBe(false);
});

test('does not hold a restored manual run', async () => {
  const oldApp = await startInBackground();
  oldApp.services.dockMode.startDockMode();

  const { services } = await restartInBackground(oldApp.platform);

  expect(services.dockMode.store.getState().isHeld).toBe(false);
});

test('opens the Dock again after a reboot on power', async () => {
  const { platform: oldPlatform } = await dockOnPower();

  const { platform } = await rebootPhone(oldPlatform);

  expect(platform.appLifecycle.isForeground()).toBe(true);
});

test('is inactive after a reboot without a trigger', async () => {
  const { platform } = await dockOnPower();

  const { isActive } = await rebootPhone(platform, { isPowerConnected: false });

  expect(isActive()).toBe(false);
});

import { CAR_DEVICE } from '../../dev/fakes/createFakeBluetoothDevices';
import type { FakePlatform } from '../../dev/fakes/createFakePlatform';

import { createTestPlatform } from './createTestPlatform';
import { createRestartedPlatform, startTestServices, type TestSetup } from './startTestServices';

export const ALL_TRIGGERS = { triggerOnPower: true, triggerBluetoothIds: [CAR_DEVICE.id], triggerOnMagnet: true };

export const TRIGGER_PERMISSIONS = { bluetooth: 'granted', notifications: 'granted', overlay: 'granted' } as const;

/** Returns a phone with another app in front, as when the foreground service starts the process. */
export async function createBackgroundPlatform() {
  const platform = await createTestPlatform();
  platform.appLifecycle.showOtherApp('Other launcher');
  return platform;
}

/** Starts the services in the background, with no screen, and waits for the first signals. */
export async function startInBackground(setup: TestSetup = {}) {
  const { platform, services } = await startTestServices({
    ...setup,
    platform: setup.platform ?? (await createBackgroundPlatform()),
    permissions: { ...TRIGGER_PERMISSIONS, ...setup.permissions },
  });
  await jest.advanceTimersByTimeAsync(0);

  /** Returns a function that changes a signal and then advances the clock by `durationMs`. */
  function createSignalSetter(setSignal) {
    return async (value, durationMs = 0) => {
      setSignal(value);
      await jest.advanceTimersByTimeAsync(durationMs);
    };
  }

  return {
    platform,
    services,
    isActive: () => services.dockMode.store.getState().isActive,
    setPower: createSignalSetter(platform.dockWatcher.setPowerConnected),
    setCarBluetooth: createSignalSetter((value) => platform.bluetoothDevices.setConnected(CAR_DEVICE.id, value)),
    setField: createSignalSetter(platform.magnetometer.setFieldStrength),
    setScreenOn: createSignalSetter(platform.dockWatcher.setScreenOn),
  };
}

/** Returns the phone after its process was killed in the background and `signalChanges` have happened. */
export async function killProcess(oldPlatform: FakePlatform, signalChanges = {}) {
  await jest.advanceTimersByTimeAsync(0);
  const platform = createRestartedPlatform(oldPlatform);
  platform.appLifecycle.showOtherApp('Other launcher');
  platform.dockWatcher.store.setState({ ...oldPlatform.dockWatcher.store.getState(), ...signalChanges });
  platform.bluetoothDevices.store.setState(oldPlatform.bluetoothDevices.store.getState());
  platform.magnetometer.store.setState(oldPlatform.magnetometer.store.getState());
  platform.audioOutput.store.setState(oldPlatform.audioOutput.store.getState());
  return platform;
}

export async function restartInBackground(oldPlatform: FakePlatform, signalChanges = {}) {
  return startInBackground({ platform: await killProcess(oldPlatform, signalChanges) });
}

export function rebootPhone(oldPlatform: FakePlatform, signalChanges = {}) {
  return restartInBackground(oldPlatform, { ...signalChanges, bootCount: oldPlatform.dockWatcher.getBootCount() + 1 });
}

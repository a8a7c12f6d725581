import { CAR_DEVICE } from '../../../dev/fakes/createFakeBluetoothDevices';
import { createBackgroundPlatform, startInBackground } from '../../support/dockMode';

async function startManualRun(settings = {}) {
  const app = await startInBackground({ settings });
  app.services.dockMode.startDockMode();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

describe('a manual run', () => {
  test('is held without any trigger while the screen is on', async () => {
    const { services } = await startManualRun();

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(services.dockMode.store.getState()).toEqual({ isActive: true, isHeld: true });
  });

  test('logs no trigger_fired', async () => {
    const { platform } = await startManualRun();

    expect(platform.monitor.loggedEvents).toEqual([]);
  });

  test.each([
    [14_999, { isActive: true, isHeld: false }],
    [15_000, { isActive: false, isHeld: false }],
  ])('%i ms after losing power, with the power trigger off, is %j', async (durationMs, expectedState) => {
    const { services, setPower } = await startManualRun();
    await setPower(true);

    await setPower(false, durationMs);

    expect(services.dockMode.store.getState()).toEqual(expectedState);
  });

  test('survives 3 s without power', async () => {
    const { isActive, setPower } = await startManualRun();
    await setPower(true);

    await setPower(false, 3_000);
    await setPower(true, 60_000);

    expect(isActive()).toBe(true);
  });

  test("ends 15 s after losing the car's Bluetooth", async () => {
    const { isActive, setCarBluetooth } = await startManualRun({ triggerBluetoothIds: [CAR_DEVICE.id] });
    await setCarBluetooth(true);

    await setCarBluetooth(false, 15_000);

    expect(isActive()).toBe(false);
  });

  test.each([
    [599_999, true],
    [600_000, false],
  ])('after %i ms with the screen off has isActive %s', async (durationMs, expectedIsActive) => {
    const { isActive, setScreenOn } = await startManualRun();

    await setScreenOn(false, durationMs);

    expect(isActive()).toBe(expectedIsActive);
  });

  test('restarts the screen timeout when the screen comes on', async () => {
    const { isActive, setScreenOn } = await startManualRun();

    await setScreenOn(false, 540_000);
    await setScreenOn(true);
    await setScreenOn(false, 540_000);

    expect(isActive()).toBe(true);
  });

  test.each([
    [true, true],
    [false, false],
  ])(
    'on power with triggerOnPower %s has isActive %s after 10 minutes with the screen off',
    async (triggerOnPower, expectedIsActive) => {
      const { isActive, setPower, setScreenOn } = await startManualRun({ triggerOnPower });
      await setPower(true);

      await setScreenOn(false, 600_000);

      expect(isActive()).toBe(expectedIsActive);
    },
  );
});

describe('the app start trigger', () => {
  const settings = { triggerOnStart: true };

  test('fires when the icon starts the process', async () => {
    const platform = await createBackgroundPlatform();
    platform.appActivity.launchFromIcon();

    await startInBackground({ platform, settings });

    expect(platform.monitor.loggedEvents).toEqual([{ name: 'trigger_fired', reasonCode: 'appStart' }]);
  });

  test.each([true, false])('set to %s decides whether the icon starts dock mode in a running process', async (isOn) => {
    const { platform, isActive } = await startInBackground({ settings: { triggerOnStart: isOn } });

    platform.appActivity.launchFromIcon();
    await jest.advanceTimersByTimeAsync(0);

    expect(isActive()).toBe(isOn);
  });

  test('does not fire on a Home press', async () => {
    const { platform, isActive } = await startInBackground({ settings });

    platform.homeScreen.pressHome();
    await jest.advanceTimersByTimeAsync(0);

    expect(isActive()).toBe(false);
  });

  test('does not fire when a boot shows the home app', async () => {
    const platform = await createBackgroundPlatform();
    platform.appLifecycle.resumeApp();

    const { isActive } = await startInBackground({ platform, settings, permissions: { homeRole: 'granted' } });

    expect(isActive()).toBe(false);
  });
});

import { WATCH_DEVICE } from '../../../dev/fakes/createFakeBluetoothDevices';
import { ALL_TRIGGERS, startInBackground } from '../../support/dockMode';

const settings = ALL_TRIGGERS;

test('starts on no signal with the default settings', async () => {
  const { isActive, setPower, setCarBluetooth, setField } = await startInBackground();

  await setPower(true);
  await setCarBluetooth(true);
  await setField(900, 2_000);

  expect(isActive()).toBe(false);
});

test.each([
  ['power', 'setPower', true],
  ['bluetooth', 'setCarBluetooth', true],
  ['magnet', 'setField', 900],
])('logs trigger_fired when %s starts dock mode', async (reasonCode, setterName, value) => {
  const app = await startInBackground({ settings });

  await app[setterName](value, 2_000);

  expect(app.platform.monitor.loggedEvents).toEqual([{ name: 'trigger_fired', reasonCode }]);
});

test('ignores power while only another trigger is switched on', async () => {
  const { isActive, setPower } = await startInBackground({ settings: { triggerOnMagnet: true } });

  await setPower(true);

  expect(isActive()).toBe(false);
});

test.each([
  [14_999, { isActive: true, isHeld: false }],
  [15_000, { isActive: false, isHeld: false }],
])('%i ms after the last trigger is lost, the state is %j', async (durationMs, expectedState) => {
  const { services, setPower } = await startInBackground({ settings });
  await setPower(true);

  await setPower(false, durationMs);

  expect(services.dockMode.store.getState()).toEqual(expectedState);
});

test('treats 3 s without power during an engine start as one run', async () => {
  const { platform, isActive, setPower } = await startInBackground({ settings });
  await setPower(true);

  await setPower(false, 3_000);
  await setPower(true, 60_000);

  expect(isActive()).toBe(true);
  expect(platform.monitor.loggedEvents).toHaveLength(1);
});

test("stays held without power while the car's Bluetooth is connected", async () => {
  const { services, setPower, setCarBluetooth } = await startInBackground({ settings });
  await setPower(true);
  await setCarBluetooth(true);

  await setPower(false, 60_000);

  expect(services.dockMode.store.getState()).toEqual({ isActive: true, isHeld: true });
});

test('does not start for an unlisted watch', async () => {
  const { platform, isActive } = await startInBackground({ settings });

  platform.bluetoothDevices.setConnected(WATCH_DEVICE.id, true);

  expect(isActive()).toBe(false);
});

test('is not held by an unlisted watch', async () => {
  const { platform, isActive, setCarBluetooth } = await startInBackground({ settings });
  await setCarBluetooth(true);
  platform.bluetoothDevices.setConnected(WATCH_DEVICE.id, true);

  await setCarBluetooth(false, 15_000);

  expect(isActive()).toBe(false);
});

test.each([
  [301, 2_000, true],
  [301, 1_999, false],
  [300, 60_000, false],
])('%i µT for %i ms makes isActive %s', async (fieldMicrotesla, durationMs, expectedIsActive) => {
  const { isActive, setField } = await startInBackground({ settings });

  await setField(fieldMicrotesla, durationMs);

  expect(isActive()).toBe(expectedIsActive);
});

test('restarts the magnet hold time when the field drops in between', async () => {
  const { isActive, setField } = await startInBackground({ settings });

  await setField(900, 1_500);
  await setField(48, 200);
  await setField(900, 1_500);

  expect(isActive()).toBe(false);
});

test('ends 15 s after the magnet is removed with the screen off', async () => {
  const { isActive, setField, setScreenOn } = await startInBackground({ settings });
  await setField(900, 2_000);
  await setScreenOn(false);

  await setField(48, 15_000);

  expect(isActive()).toBe(false);
});

test('does not sample the magnet with the screen off outside dock mode', async () => {
  const { isActive, setField, setScreenOn } = await startInBackground({ settings });
  await setScreenOn(false);

  await setField(900, 60_000);

  expect(isActive()).toBe(false);
});

test('lasts with the screen off while a trigger is present', async () => {
  const { isActive, setPower, setScreenOn } = await startInBackground({ settings });
  await setPower(true);

  await setScreenOn(false, 3_600_000);

  expect(isActive()).toBe(true);
});

test('ends 15 s after the holding trigger is switched off', async () => {
  const { services, isActive, setPower } = await startInBackground({ settings });
  await setPower(true);

  await services.settings.updateSettings({ triggerOnPower: false });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(isActive()).toBe(false);
});

test('does not start on power that was last seen before the service stopped', async () => {
  const { services, isActive, setPower } = await startInBackground({ settings: { triggerOnMagnet: true } });
  await setPower(true);
  await services.settings.updateSettings({ triggerOnMagnet: false });
  await setPower(false);

  await services.settings.updateSettings({ triggerOnPower: true });

  expect(isActive()).toBe(false);
});

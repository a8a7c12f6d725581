import { ALL_TRIGGERS, rebootPhone, restartInBackground, startInBackground } from '../../support/dockMode';

import { dockOnPower } from './dockOnPower';

const INITIAL_VOLUME_INDEX = 5;

const settings = {
  ...ALL_TRIGGERS,
  dockingVolume: 0.8,
  dockingApp: { packageName: 'com.example.maps', name: 'Maps' },
  resumeMusicOnDocking: true,
  pauseMusicOnLeaving: true,
};

function getAudio({ audioOutput, mediaPlayers }) {
  return { volumeIndex: audioOutput.store.getState().volumeIndex, keys: mediaPlayers.store.getState().sentKeys };
}

/** Waits until every docking action has run. */
function dockWithActions() {
  return dockOnPower({ settings }, 10_000);
}

test('changes no audio by default', async () => {
  const { platform, setPower } = await dockOnPower({ settings: ALL_TRIGGERS }, 10_000);

  await setPower(false, 15_000);

  expect(getAudio(platform)).toEqual({ volumeIndex: INITIAL_VOLUME_INDEX, keys: [] });
});

test('sets the volume and resumes music on docking', async () => {
  const { platform } = await dockWithActions();

  expect(getAudio(platform)).toEqual({ volumeIndex: 8, keys: ['play'] });
});

test('applies and restores once for overlapping triggers', async () => {
  const { platform, setPower, setCarBluetooth } = await dockWithActions();

  await setCarBluetooth(true, 10_000);
  await setPower(false, 60_000);
  await setCarBluetooth(false, 15_000);

  expect(getAudio(platform)).toEqual({ volumeIndex: INITIAL_VOLUME_INDEX, keys: ['play', 'pause'] });
});

test('does not apply again after a process restart', async () => {
  const { platform: oldPlatform } = await dockWithActions();
  oldPlatform.audioOutput.store.setState({ volumeIndex: 9 });

  const { platform } = await restartInBackground(oldPlatform);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getAudio(platform)).toEqual({ volumeIndex: 9, keys: [] });
  expect(platform.appLifecycle.getOtherAppName()).toBe('Other launcher');
});

test('pauses and restores on leaving after a process restart', async () => {
  const { platform, setPower } = await restartInBackground((await dockWithActions()).platform);

  await setPower(false, 15_000);

  expect(getAudio(platform)).toEqual({ volumeIndex: INITIAL_VOLUME_INDEX, keys: ['pause'] });
});

test.each([
  ['a process restart', restartInBackground],
  ['a reboot', rebootPhone],
])('restores without pausing when the trigger was lost during %s', async (_description, restartPhone) => {
  const { platform } = await restartPhone((await dockWithActions()).platform, { isPowerConnected: false });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(getAudio(platform)).toEqual({ volumeIndex: INITIAL_VOLUME_INDEX, keys: [] });
});

test.each([
  [3_999, []],
  [4_000, ['play']],
])('%i ms after Bluetooth connects has sent %j', async (durationMs, expectedKeys) => {
  const { platform, setCarBluetooth } = await startInBackground({ settings });

  await setCarBluetooth(true, durationMs);

  expect(getAudio(platform).keys).toEqual(expectedKeys);
});

test.each(['isHeadsetConnected', 'isMusicOnlyDeviceConnected'])(
  "does not write the volume saved while %s to the phone's speaker",
  async (connectionKey) => {
    const { platform, setCarBluetooth } = await startInBackground({ settings });
    platform.audioOutput.store.setState({ [connectionKey]: true, volumeIndex: 10 });
    await setCarBluetooth(true, 10_000);

    platform.audioOutput.store.setState({ [connectionKey]: false, volumeIndex: 2 });
    await setCarBluetooth(false, 15_000);

    expect(getAudio(platform).volumeIndex).toBe(2);
  },
);

test('sets the volume and resumes music when another trigger replaces a restored run', async () => {
  const { platform: oldPlatform } = await dockWithActions();
  const { platform, setCarBluetooth } = await restartInBackground(oldPlatform, { isPowerConnected: false });

  await setCarBluetooth(true, 10_000);

  expect(getAudio(platform)).toEqual({ volumeIndex: 8, keys: ['play'] });
});

test('does not resume music during a call', async () => {
  const { platform, setPower } = await startInBackground({ settings });
  platform.audioModeSource.setAudioMode('inCall');

  await setPower(true, 10_000);

  expect(getAudio(platform).keys).toEqual([]);
});

test('cancels the pending actions when dock mode ends', async () => {
  const { platform, setCarBluetooth } = await startInBackground({ settings });
  await setCarBluetooth(true, 500);

  platform.dockWatcher.pressStop();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getAudio(platform).keys).toEqual(['pause']);
  expect(platform.appLifecycle.getOtherAppName()).toBeNull();
});

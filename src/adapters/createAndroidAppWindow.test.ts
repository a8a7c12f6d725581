import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { lockAsync } from 'expo-screen-orientation';

import { createAndroidAppWindow } from './createAndroidAppWindow';

jest.mock('expo-brightness', () => ({
  restoreSystemBrightnessAsync: jest.fn(async () => undefined),
  setBrightnessAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => undefined),
}));

/** The values of `OrientationLock` in the Kotlin source of expo-screen-orientation. */
const NATIVE_LOCKS = { FullSensor: 1, Portrait: 3, ReversePortrait: 4, ReverseLandscape: 6, Landscape: 7 };

test('sets the brightness of the window', async () => {
  await createAndroidAppWindow().setBrightness(0.3);

  expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
});

test('restores the system brightness for null', async () => {
  await createAndroidAppWindow().setBrightness(null);

  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['auto', 'FullSensor'],
  ['portrait', 'Portrait'],
  ['reversePortrait', 'ReversePortrait'],
  ['landscape', 'Landscape'],
  ['reverseLandscape', 'ReverseLandscape'],
] as const)('requests the orientation %s as %s', async (orientation, lockName) => {
  await createAndroidAppWindow().setOrientation(orientation);

  expect(lockAsync).toHaveBeenLastCalledWith(NATIVE_LOCKS[lockName]);
});

test('resolves after the activity was destroyed', async () => {
  const error = Object.assign(new Error('The current activity is no longer available'), {
    code: 'ERR_MISSING_ACTIVITY',
  });
  jest.mocked(setBrightnessAsync).mockRejectedValueOnce(error);

  await expect(createAndroidAppWindow().setBrightness(0.3)).resolves.toBeUndefined();
});

test('rejects with any other error', async () => {
  jest.mocked(lockAsync).mockRejectedValueOnce(new Error('The app context has been lost'));

  await expect(createAndroidAppWindow().setOrientation('auto')).rejects.toThrow('The app context has been lost');
});

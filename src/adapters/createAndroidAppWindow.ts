import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { AppWindow, Orientation } from '../platform/AppWindow';

import { ignoreMissingActivity } from './ignoreMissingActivity';

const ORIENTATION_LOCKS: Record<Orientation, OrientationLock> = {
  // Android's `fullSensor`, as in the manifest. `DEFAULT` would obey the system's rotation lock.
  auto: OrientationLock.ALL,
  portrait: OrientationLock.PORTRAIT_UP,
  reversePortrait: OrientationLock.PORTRAIT_DOWN,
  landscape: OrientationLock.LANDSCAPE_RIGHT,
  reverseLandscape: OrientationLock.LANDSCAPE_LEFT,
};

export function createAndroidAppWindow(): AppWindow {
  return {
    setBrightness(brightness) {
      const request = brightness === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(brightness);
      return request.catch(ignoreMissingActivity);
    },

    setOrientation: (orientation) => lockAsync(ORIENTATION_LOCKS[orientation]).catch(ignoreMissingActivity),
  };
}

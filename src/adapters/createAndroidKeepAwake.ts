import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../platform/KeepAwake';

import { ignoreMissingActivity } from './ignoreMissingActivity';

const KEEP_AWAKE_TAG = 'car-dock';

export function createAndroidKeepAwake(): KeepAwake {
  return {
    async setKeepAwake(isEnabled) {
      // expo-keep-awake ignores a tag that it still holds from a destroyed activity, so the tag is always released
      // first. Both calls are queued together, so that a later `setKeepAwake` cannot run between them.
      await Promise.all([
        deactivateKeepAwake(KEEP_AWAKE_TAG),
        ...(isEnabled ? [activateKeepAwakeAsync(KEEP_AWAKE_TAG)] : []),
      ]).catch(ignoreMissingActivity);
    },
  };
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../platform/KeepAwake';

import { getErrorCode } from './getErrorCode';

const KEEP_AWAKE_TAG = 'car-dock';

export function createAndroidKeepAwake(): KeepAwake {
  return {
    async setKeepAwake(isEnabled) {
      try {
        // expo-keep-awake ignores a tag that it still holds from a destroyed activity, so the tag is always released
        // first. Both calls are queued together, so that a later `setKeepAwake` cannot run between them.
        await Promise.all([
          deactivateKeepAwake(KEEP_AWAKE_TAG),
          ...(isEnabled ? [activateKeepAwakeAsync(KEEP_AWAKE_TAG)] : []),
        ]);
      } catch (error) {
        // Components unmount after their activity is destroyed, when its window flag is already gone.
        if (getErrorCode(error) !== 'ERR_MISSING_ACTIVITY') {
          throw error;
        }
      }
    },
  };
}

import { Location } from 'expo-location/next';

import type { LocationSession } from '../platform/LocationSession';
import type { Scheduler } from '../platform/Scheduler';

import { getErrorCode } from './getErrorCode';

const RETRY_DELAY_MS = 300;

export function createAndroidLocationSession(scheduler: Scheduler): LocationSession {
  return {
    async startSession({ title, body }) {
      const options = { notificationTitle: title, notificationBody: body };
      try {
        await Location.ensureBackgroundSessionStarted(options);
      } catch (error) {
        if (getErrorCode(error) !== 'ERR_BACKGROUND_SESSION_STOPPING') {
          throw error;
        }
        // `stopBackgroundSession` resolves before Android has destroyed the service.
        await new Promise<void>((resolve) => scheduler.scheduleTimeout(resolve, RETRY_DELAY_MS));
        await Location.ensureBackgroundSessionStarted(options);
      }
    },

    stopSession: () => Location.stopBackgroundSession(),
  };
}

import type { AppLifecycle } from '../../src/platform/AppLifecycle';
import type { MicrophoneNotification, MicrophoneService } from '../../src/platform/MicrophoneService';

import { createEmitter } from './createEmitter';

export interface FakeMicrophoneService extends MicrophoneService {
  /** Null while the service is not running. */
  getNotification: () => MicrophoneNotification | null;
  pressStop: () => void;
}

export function createFakeMicrophoneService(appLifecycle: AppLifecycle): FakeMicrophoneService {
  const stopRequests = createEmitter();
  let currentNotification: MicrophoneNotification | null = null;

  return {
    async startService(notification) {
      if (!appLifecycle.isForeground()) {
        throw new Error('A microphone foreground service cannot be started from the background');
      }
      currentNotification = notification;
    },
    async stopService() {
      currentNotification = null;
    },
    subscribeToStopRequests: stopRequests.addListener,
    getNotification: () => currentNotification,
    pressStop: () => stopRequests.emitEvent(),
  };
}

import { dockModule } from '../../modules/car-dock/src/DockModule';
import type { DockWatcher } from '../platform/DockWatcher';

export function createAndroidDockWatcher(): DockWatcher {
  return {
    startWatching: ({ magnetSampling, ...options }) =>
      dockModule.startService({
        ...options,
        samplesMagnetWithScreenOn: magnetSampling !== 'never',
        samplesMagnetWithScreenOff: magnetSampling === 'always',
      }),

    stopWatching: () => dockModule.stopService(),

    subscribeToSignals(listener) {
      const subscription = dockModule.addListener('onSignals', listener);
      return () => subscription.remove();
    },

    subscribeToStopPresses(listener) {
      const subscription = dockModule.addListener('onStopPress', () => listener());
      return () => subscription.remove();
    },

    getBootCount: () => dockModule.getBootCount(),

    acquireWakeLock: (timeoutMs) => dockModule.acquireWakeLock(Math.ceil(timeoutMs)),

    releaseWakeLock: () => dockModule.releaseWakeLock(),

    showOpenPrompt: ({ channelName, title, body }) => dockModule.showOpenPrompt(channelName, title, body),

    dismissOpenPrompt: () => dockModule.dismissOpenPrompt(),
  };
}

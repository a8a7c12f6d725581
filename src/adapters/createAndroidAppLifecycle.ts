import { AppState } from 'react-native';

import type { AppLifecycle } from '../platform/AppLifecycle';

export function createAndroidAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',

    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}

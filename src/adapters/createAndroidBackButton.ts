import { BackHandler } from 'react-native';

import type { BackButton } from '../platform/BackButton';

export function createAndroidBackButton(): BackButton {
  return {
    addBackHandler(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
      return () => subscription.remove();
    },
  };
}

import type { HomeScreen } from '../../src/platform/HomeScreen';

import { createEmitter } from './createEmitter';
import type { FakeAppLifecycle } from './createFakeAppLifecycle';

export interface FakeHomeScreen extends HomeScreen {
  pressHome: () => void;
  uninstallOtherLauncher: () => void;
}

export function createFakeHomeScreen(appLifecycle: FakeAppLifecycle): FakeHomeScreen {
  const homePresses = createEmitter();
  let hasOtherLauncher = true;

  return {
    moveTaskToBack: async () => appLifecycle.showOtherApp('Previous app'),
    async openOtherLauncher() {
      if (hasOtherLauncher) {
        appLifecycle.showOtherApp('Other launcher');
      }
      return hasOtherLauncher;
    },
    subscribeToHomePresses: homePresses.addListener,
    pressHome() {
      homePresses.emitEvent();
      appLifecycle.resumeApp();
    },
    uninstallOtherLauncher() {
      hasOtherLauncher = false;
    },
  };
}

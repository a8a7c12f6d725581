import type { AppActivity } from '../../src/platform/AppActivity';

import type { FakeAppLifecycle } from './createFakeAppLifecycle';
import type { FakePermissions } from './createFakePermissions';

export interface FakeAppActivity extends AppActivity {
  launchFromIcon: () => void;
}

export function createFakeAppActivity(appLifecycle: FakeAppLifecycle, permissions: FakePermissions): FakeAppActivity {
  let hasIconLaunch = false;

  return {
    async bringToFront() {
      const { homeRole, overlay } = permissions.store.getState();
      if (homeRole === 'granted' || overlay === 'granted') {
        appLifecycle.resumeApp();
      }
    },
    async consumeIconLaunch() {
      const isIconLaunch = hasIconLaunch;
      hasIconLaunch = false;
      return isIconLaunch;
    },
    launchFromIcon() {
      appLifecycle.showOtherApp('Other launcher');
      hasIconLaunch = true;
      appLifecycle.resumeApp();
    },
  };
}

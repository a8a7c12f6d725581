import { appActivityModule } from '../../modules/car-dock/src/AppActivityModule';
import type { AppActivity } from '../platform/AppActivity';

export function createAndroidAppActivity(): AppActivity {
  return {
    bringToFront: () => appActivityModule.bringToFront(),
    consumeIconLaunch: () => appActivityModule.consumeIconLaunch(),
  };
}

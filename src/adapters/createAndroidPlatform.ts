import type { DevicePlatform } from '../platform/DevicePlatform';

import { createAndroidAppLauncher } from './createAndroidAppLauncher';
import { createAndroidAppLifecycle } from './createAndroidAppLifecycle';
import { createAndroidAudioModeSource } from './createAndroidAudioModeSource';
import { createAndroidAudioOutput } from './createAndroidAudioOutput';
import { createAndroidBackButton } from './createAndroidBackButton';
import { createAndroidDeviceInfo } from './createAndroidDeviceInfo';
import { createAndroidHomeScreen } from './createAndroidHomeScreen';
import { createAndroidKeepAwake } from './createAndroidKeepAwake';
import { createAndroidLightSensor } from './createAndroidLightSensor';
import { createAndroidLocationSource } from './createAndroidLocationSource';
import { createAndroidMediaPlayers } from './createAndroidMediaPlayers';
import { createAndroidPressFeedback } from './createAndroidPressFeedback';
import { createAndroidScheduler } from './createAndroidScheduler';
import { createAndroidSqlDriver } from './createAndroidSqlDriver';
import { createAndroidImageStore } from './image-store/createAndroidImageStore';
import { createAndroidMonitor } from './monitor/createAndroidMonitor';
import { createAndroidPermissions } from './permissions/createAndroidPermissions';

/** Never throws: each adapter defers whatever can fail to its methods, whose errors the app can show. */
export function createAndroidPlatform(): DevicePlatform {
  const scheduler = createAndroidScheduler();

  return {
    appLauncher: createAndroidAppLauncher(),
    appLifecycle: createAndroidAppLifecycle(),
    audioModeSource: createAndroidAudioModeSource(scheduler),
    audioOutput: createAndroidAudioOutput(),
    backButton: createAndroidBackButton(),
    deviceInfo: createAndroidDeviceInfo(),
    homeScreen: createAndroidHomeScreen(),
    imageStore: createAndroidImageStore(),
    keepAwake: createAndroidKeepAwake(),
    lightSensor: createAndroidLightSensor(),
    locationSource: createAndroidLocationSource(),
    mediaPlayers: createAndroidMediaPlayers(),
    monitor: createAndroidMonitor(process.env.EXPO_PUBLIC_SENTRY_DSN),
    permissions: createAndroidPermissions(),
    scheduler,
    pressFeedback: createAndroidPressFeedback(),
    sqlDriver: createAndroidSqlDriver(),
  };
}

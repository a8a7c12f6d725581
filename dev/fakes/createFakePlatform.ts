import type { DevicePlatform } from '../../src/platform/DevicePlatform';
import type { SqlDriver } from '../../src/platform/SqlDriver';

import { createFakeAppLauncher, type FakeAppLauncher } from './createFakeAppLauncher';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeAudioModeSource, type FakeAudioModeSource } from './createFakeAudioModeSource';
import { createFakeAudioOutput, type FakeAudioOutput } from './createFakeAudioOutput';
import { createFakeBackButton, type FakeBackButton } from './createFakeBackButton';
import { createFakeDeviceInfo, type FakeDeviceInfo } from './createFakeDeviceInfo';
import { createFakeHomeScreen, type FakeHomeScreen } from './createFakeHomeScreen';
import { createFakeImageStore, type FakeImageStore } from './createFakeImageStore';
import { createFakeKeepAwake, type FakeKeepAwake } from './createFakeKeepAwake';
import { createFakeLightSensor, type FakeLightSensor } from './createFakeLightSensor';
import { createFakeLocationSource, type FakeLocationSource } from './createFakeLocationSource';
import { createFakeMediaPlayers, type FakeMediaPlayers } from './createFakeMediaPlayers';
import { createFakeMonitor, type FakeMonitor } from './createFakeMonitor';
import { createFakePermissions, type FakePermissions } from './createFakePermissions';
import { createFakePressFeedback, type FakePressFeedback } from './createFakePressFeedback';
import { createFakeScheduler, type FakeScheduler } from './createFakeScheduler';

/** A `DevicePlatform` with the controls that tests and the simulator panel use. */
export interface FakePlatform extends DevicePlatform {
  appLauncher: FakeAppLauncher;
  appLifecycle: FakeAppLifecycle;
  audioModeSource: FakeAudioModeSource;
  audioOutput: FakeAudioOutput;
  backButton: FakeBackButton;
  deviceInfo: FakeDeviceInfo;
  homeScreen: FakeHomeScreen;
  imageStore: FakeImageStore;
  keepAwake: FakeKeepAwake;
  lightSensor: FakeLightSensor;
  locationSource: FakeLocationSource;
  mediaPlayers: FakeMediaPlayers;
  monitor: FakeMonitor;
  permissions: FakePermissions;
  pressFeedback: FakePressFeedback;
  scheduler: FakeScheduler;
}

/** Returns a phone on which the app has just been installed and opened. */
export function createFakePlatform(sqlDriver: SqlDriver): FakePlatform {
  const appLifecycle = createFakeAppLifecycle();
  const permissions = createFakePermissions(appLifecycle);

  return {
    appLauncher: createFakeAppLauncher(appLifecycle),
    appLifecycle,
    audioModeSource: createFakeAudioModeSource(),
    audioOutput: createFakeAudioOutput(),
    backButton: createFakeBackButton(),
    deviceInfo: createFakeDeviceInfo(),
    homeScreen: createFakeHomeScreen(appLifecycle),
    imageStore: createFakeImageStore(),
    keepAwake: createFakeKeepAwake(),
    lightSensor: createFakeLightSensor(),
    locationSource: createFakeLocationSource(),
    mediaPlayers: createFakeMediaPlayers(permissions),
    monitor: createFakeMonitor(),
    permissions,
    pressFeedback: createFakePressFeedback(),
    scheduler: createFakeScheduler(),
    sqlDriver,
  };
}

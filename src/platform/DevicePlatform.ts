import type { AppLauncher } from './AppLauncher';
import type { AppLifecycle } from './AppLifecycle';
import type { AudioModeSource } from './AudioModeSource';
import type { BackButton } from './BackButton';
import type { DeviceInfo } from './DeviceInfo';
import type { HomeScreen } from './HomeScreen';
import type { KeepAwake } from './KeepAwake';
import type { LightSensor } from './LightSensor';
import type { LocationSource } from './LocationSource';
import type { Monitor } from './Monitor';
import type { Permissions } from './Permissions';
import type { Scheduler } from './Scheduler';
import type { SqlDriver } from './SqlDriver';

/** Everything that the app needs from the device. An entry point creates one and hands it to `createServices`. */
export interface DevicePlatform {
  appLauncher: AppLauncher;
  appLifecycle: AppLifecycle;
  audioModeSource: AudioModeSource;
  backButton: BackButton;
  deviceInfo: DeviceInfo;
  homeScreen: HomeScreen;
  keepAwake: KeepAwake;
  lightSensor: LightSensor;
  locationSource: LocationSource;
  monitor: Monitor;
  permissions: Permissions;
  scheduler: Scheduler;
  sqlDriver: SqlDriver;
}

import type { AppActivity } from './AppActivity';
import type { AppLauncher } from './AppLauncher';
import type { AppLifecycle } from './AppLifecycle';
import type { AudioModeSource } from './AudioModeSource';
import type { AudioOutput } from './AudioOutput';
import type { BackButton } from './BackButton';
import type { BluetoothDevices } from './BluetoothDevices';
import type { DeviceInfo } from './DeviceInfo';
import type { DockWatcher } from './DockWatcher';
import type { HomeScreen } from './HomeScreen';
import type { ImageStore } from './ImageStore';
import type { KeepAwake } from './KeepAwake';
import type { Keyguard } from './Keyguard';
import type { LightSensor } from './LightSensor';
import type { LocationSource } from './LocationSource';
import type { Magnetometer } from './Magnetometer';
import type { MediaPlayers } from './MediaPlayers';
import type { Monitor } from './Monitor';
import type { Permissions } from './Permissions';
import type { PressFeedback } from './PressFeedback';
import type { Scheduler } from './Scheduler';
import type { SqlDriver } from './SqlDriver';

/** Everything that the app needs from the device. An entry point creates one and hands it to `createServices`. */
export interface DevicePlatform {
  appActivity: AppActivity;
  appLauncher: AppLauncher;
  appLifecycle: AppLifecycle;
  audioModeSource: AudioModeSource;
  audioOutput: AudioOutput;
  backButton: BackButton;
  bluetoothDevices: BluetoothDevices;
  deviceInfo: DeviceInfo;
  dockWatcher: DockWatcher;
  homeScreen: HomeScreen;
  imageStore: ImageStore;
  keepAwake: KeepAwake;
  keyguard: Keyguard;
  lightSensor: LightSensor;
  locationSource: LocationSource;
  magnetometer: Magnetometer;
  mediaPlayers: MediaPlayers;
  monitor: Monitor;
  permissions: Permissions;
  pressFeedback: PressFeedback;
  scheduler: Scheduler;
  sqlDriver: SqlDriver;
}

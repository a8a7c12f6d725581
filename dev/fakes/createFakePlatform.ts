import type { DevicePlatform } from '../../src/platform/DevicePlatform';
import type { SqlDriver } from '../../src/platform/SqlDriver';

import { createFakeAdNetwork, FakeAdBanner, type FakeAdNetwork } from './createFakeAdNetwork';
import { createFakeAlertTone, type FakeAlertTone } from './createFakeAlertTone';
import { createFakeAppActivity, type FakeAppActivity } from './createFakeAppActivity';
import { createFakeAppLauncher, type FakeAppLauncher } from './createFakeAppLauncher';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeAppWindow, createFakeSystemBars, type FakeAppWindow } from './createFakeAppWindow';
import { createFakeAudioModeSource, type FakeAudioModeSource } from './createFakeAudioModeSource';
import { createFakeAudioOutput, type FakeAudioOutput } from './createFakeAudioOutput';
import { createFakeBackButton, type FakeBackButton } from './createFakeBackButton';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeBluetoothDevices, type FakeBluetoothDevices } from './createFakeBluetoothDevices';
import { createFakeConnectivity, type FakeConnectivity } from './createFakeConnectivity';
import { createFakeDeviceInfo, type FakeDeviceInfo } from './createFakeDeviceInfo';
import { createFakeDialer, type FakeDialer } from './createFakeDialer';
import { createFakeDockWatcher, type FakeDockWatcher } from './createFakeDockWatcher';
import { createFakeDocumentExchange, type FakeDocumentExchange } from './createFakeDocumentExchange';
import { createFakeHomeScreen, type FakeHomeScreen } from './createFakeHomeScreen';
import { createFakeImageStore, type FakeImageStore } from './createFakeImageStore';
import { createFakeIntentLauncher, type FakeIntentLauncher } from './createFakeIntentLauncher';
import { createFakeKeepAwake, type FakeKeepAwake } from './createFakeKeepAwake';
import { createFakeKeyguard, type FakeKeyguard } from './createFakeKeyguard';
import { createFakeLightSensor, type FakeLightSensor } from './createFakeLightSensor';
import { createFakeLocationSession, type FakeLocationSession } from './createFakeLocationSession';
import { createFakeLocationSource, type FakeLocationSource } from './createFakeLocationSource';
import { createFakeMagnetometer, type FakeMagnetometer } from './createFakeMagnetometer';
import { createFakeMediaPlayers, type FakeMediaPlayers } from './createFakeMediaPlayers';
import { createFakeMicrophoneService, type FakeMicrophoneService } from './createFakeMicrophoneService';
import { createFakeMonitor, type FakeMonitor } from './createFakeMonitor';
import { createFakePermissions, type FakePermissions } from './createFakePermissions';
import { createFakePlaceLookup, type FakePlaceLookup } from './createFakePlaceLookup';
import { createFakePressFeedback, type FakePressFeedback } from './createFakePressFeedback';
import { createFakeScheduler, type FakeScheduler } from './createFakeScheduler';
import { createFakeShortcutHost, type FakeShortcutHost } from './createFakeShortcutHost';
import { createFakeSmsMessenger, type FakeSmsMessenger } from './createFakeSmsMessenger';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './createFakeSpeechRecognizer';
import { createFakeSpeechSynthesizer, type FakeSpeechSynthesizer } from './createFakeSpeechSynthesizer';
import { createFakeTelephony, type FakeTelephony } from './createFakeTelephony';
import { createFakeWidgetHost, type FakeWidgetHost } from './createFakeWidgetHost';
import { createFakeWidgetView } from './createFakeWidgetView';

/** A `DevicePlatform` with the controls that tests and the simulator panel use. */
export interface FakePlatform extends DevicePlatform {
  adNetwork: FakeAdNetwork;
  alertTone: FakeAlertTone;
  appActivity: FakeAppActivity;
  appLauncher: FakeAppLauncher;
  appLifecycle: FakeAppLifecycle;
  appWindow: FakeAppWindow;
  audioModeSource: FakeAudioModeSource;
  audioOutput: FakeAudioOutput;
  backButton: FakeBackButton;
  billing: FakeBilling;
  bluetoothDevices: FakeBluetoothDevices;
  connectivity: FakeConnectivity;
  deviceInfo: FakeDeviceInfo;
  dialer: FakeDialer;
  dockWatcher: FakeDockWatcher;
  documentExchange: FakeDocumentExchange;
  homeScreen: FakeHomeScreen;
  imageStore: FakeImageStore;
  intentLauncher: FakeIntentLauncher;
  keepAwake: FakeKeepAwake;
  keyguard: FakeKeyguard;
  lightSensor: FakeLightSensor;
  locationSession: FakeLocationSession;
  locationSource: FakeLocationSource;
  magnetometer: FakeMagnetometer;
  mediaPlayers: FakeMediaPlayers;
  microphoneService: FakeMicrophoneService;
  monitor: FakeMonitor;
  permissions: FakePermissions;
  placeLookup: FakePlaceLookup;
  pressFeedback: FakePressFeedback;
  scheduler: FakeScheduler;
  shortcutHost: FakeShortcutHost;
  smsMessenger: FakeSmsMessenger;
  speechRecognizer: FakeSpeechRecognizer;
  speechSynthesizer: FakeSpeechSynthesizer;
  telephony: FakeTelephony;
  widgetHost: FakeWidgetHost;
}

/** Returns a phone on which the app has just been installed and opened. */
export function createFakePlatform(sqlDriver: SqlDriver): FakePlatform {
  const appLifecycle = createFakeAppLifecycle();
  const appLauncher = createFakeAppLauncher(appLifecycle);
  const audioModeSource = createFakeAudioModeSource();
  const appWindow = createFakeAppWindow();
  const permissions = createFakePermissions(appLifecycle);
  const bluetoothDevices = createFakeBluetoothDevices(appLifecycle, permissions);
  const magnetometer = createFakeMagnetometer();
  const dockWatcher = createFakeDockWatcher(bluetoothDevices, magnetometer);
  const connectivity = createFakeConnectivity();
  const widgetHost = createFakeWidgetHost(appLauncher);

  return {
    adNetwork: createFakeAdNetwork(connectivity),
    alertTone: createFakeAlertTone(),
    appActivity: createFakeAppActivity(appLifecycle, permissions),
    appLauncher,
    appLifecycle,
    appWindow,
    audioModeSource,
    audioOutput: createFakeAudioOutput(),
    backButton: createFakeBackButton(),
    billing: createFakeBilling(connectivity),
    bluetoothDevices,
    connectivity,
    deviceInfo: createFakeDeviceInfo(),
    dialer: createFakeDialer(appLifecycle),
    dockWatcher,
    documentExchange: createFakeDocumentExchange(),
    homeScreen: createFakeHomeScreen(appLifecycle),
    imageStore: createFakeImageStore(),
    intentLauncher: createFakeIntentLauncher(appLifecycle),
    keepAwake: createFakeKeepAwake(),
    keyguard: createFakeKeyguard(dockWatcher),
    lightSensor: createFakeLightSensor(),
    locationSession: createFakeLocationSession(appLifecycle),
    locationSource: createFakeLocationSource(),
    magnetometer,
    mediaPlayers: createFakeMediaPlayers(permissions),
    microphoneService: createFakeMicrophoneService(appLifecycle),
    monitor: createFakeMonitor(),
    permissions,
    placeLookup: createFakePlaceLookup(connectivity),
    pressFeedback: createFakePressFeedback(),
    scheduler: createFakeScheduler(),
    shortcutHost: createFakeShortcutHost({ appLauncher, appLifecycle, permissions }),
    smsMessenger: createFakeSmsMessenger(),
    speechRecognizer: createFakeSpeechRecognizer(connectivity),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    sqlDriver,
    telephony: createFakeTelephony(audioModeSource),
    widgetHost,
    AdBanner: FakeAdBanner,
    SystemBars: createFakeSystemBars(appWindow),
    WidgetView: createFakeWidgetView(widgetHost),
  };
}

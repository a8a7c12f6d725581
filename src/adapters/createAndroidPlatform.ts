import type { DevicePlatform } from '../platform/DevicePlatform';

import { createAndroidAdBanner } from './ads/createAndroidAdBanner';
import { createAndroidAdNetwork } from './ads/createAndroidAdNetwork';
import { AndroidSystemBars } from './AndroidSystemBars';
import { AndroidWidgetView } from './AndroidWidgetView';
import { createAndroidBilling } from './billing/createAndroidBilling';
import { createAndroidAlertTone } from './createAndroidAlertTone';
import { createAndroidAppActivity } from './createAndroidAppActivity';
import { createAndroidAppLauncher } from './createAndroidAppLauncher';
import { createAndroidAppLifecycle } from './createAndroidAppLifecycle';
import { createAndroidAppWindow } from './createAndroidAppWindow';
import { createAndroidAudioModeSource } from './createAndroidAudioModeSource';
import { createAndroidAudioOutput } from './createAndroidAudioOutput';
import { createAndroidBackButton } from './createAndroidBackButton';
import { createAndroidBluetoothDevices } from './createAndroidBluetoothDevices';
import { createAndroidConnectivity } from './createAndroidConnectivity';
import { createAndroidDeviceInfo } from './createAndroidDeviceInfo';
import { createAndroidDialer } from './createAndroidDialer';
import { createAndroidDockWatcher } from './createAndroidDockWatcher';
import { createAndroidDocumentExchange } from './createAndroidDocumentExchange';
import { createAndroidHomeScreen } from './createAndroidHomeScreen';
import { createAndroidIntentLauncher } from './createAndroidIntentLauncher';
import { createAndroidKeepAwake } from './createAndroidKeepAwake';
import { createAndroidKeyguard } from './createAndroidKeyguard';
import { createAndroidLightSensor } from './createAndroidLightSensor';
import { createAndroidLocationSession } from './createAndroidLocationSession';
import { createAndroidLocationSource } from './createAndroidLocationSource';
import { createAndroidMagnetometer } from './createAndroidMagnetometer';
import { createAndroidMediaPlayers } from './createAndroidMediaPlayers';
import { createAndroidPressFeedback } from './createAndroidPressFeedback';
import { createAndroidScheduler } from './createAndroidScheduler';
import { createAndroidShortcutHost } from './createAndroidShortcutHost';
import { createAndroidSmsMessenger } from './createAndroidSmsMessenger';
import { createAndroidSqlDriver } from './createAndroidSqlDriver';
import { createAndroidTelephony } from './createAndroidTelephony';
import { createAndroidWidgetHost } from './createAndroidWidgetHost';
import { createHttpPlaceLookup } from './createHttpPlaceLookup';
import { createAndroidImageStore } from './image-store/createAndroidImageStore';
import { createAndroidMonitor } from './monitor/createAndroidMonitor';
import { createAndroidPermissions } from './permissions/createAndroidPermissions';
import { createAndroidMicrophoneService } from './speech/createAndroidMicrophoneService';
import { createAndroidSpeechRecognizer } from './speech/createAndroidSpeechRecognizer';
import { createAndroidSpeechSynthesizer } from './speech/createAndroidSpeechSynthesizer';

/** Never throws: each adapter defers whatever can fail to its methods, whose errors the app can show. */
export function createAndroidPlatform(): DevicePlatform {
  const scheduler = createAndroidScheduler();

  return {
    adNetwork: createAndroidAdNetwork(),
    alertTone: createAndroidAlertTone(),
    appActivity: createAndroidAppActivity(),
    appLauncher: createAndroidAppLauncher(),
    appLifecycle: createAndroidAppLifecycle(),
    appWindow: createAndroidAppWindow(),
    audioModeSource: createAndroidAudioModeSource(scheduler),
    audioOutput: createAndroidAudioOutput(),
    backButton: createAndroidBackButton(),
    billing: createAndroidBilling(),
    bluetoothDevices: createAndroidBluetoothDevices(),
    connectivity: createAndroidConnectivity(),
    deviceInfo: createAndroidDeviceInfo(),
    dialer: createAndroidDialer(),
    dockWatcher: createAndroidDockWatcher(),
    documentExchange: createAndroidDocumentExchange(),
    homeScreen: createAndroidHomeScreen(),
    imageStore: createAndroidImageStore(),
    intentLauncher: createAndroidIntentLauncher(),
    keepAwake: createAndroidKeepAwake(),
    keyguard: createAndroidKeyguard(),
    lightSensor: createAndroidLightSensor(),
    locationSession: createAndroidLocationSession(scheduler),
    locationSource: createAndroidLocationSource(),
    magnetometer: createAndroidMagnetometer(),
    mediaPlayers: createAndroidMediaPlayers(),
    microphoneService: createAndroidMicrophoneService(),
    monitor: createAndroidMonitor(process.env.EXPO_PUBLIC_SENTRY_DSN),
    permissions: createAndroidPermissions(),
    placeLookup: createHttpPlaceLookup(process.env.EXPO_PUBLIC_PLACE_API_URL),
    pressFeedback: createAndroidPressFeedback(),
    scheduler,
    shortcutHost: createAndroidShortcutHost(),
    smsMessenger: createAndroidSmsMessenger(),
    speechRecognizer: createAndroidSpeechRecognizer(),
    speechSynthesizer: createAndroidSpeechSynthesizer(),
    sqlDriver: createAndroidSqlDriver(),
    telephony: createAndroidTelephony(),
    widgetHost: createAndroidWidgetHost(),
    AdBanner: createAndroidAdBanner(process.env.EXPO_PUBLIC_ADMOB_BANNER_UNIT_ID),
    SystemBars: AndroidSystemBars,
    WidgetView: AndroidWidgetView,
  };
}

import { readModuleManifest } from './support/readMergedManifest';
import { runPrebuild } from './support/runPrebuild';

let project;

beforeAll(async () => {
  project = await runPrebuild();
});

// The expected lists are in alphabetical order and include the entries of linked libraries.

test('requests exactly the permissions that docs/android.md explains', () => {
  expect(project.manifest.permissions).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.ANSWER_PHONE_CALLS',
    'android.permission.BLUETOOTH',
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.CALL_PHONE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_PHONE_STATE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.RECEIVE_SMS',
    'android.permission.RECORD_AUDIO',
    'android.permission.SEND_SMS',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

test('blocks no permission that the module manifest declares', async () => {
  const moduleManifest = await readModuleManifest();

  expect(project.manifest.permissions).toEqual(expect.arrayContaining(moduleManifest.permissions));
});

test('queries exactly these intents', () => {
  expect(project.manifest.queries).toEqual([
    'android.appwidget.action.APPWIDGET_UPDATE',
    'android.intent.action.CREATE_SHORTCUT',
    'android.intent.action.MAIN android.intent.category.HOME',
    'android.intent.action.MAIN android.intent.category.LAUNCHER',
    'android.intent.action.OPEN_DOCUMENT android.intent.category.DEFAULT android.intent.category.OPENABLE */*',
    'android.intent.action.OPEN_DOCUMENT_TREE',
    'android.intent.action.SEND */*',
    'android.intent.action.TTS_SERVICE',
    'android.intent.action.VIEW */*',
    'android.intent.action.VIEW android.intent.category.BROWSABLE https',
    'android.media.action.ACTION_VIDEO_CAPTURE',
    'android.media.action.IMAGE_CAPTURE',
    'android.speech.RecognitionService',
  ]);
});

test('declares exactly these services', () => {
  expect(project.manifest.services).toEqual([
    'DockService',
    'LocationForegroundService', // expo-location
    'LocationTaskService', // expo-location
    'MediaAccessService',
    'MicrophoneService',
    'ModuleDependencies', // expo-image-picker
  ]);
});

test('declares exactly these receivers', () => {
  expect(project.manifest.receivers).toEqual(['DockRestartReceiver']);
});

test('exports exactly these components to other apps', () => {
  expect(project.manifest.exportedComponents).toEqual(['DockRestartReceiver', 'MainActivity']);
});

test('offers the main activity as an app and as a home screen', () => {
  expect(project.manifest.mainActivityFilters).toEqual([
    'android.intent.action.MAIN android.intent.category.LAUNCHER',
    'android.intent.action.MAIN android.intent.category.HOME android.intent.category.DEFAULT',
  ]);
});

test('delivers Home presses to the running activity', () => {
  expect(project.manifest.mainActivityAttributes['android:launchMode']).toBe('singleTask');
});

test('rotates despite the system rotation lock', () => {
  expect(project.manifest.mainActivityAttributes['android:screenOrientation']).toBe('fullSensor');
});

test('keeps the activity when a Bluetooth input device connects', () => {
  const configChanges = project.manifest.mainActivityAttributes['android:configChanges'].split('|');

  expect(configChanges).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
});

test("drops the errors that Sentry's native SDK captures", () => {
  expect(project.manifest.metadata['io.sentry.sample-rate']).toBe('0.0');
});

test('opts out of cloud backup and device transfer', () => {
  expect(project.manifest.applicationAttributes).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/car_dock_data_extraction_rules',
  });
});

test("uses Google's test AdMob app id by default", () => {
  expect(project.manifest.metadata['com.google.android.gms.ads.APPLICATION_ID']).toBe(
    'ca-app-pub-3940256099942544~3347511713',
  );
});

test('requires API level 26', () => {
  expect(project.gradleProperties).toMatch(/^android\.minSdkVersion=26$/m);
});

test('keeps the default constructors of kept classes in a minified build', () => {
  expect(project.gradleProperties).toMatch(/^android\.r8\.strictFullModeForKeepRules=false$/m);
});

test('gives Gradle the memory for a release build', () => {
  expect(project.gradleProperties).toMatch(/^org\.gradle\.jvmargs=-Xmx4096m -XX:MaxMetaspaceSize=1024m$/m);
});

test('has a black window background in the splash theme and the app theme', () => {
  const backgrounds = project.stylesXml.match(/(?<="android:windowBackground">)[^<]+/g);

  expect(backgrounds).toEqual(['@android:color/black', '@android:color/black']);
});

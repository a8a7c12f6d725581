import * as Device from 'expo-device';
import { Location } from 'expo-location/next';

import { mockNativeModule } from '../../../tests/support/mockNativeModule';

import { createAndroidPermissions } from './createAndroidPermissions';

jest.mock('expo', () => jest.requireActual('../../../tests/support/mockNativeModule'));
jest.mock('expo-device', () => ({ __esModule: true, platformApiLevel: 36, hasPlatformFeatureAsync: async () => true }));
jest.mock('expo-location/next', () => ({ Location: { enableLocationServices: jest.fn() } }));

function setUpPermissions({ apiLevel = 36, isDeclared = true, grantedAccess = '' } = {}) {
  jest.replaceProperty(Device, 'platformApiLevel', apiLevel);
  const nativeModule = mockNativeModule('CarDockPermissions', {
    getPermissionStates: jest.fn(async (names) =>
      names.map(() => ({ isDeclared, isGranted: false, shouldShowRationale: false })),
    ),
    hasSpecialAccess: async (access) => access === grantedAccess,
    requestHomeRole: jest.fn(),
    openAppSettings: jest.fn(),
    openSpecialAccessSettings: jest.fn(async () => true),
  });
  return { nativeModule, permissions: createAndroidPermissions() };
}

test.each([
  ['location', 36, ['android.permission.ACCESS_COARSE_LOCATION', 'android.permission.ACCESS_FINE_LOCATION']],
  ['placeCalls', 36, ['android.permission.CALL_PHONE']],
  ['answerCalls', 36, ['android.permission.ANSWER_PHONE_CALLS', 'android.permission.READ_PHONE_STATE']],
  ['sms', 27, ['android.permission.RECEIVE_SMS', 'android.permission.SEND_SMS', 'android.permission.READ_PHONE_STATE']],
  ['sms', 36, ['android.permission.RECEIVE_SMS', 'android.permission.SEND_SMS']],
  ['bluetooth', 30, ['android.permission.BLUETOOTH']],
  ['bluetooth', 31, ['android.permission.BLUETOOTH_CONNECT']],
  ['microphone', 36, ['android.permission.RECORD_AUDIO']],
  ['notifications', 33, ['android.permission.POST_NOTIFICATIONS']],
])('reads %s at API level %i from %j', async (name, apiLevel, expectedNames) => {
  const { nativeModule, permissions } = setUpPermissions({ apiLevel });

  await permissions.getStatus(name);

  expect(nativeModule.getPermissionStates).toHaveBeenCalledWith(expectedNames);
});

test.each(['locationServices', 'homeRole', 'notificationAccess', 'overlay', 'unrestrictedBattery'])(
  'reports %s as granted while its system switch is on',
  async (name) => {
    const { permissions } = setUpPermissions({ grantedAccess: name });

    expect(await permissions.getStatus(name)).toBe('granted');
  },
);

test('reports notifications that are switched off at API level 32 as denied', async () => {
  const { permissions } = setUpPermissions({ apiLevel: 32, isDeclared: false });

  expect(await permissions.getStatus('notifications')).toBe('denied');
});

test('reports sms as undeclared when the manifest omits it', async () => {
  const { permissions } = setUpPermissions({ isDeclared: false });

  expect(await permissions.getStatus('sms')).toBe('undeclared');
});

test.each(['placeCalls', 'answerCalls', 'sms'])('reports %s as unsupported without telephony', async (name) => {
  jest
    .spyOn(Device, 'hasPlatformFeatureAsync')
    .mockImplementation(async (feature) => feature !== 'android.hardware.telephony');
  const { permissions } = setUpPermissions();

  expect(await permissions.getStatus(name)).toBe('unsupported');
});

test.each(['notificationAccess', 'overlay', 'unrestrictedBattery'])(
  'requests %s on its settings page',
  async (name) => {
    const { nativeModule, permissions } = setUpPermissions();

    await permissions.requestPermission(name);

    expect(nativeModule.openSpecialAccessSettings).toHaveBeenCalledWith(name);
  },
);

test('opens the app settings on a device that lacks the settings page', async () => {
  const { nativeModule, permissions } = setUpPermissions();
  nativeModule.openSpecialAccessSettings.mockResolvedValue(false);

  await permissions.openSettings('unrestrictedBattery');

  expect(nativeModule.openAppSettings).toHaveBeenCalledTimes(1);
});

test('requests location services with the dialog of expo-location', async () => {
  const { permissions } = setUpPermissions();

  await permissions.requestPermission('locationServices');

  expect(Location.enableLocationServices).toHaveBeenCalledTimes(1);
});

test('opens the home settings when Android shows no role dialog', async () => {
  const { nativeModule, permissions } = setUpPermissions();

  await permissions.requestPermission('homeRole');

  expect(nativeModule.openSpecialAccessSettings).toHaveBeenCalledWith('homeRole');
});

test('opens no settings after the user cancels the role dialog', async () => {
  const { nativeModule, permissions } = setUpPermissions();
  nativeModule.requestHomeRole.mockImplementation(async () => jest.advanceTimersByTime(2000));

  await permissions.requestPermission('homeRole');

  expect(nativeModule.openSpecialAccessSettings).not.toHaveBeenCalled();
});

test('reports a change of the location switch', () => {
  const { nativeModule, permissions } = setUpPermissions();
  const listener = jest.fn();
  permissions.subscribeToChanges(listener);

  nativeModule.emitEvent('onLocationModeChange');

  expect(listener).toHaveBeenCalledTimes(1);
});

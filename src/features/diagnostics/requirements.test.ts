import { createButton, createButtons } from '../../../tests/support/createButton';
import { DEFAULT_SETTINGS } from '../settings/defaultSettings';

import { listRequirements } from './requirements';

function listPermissionNames(settings, buttons = []) {
  const requirements = listRequirements({ settings: { ...DEFAULT_SETTINGS, ...settings }, buttons }, {});
  return requirements.map(({ permissionName }) => permissionName);
}

test.each([
  [{}, []],
  [{ triggerOnStart: true }, []],
  [{ triggerOnPower: true }, ['notifications', 'overlay', 'unrestrictedBattery']],
  [{ triggerOnMagnet: true }, ['notifications', 'overlay', 'unrestrictedBattery']],
  [{ triggerBluetoothIds: ['00:00:5E:00:53:01'] }, ['bluetooth', 'notifications', 'overlay', 'unrestrictedBattery']],
  [{ autoAnswer: true }, ['answerCalls', 'notifications']],
  [{ smsReply: true }, ['sms', 'notifications']],
  [{ speedAlert: true }, ['location', 'locationServices']],
  [{ drivingLock: true }, ['location', 'locationServices']],
  [{ themeMode: 'sun' }, ['location', 'locationServices']],
])('the settings %j need %j', (settings, expectedNames) => {
  expect(listPermissionNames(settings)).toEqual(expectedNames);
});

test.each([
  ['time', []],
  ['speed', ['location', 'locationServices']],
  ['trip', ['location', 'locationServices']],
  ['dial', ['placeCalls']],
  ['appShortcut', ['homeRole']],
  ['nowPlaying', ['notificationAccess']],
])('a %s button needs %j', (type, expectedNames) => {
  expect(listPermissionNames({}, createButtons({ type }))).toEqual(expectedNames);
});

test('a button on a hidden page needs nothing', () => {
  const buttons = [createButton({ type: 'speed' }, { pageIndex: 1 })];

  expect(listPermissionNames({ pageCount: 1 }, buttons)).toEqual([]);
});

test('lists a shared permission once, with its status and each feature', () => {
  const settings = { ...DEFAULT_SETTINGS, speedAlert: true };

  const requirements = listRequirements(
    { settings, buttons: createButtons({ type: 'speed' }) },
    { location: 'blocked' },
  );

  expect(requirements).toEqual([
    { permissionName: 'location', status: 'blocked', features: ['gpsButtons', 'speedAlert'] },
    { permissionName: 'locationServices', status: 'denied', features: ['gpsButtons', 'speedAlert'] },
  ]);
});

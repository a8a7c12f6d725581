import { permissionsModule } from '../../../modules/car-dock/src/PermissionsModule';
import type { PermissionName, Permissions } from '../../platform/Permissions';
import { getApiLevel } from '../getApiLevel';

import { createRuntimePermissionHandler } from './createRuntimePermissionHandler';
import type { PermissionHandler } from './PermissionHandler';
import {
  createHomeRoleHandler,
  createLocationServicesHandler,
  createSpecialAccessHandler,
} from './specialAccessHandlers';

const LAST_ANDROID_8_API_LEVEL = 27;
const BLUETOOTH_CONNECT_API_LEVEL = 31;
const POST_NOTIFICATIONS_API_LEVEL = 33;
const TELEPHONY_FEATURE = 'android.hardware.telephony';

function createHandlers(apiLevel: number): Record<PermissionName, PermissionHandler> {
  return {
    location: createRuntimePermissionHandler({
      names: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
      systemFeature: 'android.hardware.location',
      partialStatus: 'approximate',
    }),
    locationServices: createLocationServicesHandler(),
    homeRole: createHomeRoleHandler(),
    placeCalls: createRuntimePermissionHandler({ names: ['CALL_PHONE'], systemFeature: TELEPHONY_FEATURE }),
    answerCalls: createRuntimePermissionHandler({
      names: ['ANSWER_PHONE_CALLS', 'READ_PHONE_STATE'],
      systemFeature: TELEPHONY_FEATURE,
    }),
    sms: createRuntimePermissionHandler({
      // On Android 8, SmsManager can throw a SecurityException without READ_PHONE_STATE.
      names: ['RECEIVE_SMS', 'SEND_SMS', ...(apiLevel <= LAST_ANDROID_8_API_LEVEL ? ['READ_PHONE_STATE'] : [])],
      systemFeature: TELEPHONY_FEATURE,
    }),
    bluetooth: createRuntimePermissionHandler({
      // Android grants the older BLUETOOTH permission at installation.
      names: [apiLevel >= BLUETOOTH_CONNECT_API_LEVEL ? 'BLUETOOTH_CONNECT' : 'BLUETOOTH'],
      systemFeature: 'android.hardware.bluetooth',
    }),
    microphone: createRuntimePermissionHandler({
      names: ['RECORD_AUDIO'],
      systemFeature: 'android.hardware.microphone',
    }),
    notifications:
      apiLevel >= POST_NOTIFICATIONS_API_LEVEL
        ? createRuntimePermissionHandler({ names: ['POST_NOTIFICATIONS'] })
        : createSpecialAccessHandler('notifications'),
    notificationAccess: createSpecialAccessHandler('notificationAccess'),
    overlay: createSpecialAccessHandler('overlay'),
    unrestrictedBattery: createSpecialAccessHandler('unrestrictedBattery'),
  };
}

export function createAndroidPermissions(): Permissions {
  const handlers = createHandlers(getApiLevel());

  return {
    getStatus: (name) => handlers[name].getStatus(),

    requestPermission: (name) => handlers[name].requestPermission(),

    openSettings: (name) => handlers[name].openSettings(),

    subscribeToChanges(listener) {
      const subscription = permissionsModule.addListener('onLocationModeChange', () => listener());
      return () => subscription.remove();
    },
  };
}

import { difference } from 'es-toolkit/array';

import type { PairedDevice } from '../../platform/BluetoothDevices';
import { PERMISSION_NAMES, type PermissionName, type PermissionStatus } from '../../platform/Permissions';
import type { Button } from '../buttons/Button';
import type { ActionType } from '../buttons/ButtonAction';
import { isVisiblePosition } from '../buttons/buttonLayout';
import { isGpsDisplayType } from '../displays/DisplayType';
import { getEnabledTriggers } from '../dock-mode/triggerSettings';
import type { PermissionStatuses } from '../permissions/createPermissionService';
import type { Settings } from '../settings/Settings';

interface Usage {
  settings: Settings;
  /** Of the visible buttons. */
  actionTypes: ActionType[];
  statuses: PermissionStatuses;
}

interface FeatureNeeds {
  feature: string;
  needs: readonly PermissionName[];
  isUsed: (usage: Usage) => boolean;
}

const LOCATION: PermissionName[] = ['location', 'locationServices'];

/** Voice control has no switch, but only it requests the microphone. A `denied` one is requested on each start. */
function isVoiceControlUsed({ statuses }: Usage): boolean {
  return statuses.microphone === 'granted' || statuses.microphone === 'blocked';
}

const FEATURE_NEEDS = [
  {
    feature: 'automaticStart',
    needs: ['notifications', 'overlay', 'unrestrictedBattery'],
    isUsed: ({ settings }) => getEnabledTriggers(settings).length > 0,
  },
  {
    feature: 'bluetoothStart',
    needs: ['bluetooth'],
    isUsed: ({ settings }) => settings.triggerBluetoothIds.length > 0,
  },
  { feature: 'autoAnswer', needs: ['answerCalls', 'notifications'], isUsed: ({ settings }) => settings.autoAnswer },
  { feature: 'smsReply', needs: ['sms', 'notifications'], isUsed: ({ settings }) => settings.smsReply },
  { feature: 'gpsButtons', needs: LOCATION, isUsed: ({ actionTypes }) => actionTypes.some(isGpsDisplayType) },
  { feature: 'tripButton', needs: LOCATION, isUsed: ({ actionTypes }) => actionTypes.includes('trip') },
  { feature: 'speedAlert', needs: LOCATION, isUsed: ({ settings }) => settings.speedAlert },
  { feature: 'drivingLock', needs: LOCATION, isUsed: ({ settings }) => settings.drivingLock },
  { feature: 'sunTheme', needs: LOCATION, isUsed: ({ settings }) => settings.themeMode === 'sun' },
  { feature: 'dialButtons', needs: ['placeCalls'], isUsed: ({ actionTypes }) => actionTypes.includes('dial') },
  { feature: 'appShortcuts', needs: ['homeRole'], isUsed: ({ actionTypes }) => actionTypes.includes('appShortcut') },
  {
    feature: 'nowPlayingButton',
    needs: ['notificationAccess'],
    isUsed: ({ actionTypes }) => actionTypes.includes('nowPlaying'),
  },
  { feature: 'voiceControl', needs: ['microphone', 'notifications'], isUsed: isVoiceControlUsed },
  // For "home" behind another app.
  {
    feature: 'voiceControl',
    needs: ['overlay'],
    isUsed: (usage) => isVoiceControlUsed(usage) && usage.statuses.homeRole !== 'granted',
  },
] as const satisfies FeatureNeeds[];

export type FeatureName = (typeof FEATURE_NEEDS)[number]['feature'];

export interface Requirement {
  permissionName: PermissionName;
  status: PermissionStatus;
  /** The features in use that need it. Never empty. */
  features: FeatureName[];
}

interface Setup {
  settings: Settings;
  buttons: readonly Button[];
}

/** Lists each permission that `setup` needs, granted or not. */
export function listRequirements({ settings, buttons }: Setup, statuses: PermissionStatuses): Requirement[] {
  const actionTypes = buttons.filter((button) => isVisiblePosition(button, settings)).map(({ action }) => action.type);
  const usedFeatures = FEATURE_NEEDS.filter(({ isUsed }) => isUsed({ settings, actionTypes, statuses }));

  return PERMISSION_NAMES.map((permissionName) => ({
    permissionName,
    status: statuses[permissionName] ?? 'denied',
    features: usedFeatures
      .filter(({ needs }) => needs.some((name) => name === permissionName))
      .map(({ feature }) => feature),
  })).filter(({ features }) => features.length > 0);
}

/** Lists the chosen Bluetooth devices that cannot start dock mode, because they are not paired with this phone. */
export function listUnpairedDeviceIds(chosenIds: readonly string[], pairedDevices: readonly PairedDevice[]): string[] {
  const pairedIds = pairedDevices.map(({ id }) => id);
  return difference(chosenIds, pairedIds);
}

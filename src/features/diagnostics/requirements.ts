import { difference } from 'es-toolkit/array';

import type { PairedDevice } from '../../platform/BluetoothDevices';
import { PERMISSION_NAMES, type PermissionName, type PermissionStatus } from '../../platform/Permissions';
import type { Button } from '../buttons/Button';
import type { ActionType } from '../buttons/ButtonAction';
import { isVisiblePosition, type SlotCounts } from '../buttons/buttonLayout';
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

interface FeatureRequirement {
  feature: string;
  permissions: readonly PermissionName[];
  isUsed: (usage: Usage) => boolean;
}

const LOCATION_PERMISSIONS: PermissionName[] = ['location', 'locationServices'];

/** Voice control has no switch, but only it requests the microphone. A `denied` one is requested on each start. */
function isVoiceControlUsed({ statuses }: Usage): boolean {
  return statuses.microphone === 'granted' || statuses.microphone === 'blocked';
}

const FEATURE_REQUIREMENTS = [
  {
    feature: 'automaticStart',
    permissions: ['notifications', 'overlay', 'unrestrictedBattery'],
    isUsed: ({ settings }) => getEnabledTriggers(settings).length > 0,
  },
  {
    feature: 'bluetoothStart',
    permissions: ['bluetooth'],
    isUsed: ({ settings }) => settings.triggerBluetoothIds.length > 0,
  },
  {
    feature: 'autoAnswer',
    permissions: ['answerCalls', 'notifications'],
    isUsed: ({ settings }) => settings.autoAnswer,
  },
  { feature: 'smsReply', permissions: ['sms', 'notifications'], isUsed: ({ settings }) => settings.smsReply },
  {
    feature: 'gpsButtons',
    permissions: LOCATION_PERMISSIONS,
    isUsed: ({ actionTypes }) => actionTypes.some(isGpsDisplayType),
  },
  {
    feature: 'tripButton',
    permissions: LOCATION_PERMISSIONS,
    isUsed: ({ actionTypes }) => actionTypes.includes('trip'),
  },
  { feature: 'speedAlert', permissions: LOCATION_PERMISSIONS, isUsed: ({ settings }) => settings.speedAlert },
  { feature: 'drivingLock', permissions: LOCATION_PERMISSIONS, isUsed: ({ settings }) => settings.drivingLock },
  { feature: 'sunTheme', permissions: LOCATION_PERMISSIONS, isUsed: ({ settings }) => settings.themeMode === 'sun' },
  { feature: 'dialButtons', permissions: ['placeCalls'], isUsed: ({ actionTypes }) => actionTypes.includes('dial') },
  {
    feature: 'appShortcuts',
    permissions: ['homeRole'],
    isUsed: ({ actionTypes }) => actionTypes.includes('appShortcut'),
  },
  {
    feature: 'nowPlayingButton',
    permissions: ['notificationAccess'],
    isUsed: ({ actionTypes }) => actionTypes.includes('nowPlaying'),
  },
  { feature: 'voiceControl', permissions: ['microphone', 'notifications'], isUsed: isVoiceControlUsed },
  // The "home" command starts the activity from the background.
  {
    feature: 'voiceControl',
    permissions: ['overlay'],
    isUsed: (usage) => isVoiceControlUsed(usage) && usage.statuses.homeRole !== 'granted',
  },
] as const satisfies FeatureRequirement[];

export type FeatureName = (typeof FEATURE_REQUIREMENTS)[number]['feature'];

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
  const usedFeatures = FEATURE_REQUIREMENTS.filter(({ isUsed }) => isUsed({ settings, actionTypes, statuses }));

  return PERMISSION_NAMES.map((permissionName) => ({
    permissionName,
    status: statuses[permissionName] ?? 'denied',
    features: usedFeatures
      .filter(({ permissions }) => permissions.some((name) => name === permissionName))
      .map(({ feature }) => feature),
  })).filter(({ features }) => features.length > 0);
}

/** Lists the chosen Bluetooth devices that cannot start dock mode, because they are not paired with this phone. */
export function listUnpairedDeviceIds(chosenIds: readonly string[], pairedDevices: readonly PairedDevice[]): string[] {
  const pairedIds = pairedDevices.map(({ id }) => id);
  return difference(chosenIds, pairedIds);
}

/** Ignores voice control, which counts as used by the phone's microphone status and not by the setup. */
export function isSetupPermissionMissing(requirements: readonly Requirement[]): boolean {
  return requirements.some(
    ({ status, features }) => status !== 'granted' && features.some((feature) => feature !== 'voiceControl'),
  );
}

/** Whether a visible button needs location access. */
export function hasLocationButton(buttons: readonly Button[], slotCounts: SlotCounts): boolean {
  return buttons
    .filter((button) => isVisiblePosition(button, slotCounts))
    .some(({ action }) => isGpsDisplayType(action.type) || action.type === 'trip');
}

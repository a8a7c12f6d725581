import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { FeatureName } from '../../features/diagnostics/requirements';
import type { PermissionName, PermissionStatus } from '../../platform/Permissions';

export const PERMISSION_TITLES: Record<PermissionName, MessageDescriptor> = {
  location: msg`Precise location`,
  locationServices: msg`Location services`,
  homeRole: msg`Home app`,
  placeCalls: msg`Make calls`,
  answerCalls: msg`Manage calls`,
  sms: msg`SMS`,
  bluetooth: msg`Nearby devices`,
  microphone: msg`Microphone`,
  notifications: msg`Notifications`,
  notificationAccess: msg`Notification access`,
  overlay: msg`Display over other apps`,
  unrestrictedBattery: msg`Unrestricted battery use`,
};

export const STATUS_LABELS: Record<PermissionStatus, MessageDescriptor> = {
  granted: msg`Allowed`,
  denied: msg`Not allowed`,
  blocked: msg`Blocked`,
  approximate: msg`Only approximate`,
  unsupported: msg`Not on this phone`,
  undeclared: msg`Not in this app version`,
};

export const FEATURE_TITLES: Record<FeatureName, MessageDescriptor> = {
  automaticStart: msg`Automatic start`,
  bluetoothStart: msg`Start with Bluetooth`,
  autoAnswer: msg`Answer calls`,
  smsReply: msg`Reply to SMS`,
  gpsButtons: msg`GPS buttons`,
  tripButton: msg`Trip`,
  speedAlert: msg`Speed alert`,
  drivingLock: msg`Driving lock`,
  sunTheme: msg`Sunrise and sunset`,
  dialButtons: msg`Direct dial`,
  appShortcuts: msg`App shortcuts`,
  nowPlayingButton: msg`Now playing`,
  voiceControl: msg`Voice control`,
};

import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { compact } from 'es-toolkit/array';

import type { Backup } from '../../features/backup/format/Backup';
import type { Settings } from '../../features/settings/Settings';
import { ELEMENT_TITLES, THEME_TITLES } from '../colors/colorTitles';

type Titles = Partial<Record<string, MessageDescriptor>>;

const SECTION_TITLES: Titles = {
  version: msg`Version`,
  exportedAt: msg`Export date`,
  settings: msg`Settings`,
  colors: msg`Colours`,
  buttons: msg`Buttons`,
} satisfies Record<Exclude<keyof Backup, 'format'>, MessageDescriptor>;

const SETTING_TITLES: Titles = {
  speedUnit: msg`Speed unit`,
  altitudeUnit: msg`Altitude unit`,
  directionLanguage: msg`Direction language`,
  clockFormat: msg`Time format`,
  dateStyle: msg`Date format`,
  language: msg`Language`,
  placeLanguage: msg`Place names`,
  locationAccuracy: msg`Accuracy`,
  pageCount: msg`Pages`,
  buttonsPerPage: msg`Buttons per page`,
  imageScale: msg`Image size`,
  clickSound: msg`Click sound`,
  clickVibration: msg`Vibration`,
  triggerOnPower: msg`Start with power`,
  triggerBluetoothIds: msg`Start with Bluetooth`,
  triggerOnMagnet: msg`Start in a magnetic mount`,
  triggerOnStart: msg`Start with the app`,
  unlockOnStart: msg`Unlock on start`,
  dockingVolume: msg`Set the media volume`,
  dockingApp: msg`Open an app`,
  resumeMusicOnDocking: msg`Resume music`,
  pauseMusicOnLeaving: msg`Pause music`,
  autoAnswer: msg`Answer calls`,
  autoAnswerDelaySec: msg`When to answer`,
  smsReply: msg`Reply to SMS`,
  smsReplyText: msg`Reply text`,
  themeMode: msg`Day and night`,
  dayStart: msg`Day begins`,
  nightStart: msg`Night begins`,
  luxThreshold: msg`Light threshold`,
  dayBrightness: msg`Brightness by day`,
  nightBrightness: msg`Brightness at night`,
  orientation: msg`Orientation`,
  mirrorCockpit: msg`Mirror the Cockpit`,
  speedAlert: msg`Speed alert`,
  speedAlertLimitKmh: msg`Speed alert limit`,
  drivingLock: msg`Driving lock`,
} satisfies Record<keyof Settings, MessageDescriptor>;

const COLOR_TITLES: Titles = { ...THEME_TITLES, ...ELEMENT_TITLES };

const BUTTON_FIELD_TITLES: Titles = {
  pageIndex: msg`Page of a button`,
  slotIndex: msg`Position of a button`,
  label: msg`Label`,
  image: msg`Image`,
  formatOverrides: msg`Units and formats`,
  action: msg`Action`,
  name: msg`Name`,
  packageName: msg`App`,
  shortcutId: msg`Shortcut`,
  intentUri: msg`Shortcut`,
  phoneNumber: msg`Phone number`,
  destination: msg`Destination`,
  provider: msg`Widget`,
};

/** Translates the path of a field in a backup file into the titles that the user knows, outermost first. */
export function listFieldTitles([section = '', ...keys]: string[]): MessageDescriptor[] {
  if (section === 'buttons') {
    const innermostTitle = compact(keys.map((key) => BUTTON_FIELD_TITLES[key])).at(-1);
    return compact([innermostTitle ?? SECTION_TITLES.buttons]);
  }
  const titles = section === 'colors' ? COLOR_TITLES : SETTING_TITLES;
  return compact([SECTION_TITLES[section], ...keys.map((key) => titles[key])]);
}

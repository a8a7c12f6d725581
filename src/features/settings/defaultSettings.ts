import type { DeviceLocale } from '../../platform/DeviceInfo';
import { isOneOf } from '../storage/typeGuards';

import { LANGUAGES, type Settings } from './Settings';

/** The United States and its territories. */
const US_REGION_CODES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI'];

/** Regions whose road signs give speeds in miles per hour. */
const MPH_REGION_CODES = [...US_REGION_CODES, 'GB', 'GG', 'IM', 'JE', 'BS', 'BZ', 'KY', 'LR'];

export const DEFAULT_SETTINGS: Settings = {
  speedUnit: 'kmh',
  altitudeUnit: 'm',
  directionLanguage: 'en',
  clockFormat: '24',
  dateStyle: 'eu',

  language: 'en',
  placeLanguage: 'auto',
  locationAccuracy: 'high',

  pageCount: 1,
  buttonsPerPage: 8,
  imageScale: 3,
  clickSound: false,
  clickVibration: false,

  triggerOnPower: false,
  triggerBluetoothIds: [],
  triggerOnMagnet: false,
  triggerOnStart: false,
  unlockOnStart: false,

  dockingVolume: null,
  dockingApp: null,
  resumeMusicOnDocking: false,
  pauseMusicOnLeaving: false,

  autoAnswer: false,
  autoAnswerDelaySec: 5,
  smsReply: false,
  smsReplyText: null,

  themeMode: 'sensor',
  dayStart: '07:00',
  nightStart: '19:00',
  luxThreshold: 20,
  dayBrightness: 0.9,
  nightBrightness: 0.3,
  orientation: 'auto',
  mirrorCockpit: false,

  speedAlert: false,
  speedAlertLimitKmh: 130,
  drivingLock: false,
};

/** Returns the settings of a first start on a phone with `locale`. */
export function getDefaultSettings(locale: DeviceLocale): Settings {
  const language = locale.languageCodes.find(isOneOf(LANGUAGES)) ?? 'en';
  const regionCode = locale.regionCode ?? '';
  const isUsRegion = US_REGION_CODES.includes(regionCode);

  return {
    ...DEFAULT_SETTINGS,
    language,
    directionLanguage: language,
    speedUnit: MPH_REGION_CODES.includes(regionCode) ? 'mph' : 'kmh',
    altitudeUnit: isUsRegion ? 'ft' : 'm',
    clockFormat: locale.uses24HourClock ? '24' : '12',
    dateStyle: isUsRegion ? 'us' : 'eu',
  };
}

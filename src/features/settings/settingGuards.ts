import { isBoolean, isNumber, isString } from 'es-toolkit/predicate';

import { ORIENTATIONS } from '../../platform/AppWindow';
import { LOCATION_ACCURACIES } from '../../platform/LocationSource';
import { isPackageName, isText } from '../storage/textGuards';
import { hasFields, isArrayOf, isNullOr, isOneOf, type FieldGuards, type TypeGuard } from '../storage/typeGuards';

import {
  ALTITUDE_UNITS,
  CLOCK_FORMATS,
  DATE_STYLES,
  LANGUAGES,
  LUX_THRESHOLD_RANGE,
  MAX_AUTO_ANSWER_DELAY_SEC,
  MAX_BUTTONS_PER_PAGE,
  MAX_IMAGE_SCALE,
  MAX_PAGE_COUNT,
  MAX_SMS_REPLY_LENGTH,
  PLACE_LANGUAGES,
  SPEED_ALERT_RANGE_KMH,
  SPEED_UNITS,
  THEME_MODES,
  type DisplayFormats,
  type Settings,
} from './Settings';

const MAX_BLUETOOTH_DEVICE_COUNT = 256;

interface InclusiveRange {
  min: number;
  max: number;
}

function isNumberIn({ min, max }: InclusiveRange): TypeGuard<number> {
  return (value): value is number => isNumber(value) && value >= min && value <= max;
}

function isIntegerIn(range: InclusiveRange): TypeGuard<number> {
  return (value): value is number => Number.isInteger(value) && isNumberIn(range)(value);
}

const isFraction = isNumberIn({ min: 0, max: 1 });

function isDeviceIdList(value: unknown): value is string[] {
  return isArrayOf(isText)(value) && value.length <= MAX_BLUETOOTH_DEVICE_COUNT;
}

function isReplyText(value: unknown): value is string {
  return isString(value) && value.length <= MAX_SMS_REPLY_LENGTH && value.trim() !== '';
}

function isTimeOfDay(value: unknown): value is string {
  return isString(value) && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export const DOCKING_APP_GUARDS = { packageName: isPackageName, name: isText };

export const DISPLAY_FORMAT_GUARDS: FieldGuards<DisplayFormats> = {
  speedUnit: isOneOf(SPEED_UNITS),
  altitudeUnit: isOneOf(ALTITUDE_UNITS),
  directionLanguage: isOneOf(LANGUAGES),
  clockFormat: isOneOf(CLOCK_FORMATS),
  dateStyle: isOneOf(DATE_STYLES),
};

/** The database and backup files share these rules, so that every loaded setting can be exported and imported. */
export const SETTING_GUARDS: FieldGuards<Settings> = {
  ...DISPLAY_FORMAT_GUARDS,

  language: isOneOf(LANGUAGES),
  placeLanguage: isOneOf(PLACE_LANGUAGES),
  locationAccuracy: isOneOf(LOCATION_ACCURACIES),

  pageCount: isIntegerIn({ min: 1, max: MAX_PAGE_COUNT }),
  buttonsPerPage: isIntegerIn({ min: 1, max: MAX_BUTTONS_PER_PAGE }),
  imageScale: isIntegerIn({ min: 1, max: MAX_IMAGE_SCALE }),
  clickSound: isBoolean,
  clickVibration: isBoolean,

  triggerOnPower: isBoolean,
  triggerBluetoothIds: isDeviceIdList,
  triggerOnMagnet: isBoolean,
  triggerOnStart: isBoolean,
  unlockOnStart: isBoolean,

  dockingVolume: isNullOr(isFraction),
  dockingApp: isNullOr(hasFields(DOCKING_APP_GUARDS)),
  resumeMusicOnDocking: isBoolean,
  pauseMusicOnLeaving: isBoolean,

  autoAnswer: isBoolean,
  autoAnswerDelaySec: isIntegerIn({ min: 0, max: MAX_AUTO_ANSWER_DELAY_SEC }),
  smsReply: isBoolean,
  smsReplyText: isNullOr(isReplyText),

  themeMode: isOneOf(THEME_MODES),
  dayStart: isTimeOfDay,
  nightStart: isTimeOfDay,
  luxThreshold: isIntegerIn(LUX_THRESHOLD_RANGE),
  dayBrightness: isFraction,
  nightBrightness: isFraction,
  orientation: isOneOf(ORIENTATIONS),
  mirrorCockpit: isBoolean,

  speedAlert: isBoolean,
  speedAlertLimitKmh: isNumberIn(SPEED_ALERT_RANGE_KMH),
  drivingLock: isBoolean,
};

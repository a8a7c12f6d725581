import { isBoolean, isNumber, isString } from 'es-toolkit/predicate';

import { ORIENTATIONS } from '../../platform/AppWindow';
import { LOCATION_ACCURACIES } from '../../platform/LocationSource';
import { hasFields, isArrayOf, isNullOr, isOneOf, type FieldGuards, type TypeGuard } from '../storage/typeGuards';

import {
  ALTITUDE_UNITS,
  CLOCK_FORMATS,
  DATE_STYLES,
  LANGUAGES,
  MAX_BUTTONS_PER_PAGE,
  MAX_IMAGE_SCALE,
  MAX_PAGE_COUNT,
  PLACE_LANGUAGES,
  SPEED_UNITS,
  THEME_MODES,
  type Settings,
} from './Settings';

function isCountUpTo(maxCount: number): TypeGuard<number> {
  return (value): value is number => isNumber(value) && Number.isInteger(value) && value >= 1 && value <= maxCount;
}

function isFraction(value: unknown): value is number {
  return isNumber(value) && value >= 0 && value <= 1;
}

function isTimeOfDay(value: unknown): value is string {
  return isString(value) && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

const SETTING_GUARDS: FieldGuards<Settings> = {
  speedUnit: isOneOf(SPEED_UNITS),
  altitudeUnit: isOneOf(ALTITUDE_UNITS),
  directionLanguage: isOneOf(LANGUAGES),
  clockFormat: isOneOf(CLOCK_FORMATS),
  dateStyle: isOneOf(DATE_STYLES),

  language: isOneOf(LANGUAGES),
  placeLanguage: isOneOf(PLACE_LANGUAGES),
  locationAccuracy: isOneOf(LOCATION_ACCURACIES),

  pageCount: isCountUpTo(MAX_PAGE_COUNT),
  buttonsPerPage: isCountUpTo(MAX_BUTTONS_PER_PAGE),
  imageScale: isCountUpTo(MAX_IMAGE_SCALE),
  clickSound: isBoolean,
  clickVibration: isBoolean,

  triggerOnPower: isBoolean,
  triggerBluetoothIds: isArrayOf(isString),
  triggerOnMagnet: isBoolean,
  triggerOnStart: isBoolean,
  unlockOnStart: isBoolean,

  dockingVolume: isNullOr(isFraction),
  dockingApp: isNullOr(hasFields({ packageName: isString, name: isString })),
  resumeMusicOnDocking: isBoolean,
  pauseMusicOnLeaving: isBoolean,

  autoAnswer: isBoolean,
  autoAnswerDelaySec: isNumber,
  smsReply: isBoolean,
  smsReplyText: isNullOr(isString),

  themeMode: isOneOf(THEME_MODES),
  dayStart: isTimeOfDay,
  nightStart: isTimeOfDay,
  luxThreshold: isNumber,
  dayBrightness: isFraction,
  nightBrightness: isFraction,
  orientation: isOneOf(ORIENTATIONS),
  mirrorCockpit: isBoolean,

  speedAlert: isBoolean,
  speedAlertLimitKmh: isNumber,
  drivingLock: isBoolean,
};

/** Leaves out each stored field that is no setting, or whose value the app cannot work with. */
export function pickValidSettings(storedFields: Record<string, unknown>): Partial<Settings> {
  const validEntries = Object.entries(SETTING_GUARDS).filter(([key, isValid]) => isValid(storedFields[key]));
  return Object.fromEntries(validEntries.map(([key]) => [key, storedFields[key]]));
}

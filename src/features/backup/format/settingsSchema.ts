import { type } from 'arktype';

import { ORIENTATIONS } from '../../../platform/AppWindow';
import { LOCATION_ACCURACIES } from '../../../platform/LocationSource';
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
} from '../../settings/Settings';

import { createIntegerSchema, createNumberSchema, packageNameSchema, textSchema } from './valueSchemas';

const MAX_BLUETOOTH_DEVICE_COUNT = 256;

/** Makes the type checker demand one schema for each field of `Value`. */
type FieldSchemas<Value> = { [Key in keyof Value]-?: { infer: Value[Key] } };

const fractionSchema = createNumberSchema({ min: 0, max: 1 });
const timeOfDaySchema = type.string.matching(/^([01]\d|2[0-3]):[0-5]\d$/);

const DISPLAY_FORMAT_SCHEMAS = {
  speedUnit: type.enumerated(...SPEED_UNITS),
  altitudeUnit: type.enumerated(...ALTITUDE_UNITS),
  directionLanguage: type.enumerated(...LANGUAGES),
  clockFormat: type.enumerated(...CLOCK_FORMATS),
  dateStyle: type.enumerated(...DATE_STYLES),
} satisfies FieldSchemas<DisplayFormats>;

const SETTING_SCHEMAS = {
  ...DISPLAY_FORMAT_SCHEMAS,

  language: type.enumerated(...LANGUAGES),
  placeLanguage: type.enumerated(...PLACE_LANGUAGES),
  locationAccuracy: type.enumerated(...LOCATION_ACCURACIES),

  pageCount: createIntegerSchema({ min: 1, max: MAX_PAGE_COUNT }),
  buttonsPerPage: createIntegerSchema({ min: 1, max: MAX_BUTTONS_PER_PAGE }),
  imageScale: createIntegerSchema({ min: 1, max: MAX_IMAGE_SCALE }),
  clickSound: type.boolean,
  clickVibration: type.boolean,

  triggerOnPower: type.boolean,
  triggerBluetoothIds: textSchema.array().atMostLength(MAX_BLUETOOTH_DEVICE_COUNT),
  triggerOnMagnet: type.boolean,
  triggerOnStart: type.boolean,
  unlockOnStart: type.boolean,

  dockingVolume: fractionSchema.or('null'),
  dockingApp: type({ packageName: packageNameSchema, name: textSchema }).or('null'),
  resumeMusicOnDocking: type.boolean,
  pauseMusicOnLeaving: type.boolean,

  autoAnswer: type.boolean,
  autoAnswerDelaySec: createIntegerSchema({ min: 0, max: MAX_AUTO_ANSWER_DELAY_SEC }),
  smsReply: type.boolean,
  smsReplyText: type.string.atMostLength(MAX_SMS_REPLY_LENGTH).matching(/\S/).or('null'),

  themeMode: type.enumerated(...THEME_MODES),
  dayStart: timeOfDaySchema,
  nightStart: timeOfDaySchema,
  luxThreshold: createIntegerSchema(LUX_THRESHOLD_RANGE),
  dayBrightness: fractionSchema,
  nightBrightness: fractionSchema,
  orientation: type.enumerated(...ORIENTATIONS),
  mirrorCockpit: type.boolean,

  speedAlert: type.boolean,
  speedAlertLimitKmh: createNumberSchema(SPEED_ALERT_RANGE_KMH),
  drivingLock: type.boolean,
} satisfies FieldSchemas<Settings>;

export const settingsSchema = type(SETTING_SCHEMAS);

/** For arktype an array is an object, so it would match a schema without required keys. */
export const formatOverridesSchema = type(DISPLAY_FORMAT_SCHEMAS)
  .partial()
  .narrow((overrides) => !Array.isArray(overrides));

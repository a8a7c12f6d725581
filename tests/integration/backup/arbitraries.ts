import { mapValues } from 'es-toolkit/object';
import * as fc from 'fast-check';

import { SAMPLE_PHOTO_BASE64 } from '../../../dev/fakes/createFakeImageStore';
import { SIMPLE_ACTION_TYPES } from '../../../src/features/buttons/ButtonAction';
import { isSamePosition } from '../../../src/features/buttons/buttonLayout';
import { ICON_NAMES } from '../../../src/features/buttons/IconName';
import { findPageOverWidgetLimit } from '../../../src/features/buttons/widgetLimit';
import { PLACE_LANGUAGES, THEME_MODES } from '../../../src/features/settings/Settings';
import { shiftTimeOfDay } from '../../../src/features/theme/switchHours';
import { DEFAULT_COLORS } from '../../../src/features/theme/ThemeColors';
import { ORIENTATIONS } from '../../../src/platform/AppWindow';

const text = fc.string({ unit: 'binary' });
const packageName = fc.stringMatching(/^[a-z]{2,5}(\.[a-z]\w{0,8}){1,3}$/);
const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const timeOfDay = fc.nat(1439).map((minuteOfDay) => shiftTimeOfDay('00:00', minuteOfDay));

const displayFormats = {
  speedUnit: fc.constantFrom('kmh', 'mph'),
  altitudeUnit: fc.constantFrom('m', 'ft'),
  directionLanguage: fc.constantFrom('en', 'de'),
  clockFormat: fc.constantFrom('12', '24'),
  dateStyle: fc.constantFrom('eu', 'us'),
};

const settings = fc.record({
  ...displayFormats,
  language: fc.constantFrom('en', 'de'),
  placeLanguage: fc.constantFrom(...PLACE_LANGUAGES),
  locationAccuracy: fc.constantFrom('high', 'balanced', 'low'),
  pageCount: fc.integer({ min: 1, max: 8 }),
  buttonsPerPage: fc.integer({ min: 1, max: 16 }),
  imageScale: fc.integer({ min: 1, max: 5 }),
  clickSound: fc.boolean(),
  clickVibration: fc.boolean(),
  triggerOnPower: fc.boolean(),
  triggerBluetoothIds: fc.uniqueArray(fc.stringMatching(/^([0-9A-F]{2}:){5}[0-9A-F]{2}$/)),
  triggerOnMagnet: fc.boolean(),
  triggerOnStart: fc.boolean(),
  unlockOnStart: fc.boolean(),
  dockingVolume: fc.option(fraction),
  dockingApp: fc.option(fc.record({ packageName, name: text })),
  resumeMusicOnDocking: fc.boolean(),
  pauseMusicOnLeaving: fc.boolean(),
  autoAnswer: fc.boolean(),
  autoAnswerDelaySec: fc.nat(10),
  smsReply: fc.boolean(),
  smsReplyText: fc.option(text.filter((replyText) => replyText.trim() !== '')),
  themeMode: fc.constantFrom(...THEME_MODES),
  dayStart: timeOfDay,
  nightStart: timeOfDay,
  luxThreshold: fc.integer({ min: 1, max: 1000 }),
  dayBrightness: fraction,
  nightBrightness: fraction,
  orientation: fc.constantFrom(...ORIENTATIONS),
  mirrorCockpit: fc.boolean(),
  speedAlert: fc.boolean(),
  speedAlertLimitKmh: fc.double({ min: 20, max: 250, noNaN: true }),
  drivingLock: fc.boolean(),
});

const themeColors = fc.record(mapValues(DEFAULT_COLORS.day, () => fc.stringMatching(/^#[0-9A-F]{6}$/)));

function createTargetAction(type, fields) {
  return fc.record({ type: fc.constant(type), name: text, ...fields });
}

const action = fc.oneof(
  fc.record({ type: fc.constantFrom(...SIMPLE_ACTION_TYPES) }),
  createTargetAction('app', { packageName }),
  createTargetAction('appShortcut', { packageName, shortcutId: text }),
  createTargetAction('intentShortcut', { packageName, intentUri: text }),
  createTargetAction('dial', { phoneNumber: fc.stringMatching(/^[+*#]?\d[\d ()/,;#-]{0,20}$/) }),
  createTargetAction('destination', { destination: text.map((suffix) => `Hauptstraße ${suffix}`) }),
  createTargetAction('widget', {
    provider: packageName.map((name) => `${name}/${name}.Widget$Small`),
    widgetId: fc.constant(null),
  }),
);

/** Bytes after a PNG's end make each image distinct. */
const base64 = fc.string().map((suffix) => btoa(atob(SAMPLE_PHOTO_BASE64) + suffix));

const button = fc.record({
  pageIndex: fc.nat(7),
  slotIndex: fc.nat(15),
  action,
  label: fc.option(fc.string({ unit: 'grapheme', maxLength: 24, size: 'max' })),
  image: fc.oneof(
    fc.record({ kind: fc.constant('default') }),
    fc.record({ kind: fc.constant('icon'), iconName: fc.constantFrom(...ICON_NAMES) }),
    fc.record({ kind: fc.constant('gallery'), base64 }),
  ),
  formatOverrides: fc.record(displayFormats, { requiredKeys: [] }),
});

/** Any setup that the app's screens can produce, in the shape that `readPortableSetup` returns. */
export const portableSetupArbitrary = fc.record({
  settings,
  colors: fc.record({ day: themeColors, night: themeColors }),
  buttons: fc
    .uniqueArray(button, { comparator: isSamePosition, maxLength: 40, size: 'max' })
    .filter((buttons) => findPageOverWidgetLimit(buttons) === null),
});

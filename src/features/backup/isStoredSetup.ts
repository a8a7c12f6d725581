import { isEqual, isNumber, isPlainObject, isString } from 'es-toolkit/predicate';

import { isButtonImage, type Button } from '../buttons/Button';
import { isButtonAction } from '../buttons/ButtonAction';
import { pickValidSettings } from '../settings/pickValidSettings';
import type { Settings } from '../settings/Settings';
import { hasFields, isArrayOf, isNullOr } from '../storage/typeGuards';
import { COLOR_ELEMENTS, type ThemeColors } from '../theme/ThemeColors';

import type { Setup } from './format/Backup';

/** Allows missing settings, because the app may have added some since `value` was stored. */
function hasValidSettings(value: unknown): value is Settings {
  return isPlainObject(value) && isEqual(pickValidSettings(value), value);
}

function isThemeColors(value: unknown): value is ThemeColors {
  return isPlainObject(value) && COLOR_ELEMENTS.every((element) => isString(value[element]));
}

const isButton = hasFields<Button>({
  id: isString,
  pageIndex: isNumber,
  slotIndex: isNumber,
  action: isButtonAction,
  label: isNullOr(isString),
  image: isButtonImage,
  formatOverrides: hasValidSettings,
  updatedAtMs: isNumber,
});

export const isStoredSetup = hasFields<Setup>({
  settings: hasValidSettings,
  colors: hasFields({ day: isThemeColors, night: isThemeColors }),
  buttons: isArrayOf(isButton),
});

import type { Settings } from '../settings/Settings';

import type { ThemeName } from './ThemeColors';

/** At 0 some phones switch the backlight off, and the setting could not be found again. */
export const MIN_BRIGHTNESS = 0.05;

/** Returns null if Android should control the brightness. */
export function getWindowBrightness(settings: Settings, themeName: ThemeName): number | null {
  if (settings.themeMode === 'off') {
    return null;
  }
  return Math.max(MIN_BRIGHTNESS, themeName === 'day' ? settings.dayBrightness : settings.nightBrightness);
}

import { SETTING_GUARDS } from './settingGuards';
import type { Settings } from './Settings';

/** Omits each field that has no entry in `SETTING_GUARDS` or fails its guard. */
export function pickValidSettings(storedFields: Record<string, unknown>): Partial<Settings> {
  const validEntries = Object.entries(SETTING_GUARDS).filter(([key, isValid]) => isValid(storedFields[key]));
  return Object.fromEntries(validEntries.map(([key]) => [key, storedFields[key]]));
}

import { SETTING_GUARDS } from './settingGuards';
import type { Settings } from './Settings';

const GUARDS_BY_KEY = new Map(Object.entries(SETTING_GUARDS));

/** Omits each field that has no entry in `SETTING_GUARDS` or fails its guard. */
export function pickValidSettings(storedFields: Record<string, unknown>): Partial<Settings> {
  return Object.fromEntries(Object.entries(storedFields).filter(([key, value]) => GUARDS_BY_KEY.get(key)?.(value)));
}

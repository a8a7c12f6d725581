import { SETTING_GUARDS } from './settingGuards';
import type { Settings } from './Settings';

/** Leaves out each stored field that is no setting, or whose value the app cannot work with. */
export function pickValidSettings(storedFields: Record<string, unknown>): Partial<Settings> {
  const validEntries = Object.entries(SETTING_GUARDS).filter(([key, isValid]) => isValid(storedFields[key]));
  return Object.fromEntries(validEntries.map(([key]) => [key, storedFields[key]]));
}

import type { PlaceLanguage } from '../settings/Settings';

// Hermes has no `Intl.DisplayNames`, so `npm run generate-country-data` writes the names.
import countryNames from './countryNames.generated.json';

const COUNTRY_NAMES: Record<string, Record<PlaceLanguage, string>> = countryNames;

/** Returns null for an unknown `countryCode`. */
export function getCountryName(countryCode: string, language: PlaceLanguage): string | null {
  return COUNTRY_NAMES[countryCode]?.[language] ?? null;
}

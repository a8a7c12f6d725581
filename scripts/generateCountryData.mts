import { writeFileSync } from 'node:fs';

import { range } from 'es-toolkit/math';
import topology from 'world-atlas/countries-110m.json' with { type: 'json' };

import { PLACE_LANGUAGES, type PlaceLanguage } from '../src/features/settings/Settings.ts';

/** The polygons without an ISO 3166 number. */
const UNNUMBERED_COUNTRY_CODES: Record<string, string> = { Kosovo: 'XK', 'N. Cyprus': 'CY', Somaliland: 'SO' };
/** ISO 3166 leaves the numbers from here on for private use. */
const FIRST_PRIVATE_NUMERIC_CODE = 900;

/** Returns the alpha-2 code of an ISO 3166 number, or null if no country has that number. */
function getCountryCode(numericCode: number): string | null {
  const { region } = new Intl.Locale('und', { region: String(numericCode).padStart(3, '0') });
  return region?.length === 2 ? region : null;
}

function getCountryName(countryCode: string, language: PlaceLanguage): string | undefined {
  const locale = language === 'auto' ? new Intl.Locale('und', { region: countryCode }).maximize() : language;
  return new Intl.DisplayNames([locale, 'en'], { type: 'region' }).of(countryCode);
}

function writeEntries(fileName: string, entries: [string, unknown][]): void {
  const lines = entries.map(([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`).sort();
  writeFileSync(new URL(`../src/features/place/${fileName}`, import.meta.url), `{\n${lines.join(',\n')}\n}\n`);
}

// For each polygon's name, its country code.
writeEntries(
  'countryCodes.generated.json',
  topology.objects.countries.geometries.map(({ id, properties: { name } }) => [
    name,
    UNNUMBERED_COUNTRY_CODES[name] ?? getCountryCode(Number(id)),
  ]),
);

// For each country code, its CLDR name in each place language.
const isoCountryCodes = range(FIRST_PRIVATE_NUMERIC_CODE).flatMap((numericCode) => getCountryCode(numericCode) ?? []);
writeEntries(
  'countryNames.generated.json',
  [...new Set([...isoCountryCodes, ...Object.values(UNNUMBERED_COUNTRY_CODES)])].map((countryCode) => [
    countryCode,
    Object.fromEntries(PLACE_LANGUAGES.map((language) => [language, getCountryName(countryCode, language)])),
  ]),
);

import type { Feature, FeatureCollection } from 'geojson';
import isoCountries from 'i18n-iso-countries';

import type { Area } from '../places/areas.ts';
import { getMainLanguage } from '../places/languages.ts';
import { readJsonFile } from '../readJsonFile.ts';

type CountryCollection = FeatureCollection<Area['geometry'], { A3: string }>;
/** A municipality that has both land and water is a collection of two features. */
type GermanEntry = Feature<Area['geometry'], { GEN: string }> | FeatureCollection<Area['geometry'], { GEN: string }>;

export async function readCountries(file: string | URL): Promise<Area[]> {
  const { features } = (await readJsonFile(file)) as CountryCollection;
  return features.map(({ properties, geometry }) => {
    const countryCode = getAlpha2Code(properties.A3);
    return { name: null, translations: {}, geometry, countryCode, mainLanguage: getMainLanguage(countryCode) };
  });
}

export async function readGermanMunicipalities(file: string | URL): Promise<Area[]> {
  const entries = (await readJsonFile(file)) as GermanEntry[];
  return entries
    .flatMap((entry) => (entry.type === 'FeatureCollection' ? entry.features : [entry]))
    .map(({ properties: { GEN: name }, geometry }) => ({
      name,
      // The official name takes priority over the German name in GeoNames.
      translations: { de: name },
      geometry,
      countryCode: 'DE',
      mainLanguage: 'de',
    }));
}

function getAlpha2Code(alpha3Code: string): string {
  // ISO 3166 has no code for Kosovo. The borders use XKX and GeoNames uses XK.
  const alpha2Code = alpha3Code === 'XKX' ? 'XK' : isoCountries.alpha3ToAlpha2(alpha3Code);
  if (alpha2Code === undefined) {
    throw new RangeError(`alpha3Code is not an ISO 3166 code, received "${alpha3Code}"`);
  }
  return alpha2Code;
}

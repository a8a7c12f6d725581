import type { Position } from '../places/grid.ts';
import type { Translations } from '../places/languages.ts';

import { createCityFinder } from './findCity.ts';
import { createSeatFinder } from './findSeat.ts';
import type { GeoNamesRecord } from './readGeoNames.ts';

/** Historical, abandoned and destroyed places. */
const FORMER_PLACE_FEATURE_CODES = new Set(['PPLH', 'PPLQ', 'PPLW']);
const DISTRICT_FEATURE_CODES = new Set(['PPLX', 'PPLA5']);

// A town's radius grows with roughly this power of its population. Small and unknown populations count as the minimum.
const POPULATION_EXPONENT = 0.33;
const MIN_POPULATION = 1500;

export interface Town extends Position {
  weight: number;
  countryCode: string;
  name: string;
  translations: Translations | null;
}

/**
 * Selects the towns. A part of a municipality or city takes the name of the whole. A district of an unknown city is
 * left out, so that central Berlin is not "Mitte".
 */
export function buildTowns(records: GeoNamesRecord[], translationsById: Map<string, Translations>): Town[] {
  const currentRecords = records.filter((record) => !FORMER_PLACE_FEATURE_CODES.has(record.featureCode));
  const townRecords = currentRecords.filter((record) => !isDistrict(record));
  const findSeat = createSeatFinder(townRecords);
  const findCity = createCityFinder(townRecords);

  return currentRecords
    .map((record) => ({ record, nameSource: findSeat(record) ?? findCity(record) ?? record }))
    .filter(({ nameSource }) => !isDistrict(nameSource))
    .map(({ record, nameSource }) => ({
      latitude: record.latitude,
      longitude: record.longitude,
      weight: Math.max(record.population, MIN_POPULATION) ** POPULATION_EXPONENT,
      countryCode: record.countryCode,
      name: nameSource.name,
      translations: translationsById.get(nameSource.id) ?? null,
    }));
}

function isDistrict(record: GeoNamesRecord): boolean {
  return DISTRICT_FEATURE_CODES.has(record.featureCode);
}

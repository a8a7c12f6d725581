import { readFile } from 'node:fs/promises';

import { collectTranslations, type Translations } from '../places/languages.ts';

/** Column indexes of GeoNames' `geoname` table. */
const COLUMN = {
  id: 0,
  name: 1,
  latitude: 4,
  longitude: 5,
  featureCode: 7,
  countryCode: 8,
  admin1: 10,
  population: 14,
};

export interface GeoNamesRecord {
  id: string;
  name: string;
  latitude: number;
  longitude: number;
  featureCode: string;
  countryCode: string;
  /** The codes of the administrative divisions, from level 1 to level 4. An unknown one is empty. */
  adminCodes: string[];
  population: number;
}

/** Identifies the record's administrative division at `level`, for example `US.NY.047` at level 2. */
export function getDivisionKey(record: GeoNamesRecord, level: number): string {
  return [record.countryCode, ...record.adminCodes.slice(0, level)].join('.');
}

export async function readGeoNamesRecords(file: string | URL): Promise<GeoNamesRecord[]> {
  const rows = await readTabSeparatedRows(file);
  return rows.map((row) => ({
    id: getField(row, COLUMN.id),
    name: getField(row, COLUMN.name),
    latitude: Number(getField(row, COLUMN.latitude)),
    longitude: Number(getField(row, COLUMN.longitude)),
    featureCode: getField(row, COLUMN.featureCode),
    countryCode: getField(row, COLUMN.countryCode),
    adminCodes: row.slice(COLUMN.admin1, COLUMN.population),
    population: Number(getField(row, COLUMN.population)),
  }));
}

/** Reads a table with the columns `geonameid`, `default` and one for each language. Returns the names by id. */
export async function readGeoNamesTranslations(file: string | URL): Promise<Map<string, Translations>> {
  const [header = [], ...rows] = await readTabSeparatedRows(file);
  return new Map(
    rows.map((row) => {
      const defaultName = getField(row, header.indexOf('default'));
      const translations = collectTranslations((language) =>
        removeDisambiguation(row[header.indexOf(language)] ?? '', defaultName),
      );
      return [getField(row, header.indexOf('geonameid')), translations];
    }),
  );
}

/** Some translations are encyclopedia titles, such as "Naples (Florida)". In "Halle (Saale)" the suffix is official. */
function removeDisambiguation(translation: string, defaultName: string): string {
  return defaultName.includes('(') ? translation : translation.replace(/\s+\(.*\)$/, '');
}

/** GeoNames neither quotes nor escapes its fields. */
async function readTabSeparatedRows(file: string | URL): Promise<string[][]> {
  const lines = (await readFile(file, 'utf8')).split(/\r?\n/);
  return lines.filter((line) => line !== '').map((line) => line.split('\t'));
}

function getField(row: string[], columnIndex: number): string {
  const field = row[columnIndex];
  if (field === undefined) {
    throw new RangeError(`Row "${row.join(' ')}" has no column ${columnIndex}`);
  }
  return field;
}

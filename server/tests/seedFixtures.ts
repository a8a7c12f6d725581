import { createCollection, createFeature, createRectangle, writeFile } from './fileFixtures.ts';

function createCountry(alpha3Code, ...rectangles) {
  const coordinates = rectangles.map((rectangle) => rectangle.coordinates);
  return createFeature({ A3: alpha3Code }, { type: 'MultiPolygon', coordinates });
}

// France and Germany meet at 7.8° E. As in the real data, France has no hole for the exclave inside it.
const COUNTRIES = createCollection(
  createCountry('FRA', createRectangle(47, 5, 50, 7.8), createRectangle(-13, 45, -12.01, 46)),
  createCountry('MYT', createRectangle(-13, 45, -12, 46)),
  createCountry('DEU', createRectangle(47, 7.8, 54, 15), createRectangle(47.1, 7.1, 47.2, 7.2)),
  createCountry('FJI', createRectangle(-17, 179, -16, 180), createRectangle(-17, -180, -16, -179)),
);

const GERMAN_MUNICIPALITIES = [
  createFeature({ GEN: 'München' }, createRectangle(48.05, 11.35, 48.25, 11.7)),
  createCollection(createFeature({ GEN: 'Konstanz' }, createRectangle(47.6, 9.1, 47.7, 9.2))),
];

const TOWNS = [
  // id, name, latitude, longitude, feature code, country, population
  [1, 'Munich', 48.137, 11.575, 'PPLA', 'DE', 1260000],
  [2, 'Strasbourg', 48.584, 7.746, 'PPLA', 'FR', 275000],
  [3, 'Kehl', 48.573, 7.815, 'PPL', 'DE', 34000],
  [4, 'Berlin', 52.524, 13.411, 'PPLC', 'DE', 3400000],
  [5, 'Mitte', 52.52, 13.405, 'PPLX', 'DE', 330000],
  [6, 'Teltow', 52.4, 13.26, 'PPL', 'DE', 20000],
  [7, 'Germering', 48.134, 11.34, 'PPL', 'DE', 37000],
  [8, 'Waiyevo', -16.79, 179.98, 'PPL', 'FJ', 600],
];

const TRANSLATIONS = [
  ['geonameid', 'default', 'en', 'de', 'fr', 'es', 'it', 'nl', 'pt'],
  [1, 'Munich', 'Munich', 'München', '', '', 'Monaco di Baviera', '', ''],
  [2, 'Strasbourg', '', 'Straßburg', '', '', '', 'Straatsburg (Frankrijk)', ''],
];

function formatTown([id, name, latitude, longitude, featureCode, countryCode, population]) {
  return [id, name, name, '', latitude, longitude, 'P', featureCode, countryCode, '', '', '', '', '', population];
}

function formatTable(rows) {
  return rows.map((row) => `${row.join('\t')}\n`).join('');
}

export function writeSeedFiles({ towns = TOWNS, germanMunicipalities = GERMAN_MUNICIPALITIES } = {}) {
  return {
    towns: writeFile('towns.txt', formatTable(towns.map(formatTown))),
    translations: writeFile('names.tsv', formatTable(TRANSLATIONS)),
    countries: writeFile('countries.json', COUNTRIES),
    germanMunicipalities: writeFile('municipalities.json', germanMunicipalities),
  };
}

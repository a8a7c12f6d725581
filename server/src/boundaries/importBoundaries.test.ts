import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCollection, createFeature, createRectangle, writeFile } from '../../tests/fileFixtures.ts';
import { writeSeedFiles } from '../../tests/seedFixtures.ts';
import { createSeededDatabase } from '../../tests/testDatabase.ts';
import { seedDatabase } from '../seed/seedDatabase.ts';

import { importBoundaries, removeBoundaries } from './importBoundaries.ts';

// Without an import, the name at 48.6° N, 7.7° E is Strasbourg.
const BISCHHEIM = createFeature({ name: 'Bischheim' }, createRectangle(48.55, 7.65, 48.65, 7.75));
const PASING = createFeature({ name: 'Pasing' }, createRectangle(48, 11, 49, 12));

const { client, findPlace, findName } = await createSeededDatabase();

test.afterEach(() => client.query('DELETE FROM areas WHERE source IS NOT NULL'));

function importFeatures(features, source) {
  return importBoundaries(client, { inputPath: writeFile('towns.geojson', createCollection(...features)), source });
}

/** `vertices` lists "longitude latitude" pairs, as WKT does. */
function createRingFeature(vertices) {
  const ring = vertices.split(', ').map((vertex) => vertex.split(' ').map(Number));
  return createFeature({ name: 'Vittel' }, { type: 'Polygon', coordinates: [ring] });
}

test('names a position inside an imported municipality', async () => {
  await importFeatures([BISCHHEIM]);

  assert.deepEqual(await findPlace(48.6, 7.7), { name: 'Bischheim', countryCode: 'FR' });
});

test('prefers an imported municipality to a smaller default one', async () => {
  await importFeatures([PASING]);

  assert.equal(await findName(48.137, 11.575), 'Pasing');
});

test('gives a municipality in an exclave the country of the exclave', async () => {
  await importFeatures([createFeature({ name: 'Büsingen' }, createRectangle(47.1, 7.1, 47.21, 7.21))]);

  assert.deepEqual(await findPlace(47.15, 7.15), { name: 'Büsingen', countryCode: 'DE' });
});

test('keeps the translations of the town that a municipality is named after', async () => {
  await importFeatures([createFeature({ name: 'Strasbourg' })]);

  assert.equal(await findName(48.6, 7.7, 'de'), 'Straßburg');
});

test('stores quotes and backslashes in a name as text', async () => {
  await importFeatures([createFeature({ name: `L'Île "d'Or" \\ $1` })]);

  assert.equal(await findName(48.6, 7.7), `L'Île "d'Or" \\ $1`);
});

for (const [problem, vertices] of [
  ['intersects itself', '6 48, 7 49, 7 48, 6 49, 6 48'],
  ['is not closed', '6 48, 7 48, 6 49'],
  ['has altitudes', '6 48 300, 7 48 300, 6 49 300, 6 48 300'],
]) {
  test(`imports a ring that ${problem}`, async () => {
    await importFeatures([createRingFeature(vertices)]);

    assert.equal(await findName(48.5, 6.1), 'Vittel');
  });
}

test('counts imported, repaired and skipped features', async () => {
  const summary = await importFeatures([
    BISCHHEIM,
    BISCHHEIM,
    createRingFeature('6 48, 7 49, 7 48, 6 49'),
    createRingFeature('6 48, 6 49, 6 48'),
    createRingFeature('6 48'),
    createFeature({ name: 'Atlantis' }, createRectangle(30, -40, 31, -39)),
    createFeature({ name: null }),
  ]);

  assert.deepEqual(summary, {
    source: 'towns.geojson',
    countryCodes: ['FR'],
    importedCount: 2,
    repairedCount: 1,
    replacedCount: 0,
    skipReport: {
      duplicate: { count: 1, names: ['Bischheim'] },
      'polygon has no area': { count: 2, names: ['Vittel', 'Vittel'] },
      'outside every country': { count: 1, names: ['Atlantis'] },
      'no name': { count: 1, names: [] },
    },
  });
});

test('keeps the duplicate that has more translations', async () => {
  await importFeatures([createFeature({ name: 'Saverne' }), createFeature({ name: 'Saverne', 'name:de': 'Zabern' })]);

  assert.equal(await findName(48.6, 7.7, 'de'), 'Zabern');
});

test('replaces an earlier import of the same source', async () => {
  await importFeatures([BISCHHEIM]);

  await importFeatures([createFeature({ name: 'Eurométropole' })]);

  assert.equal(await findName(48.6, 7.7), 'Eurométropole');
});

test('keeps the imports of other sources', async () => {
  await importFeatures([BISCHHEIM], 'france');

  await importFeatures([PASING], 'germany');

  assert.equal(await findName(48.6, 7.7), 'Bischheim');
});

test('refuses to replace another region only because the file names are equal', async () => {
  await importFeatures([BISCHHEIM]);

  await assert.rejects(importFeatures([PASING]), /"towns.geojson" covers another region\. Pass --source/);
});

for (const [problem, content, expectedError] of [
  ['is truncated', `{"features":[${JSON.stringify(PASING)},`, /Cannot read/],
  ['has no municipality', createCollection(createFeature({ name: '' })), /Skipped, no name: 1/],
]) {
  test(`keeps the earlier import when the new file ${problem}`, async () => {
    await importFeatures([BISCHHEIM]);

    await assert.rejects(importBoundaries(client, { inputPath: writeFile('towns.geojson', content) }), expectedError);

    assert.equal(await findName(48.6, 7.7), 'Bischheim');
  });
}

test('keeps an import through a new seed', async () => {
  await importFeatures([BISCHHEIM]);

  await seedDatabase(client, writeSeedFiles(), () => {});

  assert.equal(await findName(48.6, 7.7), 'Bischheim');
});

test('returns to the default data when an import is removed', async () => {
  await importFeatures([BISCHHEIM], 'france');

  await removeBoundaries(client, 'france');

  assert.equal(await findName(48.6, 7.7), 'Strasbourg');
});

test('lists the imports when asked to remove an unknown one', async () => {
  await importFeatures([BISCHHEIM], 'france');

  await assert.rejects(removeBoundaries(client, 'spain'), /no import named "spain" \(found: france\)/);
});

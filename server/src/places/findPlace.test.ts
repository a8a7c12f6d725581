import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { createSeededDatabase } from '../../tests/testDatabase.ts';
import { parsePlaceQuery } from '../http/parsePlaceQuery.ts';

const { findPlace, findName } = await createSeededDatabase();

test('names the city rather than its nearer district', async () => {
  assert.deepEqual(await findPlace(52.52, 13.405), { name: 'Berlin', countryCode: 'DE' });
});

test('names a large city rather than a slightly nearer small town', async () => {
  assert.equal(await findName(52.44, 13.31), 'Berlin');
});

test('names a small town at its own center beside a large city', async () => {
  assert.equal(await findName(52.401, 13.261), 'Teltow');
});

test('ignores a nearer town across the border', async () => {
  assert.deepEqual(await findPlace(48.573, 7.799), { name: 'Strasbourg', countryCode: 'FR' });
});

test('prefers the municipality around a position to a nearer town', async () => {
  assert.equal(await findName(48.134, 11.351), 'München');
});

test('gives an exclave to its own country, although the country around it is smaller', async () => {
  assert.equal((await findPlace(47.15, 7.15)).countryCode, 'DE');
});

test('gives an overseas territory its own code, although its state includes the same land', async () => {
  assert.equal((await findPlace(-12.8, 45.2)).countryCode, 'YT');
});

for (const [language, expectedName] of [
  ['en', 'Munich'],
  ['de', 'München'],
  ['it', 'Monaco di Baviera'],
  ['auto', 'München'],
]) {
  test(`names Munich ${expectedName} for the language ${language}`, async () => {
    assert.equal(await findName(48.137, 11.575, language), expectedName);
  });
}

test('translates a town that has no polygon', async () => {
  assert.equal(await findName(48.584, 7.746, 'de'), 'Straßburg');
});

test('falls back to the default name without a translation', async () => {
  assert.equal(await findName(48.584, 7.746, 'pt'), 'Strasbourg');
});

test('names a town that is 49 km away', async () => {
  assert.equal(await findName(52.965, 13.411), 'Berlin');
});

test('gives only the country when the nearest town is 51 km away', async () => {
  assert.deepEqual(await findPlace(52.983, 13.411), { name: null, countryCode: 'DE' });
});

test('gives neither name nor country on the open sea', async () => {
  assert.deepEqual(await findPlace(30, -40), { name: null, countryCode: null });
});

for (const longitude of [180, -180, -179.9]) {
  test(`finds a town west of the antimeridian from longitude ${longitude}`, async () => {
    assert.equal(await findName(-16.79, longitude), 'Waiyevo');
  });
}

test('gives each of several simultaneous lookups its own result', async () => {
  const names = await Promise.all([
    findName(52.52, 13.4),
    findName(30, -40),
    findName(48.137, 11.575, 'en'),
    findName(48.573, 7.815),
  ]);

  assert.deepEqual(names, ['Berlin', null, 'Munich', 'Kehl']);
});

test('resolves for any coordinates that pass validation, so that no request can fail its batch', async () => {
  const property = fc.asyncProperty(
    fc.double({ min: -90, max: 90, noNaN: true }).map(String),
    fc.double({ min: -180, max: 180, noNaN: true }).map(String),
    async (lat, lon) => {
      const { latitude, longitude } = parsePlaceQuery({ lat, lon, lang: 'auto' });
      await assert.doesNotReject(findPlace(latitude, longitude));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 200 });
});

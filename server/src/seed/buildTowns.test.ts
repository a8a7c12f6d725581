import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTowns } from './buildTowns.ts';

const ROME = { id: '1', name: 'Rome', featureCode: 'PPLC', countryCode: 'IT', adminCodes: ['07', 'RM', '058091', ''] };
const WARSAW = { name: 'Warsaw', countryCode: 'PL', adminCodes: ['78', '1465', '146501', ''], population: 1_700_000 };

function buildNames(...records) {
  const completeRecords = records.map((record) => ({ latitude: 0, longitude: 0, population: 0, ...record }));
  return buildTowns(completeRecords, new Map()).map((town) => town.name);
}

test('names a village after the seat of its municipality', () => {
  const village = { ...ROME, id: '2', name: 'Cesano', featureCode: 'PPL' };

  assert.deepEqual(buildNames(ROME, village), ['Rome', 'Rome']);
});

test('keeps the names of towns whose municipality is unknown', () => {
  const seat = { ...ROME, adminCodes: ['07', 'RM', '', ''] };
  const village = { ...seat, id: '2', name: 'Nemi', featureCode: 'PPL' };

  assert.deepEqual(buildNames(seat, village), ['Rome', 'Nemi']);
});

test('keeps the names of towns in a country whose municipal level is unknown', () => {
  const seat = { ...ROME, name: 'Kendal', countryCode: 'GB' };
  const village = { ...seat, id: '2', name: 'Staveley', featureCode: 'PPL' };

  assert.deepEqual(buildNames(seat, village), ['Kendal', 'Staveley']);
});

test('names a borough of New York after the city', () => {
  const city = { id: '5128581', name: 'New York City', featureCode: 'PPL', countryCode: 'US', adminCodes: ['NY', ''] };
  const borough = { ...city, id: '2', name: 'Brooklyn', featureCode: 'PPLA2', adminCodes: ['NY', '047'] };

  assert.deepEqual(buildNames({ ...city, population: 8_800_000 }, borough), ['New York City', 'New York City']);
});

test('names a district that is listed as a town after its city', () => {
  const district = { ...WARSAW, name: 'Mokotów', latitude: 0.04, population: 220_000 };

  assert.deepEqual(buildNames(WARSAW, district), ['Warsaw', 'Warsaw']);
});

for (const [reason, difference] of [
  ['in another municipality', { adminCodes: ['78', '1434', '143403', ''] }],
  ['beyond the radius of the city', { latitude: 0.11 }],
  ['half as large as the city', { population: 850_000 }],
]) {
  test(`keeps the name of a town that is ${reason}`, () => {
    const town = { ...WARSAW, name: 'Ząbki', population: 25_000, ...difference };

    assert.deepEqual(buildNames(WARSAW, town), ['Warsaw', 'Ząbki']);
  });
}

test('names a borough of London after the city', () => {
  const city = { name: 'London', countryCode: 'GB', adminCodes: ['ENG', 'GLA', ''], population: 9_000_000 };
  const borough = { name: 'Islington', featureCode: 'PPLA3', countryCode: 'GB', adminCodes: ['ENG', 'GLA', 'G3'] };

  assert.deepEqual(buildNames(city, borough), ['London', 'London']);
});

test('keeps the name of a town that shares only its county with a city', () => {
  const city = { name: 'Los Angeles', countryCode: 'US', adminCodes: ['CA', '037', ''], population: 4_000_000 };
  const town = { ...city, name: 'Beverly Hills', population: 35_000 };

  assert.deepEqual(buildNames(city, town), ['Los Angeles', 'Beverly Hills']);
});

test('uses a district as a further point of its municipality', () => {
  const district = { ...ROME, id: '2', name: 'Trastevere', featureCode: 'PPLX' };

  assert.deepEqual(buildNames(ROME, district), ['Rome', 'Rome']);
});

test('omits an abandoned place', () => {
  assert.deepEqual(buildNames({ ...ROME, name: 'Galeria Antica', featureCode: 'PPLQ' }), []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTowns } from './buildTowns.ts';

const ROME = { id: '1', name: 'Rome', featureCode: 'PPLC', countryCode: 'IT', adminCodes: ['07', 'RM', '058091', ''] };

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

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { writeSeedFiles } from '../../tests/seedFixtures.ts';
import { createMigratedDatabase, createSeededDatabase } from '../../tests/testDatabase.ts';

import { seedDatabase } from './seedDatabase.ts';

const RENAMED_TOWNS = [[4, 'Cölln', 52.524, 13.411, 'PPL', 'DE', 1000]];

const { client, findName } = await createSeededDatabase();

function ignoreProgress() {}

test('reads a German municipality from a nested collection', async () => {
  assert.equal(await findName(47.65, 9.15), 'Konstanz');
});

test('removes the disambiguation from a translation', async () => {
  assert.equal(await findName(48.584, 7.746, 'nl'), 'Straatsburg');
});

test('keeps the old data when the last file is malformed', async () => {
  const files = writeSeedFiles({ towns: RENAMED_TOWNS, germanMunicipalities: '[{"type":' });

  await assert.rejects(seedDatabase(client, files, ignoreProgress), /Cannot read .*municipalities\.json/);

  assert.equal(await findName(52.52, 13.4), 'Berlin');
});

test('replaces the towns of an earlier seed', async () => {
  const database = await createSeededDatabase();

  await seedDatabase(database.client, writeSeedFiles({ towns: RENAMED_TOWNS }), ignoreProgress);

  assert.equal(await database.findName(52.52, 13.4), 'Cölln');
});

test('returns null before the first seed', async () => {
  const database = await createMigratedDatabase();

  assert.equal(await database.findPlace(52.52, 13.4), null);
});

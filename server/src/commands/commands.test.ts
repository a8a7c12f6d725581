import assert from 'node:assert/strict';
import { test } from 'node:test';

import { executeCommand } from '../../tests/commandProcess.ts';
import { createCollection, createFeature, writeDirectory, writeFile } from '../../tests/fileFixtures.ts';
import { createSeededDatabase } from '../../tests/testDatabase.ts';

const environment = { DATABASE_URL: (await createSeededDatabase()).url };

test('migrate applies nothing to an up-to-date database', async () => {
  const { output } = await executeCommand('migrate', environment);

  assert.equal(output, 'The database schema is up to date (migrations applied: 0).\n');
});

test('seed --if-empty skips a seeded database', async () => {
  const { output } = await executeCommand('seed', environment, ['--if-empty']);

  assert.equal(output, 'The database already holds place data.\n');
});

test('a command names an unknown option in one line', async () => {
  const result = await executeCommand('seed', environment, ['--force']);

  assert.deepEqual(result, { exitCode: 1, output: "Unknown option '--force'\n" });
});

test('import-boundaries resolves a path against the directory in which npm was run', async () => {
  const directory = writeDirectory({ 'communes.geojson': createCollection(createFeature({ name: 'Bischheim' })) });

  const { output } = await executeCommand('importBoundaries', { ...environment, INIT_CWD: directory }, [
    'communes.geojson',
  ]);

  assert.match(output, /^Imported "communes.geojson" \(FR\)\n {2}Municipalities: 1\n/);
});

test('evaluate-accuracy scores countries, names and translations', async () => {
  const munich = { latitude: 48.137, longitude: 11.575, expectedCountryCode: 'DE' };
  const file = writeFile('cases.json', [
    { ...munich, expectedNames: ['MUNCHEN'], expectedNameByLanguage: { en: 'Munich' } },
    { ...munich, expectedNames: ['Dachau'] },
    { latitude: 30, longitude: -40, expectedNames: [], expectedCountryCode: null },
  ]);

  const { output } = await executeCommand('evaluateAccuracy', environment, [file]);

  assert.deepEqual(output.trimEnd().split('\n'), [
    'cases.json',
    '  country    100.0%  (3 of 3)',
    '  name        66.7%  (2 of 3)',
    '  name (en)  100.0%  (1 of 1)',
  ]);
});

test('evaluate-accuracy names the case and the field that is invalid', async () => {
  const file = writeFile('cases.json', [{ latitude: 91, longitude: 0, expectedNames: [], expectedCountryCode: null }]);

  const { output } = await executeCommand('evaluateAccuracy', environment, [file]);

  assert.match(output, /cases\.json, case 1: latitude must be at most 90/);
});

test('a command prints an error from PostgreSQL as one line', async () => {
  const { output } = await executeCommand('seed', { ...environment, PGOPTIONS: '-c role=pg_read_all_data' });

  assert.match(output, /^PostgreSQL reported an error: .*areas.*\n$/);
});

test('migrate suggests createdb for a database that does not exist', async () => {
  const url = Object.assign(new URL(environment.DATABASE_URL), { pathname: '/cardock_test_missing' });

  const { output } = await executeCommand('migrate', { DATABASE_URL: url.href });

  assert.match(output, /cardock_test_missing.*\. Create it with createdb, or correct DATABASE_URL\.\n$/);
});

test('import-boundaries rejects --admin-level for plain GeoJSON', async () => {
  const commandArguments = ['austria.geojsonseq', '--name-property', 'name:de', '--admin-level', '8'];

  const { output } = await executeCommand('importBoundaries', environment, commandArguments);

  assert.match(output, /^--name-property imports every named polygon, so it cannot be combined with --admin-level/);
});

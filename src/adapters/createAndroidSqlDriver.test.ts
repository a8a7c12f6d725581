import { open } from '@op-engineering/op-sqlite';

import { getDatabaseProblem } from '../platform/SqlDriver';

import { createAndroidSqlDriver } from './createAndroidSqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(),
  ANDROID_DATABASE_PATH: '/data/user/0/app/databases/',
}));

const DIRECTORY_URI = 'file:///data/user/0/app/databases/';
const mockFileUris = new Set<string>();

jest.mock('expo-file-system', () => ({
  Directory: function Directory(uri) {
    return { uri, list: () => [...mockFileUris].map((fileUri) => ({ name: fileUri.replace(uri, '') })) };
  },
  File: function File(directory, name) {
    return {
      exists: mockFileUris.has(directory.uri + name),
      rename(newName) {
        mockFileUris.delete(directory.uri + name);
        mockFileUris.add(directory.uri + newName);
      },
    };
  },
}));

function mockFiles(fileNames) {
  mockFileUris.clear();
  fileNames.forEach((fileName) => mockFileUris.add(DIRECTORY_URI + fileName));
}

const QUERY = { sql: 'PRAGMA user_version' };

function mockDatabase() {
  const database = {
    execute: async () => ({ rowsAffected: 0, rows: [{ user_version: 1 }] }),
    executeBatch: jest.fn(),
    close: jest.fn(),
  };
  jest.mocked(open).mockReset().mockReturnValue(database);
  return database;
}

test('returns the rows of a query', async () => {
  mockDatabase();

  const rows = await createAndroidSqlDriver().executeQuery(QUERY);

  expect(rows).toEqual([{ user_version: 1 }]);
});

test('opens the database once', async () => {
  mockDatabase();
  const driver = createAndroidSqlDriver();

  await driver.executeQuery(QUERY);
  await driver.executeQuery(QUERY);

  expect(open).toHaveBeenCalledTimes(1);
});

test('reports a failure to open the database as a rejected query', async () => {
  jest.mocked(open).mockImplementation(() => {
    throw new Error('unable to open database file');
  });
  const driver = createAndroidSqlDriver();

  await expect(driver.executeQuery(QUERY)).rejects.toThrow('unable to open database file');
});

test('passes all statements to one native batch', async () => {
  const database = mockDatabase();

  await createAndroidSqlDriver().executeBatch([
    { sql: 'DELETE FROM buttons' },
    { sql: 'INSERT INTO buttons VALUES (?, ?)', parameters: ['speed', null] },
  ]);

  expect(database.executeBatch).toHaveBeenCalledWith([
    ['DELETE FROM buttons', []],
    ['INSERT INTO buttons VALUES (?, ?)', ['speed', null]],
  ]);
});

test('skips an empty batch, which op-sqlite rejects', async () => {
  const database = mockDatabase();

  await createAndroidSqlDriver().executeBatch([]);

  expect(database.executeBatch).not.toHaveBeenCalled();
});

test.each([
  [11, 'corrupt'],
  [26, 'corrupt'],
  [13, 'diskFull'],
  [5, null],
  [10, null],
  [undefined, null],
])('maps the result code %s to the problem %s', async (code, expectedProblem) => {
  mockDatabase().executeBatch.mockRejectedValue(Object.assign(new Error('[op-sqlite] failure'), { code }));

  const problem = await createAndroidSqlDriver().executeBatch([QUERY]).catch(getDatabaseProblem);

  expect(problem).toBe(expectedProblem);
});

test('a quarantine renames the journal files first and the database last', async () => {
  mockFiles(['car-dock.sqlite', 'car-dock.sqlite-shm', 'car-dock.sqlite-wal', 'car-dock.sqlite-journal']);
  jest.setSystemTime(1_800_000_000_000);

  await createAndroidSqlDriver().quarantineDatabase();

  expect([...mockFileUris]).toEqual([
    `${DIRECTORY_URI}corrupt-1800000000000.sqlite-journal`,
    `${DIRECTORY_URI}corrupt-1800000000000.sqlite-wal`,
    `${DIRECTORY_URI}corrupt-1800000000000.sqlite-shm`,
    `${DIRECTORY_URI}corrupt-1800000000000.sqlite`,
  ]);
});

test('a quarantine replaces the connection', async () => {
  const database = mockDatabase();
  const driver = createAndroidSqlDriver();
  await driver.executeQuery(QUERY);

  await driver.quarantineDatabase();
  await driver.executeQuery(QUERY);

  expect(database.close).toHaveBeenCalledTimes(1);
  expect(open).toHaveBeenCalledTimes(2);
});

test('counts each quarantined database once', async () => {
  mockFiles(['car-dock.sqlite', 'corrupt-1.sqlite', 'corrupt-1.sqlite-journal', 'corrupt-2.sqlite', 'other.db']);

  expect(await createAndroidSqlDriver().countQuarantinedDatabases()).toBe(2);
});

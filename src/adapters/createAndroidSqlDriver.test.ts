import { open } from '@op-engineering/op-sqlite';

import { createAndroidSqlDriver } from './createAndroidSqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const QUERY = { sql: 'PRAGMA user_version' };

function mockDatabase() {
  const database = { execute: async () => ({ rowsAffected: 0, rows: [{ user_version: 1 }] }), executeBatch: jest.fn() };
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

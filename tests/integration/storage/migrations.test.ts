import { migrateDatabase } from '../../../src/database/migrateDatabase';
import { createTestPlatform } from '../../support/createTestPlatform';

test('brings an empty database to version 1', async () => {
  const { sqlDriver } = await createTestPlatform();

  await migrateDatabase(sqlDriver);

  expect(await sqlDriver.executeQuery({ sql: 'PRAGMA user_version' })).toEqual([{ user_version: 1 }]);
});

test('does not write to a current database', async () => {
  const { sqlDriver } = await createTestPlatform();
  await migrateDatabase(sqlDriver);
  const executeBatch = jest.spyOn(sqlDriver, 'executeBatch');

  await migrateDatabase(sqlDriver);

  expect(executeBatch).not.toHaveBeenCalled();
});

test('rejects a database from a newer version', async () => {
  const { sqlDriver } = await createTestPlatform();
  await sqlDriver.executeBatch([{ sql: 'PRAGMA user_version = 2' }]);

  await expect(migrateDatabase(sqlDriver)).rejects.toThrow('schemaVersion must be at most 1, received 2');
});

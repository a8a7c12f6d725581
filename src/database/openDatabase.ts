import { getDatabaseProblem, type SqlDriver, type SqlRow, type SqlStatement } from '../platform/SqlDriver';

import { migrateDatabase } from './migrateDatabase';

const TABLE_NAMES = ['settings', 'buttons', 'theme_colors', 'device_values'];

function buildInsertStatement(tableName: string, row: SqlRow): SqlStatement {
  const columnNames = Object.keys(row);
  const placeholders = columnNames.map(() => '?');
  return {
    sql: `INSERT OR IGNORE INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders.join(', ')})`,
    parameters: Object.values(row),
  };
}

async function dumpTable(sqlDriver: SqlDriver, tableName: string): Promise<SqlStatement[]> {
  const rows = await sqlDriver.executeQuery({ sql: `SELECT * FROM ${tableName}` });
  return rows.map((row) => buildInsertStatement(tableName, row));
}

/** Quarantines the database and copies each table that is still readable into a new one. */
async function rebuildDatabase(sqlDriver: SqlDriver): Promise<void> {
  const results = await Promise.allSettled(TABLE_NAMES.map((tableName) => dumpTable(sqlDriver, tableName)));
  const tableDumps = results.filter((result) => result.status === 'fulfilled').map((result) => result.value);
  await sqlDriver.quarantineDatabase();
  await migrateDatabase(sqlDriver);
  await Promise.allSettled(tableDumps.map((statements) => sqlDriver.executeBatch(statements)));
}

/** Migrates the database. If it is corrupt, calls `onCorruption` and then rebuilds it. */
export async function openDatabase(sqlDriver: SqlDriver, onCorruption: (error: unknown) => void): Promise<void> {
  try {
    await migrateDatabase(sqlDriver);
  } catch (error) {
    if (getDatabaseProblem(error) !== 'corrupt') {
      throw error;
    }
    onCorruption(error);
    await rebuildDatabase(sqlDriver);
  }
}

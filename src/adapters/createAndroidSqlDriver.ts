import { ANDROID_DATABASE_PATH, open, type DB, type SQLiteError } from '@op-engineering/op-sqlite';
import { Directory, File } from 'expo-file-system';

import { DatabaseError, type DatabaseProblem, type SqlDriver, type SqlRow } from '../platform/SqlDriver';

const DATABASE_NAME = 'car-dock.sqlite';
const QUARANTINED_NAME_PATTERN = /^corrupt-\d+\.sqlite$/;

/** The main file comes last, so that an interrupted quarantine leaves no old journal beside a new database. */
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

/** `SQLITE_CORRUPT`, `SQLITE_FULL` and `SQLITE_NOTADB`. */
const PROBLEMS_BY_RESULT_CODE: Partial<Record<number, DatabaseProblem>> = {
  11: 'corrupt',
  13: 'diskFull',
  26: 'corrupt',
};

function getDatabaseDirectory(): Directory {
  return new Directory(`file://${String(ANDROID_DATABASE_PATH)}`);
}

function convertError(error: SQLiteError): Error {
  const problem = PROBLEMS_BY_RESULT_CODE[error.code ?? 0];
  return problem ? new DatabaseError(problem, error.message) : error;
}

export function createAndroidSqlDriver(): SqlDriver {
  let connection: DB | undefined;

  /** Opens the database on first use, so that a failure rejects a call and the next call tries again. */
  async function runWithDatabase<Result>(task: (database: DB) => Promise<Result>): Promise<Result> {
    try {
      connection ??= open({ name: DATABASE_NAME });
      return await task(connection);
    } catch (error) {
      throw convertError(error as SQLiteError);
    }
  }

  return {
    async executeQuery({ sql, parameters }) {
      const { rows } = await runWithDatabase((database) => database.execute(sql, parameters));
      // op-sqlite's row type also allows BLOB values, which the schema does not use.
      return rows as SqlRow[];
    },

    async executeBatch(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length > 0) {
        await runWithDatabase((database) =>
          database.executeBatch(statements.map(({ sql, parameters = [] }) => [sql, parameters])),
        );
      }
    },

    async quarantineDatabase() {
      connection?.close();
      connection = undefined;
      const quarantinedName = `corrupt-${Date.now()}.sqlite`;
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(getDatabaseDirectory(), DATABASE_NAME + suffix);
        if (file.exists) {
          file.rename(quarantinedName + suffix);
        }
      }
    },

    async countQuarantinedDatabases() {
      const entries = getDatabaseDirectory().list();
      return entries.filter(({ name }) => QUARANTINED_NAME_PATTERN.test(name)).length;
    },
  };
}

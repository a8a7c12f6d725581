import { attempt } from 'es-toolkit/util';
import type { Database, SqlJsStatic } from 'sql.js';

import { DatabaseError, type DatabaseProblem, type SqlDriver, type SqlRow } from '../../src/platform/SqlDriver';

/** sql.js reports SQLite's messages without their result codes. */
const PROBLEMS_BY_MESSAGE: [RegExp, DatabaseProblem][] = [
  [/disk image is malformed|malformed database schema|file is not a database/, 'corrupt'],
  [/disk is full/, 'diskFull'],
];

interface Options {
  /** The initial content of the database file. */
  fileBytes?: Uint8Array;
  onCommit?: (database: Database) => void;
}

function convertError(error: Error): Error {
  const problem = PROBLEMS_BY_MESSAGE.find(([pattern]) => pattern.test(error.message))?.[1];
  return problem ? new DatabaseError(problem, error.message) : error;
}

/** Runs the app's SQL on real SQLite, compiled to WebAssembly. */
export function createSqlJsDriver(sqlJs: SqlJsStatic, { fileBytes, onCommit }: Options = {}): SqlDriver {
  const quarantinedDatabases: Database[] = [];
  let database = new sqlJs.Database(fileBytes);

  return {
    async executeQuery({ sql, parameters }) {
      try {
        const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
        return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as SqlRow);
      } catch (error) {
        throw convertError(error as Error);
      }
    },

    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(({ sql, parameters }) => database.run(sql, parameters));
        database.run('COMMIT');
      } catch (error) {
        // Fails if SQLite has already rolled back, as it may on a full disk.
        attempt(() => database.run('ROLLBACK'));
        throw convertError(error as Error);
      }
      onCommit?.(database);
    },

    async quarantineDatabase() {
      quarantinedDatabases.push(database);
      database = new sqlJs.Database();
    },

    countQuarantinedDatabases: async () => quarantinedDatabases.length,
  };
}

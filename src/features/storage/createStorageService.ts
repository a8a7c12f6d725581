import pLimit from 'p-limit';

import type { SqlDriver, SqlRow, SqlStatement } from '../../platform/SqlDriver';
import type { ErrorReporter } from '../notices/createErrorReporter';

/** One transaction, and the store update that follows once it is committed. */
export interface PendingWrite {
  statements: SqlStatement[];
  onCommit: () => void;
}

export interface StorageService {
  /** Returns the parsed rows. A row for which `parseRow` throws is reported and left out. */
  readRows: <Value>(statement: SqlStatement, parseRow: (row: SqlRow) => Value) => Promise<Value[]>;
  /**
   * Calls `prepareWrite` after all earlier writes have finished, so that it sees their result, and commits what it
   * returns. Resolves to false if it returns null, or with a notice if the write fails. Never rejects.
   */
  commitWrite: (prepareWrite: () => PendingWrite | null) => Promise<boolean>;
}

interface Dependencies {
  sqlDriver: SqlDriver;
  errors: ErrorReporter;
}

export function createStorageService({ sqlDriver, errors }: Dependencies): StorageService {
  const enqueueWrite = pLimit(1);

  async function executeWrite(prepareWrite: () => PendingWrite | null): Promise<boolean> {
    const write = prepareWrite();
    if (!write) {
      return false;
    }
    await sqlDriver.executeBatch(write.statements);
    // The data is stored at this point, so an error in a store subscriber is not a failed write.
    await errors.runGuarded(write.onCommit);
    return true;
  }

  return {
    async readRows(statement, parseRow) {
      const rows = await sqlDriver.executeQuery(statement);
      return rows.flatMap((row) => {
        try {
          return [parseRow(row)];
        } catch (error) {
          errors.reportError(error);
          return [];
        }
      });
    },

    async commitWrite(prepareWrite) {
      const isCommitted = await errors.runGuarded(() => enqueueWrite(executeWrite, prepareWrite), 'saveFailed');
      return isCommitted ?? false;
    },
  };
}

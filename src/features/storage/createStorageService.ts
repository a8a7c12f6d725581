import pLimit from 'p-limit';

import { openDatabase } from '../../database/openDatabase';
import type { SqlDriver, SqlRow, SqlStatement } from '../../platform/SqlDriver';
import type { ErrorReporter } from '../notices/createErrorReporter';

/** One transaction, and the store update that follows once it is committed. */
export interface PendingWrite {
  statements: SqlStatement[];
  onCommit: () => void;
}

export interface WriteOptions {
  /** Shows no notice on failure. For a periodic write, whose notice would return throughout a drive. */
  isSilent?: boolean;
}

export interface StorageService {
  /** Migrates the database, or quarantines and rebuilds a corrupt one. Call it before any other method. */
  openStorage: () => Promise<void>;
  /** The number of corrupt databases that this installation has quarantined. */
  getQuarantineCount: () => number;
  /** Whether a quarantined database or a row that `readRows` omitted may refer to images, widget ids or pins. */
  hasUnreadableData: () => boolean;
  /** Returns the parsed rows. A row for which `parseRow` throws is reported and omitted. */
  readRows: <Value>(statement: SqlStatement, parseRow: (row: SqlRow) => Value) => Promise<Value[]>;
  /**
   * Calls `prepareWrite` after all earlier writes have finished, so that it sees their result, and commits what it
   * returns. Resolves to false if it returns null, or with a notice if the write fails. Never rejects.
   */
  commitWrite: (prepareWrite: () => PendingWrite | null, options?: WriteOptions) => Promise<boolean>;
}

interface Dependencies {
  sqlDriver: SqlDriver;
  errors: ErrorReporter;
}

export function createStorageService({ sqlDriver, errors }: Dependencies): StorageService {
  const runInOrder = pLimit(1);
  /** Undefined while it is unknown. */
  let quarantineCount: number | undefined;
  let hasUnreadableRow = false;

  async function openStorage(): Promise<void> {
    await runInOrder(openDatabase, sqlDriver, errors.reportError);
    quarantineCount = await errors.runGuarded(sqlDriver.countQuarantinedDatabases);
  }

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
    openStorage,
    getQuarantineCount: () => quarantineCount ?? 0,
    hasUnreadableData: () => hasUnreadableRow || quarantineCount !== 0,

    async readRows(statement, parseRow) {
      const rows = await sqlDriver.executeQuery(statement);
      return rows.flatMap((row) => {
        try {
          return [parseRow(row)];
        } catch (error) {
          hasUnreadableRow = true;
          errors.reportError(error);
          return [];
        }
      });
    },

    async commitWrite(prepareWrite, { isSilent = false } = {}) {
      const noticeCode = isSilent ? undefined : 'saveFailed';
      const isCommitted = await errors.runGuarded(() => runInOrder(executeWrite, prepareWrite), noticeCode);
      return isCommitted ?? false;
    },
  };
}

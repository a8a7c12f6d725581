import type { Monitor } from '../../platform/Monitor';
import type { NoticeService } from '../notices/createNoticeService';
import type { ReadonlyStore } from '../state/ReadonlyStore';

import { createSetupRepository, type RepositoryDependencies, type UndoRecord } from './createSetupRepository';
import { exportBackup, type ExportDependencies } from './exportBackup';
import { MAX_BACKUP_SIZE_MB, type Backup, type BackupProblem } from './format/Backup';
import { restoreBackup, type ImportResult } from './restoreBackup';
import { summarizeBackup, type BackupSummary, type SummaryDependencies } from './summarizeBackup';

const BYTES_PER_MB = 1_000_000;

export interface PickedBackup {
  backup: Backup;
  summary: BackupSummary;
}

type PickResult =
  | ({ kind: 'valid' } & PickedBackup)
  | { kind: 'invalid'; problem: BackupProblem }
  | { kind: 'canceled' }
  | { kind: 'readFailed' };

/** No method rejects except `loadState`. A device failure gives a notice; the caller shows a `BackupProblem`. */
export interface BackupService {
  /** Null if there is no import to undo. */
  undoStore: ReadonlyStore<UndoRecord | null>;
  loadState: () => Promise<void>;
  /** Writes the current setup to a file and opens the share sheet. */
  exportSetup: () => Promise<void>;
  /** Lets the user choose a file, and validates it. Changes nothing. */
  pickBackup: () => Promise<PickResult>;
  /** Replaces the whole setup, or else nothing. */
  importBackup: (backup: Backup) => Promise<ImportResult>;
  undoImport: () => Promise<void>;
}

interface Dependencies extends ExportDependencies, RepositoryDependencies, SummaryDependencies {
  monitor: Monitor;
  notices: NoticeService;
}

export function createBackupService(dependencies: Dependencies): BackupService {
  const { documentExchange, monitor, errors, notices } = dependencies;
  const repository = createSetupRepository(dependencies);

  function logFailure(result: PickResult | ImportResult): void {
    if (result.kind === 'invalid') {
      monitor.logEvent('import_failed', result.problem.code);
    } else if (result.kind === 'readFailed' || result.kind === 'saveFailed') {
      monitor.logEvent('import_failed', result.kind);
    }
  }

  async function exportSetup(): Promise<void> {
    await errors.runGuarded(() => exportBackup(repository.getSetup(), dependencies), 'backupExportFailed');
  }

  async function readBackup(): Promise<PickResult> {
    const pickedFile = await documentExchange.pickTextFile(MAX_BACKUP_SIZE_MB * BYTES_PER_MB);
    if (pickedFile.kind === 'canceled') {
      return { kind: 'canceled' };
    }
    if (pickedFile.kind === 'tooLarge') {
      return { kind: 'invalid', problem: { code: 'tooLarge' } };
    }
    // Loaded on first use, because evaluating arktype would slow every start.
    const { parseBackup } = await import('./format/parseBackup');
    const result = parseBackup(pickedFile.text);
    return result.kind === 'valid'
      ? { ...result, summary: await summarizeBackup(result.backup, dependencies) }
      : result;
  }

  async function pickBackup(): Promise<PickResult> {
    const result: PickResult = (await errors.runGuarded(readBackup, 'backupUnreadable')) ?? { kind: 'readFailed' };
    logFailure(result);
    return result;
  }

  async function importBackup(backup: Backup): Promise<ImportResult> {
    const restoreResult = await errors.runGuarded(
      () => restoreBackup(backup, { ...dependencies, repository }),
      'saveFailed',
    );
    const result: ImportResult = restoreResult ?? { kind: 'saveFailed' };
    logFailure(result);
    if (result.kind === 'imported') {
      notices.showNotice({ code: 'backupImported' });
    }
    return result;
  }

  async function undoImport(): Promise<void> {
    if (await repository.restorePreviousSetup()) {
      notices.showNotice({ code: 'backupImportUndone' });
    }
  }

  const { undoStore, loadState } = repository;
  return { undoStore, loadState, exportSetup, pickBackup, importBackup, undoImport };
}

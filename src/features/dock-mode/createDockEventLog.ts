import { isNumber } from 'es-toolkit/predicate';

import type { Monitor } from '../../platform/Monitor';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService } from '../storage/createStorageService';
import { hasFields, isArrayOf } from '../storage/typeGuards';

import { isDockEvent, type DockEvent } from './DockEvent';

const MAX_ENTRY_COUNT = 20;

export type DockLogEntry = DockEvent & {
  id: number;
  /** Milliseconds since the Unix epoch. */
  timestampMs: number;
};

export interface DockEventLog {
  /** The last `MAX_ENTRY_COUNT` events, the newest first. */
  store: ReadonlyStore<readonly DockLogEntry[]>;
  loadState: () => Promise<void>;
  recordEvent: (event: DockEvent) => void;
  /** Calls `listener` with each new event, for the life of the process. */
  addEventListener: (listener: (event: DockEvent) => void) => void;
}

interface Dependencies {
  monitor: Monitor;
  errors: ErrorReporter;
  storage: StorageService;
}

const hasLogFields = hasFields({ id: isNumber, timestampMs: isNumber });

function isLogEntry(value: unknown): value is DockLogEntry {
  return isDockEvent(value) && hasLogFields(value);
}

export function createDockEventLog({ monitor, errors, storage }: Dependencies): DockEventLog {
  const log = createDeviceValue<readonly DockLogEntry[]>(storage, 'dockEvents', [], isArrayOf(isLogEntry));
  const listeners: ((event: DockEvent) => void)[] = [];

  function recordEvent(event: DockEvent): void {
    const timestampMs = Date.now();
    void log.updateValue((entries) => {
      const id = (entries[0]?.id ?? 0) + 1;
      return [{ ...event, id, timestampMs }, ...entries].slice(0, MAX_ENTRY_COUNT);
    });
    if (event.outcome === 'started' && event.cause !== 'manualStart') {
      monitor.logEvent('trigger_fired', event.cause);
    }
    listeners.forEach((listener) => void errors.runGuarded(() => listener(event)));
  }

  return {
    store: log.store,
    loadState: log.loadValue,
    recordEvent,
    addEventListener: (listener) => listeners.push(listener),
  };
}

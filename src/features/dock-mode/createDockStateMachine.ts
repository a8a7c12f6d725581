import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';

import type { DockWatcher } from '../../platform/DockWatcher';
import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService } from '../storage/createStorageService';

import type { DockEventLog } from './createDockEventLog';
import {
  getIgnoredTriggers,
  getNextDeadlineMs,
  INITIAL_DOCK_STATE,
  restoreDockState,
  type DockState,
  type StoredDockState,
} from './DockState';
import { reduceDockState, type DockInput } from './reduceDockState';

/** Keeps the CPU running past a deadline, for the writes and media keys that follow it. */
const WAKE_LOCK_MARGIN_MS = 3_000;

/** Runs `reduceDockState` on the clock, and keeps its state across a process restart but not across a boot. */
export interface DockStateMachine {
  store: ReadonlyStore<DockState>;
  loadState: () => Promise<void>;
  dispatchInput: (input: DockInput) => void;
}

interface Dependencies {
  dockWatcher: DockWatcher;
  scheduler: Scheduler;
  dockEvents: DockEventLog;
  errors: ErrorReporter;
  storage: StorageService;
}

function getStoredState(state: DockState): StoredDockState {
  return { startCause: state.startCause, ignoredTriggers: getIgnoredTriggers(state) };
}

export function createDockStateMachine(dependencies: Dependencies): DockStateMachine {
  const { dockWatcher, scheduler, dockEvents, errors, storage } = dependencies;
  const store = createStore<DockState>(() => INITIAL_DOCK_STATE);
  const snapshot = createDeviceValue<{ state: StoredDockState; bootCount?: number } | null>(storage, 'dockState', null);
  let bootCount: number | undefined;
  let cancelTimeout: CancelTimeout | undefined;

  async function loadState(): Promise<void> {
    await snapshot.loadValue();
    const storedSnapshot = snapshot.store.getState();
    bootCount = await errors.runGuarded(dockWatcher.getBootCount);
    if (storedSnapshot && storedSnapshot.bootCount === bootCount) {
      store.setState(restoreDockState(storedSnapshot.state, scheduler.getElapsedMs()));
    }
  }

  function handleTimeout(): void {
    cancelTimeout = undefined;
    dispatchInput({ type: 'timeout' });
  }

  function scheduleDeadline(deadlineMs: number | null, nowMs: number): void {
    const wasScheduled = cancelTimeout !== undefined;
    cancelTimeout?.();
    cancelTimeout = undefined;
    if (deadlineMs !== null) {
      cancelTimeout = scheduler.scheduleTimeout(handleTimeout, deadlineMs - nowMs);
      void errors.runGuarded(() => dockWatcher.acquireWakeLock(deadlineMs - nowMs + WAKE_LOCK_MARGIN_MS));
    } else if (wasScheduled) {
      void errors.runGuarded(dockWatcher.releaseWakeLock);
    }
  }

  function dispatchInput(input: DockInput): void {
    const nowMs = scheduler.getElapsedMs();
    const previousState = store.getState();
    const { state, events } = reduceDockState(previousState, input, nowMs);

    scheduleDeadline(getNextDeadlineMs(state), nowMs);
    if (!isEqual(getStoredState(state), getStoredState(previousState))) {
      void snapshot.updateValue(() => ({ state: getStoredState(state), bootCount }));
    }
    store.setState(state);
    events.forEach(dockEvents.recordEvent);
  }

  return { store, loadState, dispatchInput };
}

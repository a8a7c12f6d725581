import { isEqual, isNumber } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';

import type { DockWatcher } from '../../platform/DockWatcher';
import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService } from '../storage/createStorageService';
import { hasFields, isNullOr } from '../storage/typeGuards';

import type { DockEventLog } from './createDockEventLog';
import { getNextDeadlineMs, INITIAL_DOCK_STATE, type DockState } from './DockState';
import { reduceDockState, type DockInput } from './reduceDockState';
import { getStoredState, isStoredDockState, restoreDockState } from './StoredDockState';

const isSnapshot = hasFields({ state: isStoredDockState, bootCount: isNullOr(isNumber) });

/** Runs `reduceDockState` on each input and deadline. Its state survives a process restart, but not a reboot. */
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

export function createDockStateMachine(dependencies: Dependencies): DockStateMachine {
  const { dockWatcher, scheduler, dockEvents, errors, storage } = dependencies;
  const store = createStore<DockState>(() => INITIAL_DOCK_STATE);
  const snapshot = createDeviceValue(storage, 'dockState', null, isNullOr(isSnapshot));
  let bootCount: number | null = null;
  let cancelTimeout: CancelTimeout | undefined;

  async function loadState(): Promise<void> {
    await snapshot.loadValue();
    const storedSnapshot = snapshot.store.getState();
    bootCount = errors.runWithFallback(dockWatcher.getBootCount, null);
    if (storedSnapshot && storedSnapshot.bootCount === bootCount) {
      store.setState(restoreDockState(storedSnapshot.state, scheduler.getElapsedMs()));
    }
  }

  function scheduleDeadline(deadlineMs: number | null, nowMs: number): void {
    cancelTimeout?.();
    if (deadlineMs !== null) {
      cancelTimeout = scheduler.scheduleTimeout(() => dispatchInput({ type: 'timeout' }), deadlineMs - nowMs);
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

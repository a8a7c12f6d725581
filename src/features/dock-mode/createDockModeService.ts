import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../platform/Unsubscribe';
import { createRetainCounter } from '../state/createRetainCounter';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';
import type { StorageService } from '../storage/createStorageService';

import { createDockStateMachine } from './createDockStateMachine';
import type { UserEndCause } from './DockEvent';
import { isActive, isHeld } from './DockState';
import { openDockOnTrigger, type OpenDockDependencies } from './openDockOnTrigger';
import { runDockWatcher, type DockWatcherDependencies } from './runDockWatcher';

interface DockModeState {
  isActive: boolean;
  /** False in the grace period before the end, when the phone may already have left the car, and while inactive. */
  isHeld: boolean;
}

export interface DockModeService {
  store: ReadonlyStore<DockModeState>;
  loadState: () => Promise<void>;
  startService: () => void;
  /** Records the start cause `manualStart`. */
  startDockMode: () => void;
  /** Ends dock mode at once. A trigger that is present stays ignored until it has been absent for the grace period. */
  endDockMode: (cause: UserEndCause) => void;
  /** Keeps a running foreground service from stopping until the returned function is called. */
  retainForegroundService: () => Unsubscribe;
}

interface Dependencies extends DockWatcherDependencies, OpenDockDependencies {
  storage: StorageService;
}

export function createDockModeService(dependencies: Dependencies): DockModeService {
  const { appActivity, errors, lifecycle, settings } = dependencies;
  const store = createStore<DockModeState>(() => ({ isActive: false, isHeld: false }));
  const machine = createDockStateMachine(dependencies);
  const retainCounter = createRetainCounter();

  function selectModeState(): DockModeState {
    const state = machine.store.getState();
    return { isActive: isActive(state), isHeld: isHeld(state) };
  }

  async function startOnIconLaunch(): Promise<void> {
    const isIconLaunch = await errors.runGuarded(appActivity.consumeIconLaunch);
    if (isIconLaunch && settings.store.getState().triggerOnStart) {
      machine.dispatchInput({ type: 'start', cause: 'appStart' });
    }
  }

  function startService(): void {
    runStoreEffect([machine.store], selectModeState, (modeState) => {
      store.setState(modeState);
    });
    // Schedules the deadline of a restored run.
    machine.dispatchInput({ type: 'timeout' });
    openDockOnTrigger(dependencies);
    runDockWatcher(machine, retainCounter, dependencies);
    lifecycle.addResumeListener(() => void startOnIconLaunch());
    void startOnIconLaunch();
  }

  return {
    store,
    loadState: machine.loadState,
    startService,
    startDockMode: () => machine.dispatchInput({ type: 'start', cause: 'manualStart' }),
    endDockMode: (cause) => machine.dispatchInput({ type: 'end', cause }),
    retainForegroundService: retainCounter.retainResource,
  };
}

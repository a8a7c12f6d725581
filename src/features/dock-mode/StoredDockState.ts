import { hasFields, isArrayOf, isNullOr } from '../storage/typeGuards';

import { isStartCause, isTrigger, type StartCause, type Trigger } from './DockEvent';
import {
  getHoldingTriggers,
  getIgnoredTriggers,
  GRACE_PERIOD_MS,
  INITIAL_DOCK_STATE,
  type DockState,
} from './DockState';

/** The part of `DockState` that survives a process restart. */
interface StoredDockState {
  startCause: StartCause | null;
  holdingTriggers: readonly Trigger[];
  ignoredTriggers: readonly Trigger[];
}

export const isStoredDockState = hasFields<StoredDockState>({
  startCause: isNullOr(isStartCause),
  holdingTriggers: isArrayOf(isTrigger),
  ignoredTriggers: isArrayOf(isTrigger),
});

export function getStoredState(state: DockState): StoredDockState {
  return {
    startCause: state.startCause,
    holdingTriggers: getHoldingTriggers(state),
    ignoredTriggers: getIgnoredTriggers(state),
  };
}

/**
 * The last process may have ended hours ago, so a stored run resumes in a grace period: it continues only if one of
 * its triggers is reported as present. An ignored trigger counts as present until the first signals arrive.
 */
export function restoreDockState(storedState: StoredDockState, nowMs: number): DockState {
  const { startCause, holdingTriggers, ignoredTriggers } = storedState;
  return {
    ...INITIAL_DOCK_STATE,
    startCause,
    presentTriggers: ignoredTriggers,
    ignoredTriggers: ignoredTriggers.map((trigger) => ({ trigger, deadlineMs: null })),
    restoredTriggers: holdingTriggers,
    endDeadlinesMs: startCause ? { restartTimeout: nowMs + GRACE_PERIOD_MS } : {},
  };
}

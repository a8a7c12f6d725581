import { difference } from 'es-toolkit/array';

import { TRIGGERS, type StartCause, type TimeoutCause, type Trigger } from './DockEvent';

export const GRACE_PERIOD_MS = 15_000;
export const SCREEN_OFF_TIMEOUT_MS = 10 * 60_000;
export const MAGNET_HOLD_MS = 2_000;
export const MAGNET_THRESHOLD_MICROTESLA = 300;

interface IgnoredTrigger {
  trigger: Trigger;
  /** When it counts again, or null while it is still present. */
  deadlineMs: number | null;
}

/** Every deadline is a time on the `Scheduler.getElapsedMs` clock. */
export interface DockState {
  /** Null while dock mode is inactive. */
  startCause: StartCause | null;
  presentTriggers: readonly Trigger[];
  /** The triggers that were present when the user ended dock mode. */
  ignoredTriggers: readonly IgnoredTrigger[];
  /** The triggers that held dock mode before the process restarted. Relevant only while `isRestoring`. */
  restoredTriggers: readonly Trigger[];
  /** Regardless of whether the power trigger is switched on. */
  isPowerConnected: boolean;
  isScreenOn: boolean;
  /** When a detected magnet becomes a present trigger. */
  magnetDeadlineMs: number | null;
  /** Dock mode ends at the earliest of these. */
  endDeadlinesMs: Partial<Record<TimeoutCause, number>>;
}

/** The part of `DockState` that survives a process restart. */
export interface StoredDockState {
  startCause: StartCause | null;
  holdingTriggers: readonly Trigger[];
  ignoredTriggers: readonly Trigger[];
}

export const INITIAL_DOCK_STATE: DockState = {
  startCause: null,
  presentTriggers: [],
  ignoredTriggers: [],
  restoredTriggers: [],
  isPowerConnected: false,
  isScreenOn: true,
  magnetDeadlineMs: null,
  endDeadlinesMs: {},
};

export function isTrigger(cause: string | null): cause is Trigger {
  return TRIGGERS.some((trigger) => trigger === cause);
}

export function getIgnoredTriggers(state: DockState): Trigger[] {
  return state.ignoredTriggers.map(({ trigger }) => trigger);
}

export function getHoldingTriggers(state: DockState): Trigger[] {
  return difference(state.presentTriggers, getIgnoredTriggers(state));
}

/** Returns false while dock mode is inactive or in a grace period. */
export function isHeld({ startCause, endDeadlinesMs }: DockState): boolean {
  const graceDeadlineMs = endDeadlinesMs.triggerTimeout ?? endDeadlinesMs.powerTimeout ?? endDeadlinesMs.restartTimeout;
  return startCause !== null && graceDeadlineMs === undefined;
}

/** Returns true while a run from before a process restart waits for one of its triggers. */
export function isRestoring(state: DockState): boolean {
  return state.endDeadlinesMs.restartTimeout !== undefined;
}

/** Returns null if the state cannot change without an input. */
export function getNextDeadlineMs(state: DockState): number | null {
  const deadlinesMs = [
    state.magnetDeadlineMs,
    ...state.ignoredTriggers.map(({ deadlineMs }) => deadlineMs),
    ...Object.values(state.endDeadlinesMs),
  ].filter((deadlineMs) => typeof deadlineMs === 'number');
  return deadlinesMs.length > 0 ? Math.min(...deadlinesMs) : null;
}

export function getStoredState(state: DockState): StoredDockState {
  return {
    startCause: state.startCause,
    holdingTriggers: getHoldingTriggers(state),
    ignoredTriggers: getIgnoredTriggers(state),
  };
}

/**
 * The process may have been dead for hours, so a stored run resumes in a grace period: it goes on only if one of its
 * triggers turns out to be present. An ignored trigger counts as present until the first signals arrive.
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

import { difference } from 'es-toolkit/array';

import type { DockEvent, StartCause, TimeoutCause, Trigger } from './DockEvent';

export const GRACE_PERIOD_MS = 15_000;
export const SCREEN_OFF_TIMEOUT_MS = 10 * 60_000;
export const MAGNET_HOLD_MS = 2_000;
export const MAGNET_THRESHOLD_MICROTESLA = 300;

interface IgnoredTrigger {
  trigger: Trigger;
  /** When it stops being ignored, or null while it is still present. */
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

export interface Transition {
  state: DockState;
  events: DockEvent[];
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

export function getIgnoredTriggers(state: DockState): Trigger[] {
  return state.ignoredTriggers.map(({ trigger }) => trigger);
}

export function getHoldingTriggers(state: DockState): Trigger[] {
  return difference(state.presentTriggers, getIgnoredTriggers(state));
}

export function isActive(state: DockState): boolean {
  return state.startCause !== null;
}

/** Returns false while dock mode is inactive or in a grace period. */
export function isHeld(state: DockState): boolean {
  const { triggerTimeout, powerTimeout, restartTimeout } = state.endDeadlinesMs;
  const graceDeadlineMs = triggerTimeout ?? powerTimeout ?? restartTimeout;
  return isActive(state) && graceDeadlineMs === undefined;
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

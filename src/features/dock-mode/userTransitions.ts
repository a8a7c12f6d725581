import { difference } from 'es-toolkit/array';

import { isTrigger, type Trigger, type UserEndCause, type UserStartCause } from './DockEvent';
import {
  getHoldingTriggers,
  GRACE_PERIOD_MS,
  isActive,
  isHeld,
  isRestoring,
  SCREEN_OFF_TIMEOUT_MS,
  type DockState,
  type Transition,
} from './DockState';

/** A user-started run that no trigger holds must not continue outside the car, so power and screen state limit it. */
export function updatePowerAndScreen(
  previousState: DockState,
  { isPowerConnected, isScreenOn }: Pick<DockState, 'isPowerConnected' | 'isScreenOn'>,
  nowMs: number,
): Transition {
  const state = { ...previousState, isPowerConnected, isScreenOn };
  const isUserRun = isActive(state) && !isTrigger(state.startCause);
  if (!isUserRun || getHoldingTriggers(state).length > 0) {
    return { state, events: [] };
  }

  const { powerTimeout, screenTimeout = nowMs + SCREEN_OFF_TIMEOUT_MS } = state.endDeadlinesMs;
  const powerDeadlineMs = previousState.isPowerConnected ? nowMs + GRACE_PERIOD_MS : powerTimeout;
  const endDeadlinesMs = {
    ...state.endDeadlinesMs,
    powerTimeout: isPowerConnected ? undefined : powerDeadlineMs,
    screenTimeout: isScreenOn ? undefined : screenTimeout,
  };
  return { state: { ...state, endDeadlinesMs }, events: [] };
}

/** Takes over a run that is in a grace period, and clears `ignoredTriggers`. */
export function startByUser(state: DockState, cause: UserStartCause, nowMs: number): Transition {
  if (isHeld(state)) {
    return { state, events: [] };
  }
  const needsScreenTimeout = !state.isScreenOn && state.presentTriggers.length === 0;
  const endDeadlinesMs = needsScreenTimeout ? { screenTimeout: nowMs + SCREEN_OFF_TIMEOUT_MS } : {};
  return {
    state: { ...state, startCause: cause, ignoredTriggers: [], endDeadlinesMs },
    events: [{ cause, outcome: isActive(state) ? 'continued' : 'started' }],
  };
}

/**
 * Besides the holding triggers it ignores two kinds that would otherwise start a new run at once: a magnet within its
 * hold time, and the triggers of a restored run that have not been reported yet.
 */
export function endByUser(state: DockState, cause: UserEndCause, nowMs: number): Transition {
  const pendingTriggers: Trigger[] = state.magnetDeadlineMs === null ? [] : ['magnet'];
  const unreportedTriggers = isRestoring(state) ? difference(state.restoredTriggers, pendingTriggers) : [];
  const newEntries = [
    ...[...getHoldingTriggers(state), ...pendingTriggers].map((trigger) => ({ trigger, deadlineMs: null })),
    ...unreportedTriggers.map((trigger) => ({ trigger, deadlineMs: nowMs + GRACE_PERIOD_MS })),
  ];
  return {
    state: {
      ...state,
      startCause: null,
      presentTriggers: [...state.presentTriggers, ...pendingTriggers],
      ignoredTriggers: [...state.ignoredTriggers, ...newEntries],
      magnetDeadlineMs: null,
      endDeadlinesMs: {},
    },
    events: isActive(state) ? [{ cause, outcome: 'ended' }] : [],
  };
}

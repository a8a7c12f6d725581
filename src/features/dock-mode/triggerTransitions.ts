import { without } from 'es-toolkit/array';

import type { Trigger } from './DockEvent';
import {
  getHoldingTriggers,
  getIgnoredTriggers,
  GRACE_PERIOD_MS,
  isActive,
  isRestoring,
  MAGNET_HOLD_MS,
  type DockState,
  type Transition,
} from './DockState';

function setIgnoreDeadline(state: DockState, trigger: Trigger, deadlineMs: number | null): DockState {
  return {
    ...state,
    ignoredTriggers: state.ignoredTriggers.map((entry) =>
      entry.trigger === trigger ? { trigger, deadlineMs } : entry,
    ),
  };
}

export function addTrigger(previousState: DockState, trigger: Trigger): Transition {
  const state = { ...previousState, presentTriggers: [...previousState.presentTriggers, trigger] };
  if (getIgnoredTriggers(state).includes(trigger)) {
    return { state: setIgnoreDeadline(state, trigger, null), events: [{ cause: trigger, outcome: 'ignored' }] };
  }
  // A trigger that did not hold the restored run starts a new one, as the car's Bluetooth after a night on a charger.
  if (isRestoring(state) && !state.restoredTriggers.includes(trigger)) {
    return {
      state: { ...state, startCause: trigger, endDeadlinesMs: {} },
      events: [
        { cause: 'restartTimeout', outcome: 'ended' },
        { cause: trigger, outcome: 'started' },
      ],
    };
  }
  return {
    state: { ...state, startCause: state.startCause ?? trigger, endDeadlinesMs: {} },
    events: [{ cause: trigger, outcome: isActive(state) ? 'continued' : 'started' }],
  };
}

function removeTrigger(previousState: DockState, trigger: Trigger, nowMs: number): Transition {
  const state = { ...previousState, presentTriggers: without(previousState.presentTriggers, trigger) };
  const cause = `${trigger}Loss` as const;
  const deadlineMs = nowMs + GRACE_PERIOD_MS;
  if (getIgnoredTriggers(state).includes(trigger)) {
    return { state: setIgnoreDeadline(state, trigger, deadlineMs), events: [{ cause, outcome: 'ignored' }] };
  }
  if (getHoldingTriggers(state).length > 0) {
    return { state, events: [{ cause, outcome: 'continued' }] };
  }
  return {
    state: { ...state, endDeadlinesMs: { triggerTimeout: deadlineMs } },
    events: [{ cause, outcome: 'ending' }],
  };
}

/** A magnet becomes present only after `MAGNET_HOLD_MS`; the other triggers as soon as they are detected. */
export function updateTrigger(state: DockState, trigger: Trigger, isDetected: boolean, nowMs: number): Transition {
  const isPresent = state.presentTriggers.includes(trigger);
  if (trigger === 'magnet' && !isPresent) {
    const magnetDeadlineMs = isDetected ? (state.magnetDeadlineMs ?? nowMs + MAGNET_HOLD_MS) : null;
    return { state: { ...state, magnetDeadlineMs }, events: [] };
  }
  if (isDetected === isPresent) {
    return { state, events: [] };
  }
  return isDetected ? addTrigger(state, trigger) : removeTrigger(state, trigger, nowMs);
}

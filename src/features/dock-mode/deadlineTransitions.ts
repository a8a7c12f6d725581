import { TIMEOUT_CAUSES } from './DockEvent';
import type { DockState, Transition } from './DockState';
import { addTrigger } from './triggerTransitions';

function isDue(deadlineMs: number | null | undefined, nowMs: number): boolean {
  return typeof deadlineMs === 'number' && deadlineMs <= nowMs;
}

export function expireIgnoreDeadlines(state: DockState, nowMs: number): Transition {
  const ignoredTriggers = state.ignoredTriggers.filter(({ deadlineMs }) => !isDue(deadlineMs, nowMs));
  return { state: { ...state, ignoredTriggers }, events: [] };
}

export function expireEndDeadlines(state: DockState, nowMs: number): Transition {
  const cause = TIMEOUT_CAUSES.find((timeoutCause) => isDue(state.endDeadlinesMs[timeoutCause], nowMs));
  return cause
    ? { state: { ...state, startCause: null, endDeadlinesMs: {} }, events: [{ cause, outcome: 'ended' }] }
    : { state, events: [] };
}

export function expireMagnetDeadline(state: DockState, nowMs: number): Transition {
  return isDue(state.magnetDeadlineMs, nowMs)
    ? addTrigger({ ...state, magnetDeadlineMs: null }, 'magnet')
    : { state, events: [] };
}

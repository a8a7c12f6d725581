import { difference } from 'es-toolkit/array';

import { TIMEOUT_CAUSES, TRIGGERS, type Trigger, type UserEndCause, type UserStartCause } from './DockEvent';
import {
  getHoldingTriggers,
  GRACE_PERIOD_MS,
  isHeld,
  isRestoring,
  isTrigger,
  SCREEN_OFF_TIMEOUT_MS,
  type DockState,
} from './DockState';
import { addTrigger, updateTrigger, type Transition } from './triggerTransitions';

interface SignalsInput {
  type: 'signals';
  /** The switched-on triggers whose condition is met. */
  detectedTriggers: readonly Trigger[];
  isPowerConnected: boolean;
  isScreenOn: boolean;
}

export type DockInput =
  SignalsInput | { type: 'start'; cause: UserStartCause } | { type: 'end'; cause: UserEndCause } | { type: 'timeout' };

type Step = (state: DockState) => Transition;

function isDue(deadlineMs: number | null | undefined, nowMs: number): boolean {
  return typeof deadlineMs === 'number' && deadlineMs <= nowMs;
}

function expireIgnoreDeadlines(state: DockState, nowMs: number): Transition {
  const ignoredTriggers = state.ignoredTriggers.filter(({ deadlineMs }) => !isDue(deadlineMs, nowMs));
  return { state: { ...state, ignoredTriggers }, events: [] };
}

function expireEndDeadlines(state: DockState, nowMs: number): Transition {
  const cause = TIMEOUT_CAUSES.find((timeoutCause) => isDue(state.endDeadlinesMs[timeoutCause], nowMs));
  return cause
    ? { state: { ...state, startCause: null, endDeadlinesMs: {} }, events: [{ cause, outcome: 'ended' }] }
    : { state, events: [] };
}

function expireMagnetDeadline(state: DockState, nowMs: number): Transition {
  return isDue(state.magnetDeadlineMs, nowMs)
    ? addTrigger({ ...state, magnetDeadlineMs: null }, 'magnet')
    : { state, events: [] };
}

/** A run that the user started and no trigger holds must not go on in a pocket, so power and screen limit it. */
function updatePowerAndScreen(previousState: DockState, input: SignalsInput, nowMs: number): Transition {
  const { isPowerConnected, isScreenOn } = input;
  const state = { ...previousState, isPowerConnected, isScreenOn };
  const isUserRun = state.startCause !== null && !isTrigger(state.startCause);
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

/** Takes over a run that is in a grace period, and lets ignored triggers count again. */
function startByUser(state: DockState, cause: UserStartCause, nowMs: number): Transition {
  if (isHeld(state)) {
    return { state, events: [] };
  }
  const needsScreenTimeout = !state.isScreenOn && state.presentTriggers.length === 0;
  const endDeadlinesMs = needsScreenTimeout ? { screenTimeout: nowMs + SCREEN_OFF_TIMEOUT_MS } : {};
  return {
    state: { ...state, startCause: cause, ignoredTriggers: [], endDeadlinesMs },
    events: [{ cause, outcome: state.startCause ? 'continued' : 'started' }],
  };
}

/**
 * Besides the holding triggers it ignores two kinds that would otherwise start a new run at once: a magnet within its
 * hold time, and the triggers of a restored run that have not been reported yet.
 */
function endByUser(state: DockState, cause: UserEndCause, nowMs: number): Transition {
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
    events: state.startCause ? [{ cause, outcome: 'ended' }] : [],
  };
}

function getInputSteps(input: DockInput, nowMs: number): Step[] {
  switch (input.type) {
    case 'signals':
      return [
        ...TRIGGERS.map(
          (trigger): Step =>
            (state) =>
              updateTrigger(state, trigger, input.detectedTriggers.includes(trigger), nowMs),
        ),
        (state) => updatePowerAndScreen(state, input, nowMs),
      ];
    case 'start':
      return [(state) => startByUser(state, input.cause, nowMs)];
    case 'end':
      return [(state) => endByUser(state, input.cause, nowMs)];
    case 'timeout':
      return [];
  }
}

/** The rules of dock mode. Deadlines up to `nowMs` expire before `input` applies, so a late timeout loses none. */
export function reduceDockState(initialState: DockState, input: DockInput, nowMs: number): Transition {
  const steps: Step[] = [
    (state) => expireIgnoreDeadlines(state, nowMs),
    (state) => expireEndDeadlines(state, nowMs),
    (state) => expireMagnetDeadline(state, nowMs),
    ...getInputSteps(input, nowMs),
  ];

  const result: Transition = { state: initialState, events: [] };
  for (const applyStep of steps) {
    const { state, events } = applyStep(result.state);
    result.state = state;
    result.events.push(...events);
  }
  return result;
}

import { expireEndDeadlines, expireIgnoreDeadlines, expireMagnetDeadline } from './deadlineTransitions';
import { TRIGGERS, type Trigger, type UserEndCause, type UserStartCause } from './DockEvent';
import type { DockState, Transition } from './DockState';
import { updateTrigger } from './triggerTransitions';
import { endByUser, startByUser, updatePowerAndScreen } from './userTransitions';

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

function getSignalSteps(input: SignalsInput, nowMs: number): Step[] {
  function createTriggerStep(trigger: Trigger): Step {
    return (state) => updateTrigger(state, trigger, input.detectedTriggers.includes(trigger), nowMs);
  }

  return [...TRIGGERS.map(createTriggerStep), (state) => updatePowerAndScreen(state, input, nowMs)];
}

function getInputSteps(input: DockInput, nowMs: number): Step[] {
  switch (input.type) {
    case 'signals':
      return getSignalSteps(input, nowMs);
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

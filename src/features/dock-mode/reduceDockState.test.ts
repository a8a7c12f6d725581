import * as fc from 'fast-check';

import { isTrigger, TRIGGERS } from './DockEvent';
import { getHoldingTriggers, getNextDeadlineMs, INITIAL_DOCK_STATE, isHeld } from './DockState';
import { reduceDockState } from './reduceDockState';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };
const NO_SIGNALS = { type: 'signals', detectedTriggers: [], isPowerConnected: false, isScreenOn: false };

const signalsArbitrary = fc.record({
  type: fc.constant('signals'),
  detectedTriggers: fc.subarray([...TRIGGERS]),
  isPowerConnected: fc.boolean(),
  isScreenOn: fc.boolean(),
});
const commandArbitrary = fc.constantFrom(
  { type: 'start', cause: 'manualStart' },
  { type: 'end', cause: 'exit' },
  { type: 'timeout' },
);
const stepsArbitrary = fc.array(
  fc.record({
    delayMs: fc.constantFrom(0, 1_999, 2_000, 3_000, 14_999, 15_000, 600_000),
    input: fc.oneof(signalsArbitrary, commandArbitrary),
  }),
  { maxLength: 30, size: 'max' },
);

function runSteps(steps) {
  const result = { state: INITIAL_DOCK_STATE, events: [], nowMs: 0 };
  for (const { delayMs, input } of steps) {
    result.nowMs += delayMs;
    const { state, events } = reduceDockState(result.state, input, result.nowMs);
    result.state = state;
    result.events.push(...events);
  }
  return result;
}

const stateArbitrary = stepsArbitrary.map((steps) => runSteps(steps).state);

test('alternates between started and ended', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const outcomes = runSteps(steps).events.map(({ outcome }) => outcome);

      const boundaries = outcomes.filter((outcome) => ['started', 'ended'].includes(outcome));

      expect(boundaries.join('')).toMatch(/^(startedended)*(started)?$/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('is held whenever a trigger is present and not ignored', () => {
  const holdingStates = stateArbitrary.filter((state) => getHoldingTriggers(state).length > 0);

  fc.assert(
    fc.property(holdingStates, (state) => {
      expect(isHeld(state)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('holds a run that a trigger started only through a trigger', () => {
  const triggeredStates = stateArbitrary.filter((state) => isTrigger(state.startCause));

  fc.assert(
    fc.property(triggeredStates, (state) => {
      expect(isHeld(state)).toBe(getHoldingTriggers(state).length > 0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('ends and leaves no deadline after 10 minutes with no signal and the screen off', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const { state } = runSteps([
        ...steps,
        { delayMs: 0, input: NO_SIGNALS },
        { delayMs: 600_000, input: { type: 'timeout' } },
      ]);

      expect(state).toMatchObject({ startCause: null, ignoredTriggers: [] });
      expect(getNextDeadlineMs(state)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test('stays inactive after Exit for as long as the signals do not change', () => {
  fc.assert(
    fc.property(stepsArbitrary, signalsArbitrary, (steps, signals) => {
      const { state } = runSteps([
        ...steps,
        { delayMs: 0, input: signals },
        { delayMs: 0, input: { type: 'end', cause: 'exit' } },
        { delayMs: 600_000, input: signals },
      ]);

      expect(state.startCause).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test('never leaves a deadline in the past', () => {
  const pendingResults = stepsArbitrary.map(runSteps).filter(({ state }) => getNextDeadlineMs(state) !== null);

  fc.assert(
    fc.property(pendingResults, ({ state, nowMs }) => {
      expect(getNextDeadlineMs(state)).toBeGreaterThan(nowMs);
    }),
    PROPERTY_OPTIONS,
  );
});

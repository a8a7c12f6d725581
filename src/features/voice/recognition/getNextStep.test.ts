import { getNextStep } from './getNextStep';

const INITIAL_STATE = { errorCount: 0, isOnDevice: false };
const IMMEDIATE_ERROR = { errorCode: 'busy', durationMs: 50, hasTranscript: false, isOffline: false };

test.each([
  [0, 500],
  [1, 1_000],
  [2, 2_000],
  [3, 4_000],
])('with %i earlier errors, restarts after %i ms', (errorCount, delayMs) => {
  expect(getNextStep({ ...INITIAL_STATE, errorCount }, IMMEDIATE_ERROR)).toMatchObject({ type: 'restart', delayMs });
});

test.each([
  ['an error after 3 s', { durationMs: 3_000 }],
  ['silence', { errorCode: null, durationMs: 1_000 }],
])('resets the error count on %s', (_description, outcome) => {
  const step = getNextStep({ ...INITIAL_STATE, errorCount: 4 }, { ...IMMEDIATE_ERROR, ...outcome });

  expect(step).toEqual({ type: 'restart', delayMs: 100, retryState: INITIAL_STATE });
});

test('counts silence that is reported at once as an error', () => {
  const step = getNextStep({ ...INITIAL_STATE, errorCount: 4 }, { ...IMMEDIATE_ERROR, errorCode: null });

  expect(step).toEqual({ type: 'fail', failure: 'unknown' });
});

test.each(['language', 'permission'])('fails on the first %s error', (errorCode) => {
  expect(getNextStep(INITIAL_STATE, { ...IMMEDIATE_ERROR, errorCode })).toEqual({ type: 'fail', failure: errorCode });
});

test('retries a network error while online', () => {
  expect(getNextStep(INITIAL_STATE, { ...IMMEDIATE_ERROR, errorCode: 'network' }).type).toBe('restart');
});

test.each(['language', 'network'])('fails as offline on a %s error without a connection', (errorCode) => {
  const step = getNextStep(INITIAL_STATE, { ...IMMEDIATE_ERROR, errorCode, isOffline: true });

  expect(step).toEqual({ type: 'fail', failure: 'offline' });
});

test('falls back to online recognition if the device lacks the language', () => {
  const step = getNextStep({ ...INITIAL_STATE, isOnDevice: true }, { ...IMMEDIATE_ERROR, errorCode: 'language' });

  expect(step).toMatchObject({ type: 'restart', retryState: { isOnDevice: false } });
});

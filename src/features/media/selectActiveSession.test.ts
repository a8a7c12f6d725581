import { selectActiveSession } from './selectActiveSession';

const PAUSED_A = { packageName: 'a', title: null, artist: null, isPlaying: false, updatedAtMs: 2_000 };
const PAUSED_B = { ...PAUSED_A, packageName: 'b', updatedAtMs: 1_000 };

test('prefers a playing session to the one that played last', () => {
  expect(selectActiveSession([PAUSED_A, { ...PAUSED_B, isPlaying: true }], 'a').packageName).toBe('b');
});

test('prefers the session that played last to one with a higher priority', () => {
  expect(selectActiveSession([PAUSED_B, PAUSED_A], 'a').packageName).toBe('a');
});

test('selects a session that has played and paused since the last observation', () => {
  expect(selectActiveSession([{ ...PAUSED_B, updatedAtMs: 3_000 }, PAUSED_A], 'a').packageName).toBe('b');
});

test('ignores a later update of a session with a lower priority', () => {
  expect(selectActiveSession([PAUSED_A, { ...PAUSED_B, updatedAtMs: 3_000 }], 'a').packageName).toBe('a');
});

test('selects the first session if none has been seen playing', () => {
  expect(selectActiveSession([PAUSED_B, PAUSED_A], null).packageName).toBe('b');
});

test('selects no other player if the session that played last has ended', () => {
  expect(selectActiveSession([PAUSED_B], 'a')).toBeNull();
});

import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidMediaPlayers } from './createAndroidMediaPlayers';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

async function convertSession(overrides) {
  const session = { packageName: 'com.example.music', title: 'Title', artist: null, playbackState: 3, updatedAtMs: 5 };
  mockNativeModule('CarDockMedia', { listSessions: async () => [{ ...session, ...overrides }] });
  return (await createAndroidMediaPlayers().listSessions())[0];
}

test.each([
  { stateName: 'STATE_NONE', playbackState: 0, expected: false },
  { stateName: 'STATE_STOPPED', playbackState: 1, expected: false },
  { stateName: 'STATE_PAUSED', playbackState: 2, expected: false },
  { stateName: 'STATE_PLAYING', playbackState: 3, expected: true },
  { stateName: 'STATE_BUFFERING', playbackState: 6, expected: true },
  { stateName: 'STATE_ERROR', playbackState: 7, expected: false },
])('maps $stateName to isPlaying $expected', async ({ playbackState, expected }) => {
  expect(await convertSession({ playbackState })).toMatchObject({ isPlaying: expected });
});

test('treats blank metadata as missing', async () => {
  expect(await convertSession({ title: ' ', artist: '' })).toMatchObject({ title: null, artist: null });
});

test('reports session changes only until unsubscribed', () => {
  const nativeModule = mockNativeModule('CarDockMedia', {});
  const listener = jest.fn();
  const unsubscribe = createAndroidMediaPlayers().subscribeToSessionChanges(listener);

  nativeModule.emitEvent('onSessionChange');
  unsubscribe();
  nativeModule.emitEvent('onSessionChange');

  expect(listener).toHaveBeenCalledTimes(1);
});

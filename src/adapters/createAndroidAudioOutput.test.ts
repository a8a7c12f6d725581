import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidAudioOutput } from './createAndroidAudioOutput';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

test.each([
  { isMuted: false, expected: 0.6 },
  { isMuted: true, expected: 0 },
])('reports a volume of $expected when isMuted is $isMuted', async ({ isMuted, expected }) => {
  const routing = { isSpeakerOn: true, isHeadsetConnected: false };
  mockNativeModule('CarDockAudio', { getState: async () => ({ volume: 0.6, isMuted, ...routing }) });

  expect(await createAndroidAudioOutput().getState()).toEqual({ volume: expected, ...routing });
});

test('reports changes only until unsubscribed', () => {
  const nativeModule = mockNativeModule('CarDockAudio', {});
  const listener = jest.fn();
  const unsubscribe = createAndroidAudioOutput().subscribeToChanges(listener);

  nativeModule.emitEvent('onAudioChange');
  unsubscribe();
  nativeModule.emitEvent('onAudioChange');

  expect(listener).toHaveBeenCalledTimes(1);
});

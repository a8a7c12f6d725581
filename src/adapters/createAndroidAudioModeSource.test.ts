import { createFakeScheduler } from '../../dev/fakes/createFakeScheduler';
import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidAudioModeSource } from './createAndroidAudioModeSource';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));
jest.mock('expo-device', () => ({ platformApiLevel: null }));

function setUpSource({ apiLevel = 31, mode = 0 } = {}) {
  jest.requireMock('expo-device').platformApiLevel = apiLevel;
  const nativeModule = mockNativeModule('CarDockAudioMode', { getMode: () => mode });
  const scheduler = createFakeScheduler();
  return { nativeModule, scheduler, listener: jest.fn(), source: createAndroidAudioModeSource(scheduler) };
}

test.each([
  ['MODE_NORMAL', 'normal', 0],
  ['MODE_RINGTONE', 'ringing', 1],
  ['MODE_IN_CALL', 'inCall', 2],
  ['MODE_IN_COMMUNICATION', 'inCall', 3],
  ['MODE_CALL_SCREENING', 'inCall', 4],
])('reads %s as %s', (_constantName, expectedMode, mode) => {
  const { source } = setUpSource({ mode });

  expect(source.getAudioMode()).toBe(expectedMode);
});

describe('from Android 12', () => {
  test('forwards a mode change', () => {
    const { nativeModule, listener, source } = setUpSource();
    source.subscribeToAudioMode(listener);

    nativeModule.emitEvent('onModeChange', { mode: 3 });

    expect(listener.mock.calls).toEqual([['inCall']]);
  });

  test('removes the native listener on unsubscribing', () => {
    const { nativeModule, listener, source } = setUpSource();
    const unsubscribe = source.subscribeToAudioMode(listener);

    unsubscribe();

    expect(nativeModule.getListenerCount()).toBe(0);
  });
});

describe('before Android 12', () => {
  test('polls the mode twice a second', () => {
    const { listener, source } = setUpSource({ apiLevel: 30, mode: 1 });
    source.subscribeToAudioMode(listener);

    jest.advanceTimersByTime(1_000);

    expect(listener.mock.calls).toEqual([['ringing'], ['ringing']]);
  });

  test('stops polling on unsubscribing', () => {
    const { scheduler, listener, source } = setUpSource({ apiLevel: 30 });
    const unsubscribe = source.subscribeToAudioMode(listener);
    jest.advanceTimersByTime(1_000);

    unsubscribe();

    expect(scheduler.getPendingTimeoutCount()).toBe(0);
  });
});

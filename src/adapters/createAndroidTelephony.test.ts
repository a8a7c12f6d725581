import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidTelephony } from './createAndroidTelephony';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

test.each([
  ['IDLE', 'idle'],
  ['RINGING', 'ringing'],
  ['OFFHOOK', 'offHook'],
])('forwards the call state %s as %s', (callState, expectedState) => {
  const nativeModule = mockNativeModule('CarDockTelephony', {});
  const listener = jest.fn();
  createAndroidTelephony().subscribeToPhoneState(listener);

  nativeModule.emitEvent('onCallStateChange', { callState });

  expect(listener.mock.calls).toEqual([[expectedState]]);
});

test('removes the native listener on unsubscribing', () => {
  const nativeModule = mockNativeModule('CarDockTelephony', {});
  const unsubscribe = createAndroidTelephony().subscribeToPhoneState(jest.fn());

  unsubscribe();

  expect(nativeModule.getListenerCount()).toBe(0);
});

test('rejects if Android refuses to answer', async () => {
  mockNativeModule('CarDockTelephony', { acceptRingingCall: () => Promise.reject(new Error('SecurityException')) });

  await expect(createAndroidTelephony().answerRingingCall()).rejects.toThrow('SecurityException');
});

import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidSmsMessenger } from './createAndroidSmsMessenger';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

test('forwards the sender and the SIM of a message', () => {
  const nativeModule = mockNativeModule('CarDockSms', {});
  const listener = jest.fn();
  createAndroidSmsMessenger().subscribeToMessages(listener);

  nativeModule.emitEvent('onMessage', { senderAddress: '+491713920012', subscriptionId: 2 });

  expect(listener.mock.calls).toEqual([[{ senderAddress: '+491713920012', subscriptionId: 2 }]]);
});

test('removes the native listener on unsubscribing', () => {
  const nativeModule = mockNativeModule('CarDockSms', {});
  const unsubscribe = createAndroidSmsMessenger().subscribeToMessages(jest.fn());

  unsubscribe();

  expect(nativeModule.getListenerCount()).toBe(0);
});

test.each([
  ['de', 'DE'],
  ['', null],
])('reads the SIM country "%s" as %s', async (countryIso, expectedCode) => {
  mockNativeModule('CarDockSms', { getSimCountryIso: async () => countryIso });

  expect(await createAndroidSmsMessenger().getSimCountryCode(1)).toBe(expectedCode);
});

test('sends on the given SIM', async () => {
  const nativeModule = mockNativeModule('CarDockSms', { sendMessage: jest.fn() });

  await createAndroidSmsMessenger().sendMessage({ phoneNumber: '+491713920012', text: 'Driving', subscriptionId: 2 });

  expect(nativeModule.sendMessage).toHaveBeenCalledWith(2, '+491713920012', 'Driving');
});

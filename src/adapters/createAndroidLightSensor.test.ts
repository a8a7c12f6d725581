import { LightSensor } from 'expo-sensors';

import { createAndroidLightSensor } from './createAndroidLightSensor';

jest.mock('expo-sensors', () => ({
  LightSensor: { isAvailableAsync: jest.fn(), setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

function subscribeToSensor() {
  const subscription = { remove: jest.fn() };
  const addListener = jest.mocked(LightSensor.addListener).mockReturnValue(subscription);
  const listener = jest.fn();
  const unsubscribe = createAndroidLightSensor().subscribeToIlluminance(listener);
  return { emitEvent: addListener.mock.lastCall[0], listener, subscription, unsubscribe };
}

test('reports a phone without the sensor', async () => {
  jest.mocked(LightSensor.isAvailableAsync).mockResolvedValue(false);

  await expect(createAndroidLightSensor().isAvailable()).resolves.toBe(false);
});

test('forwards the illuminance of an event', () => {
  const { emitEvent, listener } = subscribeToSensor();

  emitEvent({ illuminance: 12.5, timestamp: 8123.4 });

  expect(listener).toHaveBeenCalledWith(12.5);
});

test('turns off the update interval, within which events are discarded', () => {
  subscribeToSensor();

  expect(LightSensor.setUpdateInterval).toHaveBeenLastCalledWith(0);
});

test('removes the native listener on unsubscribing', () => {
  const { subscription, unsubscribe } = subscribeToSensor();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

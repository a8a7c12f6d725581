import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidMagnetometer } from './createAndroidMagnetometer';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

test('reports the field strength', () => {
  const nativeModule = mockNativeModule('CarDockMagnetometer', {});
  const listener = jest.fn();
  createAndroidMagnetometer().watchFieldStrength(listener);

  nativeModule.emitEvent('onFieldStrength', { fieldMicrotesla: 412.5 });

  expect(listener).toHaveBeenCalledWith(412.5);
});

test('removes the listener that keeps the sensor running', () => {
  const nativeModule = mockNativeModule('CarDockMagnetometer', {});
  const stopWatch = createAndroidMagnetometer().watchFieldStrength(jest.fn());

  stopWatch();

  expect(nativeModule.getListenerCount()).toBe(0);
});

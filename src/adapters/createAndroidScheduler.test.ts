import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidScheduler } from './createAndroidScheduler';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

function setUpScheduler() {
  const nativeModule = mockNativeModule('CarDockScheduler', { startTimeout: jest.fn(), cancelTimeout: jest.fn() });
  return { nativeModule, scheduler: createAndroidScheduler() };
}

test('runs only the callback of the timeout that fired', () => {
  const { nativeModule, scheduler } = setUpScheduler();
  const firedNames: string[] = [];
  scheduler.scheduleTimeout(() => firedNames.push('first'), 2000);
  scheduler.scheduleTimeout(() => firedNames.push('second'), 1000);

  nativeModule.emitEvent('onTimeout', { timeoutId: 2 });

  expect(firedNames).toEqual(['second']);
});

test('rounds a fractional delay up', () => {
  const { nativeModule, scheduler } = setUpScheduler();

  scheduler.scheduleTimeout(jest.fn(), 999.2);

  expect(nativeModule.startTimeout).toHaveBeenCalledWith(1, 1000);
});

test('cancels the native timeout', () => {
  const { nativeModule, scheduler } = setUpScheduler();
  const cancelTimeout = scheduler.scheduleTimeout(jest.fn(), 1000);

  cancelTimeout();

  expect(nativeModule.cancelTimeout).toHaveBeenCalledWith(1);
});

test('ignores an event that was already queued when its timeout was canceled', () => {
  const { nativeModule, scheduler } = setUpScheduler();
  const callback = jest.fn();
  const cancelTimeout = scheduler.scheduleTimeout(callback, 1000);

  cancelTimeout();
  nativeModule.emitEvent('onTimeout', { timeoutId: 1 });

  expect(callback).not.toHaveBeenCalled();
});

test('keeps no listener after the timeout fired', () => {
  const { nativeModule, scheduler } = setUpScheduler();
  scheduler.scheduleTimeout(jest.fn(), 1000);

  nativeModule.emitEvent('onTimeout', { timeoutId: 1 });

  expect(nativeModule.getListenerCount()).toBe(0);
});

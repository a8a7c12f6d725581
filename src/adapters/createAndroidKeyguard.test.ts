import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidKeyguard } from './createAndroidKeyguard';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

test.each([
  [false, false, 'unlocked'],
  [true, false, 'dismissible'],
  [true, true, 'secured'],
])('maps isKeyguardLocked %s and isDeviceLocked %s to %s', (isKeyguardLocked, isDeviceLocked, expectedStatus) => {
  mockNativeModule('CarDockKeyguard', {
    isKeyguardLocked: () => isKeyguardLocked,
    isDeviceLocked: () => isDeviceLocked,
  });

  expect(createAndroidKeyguard().getStatus()).toBe(expectedStatus);
});

import { AppState } from 'react-native';

import { createAndroidAppLifecycle } from './createAndroidAppLifecycle';

test.each([
  { state: 'active', expected: true },
  { state: 'background', expected: false },
])('reports isForeground $expected for the app state $state', ({ state, expected }) => {
  const listener = jest.fn();
  createAndroidAppLifecycle().subscribeToForeground(listener);
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

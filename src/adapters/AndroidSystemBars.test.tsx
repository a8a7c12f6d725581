import { render } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { AndroidSystemBars } from './AndroidSystemBars';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));
jest.mock('expo-status-bar', () => ({ StatusBar: jest.fn(() => null) }));

/** Mounts the bars on a new activity, and returns the native function that styles its navigation bar. */
async function renderOnNewActivity() {
  const { setStyle } = mockNativeModule('ExpoNavigationBar', {
    setStyle: jest.fn(async () => undefined),
    setHidden: async () => undefined,
  });
  await render(<AndroidSystemBars statusBarStyle="light" navigationBarStyle="dark" />);
  jest.runOnlyPendingTimers();
  return setStyle;
}

test('styles the status bar', async () => {
  await renderOnNewActivity();

  expect(jest.mocked(StatusBar).mock.lastCall[0]).toEqual({ style: 'light' });
});

test('styles the navigation bar of a second activity while the first is still mounted', async () => {
  await renderOnNewActivity();

  const setStyle = await renderOnNewActivity();

  expect(setStyle).toHaveBeenLastCalledWith('dark');
});

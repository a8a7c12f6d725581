import { captureException, init } from '@sentry/react-native';

import { createAndroidMonitor } from './createAndroidMonitor';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.invalid/1';

beforeEach(() => jest.resetAllMocks());

test.each([undefined, ''])('does not start Sentry when the DSN is %j', async (dsn) => {
  createAndroidMonitor(dsn).captureError(new Error('Render failed'));
  await jest.runAllTimersAsync();

  expect(init).not.toHaveBeenCalled();
});

test('reports an error that was captured before Sentry had loaded', async () => {
  createAndroidMonitor(DSN).captureError(new Error('Render failed'));
  await jest.runAllTimersAsync();

  expect(captureException).toHaveBeenCalledWith(new Error('Render failed'));
});

test('logs one warning instead of throwing when Sentry fails to start', async () => {
  const logWarning = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(init).mockImplementation(() => {
    throw new Error('Invalid options');
  });

  createAndroidMonitor(DSN).logEvent('voice_error', 'network');
  await jest.runAllTimersAsync();

  expect(logWarning.mock.calls).toEqual([['Monitoring failed', new Error('Invalid options')]]);
});

import { makeUncaughtErrorsNonFatal } from './makeUncaughtErrorsNonFatal';

test('passes a fatal error to the default handler as a non-fatal one', () => {
  const defaultHandler = jest.fn();
  const error = new Error('listener failed');
  ErrorUtils.setGlobalHandler(defaultHandler);
  makeUncaughtErrorsNonFatal();

  ErrorUtils.reportFatalError(error);

  expect(defaultHandler.mock.calls).toEqual([[error, false]]);
});

/**
 * React Native ends the process for an uncaught error in a press handler, a timer or an event listener, and Android
 * can take the home role from an app that crashes. A non-fatal error is still logged, and Sentry still reports it.
 */
export function makeUncaughtErrorsNonFatal(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown) => defaultHandler(error, false));
}

/** Starts this app's own activity, and reports how it was launched. */
export interface AppActivity {
  /**
   * Works from the background only for the home app or with the `overlay` permission. Android blocks it silently
   * otherwise, so only `AppLifecycle` reports the result.
   */
  bringToFront: () => Promise<void>;
  /** Resolves to true once for each launch by the app's icon. A Home press, a boot and `bringToFront` do not count. */
  consumeIconLaunch: () => Promise<boolean>;
}

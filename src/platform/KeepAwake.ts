/** Keeps the screen on while this app's window is visible. Needs an activity. */
export interface KeepAwake {
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
}

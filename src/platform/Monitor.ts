export type MonitorEventName = 'voice_error' | 'trigger_fired' | 'import_failed';

/** Crash reports and log events. Its methods never throw. */
export interface Monitor {
  captureError: (error: unknown) => void;
  /** `reasonCode` is an identifier defined in the source code, never user data. */
  logEvent: (name: MonitorEventName, reasonCode: string) => void;
}

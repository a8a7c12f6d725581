export interface LocationNotification {
  title: string;
  body: string;
}

/** The foreground service without which Android pauses a location watch while another app is in front. */
export interface LocationSession {
  /** Updates the notification of a running session. Otherwise rejects unless the activity is resumed. */
  startSession: (notification: LocationNotification) => Promise<void>;
  /** Until this is called, the session restarts whenever the activity resumes, even in a new process. */
  stopSession: () => Promise<void>;
}

export interface PressFeedback {
  /** Takes no audio focus, so it never pauses or ducks music. */
  playClick: () => Promise<void>;
  playVibration: () => Promise<void>;
}

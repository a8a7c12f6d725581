export interface AlertTone {
  /** Plays at the media volume through the media output, such as the car's speakers. Music keeps playing. */
  playTone: () => Promise<void>;
}

export type PickedDocument = { kind: 'text'; text: string } | { kind: 'tooLarge' } | { kind: 'canceled' };

/** Passes text files to and from other apps. Needs no storage permission. */
export interface DocumentExchange {
  /** Opens the share sheet. Android does not report whether the user chose a target. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /**
   * Opens the system file picker for all media types and reads the chosen file as UTF-8, unless it exceeds
   * `maxSizeBytes`. Rejects if the file cannot be read.
   */
  pickTextFile: (maxSizeBytes: number) => Promise<PickedDocument>;
}

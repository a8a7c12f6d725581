export interface DeviceLocale {
  /** ISO 639 codes of the user's languages, most preferred first. */
  languageCodes: string[];
  /** ISO 3166 alpha-2 code, or null if the locale names no region. */
  regionCode: string | null;
  uses24HourClock: boolean;
}

export interface DeviceInfo {
  getAppVersion: () => string;
  /** Null in a build that has none. */
  getPrivacyPolicyUrl: () => string | null;
  getLocale: () => DeviceLocale;
  /**
   * Returns a date whose `getHours`, `getDate` and so on give `timestampMs` in the phone's current time zone. Hermes's
   * own dates keep the zone in which the process started. The result's `getTime` has no meaning.
   */
  getLocalDate: (timestampMs: number) => Date;
  /** RAM as Android reports it, which is less than the nominal size. Null if unknown. */
  getTotalMemoryBytes: () => number | null;
}

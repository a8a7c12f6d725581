export interface DeviceLocale {
  /** ISO 639 codes of the user's languages, most preferred first. */
  languageCodes: string[];
  /** ISO 3166 alpha-2 code, or null if the locale names no region. */
  regionCode: string | null;
  uses24HourClock: boolean;
}

export interface DeviceInfo {
  getAppVersion: () => string;
  getLocale: () => DeviceLocale;
  /** RAM as Android reports it, which is less than the nominal size. Null if unknown. */
  getTotalMemoryBytes: () => number | null;
}

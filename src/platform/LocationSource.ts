import type { Unsubscribe } from './Unsubscribe';

export const LOCATION_ACCURACIES = ['high', 'balanced', 'low'] as const;

export type LocationAccuracy = (typeof LOCATION_ACCURACIES)[number];

/** A fix as the device reports it, unvalidated. A value that the fix lacks is null. */
export interface LocationFix {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
  speedMps: number | null;
  /** Course over ground, clockwise from true north. */
  headingDeg: number | null;
  /** Height above the WGS 84 ellipsoid. */
  ellipsoidAltitudeM: number | null;
  /** Height above mean sea level. Only Android 14 and later report it. */
  mslAltitudeM: number | null;
  /** When the fix was taken, in milliseconds since the Unix epoch. */
  timestampMs: number;
}

export interface LocationWatchOptions {
  accuracy: LocationAccuracy;
  onFix: (fix: LocationFix) => void;
  /** Receives every failure, including a failure to start the watch. A failed watch may deliver no further fix. */
  onError: (error: unknown) => void;
}

export interface LocationSource {
  watchLocation: (options: LocationWatchOptions) => Unsubscribe;
}

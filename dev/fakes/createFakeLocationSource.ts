import type {
  LocationAccuracy,
  LocationFix,
  LocationSource,
  LocationWatchOptions,
} from '../../src/platform/LocationSource';

/** In Berlin, with no speed, heading or altitude. */
const BASE_FIX: Omit<LocationFix, 'timestampMs'> = {
  latitude: 52.52,
  longitude: 13.4,
  accuracyM: 5,
  speedMps: null,
  headingDeg: null,
  ellipsoidAltitudeM: null,
  mslAltitudeM: null,
};

export interface FakeLocationSource extends LocationSource {
  /** Delivers a fix to every running watch. By default it is stamped with the current time. */
  emitFix: (fix: Partial<LocationFix>) => void;
  /** Ends every running watch with `error`, as Play services do when they reject its request. */
  failWatches: (error: Error) => void;
  /** Returns the accuracy of each running watch. */
  getWatchAccuracies: () => LocationAccuracy[];
}

export function createFakeLocationSource(): FakeLocationSource {
  const watches = new Set<LocationWatchOptions>();

  return {
    watchLocation(options) {
      watches.add(options);
      return () => watches.delete(options);
    },
    emitFix: (fix) => [...watches].forEach(({ onFix }) => onFix({ ...BASE_FIX, timestampMs: Date.now(), ...fix })),
    failWatches(error) {
      const failedWatches = [...watches];
      watches.clear();
      failedWatches.forEach(({ onError }) => onError(error));
    },
    getWatchAccuracies: () => [...watches].map(({ accuracy }) => accuracy),
  };
}

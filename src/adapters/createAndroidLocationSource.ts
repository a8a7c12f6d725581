import { Location, LocationProfile, type Position, type PositionWatchHandle } from 'expo-location/next';

import type { LocationAccuracy, LocationFix, LocationSource } from '../platform/LocationSource';

const LOCATION_PROFILES: Record<LocationAccuracy, LocationProfile> = {
  high: LocationProfile.AUTOMOTIVE_NAVIGATION,
  balanced: LocationProfile.DEFAULT,
  low: LocationProfile.LOW_POWER,
};

function convertPosition(position: Position): LocationFix {
  return {
    latitude: position.coordinates.latitude,
    longitude: position.coordinates.longitude,
    accuracyM: position.horizontalAccuracy,
    speedMps: position.speed,
    headingDeg: position.heading,
    ellipsoidAltitudeM: position.altitude,
    mslAltitudeM: position.mslAltitude,
    timestampMs: position.timestamp,
  };
}

export function createAndroidLocationSource(): LocationSource {
  return {
    watchLocation({ accuracy, onFix, onError }) {
      let handle: PositionWatchHandle | null = null;
      try {
        handle = Location.watchPosition({
          profile: LOCATION_PROFILES[accuracy],
          onPosition: (position) => onFix(convertPosition(position)),
          onError,
        });
      } catch (error) {
        // `watchPosition` throws synchronously without the permission.
        onError(error);
      }

      return () => {
        // A disposed handle throws on any further call.
        handle?.dispose();
        handle = null;
      };
    },
  };
}

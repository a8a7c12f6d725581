import {
  createBackgroundLocationService,
  type BackgroundLocationService,
} from '../../features/background-location/createBackgroundLocationService';
import {
  createDrivingLockService,
  type DrivingLockService,
} from '../../features/driving-lock/createDrivingLockService';
import {
  createLocationAccessService,
  type LocationAccessService,
} from '../../features/location/createLocationAccessService';
import { createLocationService, type LocationService } from '../../features/location/createLocationService';
import { createPlaceService, type PlaceService } from '../../features/place/createPlaceService';
import { createSpeedAlertService, type SpeedAlertService } from '../../features/speed-alert/createSpeedAlertService';
import { createTripService, type TripService } from '../../features/trip/createTripService';
import { getLocationNotification } from '../../i18n/getLocationNotification';

import type { CoreDependencies } from './createCoreServices';
import type { DockModeServices } from './createDockModeServices';

export interface DrivingServices {
  locationAccess: LocationAccessService;
  location: LocationService;
  place: PlaceService;
  speedAlert: SpeedAlertService;
  drivingLock: DrivingLockService;
  trip: TripService;
  backgroundLocation: BackgroundLocationService;
}

export function createDrivingServices(dependencies: CoreDependencies & DockModeServices): DrivingServices {
  const locationAccess = createLocationAccessService(dependencies);
  const location = createLocationService(dependencies);
  const place = createPlaceService({ ...dependencies, location });
  const speedAlert = createSpeedAlertService({ ...dependencies, location });
  const drivingLock = createDrivingLockService({ ...dependencies, location });
  const trip = createTripService({ ...dependencies, location });
  const backgroundLocation = createBackgroundLocationService({
    ...dependencies,
    location,
    trip,
    getNotification: () => getLocationNotification(dependencies.i18n),
  });

  return { locationAccess, location, place, speedAlert, drivingLock, trip, backgroundLocation };
}

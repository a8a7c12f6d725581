import { isBoolean } from 'es-toolkit/predicate';

import type { PermissionService, PermissionStatuses } from '../permissions/createPermissionService';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService } from '../storage/createStorageService';

export type LocationAccess = 'available' | 'denied' | 'blocked' | 'approximate' | 'switchedOff';

export interface LocationAccessService {
  loadState: () => Promise<void>;
  /** Requests the permission and then the system's location switch, whichever is missing. */
  requestAccess: () => Promise<void>;
  /** Whether the explanation that precedes the first permission request is still to be shown. */
  needsIntro: () => boolean;
  answerIntro: (isAccepted: boolean) => Promise<void>;
}

interface Dependencies {
  permissions: PermissionService;
  storage: StorageService;
}

export function getLocationAccess({ location, locationServices }: PermissionStatuses): LocationAccess {
  if (location === 'granted') {
    return locationServices === 'denied' ? 'switchedOff' : 'available';
  }
  return location === 'blocked' || location === 'approximate' ? location : 'denied';
}

export function createLocationAccessService({ permissions, storage }: Dependencies): LocationAccessService {
  const isIntroAnswered = createDeviceValue(storage, 'isLocationIntroAnswered', false, isBoolean);

  async function requestAccess(): Promise<void> {
    const isGranted = await permissions.requestPermission('location');
    if (isGranted) {
      await permissions.requestPermission('locationServices');
    }
  }

  function needsIntro(): boolean {
    return !isIntroAnswered.store.getState() && !permissions.isGranted('location');
  }

  async function answerIntro(isAccepted: boolean): Promise<void> {
    await isIntroAnswered.updateValue(() => true);
    if (isAccepted) {
      await requestAccess();
    }
  }

  return { loadState: isIntroAnswered.loadValue, requestAccess, needsIntro, answerIntro };
}

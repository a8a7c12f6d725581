import { useStore } from 'zustand';

import { isSetupLocked } from '../../features/driving-lock/createDrivingLockService';
import { useServices } from '../../services/ServicesContext';

export function useIsDrivingLocked(): boolean {
  return useStore(useServices().drivingLock.store, isSetupLocked);
}

import { useStore } from 'zustand';

import { getLocationAccess, type LocationAccess } from '../../features/location/createLocationAccessService';
import { useServices } from '../../services/ServicesContext';

export function useLocationAccess(): LocationAccess {
  return useStore(useServices().permissions.store, getLocationAccess);
}

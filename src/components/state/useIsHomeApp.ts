import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';

export function useIsHomeApp(): boolean {
  return useStore(useServices().permissions.store, (statuses) => statuses.homeRole === 'granted');
}

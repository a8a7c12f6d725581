import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';

export function useIsDockModeActive(): boolean {
  return useStore(useServices().dockMode.store, (state) => state.isActive);
}

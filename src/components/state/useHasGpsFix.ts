import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';

export function useHasGpsFix(): boolean {
  return useStore(useServices().location.store, (state) => state.reading !== null);
}

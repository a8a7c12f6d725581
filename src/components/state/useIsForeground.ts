import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';

export function useIsForeground(): boolean {
  return useStore(useServices().lifecycle.store, (state) => state.isForeground);
}

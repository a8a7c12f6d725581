import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';

export function useIsPhoneLocked(): boolean {
  return useStore(useServices().lockScreen.store, (state) => state.isLocked);
}

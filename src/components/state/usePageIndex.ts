import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';

export function usePageIndex(): number {
  return useStore(useServices().navigation.store, (state) => state.pageIndex);
}

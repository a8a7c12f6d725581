import { useStore } from 'zustand';

import type { ProStatus } from '../features/billing/entitlement';

import { useServices } from './ServicesContext';

export function useProStatus(): ProStatus {
  return useStore(useServices().pro.store, (state) => state.status);
}

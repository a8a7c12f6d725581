import { useStore } from 'zustand';

import type { PermissionName, PermissionStatus } from '../../platform/Permissions';
import { useServices } from '../../services/ServicesContext';

export function usePermissionStatus(name: PermissionName): PermissionStatus {
  return useStore(useServices().permissions.store, (statuses) => statuses[name] ?? 'denied');
}

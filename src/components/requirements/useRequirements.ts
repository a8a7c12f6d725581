import { useStore } from 'zustand';

import { listRequirements, type Requirement } from '../../features/diagnostics/requirements';
import { useServices } from '../../services/ServicesContext';

/** Returns the permissions that the current setup needs, granted or not. */
export function useRequirements(): Requirement[] {
  const services = useServices();
  const settings = useStore(services.settings.store);
  const buttons = useStore(services.buttons.store, (state) => state.buttons);
  const statuses = useStore(services.permissions.store);
  return listRequirements({ settings, buttons }, statuses);
}

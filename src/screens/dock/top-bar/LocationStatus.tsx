import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LocationPrompt } from '../../../components/displays/LocationPrompt';
import { PlaceName } from '../../../components/place/PlaceName';
import { useLocationAccess } from '../../../components/state/useLocationAccess';
import { hasLocationButton } from '../../../features/diagnostics/requirements';
import { useServices } from '../../../services/ServicesContext';
import { useSetting } from '../../../services/useSetting';

function useHasLocationButton(): boolean {
  const [pageCount] = useSetting('pageCount');
  const [buttonsPerPage] = useSetting('buttonsPerPage');
  return useStore(useServices().buttons.store, ({ buttons }) =>
    hasLocationButton(buttons, { pageCount, buttonsPerPage }),
  );
}

/** The place name. It is replaced by a prompt only while a visible button needs the missing location access. */
export function LocationStatus(): ReactNode {
  const access = useLocationAccess();
  const needsLocation = useHasLocationButton();
  return access !== 'available' && needsLocation ? <LocationPrompt access={access} /> : <PlaceName />;
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LocationPrompt } from '../../../components/displays/LocationPrompt';
import { PlaceName } from '../../../components/place/PlaceName';
import { isVisiblePosition } from '../../../features/buttons/buttonLayout';
import { isGpsDisplayType } from '../../../features/displays/DisplayType';
import { getLocationAccess } from '../../../features/location/createLocationAccessService';
import { useServices } from '../../../services/ServicesContext';
import { useSetting } from '../../../services/useSetting';

function useHasGpsButton(): boolean {
  const [pageCount] = useSetting('pageCount');
  const [buttonsPerPage] = useSetting('buttonsPerPage');
  return useStore(useServices().buttons.store, ({ buttons }) =>
    buttons.some(
      (button) =>
        (isGpsDisplayType(button.action.type) || button.action.type === 'trip') &&
        isVisiblePosition(button, { pageCount, buttonsPerPage }),
    ),
  );
}

/** The place name. Prompts for location access only while a button needs it, so that a user who declined is left alone. */
export function LocationStatus(): ReactNode {
  const access = useStore(useServices().permissions.store, getLocationAccess);
  const hasGpsButton = useHasGpsButton();
  return access !== 'available' && hasGpsButton ? <LocationPrompt access={access} /> : <PlaceName />;
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LocationPrompt } from '../../../components/displays/LocationPrompt';
import { PlaceName } from '../../../components/place/PlaceName';
import { useLocationAccess } from '../../../components/state/useLocationAccess';
import { isVisiblePosition } from '../../../features/buttons/buttonLayout';
import { isGpsDisplayType } from '../../../features/displays/DisplayType';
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

/** The place name. It is replaced by a prompt only while a visible button needs the missing location access. */
export function LocationStatus(): ReactNode {
  const access = useLocationAccess();
  const hasGpsButton = useHasGpsButton();
  return access !== 'available' && hasGpsButton ? <LocationPrompt access={access} /> : <PlaceName />;
}

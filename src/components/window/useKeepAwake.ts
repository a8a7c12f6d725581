import { useEffect } from 'react';
import { useStore } from 'zustand';

import { isDrivingScreen } from '../../features/navigation/createNavigationService';
import { useServices } from '../../services/ServicesContext';

/** Keeps the screen on while a driving screen shows. The home app also shows outside the car, so it needs dock mode. */
export function useKeepAwake(): void {
  const { dockMode, errors, navigation, permissions, platform } = useServices();
  const isDrivingScreenShown = useStore(navigation.store, (state) => isDrivingScreen(state.screenKind));
  const isHomeApp = useStore(permissions.store, (statuses) => statuses.homeRole === 'granted');
  const isDockModeActive = useStore(dockMode.store, (state) => state.isActive);
  const isEnabled = isDrivingScreenShown && (isDockModeActive || !isHomeApp);

  useEffect(() => {
    void errors.runGuarded(() => platform.keepAwake.setKeepAwake(isEnabled));
  }, [errors, isEnabled, platform]);
}

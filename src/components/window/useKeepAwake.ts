import { useEffect } from 'react';
import { useStore } from 'zustand';

import { isDrivingScreen } from '../../features/navigation/createNavigationService';
import { useServices } from '../../services/ServicesContext';

/** Keeps the screen on while a driving screen shows. The home app also shows outside the car, so it lets it sleep. */
export function useKeepAwake(): void {
  const { errors, navigation, permissions, platform } = useServices();
  const isDrivingScreenShown = useStore(navigation.store, (state) => isDrivingScreen(state.screenKind));
  const isHomeApp = useStore(permissions.store, (statuses) => statuses.homeRole === 'granted');
  const isEnabled = isDrivingScreenShown && !isHomeApp;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    void errors.runGuarded(() => platform.keepAwake.setKeepAwake(true));
    return () => void errors.runGuarded(() => platform.keepAwake.setKeepAwake(false));
  }, [errors, isEnabled, platform]);
}

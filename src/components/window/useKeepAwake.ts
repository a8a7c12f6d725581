import { useEffect } from 'react';
import { useStore } from 'zustand';

import { isDrivingScreen } from '../../features/navigation/createNavigationService';
import { useServices } from '../../services/ServicesContext';
import { useIsDockModeActive } from '../state/useIsDockModeActive';
import { useIsHomeApp } from '../state/useIsHomeApp';

/** Keeps the screen on while a driving screen shows. The home app also shows outside the car, so it needs dock mode. */
export function useKeepAwake(): void {
  const { errors, navigation, platform } = useServices();
  const isDrivingScreenShown = useStore(navigation.store, (state) => isDrivingScreen(state.screenKind));
  const isHomeApp = useIsHomeApp();
  const isDockModeActive = useIsDockModeActive();
  const isEnabled = isDrivingScreenShown && (isDockModeActive || !isHomeApp);

  useEffect(() => {
    void errors.runGuarded(() => platform.keepAwake.setKeepAwake(isEnabled));
  }, [errors, isEnabled, platform]);
}

import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getWindowBrightness } from '../../features/theme/getWindowBrightness';
import { useServices } from '../../services/ServicesContext';

/**
 * Applies the theme's brightness while the app is in the foreground. Android shows a resumed window before the app can
 * update it, so a window left by day must not keep the day's brightness.
 */
export function useWindowBrightness(): void {
  const { errors, lifecycle, platform, settings, theme } = useServices();
  const isForeground = useStore(lifecycle.store, (state) => state.isForeground);
  const themeName = useStore(theme.store, (state) => state.themeName);
  const brightness = useStore(settings.store, (state) => (isForeground ? getWindowBrightness(state, themeName) : null));

  useEffect(() => {
    void errors.runGuarded(() => platform.appWindow.setBrightness(brightness));
  }, [brightness, errors, platform]);
}

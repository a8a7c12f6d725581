import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getWindowBrightness } from '../../features/theme/getWindowBrightness';
import { useServices } from '../../services/ServicesContext';
import { useIsForeground } from '../state/useIsForeground';

/**
 * Applies the theme's brightness. Android shows a paused window behind system dialogs, and a resumed one before the app
 * can update it. So a paused window keeps the night brightness, but not the day brightness: it may resume at night.
 */
export function useWindowBrightness(): void {
  const { errors, platform, settings, theme } = useServices();
  const isForeground = useIsForeground();
  const themeName = useStore(theme.store, (state) => state.themeName);
  const isApplied = isForeground || themeName === 'night';
  const brightness = useStore(settings.store, (state) => (isApplied ? getWindowBrightness(state, themeName) : null));

  useEffect(() => {
    void errors.runGuarded(() => platform.appWindow.setBrightness(brightness));
  }, [brightness, errors, platform]);
}

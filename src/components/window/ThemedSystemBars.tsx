import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { isDarkColor } from '../../features/theme/contrast';
import type { SystemBarStyle } from '../../platform/SystemBars';
import { useServices } from '../../services/ServicesContext';
import { OptionalContent } from '../layout/OptionalContent';
import { usePalette } from '../theme/PaletteProvider';

function getBarStyle(fillColor: string): SystemBarStyle {
  return isDarkColor(fillColor) ? 'light' : 'dark';
}

/** Keeps the system bars' icons visible on whatever the current screen draws behind them. */
export function ThemedSystemBars(): ReactNode {
  const { navigation, platform } = useServices();
  const screenKind = useStore(navigation.store, (state) => state.screenKind);
  const { background, topBar } = usePalette(screenKind === 'setup' ? 'setup' : 'background');

  return (
    <OptionalContent>
      <platform.SystemBars
        statusBarStyle={getBarStyle(screenKind === 'cockpit' ? background : topBar)}
        navigationBarStyle={getBarStyle(background)}
      />
    </OptionalContent>
  );
}

import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DEFAULT_COLORS } from '../../features/theme/ThemeColors';
import { useServices } from '../../services/ServicesContext';

import { createPalette, type Palette } from './createPalette';

/** The default serves the recovery screen, which must not depend on stored colours. */
const PaletteContext = createContext(createPalette(DEFAULT_COLORS.night));

export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const themeName = useStore(services.theme.store, (state) => state.themeName);
  const colors = useStore(services.colors.store, (state) => state[themeName]);
  const palette = useMemo(() => createPalette(colors), [colors]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DEFAULT_COLORS, type ThemeColors } from '../../features/theme/ThemeColors';
import { useServices } from '../../services/ServicesContext';

import { createPalettes, type Palette, type SurfaceName } from './createPalette';

/** The default serves the recovery screen, which must not depend on stored colours. */
const PalettesContext = createContext(createPalettes(DEFAULT_COLORS.night));

const SurfaceContext = createContext<SurfaceName>('setup');

/** Draws its children in `colors`, whichever theme is active. */
export function ColorsProvider({ colors, children }: PropsWithChildren<{ colors: ThemeColors }>): ReactNode {
  const palettes = useMemo(() => createPalettes(colors), [colors]);
  return <PalettesContext value={palettes}>{children}</PalettesContext>;
}

/** Draws its children in the user's colours for the active theme. */
export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const themeName = useStore(services.theme.store, (state) => state.themeName);
  const colors = useStore(services.colors.store, (state) => state[themeName]);
  return <ColorsProvider colors={colors}>{children}</ColorsProvider>;
}

/** Declares what its children are drawn on, so that `usePalette` gives them colours for it. It draws nothing. */
export function Surface({ name, children }: PropsWithChildren<{ name: SurfaceName }>): ReactNode {
  return <SurfaceContext value={name}>{children}</SurfaceContext>;
}

/** Returns the palette of `surfaceName`, by default that of the enclosing `Surface`. */
export function usePalette(surfaceName?: SurfaceName): Palette {
  const enclosingSurfaceName = use(SurfaceContext);
  return use(PalettesContext)[surfaceName ?? enclosingSurfaceName];
}

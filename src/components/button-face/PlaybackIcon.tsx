import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { usePalette } from '../theme/PaletteProvider';

/** Shows what a press does: Pause while a player is known to play, and otherwise Play. `size` is in dp. */
export function PlaybackIcon({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  const isPlaying = useStore(useServices().media.store, (state) => state.session?.isPlaying ?? false);
  const Icon = isPlaying ? Pause : Play;
  return <Icon color={palette.label} size={size} />;
}

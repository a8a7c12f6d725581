import { useLingui } from '@lingui/react/macro';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE, ICON_SIZE } from '../theme/tokens';

export function ListeningIndicator(): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();
  const isPaused = useStore(useServices().voice.store, (state) => state.status === 'paused');
  const Icon = isPaused ? MicOff : Mic;

  return (
    <View accessible role="img" aria-label={isPaused ? t`Microphone off` : t`Microphone on`} style={styles.indicator}>
      <Icon color={isPaused ? palette.secondaryText : palette.accent} size={ICON_SIZE.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

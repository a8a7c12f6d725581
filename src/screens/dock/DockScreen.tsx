import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSafeAreaSize } from '../../components/layout/useSafeAreaSize';
import { CONTROL_SIZE } from '../../components/theme/tokens';
import { useServices } from '../../services/ServicesContext';

import { DockHeader } from './DockHeader';
import { DockPager } from './grid/DockPager';
import { LocationIntro } from './LocationIntro';
import { useHomeBackHandler } from './useHomeBackHandler';
import { NumberBadge } from './voice/NumberBadge';

export function DockScreen(): ReactNode {
  const { voice } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaSize();
  useHomeBackHandler();

  return (
    <View style={styles.screen}>
      <DockHeader />
      <View style={{ marginLeft: insets.left }}>
        <DockPager
          width={width}
          height={height - CONTROL_SIZE}
          slotOverlay={NumberBadge}
          onSwipeDown={() => void voice.startListening()}
          onSwipeUp={voice.stopListening}
        />
      </View>
      <LocationIntro />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, userSelect: 'none' },
});

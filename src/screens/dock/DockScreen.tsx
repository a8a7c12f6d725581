import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSafeAreaSize } from '../../components/layout/useSafeAreaSize';
import { CONTROL_SIZE } from '../../components/theme/tokens';

import { DockPager } from './grid/DockPager';
import { LocationIntro } from './LocationIntro';
import { TopBar } from './top-bar/TopBar';
import { useHomeBackHandler } from './useHomeBackHandler';

export function DockScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaSize();
  useHomeBackHandler();

  return (
    <View style={styles.screen}>
      <TopBar />
      <View style={{ marginLeft: insets.left }}>
        <DockPager width={width} height={height - CONTROL_SIZE} />
      </View>
      <LocationIntro />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, userSelect: 'none' },
});

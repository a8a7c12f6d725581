import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Surface, usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE } from '../theme/tokens';

/** The bar has a fixed height, so its text follows the system font scale only up to this factor. */
export const TOP_BAR_MAX_FONT_SCALE = 1.25;

/** A row of `CONTROL_SIZE` height whose colour extends under the status bar. */
export function TopBarFrame({ children }: PropsWithChildren): ReactNode {
  const { topBar } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: topBar, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View style={styles.bar}>
        <Surface name="topBar">{children}</Surface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: CONTROL_SIZE, flexDirection: 'row', alignItems: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from 'react-native-gesture-handler';

import { usePalette } from '../../../components/theme/PaletteProvider';
import { CORNER_RADIUS } from '../../../components/theme/tokens';

/** A grid button. Its press feedback is drawn natively, without a render, and it yields to the page swipe. */
export function Tile({ style, ...touchableProps }: TouchableProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      accessible
      accessibilityRole="button"
      underlayColor={palette.accent}
      activeUnderlayOpacity={0.25}
      {...touchableProps}
      style={[styles.tile, style]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: CORNER_RADIUS.tile },
});

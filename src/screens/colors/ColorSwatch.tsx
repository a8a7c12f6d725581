import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../components/theme/PaletteProvider';

export function ColorSwatch({ hexColor }: { hexColor: string }): ReactNode {
  const { outline } = usePalette();
  return <View style={[styles.swatch, { backgroundColor: hexColor, borderColor: outline }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 40, height: 40, borderRadius: 20, borderWidth: 1 },
});

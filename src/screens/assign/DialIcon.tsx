import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../components/theme/PaletteProvider';

/** A round icon that matches the app icons beside it. `size` is in dp. */
export function DialIcon({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  return (
    <View style={{ padding: size / 4, borderRadius: size / 2, backgroundColor: palette.accent }}>
      <Phone color={palette.accentText} size={size / 2} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../theme/PaletteProvider';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A transparent button that is tinted while pressed. */
export function PressableArea({ style, ...pressableProps }: Props): ReactNode {
  const { pressedOverlay } = usePalette();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && { backgroundColor: pressedOverlay }]}
    />
  );
}

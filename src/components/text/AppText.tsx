import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Palette } from '../theme/createPalette';
import { usePalette } from '../theme/PaletteProvider';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: keyof Palette;
  'aria-live'?: 'polite' | 'assertive';
}

export function AppText({ variant = 'body', color = 'label', style, ...textProps }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Text
      // Unlike `View`, `Text` does not convert `aria-live` to the prop that Android reads.
      accessibilityLiveRegion={textProps['aria-live']}
      {...textProps}
      style={[variants[variant], { color: palette[color] }, style]}
    />
  );
}

const variants = StyleSheet.create({
  /** Text that is read while driving. */
  driving: { fontSize: 24, lineHeight: 30, fontWeight: '500' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '500' },
  emphasis: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 17, lineHeight: 23 },
  heading: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 14, lineHeight: 20 },
});

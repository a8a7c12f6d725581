import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/text/AppText';
import type { Palette } from '../../components/theme/createPalette';

const MAX_FONT_SCALE = 1.2;

/** In dp: one line at `MAX_FONT_SCALE`. */
export const CAPTION_HEIGHT = 36;

interface Props {
  text: string;
  color?: keyof Palette;
}

export function CockpitCaption({ text, color }: Props): ReactNode {
  return (
    <AppText
      variant="driving"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.caption}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});

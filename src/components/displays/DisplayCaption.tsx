import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../text/AppText';
import type { Palette } from '../theme/createPalette';

import { CAPTION_MAX_FONT_SCALE, useCaptionFont } from './useCaptionFont';

interface Props {
  text: string;
  color?: keyof Palette;
}

export function DisplayCaption({ text, color }: Props): ReactNode {
  const font = useCaptionFont();
  return (
    <AppText
      variant="driving"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}
      style={[styles.caption, font]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});

import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Size } from '../../features/buttons/gridLayout';
import type { Palette } from '../theme/createPalette';

import { applyClearance } from './applyClearance';
import { AppText } from './AppText';
import { estimateTextWidthEm } from './estimateTextWidthEm';
import { ValueClearanceContext } from './ValueClearanceContext';

const LINE_HEIGHT_EM = 1.1;

/**
 * In dp. Android rounds `lineHeight` up to a whole pixel, and `adjustsFontSizeToFit` does not reduce it. If the line
 * were then higher than its box, no font size would fit and the text would shrink to 4 dp.
 */
const LINE_ROUNDING_MARGIN = 1;

interface Props {
  text: string;
  /** The font fits this text too, so that its size does not jump between a short and a long value. */
  sizingText?: string;
  maxSize: Size;
  color?: keyof Palette;
}

/** One line of bold text, as large as `maxSize` allows, whatever the system font scale. */
export function FittedValue({ text, sizingText = '', maxSize, color = 'cockpitValue' }: Props): ReactNode {
  const widthEm = Math.max(estimateTextWidthEm(text), estimateTextWidthEm(sizingText));
  const maxFontSize = Math.max(1, Math.floor(Math.min(maxSize.width / widthEm, maxSize.height / LINE_HEIGHT_EM)));
  const { fontSize, offsetY } = applyClearance(maxFontSize, widthEm, use(ValueClearanceContext));
  const lineHeight = fontSize * LINE_HEIGHT_EM;

  return (
    <AppText
      color={color}
      allowFontScaling={false}
      numberOfLines={1}
      // Covers system fonts that are wider than the estimate.
      adjustsFontSizeToFit
      style={[styles.value, { top: offsetY, height: lineHeight + LINE_ROUNDING_MARGIN, fontSize, lineHeight }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  value: {
    alignSelf: 'stretch',
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    textAlign: 'center',
  },
});

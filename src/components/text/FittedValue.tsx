import { sumBy } from 'es-toolkit/math';
import { use, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Size } from '../../features/buttons/gridLayout';
import type { Palette } from '../theme/createPalette';

import { applyClearance } from './applyClearance';
import { AppText } from './AppText';
import { estimateTextWidthEm } from './estimateTextWidthEm';
import { ValueClearanceContext } from './ValueClearanceContext';

const LINE_HEIGHT_EM = 1.1;

/** A unit or day period with the space before it, such as " ft" or " PM". */
const UNIT_PATTERN = /(\s[a-z/]+)/i;

/** A smaller unit leaves more of the width to the digits. */
const UNIT_FONT_SIZE_EM = 0.6;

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

function estimateValueWidthEm(text: string): number {
  return sumBy(
    text.split(UNIT_PATTERN),
    (part) => estimateTextWidthEm(part) * (UNIT_PATTERN.test(part) ? UNIT_FONT_SIZE_EM : 1),
  );
}

function renderWithSmallUnits(text: string, fontSize: number): ReactNode {
  return text.split(UNIT_PATTERN).map((part) =>
    UNIT_PATTERN.test(part) ? (
      <Text key={part} allowFontScaling={false} style={{ fontSize: fontSize * UNIT_FONT_SIZE_EM }}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/** One line of bold text, as large as `maxSize` allows, whatever the system font scale. */
export function FittedValue({ text, sizingText = '', maxSize, color = 'cockpitValue' }: Props): ReactNode {
  const widthEm = Math.max(estimateValueWidthEm(text), estimateValueWidthEm(sizingText));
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
      {UNIT_PATTERN.test(text) ? renderWithSmallUnits(text, fontSize) : text}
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

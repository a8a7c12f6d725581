import { use, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Size } from '../../features/buttons/gridLayout';
import type { Palette } from '../theme/createPalette';

import { AppText } from './AppText';
import { splitValueText } from './splitValueText';
import { ValueClearanceContext } from './ValueClearanceContext';
import { calculateValueLayout } from './valueLayout';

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

function renderWithSmallUnits(text: string, unitFontSize: number): ReactNode {
  const parts = splitValueText(text);
  if (!parts.some((part) => part.isUnit)) {
    return text;
  }
  return parts.map((part) =>
    part.isUnit ? (
      <Text key={part.text} allowFontScaling={false} style={{ fontSize: unitFontSize }}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

/** One line of bold text, as large as `maxSize` allows, whatever the system font scale. */
export function FittedValue({ text, sizingText = '', maxSize, color = 'cockpitValue' }: Props): ReactNode {
  const clearance = use(ValueClearanceContext);
  const { fontSize, unitFontSize, lineHeight, offsetY } = calculateValueLayout([text, sizingText], maxSize, clearance);

  return (
    <AppText
      color={color}
      allowFontScaling={false}
      numberOfLines={1}
      // Covers system fonts that are wider than the estimate.
      adjustsFontSizeToFit
      style={[styles.value, { top: offsetY, height: lineHeight + LINE_ROUNDING_MARGIN, fontSize, lineHeight }]}
    >
      {renderWithSmallUnits(text, unitFontSize)}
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

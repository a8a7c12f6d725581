import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../text/AppText';

import { calculateTitleLayout } from './titleLayout';
import { TOP_BAR_MAX_FONT_SCALE } from './TopBarFrame';

interface Props extends Omit<ComponentProps<typeof AppText>, 'variant'> {
  /** In sp. */
  maxFontSize: number;
  children: string;
}

/** Text that fills its parent's width and fits the top bar's height. A long text shrinks, and then wraps once. */
export function FittedTitle({ maxFontSize, style, ...textProps }: Props): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, TOP_BAR_MAX_FONT_SCALE);
  const { lineCount, ...font } = calculateTitleLayout(textProps.children, width, maxFontSize * fontScale);

  return (
    <AppText
      variant="title"
      allowFontScaling={false}
      numberOfLines={lineCount}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      {...textProps}
      style={[styles.title, font, style]}
    />
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch' },
});

import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteProvider';
import { SPACING } from '../theme/tokens';

import { RowContent, type RowProps } from './RowContent';

interface Props extends Omit<RowProps, 'valueText'> {
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  /** Called on release, so that a drag causes one write. */
  onChange: (value: number) => void;
}

export function SliderRow({ value, min, max, step, formatValue, onChange, ...rowProps }: Props): ReactNode {
  const palette = usePalette();
  const [draftValue, setDraftValue] = useState<number | null>(null);

  function commitValue(nextValue: number): void {
    setDraftValue(null);
    onChange(nextValue);
  }

  return (
    <View>
      <RowContent {...rowProps} valueText={formatValue(draftValue ?? value)} />
      <Slider
        aria-label={rowProps.title}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        onValueChange={setDraftValue}
        onSlidingComplete={commitValue}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: 48, marginHorizontal: SPACING.lg, marginTop: -SPACING.sm },
});

import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactNode } from 'react';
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
  /** Called when a drag ends, so that it causes one write, and on each step by a screen reader or a key. */
  onChange: (value: number) => void;
}

export function SliderRow({ value, min, max, step, formatValue, onChange, ...rowProps }: Props): ReactNode {
  const palette = usePalette();
  const [draftValue, setDraftValue] = useState<number | null>(null);
  const isDragging = useRef(false);

  function startDrag(): void {
    isDragging.current = true;
  }

  function commitValue(nextValue: number): void {
    isDragging.current = false;
    setDraftValue(null);
    onChange(nextValue);
  }

  return (
    <View>
      <RowContent {...rowProps} valueText={formatValue(draftValue ?? value)} />
      <Slider
        accessibilityLabel={rowProps.title}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        onSlidingStart={startDrag}
        // Android calls `onSlidingComplete` only after a touch.
        onValueChange={(nextValue) => (isDragging.current ? setDraftValue(nextValue) : onChange(nextValue))}
        onSlidingComplete={commitValue}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: 48, marginHorizontal: SPACING.lg, marginTop: -SPACING.sm },
});

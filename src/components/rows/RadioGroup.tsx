import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PressableArea } from '../controls/PressableArea';
import { usePalette } from '../theme/PaletteProvider';
import { DISABLED_OPACITY } from '../theme/tokens';

import { RowContent } from './RowContent';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Give the reason in `description`. */
  isDisabled?: boolean;
}

interface Props<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A `width` below 100% arranges the rows in columns. */
  rowStyle?: StyleProp<ViewStyle>;
}

function RadioIndicator({ isSelected, isDisabled }: { isSelected: boolean; isDisabled?: boolean }): ReactNode {
  const { accent, outline } = usePalette();
  return (
    <View style={[styles.ring, { borderColor: isSelected ? accent : outline }, isDisabled && styles.disabled]}>
      {isSelected && <View style={[styles.dot, { backgroundColor: accent }]} />}
    </View>
  );
}

export function RadioGroup<Value>({ choices, value, onChange, rowStyle }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" style={styles.group}>
      {choices.map((choice) => (
        <PressableArea
          key={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          disabled={choice.isDisabled}
          onPress={() => onChange(choice.value)}
          style={[styles.row, rowStyle]}
        >
          <RowContent
            title={choice.label}
            description={choice.description}
            leadingControl={<RadioIndicator isSelected={choice.value === value} isDisabled={choice.isDisabled} />}
          />
        </PressableArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  row: { width: '100%', justifyContent: 'center' },
  ring: { width: 24, height: 24, borderRadius: 12, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 12, height: 12, borderRadius: 6 },
  disabled: { opacity: DISABLED_OPACITY },
});

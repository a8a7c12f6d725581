import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLandscape } from '../layout/useIsLandscape';
import { SPACING } from '../theme/tokens';

import { DialogRow } from './DialogRow';
import { RadioGroup, type Choice } from './RadioGroup';
import type { RowProps } from './RowContent';

/** In landscape, more choices than this do not fit one column without scrolling. */
const MAX_LANDSCAPE_ROW_COUNT = 3;

interface Props<Value> extends Omit<RowProps, 'valueText'> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected choice and opens a dialog with all of them. */
export function ChoiceRow<Value>({ choices, value, onChange, ...rowProps }: Props<Value>): ReactNode {
  const hasTwoColumns = useIsLandscape() && choices.length > MAX_LANDSCAPE_ROW_COUNT;

  return (
    <DialogRow
      {...rowProps}
      valueText={choices.find((choice) => choice.value === value)?.label}
      renderContent={(closeDialog) => (
        <RadioGroup
          choices={choices}
          value={value}
          onChange={(nextValue) => {
            closeDialog();
            onChange(nextValue);
          }}
          rowStyle={[styles.choice, hasTwoColumns && styles.twoColumnChoice]}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: SPACING.sm },
  twoColumnChoice: { width: '50%' },
});

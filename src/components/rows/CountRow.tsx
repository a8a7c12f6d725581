import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../controls/PressableArea';
import { useDialogCellWidth } from '../dialogs/useDialogCellWidth';
import { AppText } from '../text/AppText';
import { usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE, CORNER_RADIUS, SPACING } from '../theme/tokens';

import { DialogRow } from './DialogRow';
import type { RowProps } from './RowContent';

interface CountProps {
  count: number;
  maxCount: number;
  onChange: (count: number) => void;
}

function CountGrid({ count, maxCount, onChange }: CountProps): ReactNode {
  const palette = usePalette();
  const cellWidth = useDialogCellWidth();

  return (
    <View role="radiogroup" style={styles.grid}>
      {range(1, maxCount + 1).map((option) => (
        <View key={option} style={[styles.cell, { width: cellWidth }]}>
          <PressableArea
            role="radio"
            aria-checked={option === count}
            onPress={() => onChange(option)}
            style={[styles.option, { backgroundColor: option === count ? palette.accent : palette.background }]}
          >
            <AppText variant="title" color={option === count ? 'accentText' : 'label'}>
              {option}
            </AppText>
          </PressableArea>
        </View>
      ))}
    </View>
  );
}

/** A row that opens a dialog in which one tap picks a number from 1 to `maxCount`. */
export function CountRow({
  count,
  maxCount,
  onChange,
  ...rowProps
}: CountProps & Omit<RowProps, 'valueText'>): ReactNode {
  return (
    <DialogRow
      {...rowProps}
      valueText={String(count)}
      renderContent={(closeDialog) => (
        <CountGrid
          count={count}
          maxCount={maxCount}
          onChange={(nextCount) => {
            closeDialog();
            onChange(nextCount);
          }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.xl - SPACING.xs },
  cell: { padding: SPACING.xs },
  option: {
    minHeight: CONTROL_SIZE,
    borderRadius: CORNER_RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

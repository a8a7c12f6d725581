import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { RowContent, type RowProps } from '../../components/rows/RowContent';
import { usePalette } from '../../components/theme/PaletteProvider';

interface Props extends RowProps {
  isPending: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** A row that starts a task and shows a spinner until it ends. */
export function TaskRow({ isPending, isDisabled, onPress, ...rowProps }: Props): ReactNode {
  const palette = usePalette();
  return (
    <PressableArea aria-busy={isPending} disabled={isDisabled} onPress={onPress}>
      <RowContent {...rowProps}>
        <ActivityIndicator aria-hidden importantForAccessibility="no" animating={isPending} color={palette.accent} />
      </RowContent>
    </PressableArea>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { PressableArea } from '../controls/PressableArea';
import { usePalette } from '../theme/PaletteProvider';
import { ICON_SIZE } from '../theme/tokens';

import { RowContent, type RowProps } from './RowContent';

interface Props extends RowProps {
  onPress: () => void;
}

/** A row that leads to a screen or dialog. */
export function LinkRow({ onPress, ...rowProps }: Props): ReactNode {
  const palette = usePalette();
  return (
    <PressableArea onPress={onPress}>
      <RowContent {...rowProps}>
        <ChevronRight color={palette.secondaryText} size={ICON_SIZE.small} />
      </RowContent>
    </PressableArea>
  );
}

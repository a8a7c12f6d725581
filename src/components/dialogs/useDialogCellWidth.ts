import type { DimensionValue } from 'react-native';

import { useIsLandscape } from '../layout/useIsLandscape';

const COLUMN_COUNTS = { portrait: 4, landscape: 8 };

/** Returns the width of one cell in a dialog's grid of options. */
export function useDialogCellWidth(): DimensionValue {
  const columnCount = useIsLandscape() ? COLUMN_COUNTS.landscape : COLUMN_COUNTS.portrait;
  return `${100 / columnCount}%`;
}

import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { PressableArea } from '../../components/controls/PressableArea';
import { RowContent } from '../../components/rows/RowContent';
import { usePalette } from '../../components/theme/PaletteProvider';
import { ICON_SIZE } from '../../components/theme/tokens';
import type { ColorElement, ThemeColors } from '../../features/theme/ThemeColors';

import { ColorSwatch } from './ColorSwatch';
import { ELEMENT_TITLES } from './colorTitles';
import { useContrastWarning } from './useContrastWarning';

interface Props {
  colors: ThemeColors;
  element: ColorElement;
  onPress: () => void;
}

export function ColorRow({ colors, element, onPress }: Props): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();
  const warning = useContrastWarning(colors, element);
  const warningText = warning?.isAdjusted ? undefined : warning?.text;

  return (
    <PressableArea onPress={onPress}>
      <RowContent title={t(ELEMENT_TITLES[element])} valueText={colors[element]} description={warningText}>
        {warningText !== undefined && <TriangleAlert color={palette.errorText} size={ICON_SIZE.small} />}
        <ColorSwatch hexColor={colors[element]} />
      </RowContent>
    </PressableArea>
  );
}

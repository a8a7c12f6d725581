import { useLingui } from '@lingui/react/macro';
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../../components/controls/PressableArea';
import { usePageIndex } from '../../../components/state/usePageIndex';
import { usePalette } from '../../../components/theme/PaletteProvider';
import { CONTROL_SIZE, CORNER_RADIUS, SPACING } from '../../../components/theme/tokens';
import { useServices } from '../../../services/ServicesContext';
import { useSetting } from '../../../services/useSetting';

/** Above this count the dots shrink, to leave room for the place name. */
const MAX_LARGE_DOT_COUNT = 4;

/** In dp. */
const DOT_SIZE = { small: 6, large: 9 };

/** Of the dot size. */
const CURRENT_DOT_WIDTH_RATIO = 2.6;
const DOT_GAP_RATIO = 0.7;

/** Shows the current page. A tap turns to the next one, for users who cannot swipe. */
export function PageDots(): ReactNode {
  const { t } = useLingui();
  const { navigation } = useServices();
  const palette = usePalette();
  const pageIndex = usePageIndex();
  const [pageCount] = useSetting('pageCount');

  if (pageCount === 1) {
    return null;
  }

  const pageNumber = pageIndex + 1;
  const dotSize = pageCount > MAX_LARGE_DOT_COUNT ? DOT_SIZE.small : DOT_SIZE.large;
  const dotStyle = { width: dotSize, height: dotSize, borderRadius: dotSize, backgroundColor: palette.outline };
  const currentDotStyle = { ...dotStyle, width: dotSize * CURRENT_DOT_WIDTH_RATIO, backgroundColor: palette.badge };

  return (
    <PressableArea
      aria-label={t`Page ${pageNumber} of ${pageCount}`}
      onPress={() => navigation.showPage((pageIndex + 1) % pageCount)}
      style={[styles.dots, { gap: dotSize * DOT_GAP_RATIO }]}
    >
      {range(pageCount).map((index) => (
        <View key={index} style={index === pageIndex ? currentDotStyle : dotStyle} />
      ))}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  dots: {
    minWidth: CONTROL_SIZE,
    height: CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: CORNER_RADIUS.tile,
  },
});

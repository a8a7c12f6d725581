import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';
import { TOP_BAR_MAX_FONT_SCALE } from '../layout/TopBarFrame';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

/** The current page as "3/8", which is narrower than the page dots. */
export function PageNumber(): ReactNode {
  const { t } = useLingui();
  const pageNumber = useStore(useServices().navigation.store, (state) => state.pageIndex + 1);
  const [pageCount] = useSetting('pageCount');

  return (
    <AppText
      aria-label={t`Page ${pageNumber} of ${pageCount}`}
      variant="title"
      color="secondaryText"
      maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
      style={styles.pageNumber}
    >
      {`${pageNumber}/${pageCount}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pageNumber: { paddingHorizontal: SPACING.sm },
});

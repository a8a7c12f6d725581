import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOP_BAR_MAX_FONT_SCALE } from '../../../components/layout/TopBarFrame';
import { usePageIndex } from '../../../components/state/usePageIndex';
import { AppText } from '../../../components/text/AppText';
import { SPACING } from '../../../components/theme/tokens';
import { useSetting } from '../../../services/useSetting';

/** The current page as "3/8", which is narrower than the page dots. */
export function PageNumber(): ReactNode {
  const { t } = useLingui();
  const pageNumber = usePageIndex() + 1;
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

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../text/AppText';
import { usePalette } from '../theme/PaletteProvider';
import { CORNER_RADIUS, SPACING } from '../theme/tokens';

interface Props extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** A group of rows on one card. */
export function Section({ title, footnote, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="heading" color="accent" style={styles.text}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, { backgroundColor: palette.button }]}>{children}</View>
      {footnote !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  text: { paddingHorizontal: SPACING.md },
  card: { borderRadius: CORNER_RADIUS.tile, overflow: 'hidden' },
});

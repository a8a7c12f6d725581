import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CONTENT_COLUMN_STYLE, SPACING } from '../theme/tokens';

/** A scrolling column of sections. */
export function SetupContent({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.fill} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...CONTENT_COLUMN_STYLE, gap: SPACING.lg, paddingHorizontal: SPACING.md, paddingVertical: SPACING.lg },
});

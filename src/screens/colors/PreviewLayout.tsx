import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../components/layout/useIsLandscape';
import { SPACING } from '../../components/theme/tokens';

/** Keeps `preview` in view while the controls scroll: above them in portrait, and beside them in landscape. */
export function PreviewLayout({ preview, children }: PropsWithChildren<{ preview: ReactNode }>): ReactNode {
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      {/* It scrolls only if the keyboard or large text leaves too little height. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={isLandscape ? styles.sidePane : styles.topPane}
        contentContainerStyle={styles.content}
      >
        {preview}
      </ScrollView>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.content, !isLandscape && styles.contentBelowPreview]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePane: { flexGrow: 0, width: '45%' },
  topPane: { flexGrow: 0, maxHeight: '60%' },
  content: { gap: SPACING.md, padding: SPACING.md },
  contentBelowPreview: { paddingTop: 0 },
});

import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

export function DialogParagraph(props: Pick<ComponentProps<typeof AppText>, 'color' | 'children'>): ReactNode {
  return <AppText {...props} style={styles.paragraph} />;
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});

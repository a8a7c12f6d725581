import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

import { ModalCard } from './ModalCard';

interface Props extends PropsWithChildren {
  title: string;
  /** `TextButton`s, the main action last. */
  actions: ReactNode;
  onDismiss: () => void;
}

/** A dialog that is open for as long as it is mounted. Its content scrolls and has no horizontal padding. */
export function Dialog({ title, actions, onDismiss, children }: Props): ReactNode {
  return (
    <ModalCard position="center" onDismiss={onDismiss}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <ScrollView keyboardShouldPersistTaps="handled" persistentScrollbar style={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  content: { flexGrow: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm, padding: SPACING.md },
});

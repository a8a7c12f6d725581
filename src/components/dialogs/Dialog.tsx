import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

import { ModalCard } from './ModalCard';

interface Props extends PropsWithChildren {
  title: string;
  /** `TextButton`s, the main action last. Without them, the title row has a Cancel button. */
  actions?: ReactNode;
  onDismiss: () => void;
}

/** A dialog that is open for as long as it is mounted. Its content scrolls and has no horizontal padding. */
export function Dialog({ title, actions, onDismiss, children }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <ModalCard position="center" onDismiss={onDismiss}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {!actions && <IconButton icon={X} label={t`Cancel`} onPress={onDismiss} />}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" persistentScrollbar style={styles.content}>
        {children}
      </ScrollView>
      {actions && <View style={styles.actions}>{actions}</View>}
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: SPACING.sm },
  title: { flex: 1, paddingLeft: SPACING.xl, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  content: { flexGrow: 0, marginBottom: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: 0,
  },
});

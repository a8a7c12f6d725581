import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../controls/TextButton';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

import { Dialog } from './Dialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, onConfirm, onCancel }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <TextButton variant="plain" label={cancelLabel ?? t`Cancel`} onPress={onCancel} />
          <TextButton label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});

import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../components/theme/tokens';
import type { ProStatus } from '../../features/billing/entitlement';
import { useProStatus } from '../../services/useProStatus';

import { BuyButton } from './BuyButton';
import { RestoreButton } from './RestoreButton';

const STATUS_TEXTS: Record<ProStatus, { title: MessageDescriptor; message: MessageDescriptor }> = {
  free: { title: msg`Your widgets. No ads.`, message: msg`See more at a glance, with less to distract you.` },
  pending: {
    title: msg`Payment pending`,
    message: msg`Pro unlocks by itself as soon as Google Play has received your payment.`,
  },
  active: { title: msg`You have Pro`, message: msg`Thank you! Widgets are unlocked and the ads are gone.` },
  unverified: {
    title: msg`Connect once to confirm Pro`,
    message: msg`Google Play hasn’t confirmed your purchase for 7 days. Go online briefly to get your widgets back. You won’t pay again.`,
  },
};

interface Props {
  /** Set if the screen was opened while assigning a widget. */
  onChooseWidget?: () => void;
}

/** The state of the purchase, and what the user can do next. */
export function PurchasePanel({ onChooseWidget }: Props): ReactNode {
  const { t } = useLingui();
  const status = useProStatus();
  const { title, message } = STATUS_TEXTS[status];

  return (
    <View style={styles.panel}>
      <View aria-live="polite" collapsable={false} style={styles.texts}>
        <AppText role="heading" variant="driving" style={styles.title}>
          {t(title)}
        </AppText>
        <AppText color="secondaryText" style={styles.message}>
          {t(message)}
        </AppText>
      </View>
      {status === 'free' && (
        <>
          <BuyButton />
          <RestoreButton variant="plain" label={t`Restore purchase`} />
        </>
      )}
      {(status === 'pending' || status === 'unverified') && <RestoreButton variant="filled" label={t`Check now`} />}
      {status === 'active' && onChooseWidget && <TextButton label={t`Choose a widget`} onPress={onChooseWidget} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs },
  texts: { gap: SPACING.xs, padding: SPACING.md },
  title: { fontWeight: '700', textAlign: 'center' },
  message: { textAlign: 'center' },
});

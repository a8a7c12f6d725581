import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LinkRow } from '../../components/rows/LinkRow';
import { Section } from '../../components/rows/Section';
import type { ProStatus } from '../../features/billing/entitlement';
import { useServices } from '../../services/ServicesContext';
import { useProStatus } from '../../services/useProStatus';
import { useStackNavigation } from '../useStackNavigation';

const STATUS_DESCRIPTIONS: Record<ProStatus, MessageDescriptor> = {
  free: msg`Get widgets and remove the ads`,
  pending: msg`Payment pending`,
  active: msg`You have Pro`,
  unverified: msg`Connect once to confirm Pro`,
};

export function ProSection(): ReactNode {
  const { t } = useLingui();
  const { ads } = useServices();
  const navigation = useStackNavigation();
  const status = useProStatus();
  const hasPrivacyOptions = useStore(ads.store, (state) => state.hasPrivacyOptions);

  return (
    <Section>
      <LinkRow
        icon={Sparkles}
        iconColor="accent"
        title={t`Car Dock Pro`}
        description={t(STATUS_DESCRIPTIONS[status])}
        onPress={() => navigation.navigate('Pro')}
      />
      {hasPrivacyOptions && (
        <LinkRow icon={ShieldCheck} title={t`Ad privacy options`} onPress={() => void ads.showPrivacyOptions()} />
      )}
    </Section>
  );
}

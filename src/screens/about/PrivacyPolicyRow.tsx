import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { LinkRow } from '../../components/rows/LinkRow';
import { useServices } from '../../services/ServicesContext';

/** Also shows the URL, for a phone that has no browser. */
export function PrivacyPolicyRow(): ReactNode {
  const { t } = useLingui();
  const { errors, notices, platform } = useServices();
  const policyUrl = platform.deviceInfo.getPrivacyPolicyUrl();

  async function openUrl(url: string): Promise<void> {
    if (!(await platform.intentLauncher.openUri(url, null))) {
      notices.showNotice({ code: 'browserMissing' });
    }
  }

  return (
    policyUrl !== null && (
      <LinkRow
        title={t`Privacy policy`}
        description={policyUrl}
        onPress={() => void errors.runGuarded(() => openUrl(policyUrl), 'actionFailed')}
      />
    )
  );
}

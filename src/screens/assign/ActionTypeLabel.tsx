import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { ACTION_ICONS } from '../../components/button-face/actionIcons';
import { RowContent } from '../../components/rows/RowContent';
import { ACTION_TITLES } from '../../i18n/actionTitles';
import { useProStatus } from '../../services/useProStatus';

import type { AssignableType } from './assignGroups';

export function ActionTypeLabel({ type }: { type: AssignableType }): ReactNode {
  const { t } = useLingui();
  const proStatus = useProStatus();
  const needsPro = type === 'widget' && proStatus !== 'active';

  return (
    <RowContent
      icon={needsPro ? Lock : ACTION_ICONS[type]}
      title={t(ACTION_TITLES[type])}
      description={needsPro ? t`Needs Pro` : undefined}
    />
  );
}

import { useLingui } from '@lingui/react/macro';

import type { Button } from '../../features/buttons/Button';
import { getButtonLabel } from '../../i18n/getButtonLabel';
import { useSetting } from '../../services/useSetting';

export function useButtonLabel(button: Pick<Button, 'action' | 'label' | 'formatOverrides'>): string {
  const { i18n } = useLingui();
  const [speedUnit] = useSetting('speedUnit');
  return getButtonLabel(button, speedUnit, i18n);
}

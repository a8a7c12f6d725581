import { useLingui } from '@lingui/react/macro';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useConfirmation } from './useConfirmation';

/** Asks before Back leaves a screen with unsaved changes. Any other navigation, such as `popTo` after Save, proceeds. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { requestConfirmation, confirmationDialog } = useConfirmation({
    title: t`Discard changes?`,
    message: t`Your changes have not been saved.`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
  });

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      requestConfirmation(() => navigation.dispatch(action));
    } else {
      navigation.dispatch(action);
    }
  });

  return confirmationDialog;
}

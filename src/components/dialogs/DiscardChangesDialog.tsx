import { useLingui } from '@lingui/react/macro';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before Back leaves a screen with unsaved changes. Any other navigation, such as `popTo` after Save, proceeds. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmDialog
        title={t`Discard changes?`}
        message={t`Your changes have not been saved.`}
        confirmLabel={t`Discard`}
        cancelLabel={t`Keep editing`}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}

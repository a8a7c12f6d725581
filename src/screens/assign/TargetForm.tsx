import { useLingui } from '@lingui/react/macro';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { SetupScreen } from '../../components/layout/SetupScreen';
import { useStackNavigation } from '../useStackNavigation';

interface Props extends PropsWithChildren {
  title: string;
  /** If true, Back asks before it discards the input. */
  hasInput: boolean;
  onSave: () => void;
}

/** The frame of a screen on which the user types a button's target. */
export function TargetForm({ title, hasInput, onSave, children }: Props): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasInput, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <SetupScreen title={title} action={<TextButton variant="plain" label={t`Save`} onPress={onSave} />}>
      {children}
      {blockedAction && (
        <ConfirmDialog
          title={t`Discard this button?`}
          message={t`What you entered has not been saved.`}
          confirmLabel={t`Discard`}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </SetupScreen>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { SetupScreen } from '../../components/layout/SetupScreen';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { useAssignAction } from './useAssignAction';

/** Explains notification access before Android's warning about it, and then assigns the now-playing button. */
export function MediaAccessScreen({ route }: ScreenProps<'MediaAccess'>): ReactNode {
  const { t } = useLingui();
  const { permissions } = useServices();
  const assignAction = useAssignAction(route.params);

  async function requestAccess(): Promise<void> {
    if (await permissions.requestPermission('notificationAccess')) {
      await assignAction({ type: 'nowPlaying' });
    }
  }

  return (
    <SetupScreen title={t`Now playing`}>
      <AppText>
        {t`Android shows the title and artist only to apps with notification access. Car Dock uses it for your players alone and reads no notifications.`}
      </AppText>
      <TextButton label={t`Allow access`} onPress={() => void requestAccess()} />
      <TextButton
        variant="outlined"
        label={t`Use Play/Pause instead`}
        onPress={() => void assignAction({ type: 'playPause' })}
      />
      <AppText variant="caption" color="secondaryText">
        {t`If the switch is greyed out, open Car Dock’s app info and choose “Allow restricted settings” in its menu.`}
      </AppText>
    </SetupScreen>
  );
}

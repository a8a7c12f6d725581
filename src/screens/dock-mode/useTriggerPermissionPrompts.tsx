import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { PERMISSION_TITLES } from '../../components/requirements/requirementTexts';
import { getEnabledTriggers } from '../../features/dock-mode/triggerSettings';
import type { Settings } from '../../features/settings/Settings';
import { useServices } from '../../services/ServicesContext';

const PROMPTS = [
  {
    permissionName: 'notifications',
    reason: msg`A notification shows that dock mode is on, lets you stop it, and opens Car Dock with one tap.`,
  },
  {
    permissionName: 'overlay',
    reason: msg`Android needs this before Car Dock may open by itself when you dock the phone. Choose Car Dock on the next screen.`,
  },
] as const;

interface TriggerPermissionPrompts {
  /** Saves `changes`. If that switches a trigger on, asks for each missing permission in turn, with its reason. */
  updateTriggers: (changes: Partial<Settings>) => Promise<void>;
  permissionDialog: ReactNode;
}

export function useTriggerPermissionPrompts(): TriggerPermissionPrompts {
  const { t } = useLingui();
  const { permissions, settings } = useServices();
  const [[prompt, ...remainingPrompts], setPrompts] = useState<(typeof PROMPTS)[number][]>([]);

  async function updateTriggers(changes: Partial<Settings>): Promise<void> {
    const previousCount = getEnabledTriggers(settings.store.getState()).length;
    await settings.updateSettings(changes);
    if (getEnabledTriggers(settings.store.getState()).length > previousCount) {
      setPrompts(PROMPTS.filter(({ permissionName }) => !permissions.isGranted(permissionName)));
    }
  }

  const permissionDialog = prompt && (
    <ConfirmDialog
      title={t(PERMISSION_TITLES[prompt.permissionName])}
      message={t(prompt.reason)}
      confirmLabel={t`Continue`}
      cancelLabel={t`Not now`}
      onConfirm={() =>
        void permissions.requestPermission(prompt.permissionName).then(() => setPrompts(remainingPrompts))
      }
      onCancel={() => setPrompts(remainingPrompts)}
    />
  );

  return { updateTriggers, permissionDialog };
}

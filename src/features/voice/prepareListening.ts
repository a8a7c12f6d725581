import type { PermissionService } from '../permissions/createPermissionService';

import type { SpeechSupportService } from './createSpeechSupportService';
import type { VoiceFailure } from './recognition/VoiceFailure';

interface Dependencies {
  permissions: PermissionService;
  speechSupport: SpeechSupportService;
}

/** Shows the dialogs that Android still allows. Never opens the system settings, since the car may be moving. */
async function requestPermissions(permissions: PermissionService): Promise<void> {
  const { microphone, notifications } = permissions.store.getState();
  if (microphone !== 'denied') {
    return;
  }
  // Notifications are optional, so they are requested only once, together with the microphone.
  if ((await permissions.requestPermission('microphone')) && notifications === 'denied') {
    await permissions.requestPermission('notifications');
  }
}

/** Resolves to the reason why listening cannot start, or to null. Never rejects. */
export async function prepareListening({ permissions, speechSupport }: Dependencies): Promise<VoiceFailure | null> {
  await speechSupport.refreshSupport();
  if (!speechSupport.store.getState().isInstalled) {
    return 'notInstalled';
  }
  await requestPermissions(permissions);
  return permissions.isGranted('microphone') ? null : 'permission';
}

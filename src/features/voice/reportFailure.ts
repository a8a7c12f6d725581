import type { Monitor } from '../../platform/Monitor';
import type { NoticeService } from '../notices/createNoticeService';
import type { Notice } from '../notices/Notice';
import type { PermissionService } from '../permissions/createPermissionService';
import type { SettingsService } from '../settings/createSettingsService';

import type { SpeechSupportService } from './createSpeechSupportService';
import type { VoiceFailure } from './recognition/VoiceFailure';

export interface FailureDependencies {
  monitor: Monitor;
  notices: NoticeService;
  permissions: PermissionService;
  settings: SettingsService;
  speechSupport: SpeechSupportService;
}

function createFailureNotice(
  failure: VoiceFailure,
  { permissions, settings, speechSupport }: FailureDependencies,
): Notice {
  const downloadPack = (): void => void speechSupport.downloadPack(settings.store.getState().language);

  switch (failure) {
    case 'notInstalled':
      return { code: 'speechNotInstalled' };
    case 'offline':
      return { code: 'speechOffline', onAction: downloadPack };
    case 'language':
      return { code: 'speechLanguageMissing', onAction: downloadPack };
    case 'network':
      return { code: 'speechNetworkFailed', onAction: downloadPack };
    case 'permission':
      return { code: 'microphoneDenied', onAction: () => void permissions.openSettings('microphone') };
    case 'audio':
      return { code: 'microphoneUnavailable' };
    case 'busy':
      return { code: 'speechBusy' };
    case 'unknown':
      return { code: 'speechFailed' };
  }
}

/** Logs `voice_error` and shows the reason. */
export function reportFailure(failure: VoiceFailure, dependencies: FailureDependencies): void {
  const { monitor, notices } = dependencies;
  monitor.logEvent('voice_error', failure);
  notices.showNotice(createFailureNotice(failure, dependencies));
}

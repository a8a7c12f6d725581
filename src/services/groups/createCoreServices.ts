import type { I18n } from '@lingui/core';

import { createAppService, type AppService } from '../../features/apps/createAppService';
import { createButtonService, type ButtonService } from '../../features/buttons/createButtonService';
import { createCallService, type CallService } from '../../features/calls/createCallService';
import { createClockService, type ClockService } from '../../features/clock/createClockService';
import { createLifecycleService, type LifecycleService } from '../../features/lifecycle/createLifecycleService';
import { createAudioService, type AudioService } from '../../features/media/createAudioService';
import { createMediaService, type MediaService } from '../../features/media/createMediaService';
import { createNavigationService, type NavigationService } from '../../features/navigation/createNavigationService';
import { createErrorReporter, type ErrorReporter } from '../../features/notices/createErrorReporter';
import { createNoticeService, type NoticeService } from '../../features/notices/createNoticeService';
import { createPermissionService, type PermissionService } from '../../features/permissions/createPermissionService';
import { createSettingsService, type SettingsService } from '../../features/settings/createSettingsService';
import { createStorageService, type StorageService } from '../../features/storage/createStorageService';
import { createI18n } from '../../i18n/createI18n';
import type { DevicePlatform } from '../../platform/DevicePlatform';

/** The services that every other group builds on. */
export interface CoreServices {
  i18n: I18n;
  notices: NoticeService;
  errors: ErrorReporter;
  storage: StorageService;
  lifecycle: LifecycleService;
  clock: ClockService;
  permissions: PermissionService;
  settings: SettingsService;
  navigation: NavigationService;
  buttons: ButtonService;
  apps: AppService;
  audio: AudioService;
  media: MediaService;
  calls: CallService;
}

/** The device and the core services. `permissions` is the service, which replaces the device capability it wraps. */
export type CoreDependencies = Omit<DevicePlatform, 'permissions'> & CoreServices;

export function createCoreServices(platform: DevicePlatform): CoreServices {
  const i18n = createI18n();
  const lifecycle = createLifecycleService(platform);
  const notices = createNoticeService({ ...platform, lifecycle });
  const errors = createErrorReporter({ ...platform, notices });
  const storage = createStorageService({ ...platform, errors });
  const clock = createClockService({ ...platform, lifecycle });
  const permissions = createPermissionService({ systemPermissions: platform.permissions, errors, lifecycle });
  const settings = createSettingsService({ ...platform, errors, notices, storage });
  const navigation = createNavigationService({ ...platform, settings });
  const buttons = createButtonService({ notices, storage });
  const apps = createAppService({ ...platform, errors, notices });
  const audio = createAudioService({ ...platform, errors, notices });
  const media = createMediaService({ ...platform, errors, permissions });
  const calls = createCallService({ ...platform, errors });

  return {
    i18n,
    notices,
    errors,
    storage,
    lifecycle,
    clock,
    permissions,
    settings,
    navigation,
    buttons,
    apps,
    audio,
    media,
    calls,
  };
}

import { createStore } from 'zustand/vanilla';

import { createAdService } from '../features/ads/createAdService';
import { createAppService } from '../features/apps/createAppService';
import { createAutoResponseService } from '../features/auto-response/createAutoResponseService';
import { createBackgroundLocationService } from '../features/background-location/createBackgroundLocationService';
import { createBackupService } from '../features/backup/createBackupService';
import { createProService } from '../features/billing/createProService';
import { createButtonActionService } from '../features/button-actions/createButtonActionService';
import { createButtonEditorService } from '../features/buttons/createButtonEditorService';
import { createButtonService } from '../features/buttons/createButtonService';
import { createCallService } from '../features/calls/createCallService';
import { createClockService } from '../features/clock/createClockService';
import { createDialService } from '../features/dial/createDialService';
import { createDockEventLog } from '../features/dock-mode/createDockEventLog';
import { createDockModeService } from '../features/dock-mode/createDockModeService';
import { createWakeLockScheduler } from '../features/dock-mode/createWakeLockScheduler';
import { createDockingActionService } from '../features/docking/createDockingActionService';
import { createDrivingLockService } from '../features/driving-lock/createDrivingLockService';
import { createLifecycleService } from '../features/lifecycle/createLifecycleService';
import { createLocationAccessService } from '../features/location/createLocationAccessService';
import { createLocationService } from '../features/location/createLocationService';
import { createLockScreenService } from '../features/lock-screen/createLockScreenService';
import { createAudioService } from '../features/media/createAudioService';
import { createMediaService } from '../features/media/createMediaService';
import { createNavigationService } from '../features/navigation/createNavigationService';
import { createErrorReporter } from '../features/notices/createErrorReporter';
import { createNoticeService } from '../features/notices/createNoticeService';
import { createPermissionService } from '../features/permissions/createPermissionService';
import { createPlaceService } from '../features/place/createPlaceService';
import { createSettingsService } from '../features/settings/createSettingsService';
import { createShortcutService } from '../features/shortcuts/createShortcutService';
import { createSpeedAlertService } from '../features/speed-alert/createSpeedAlertService';
import { createStorageService } from '../features/storage/createStorageService';
import { createAutomaticThemeService } from '../features/theme/createAutomaticThemeService';
import { createCoarsePositionService } from '../features/theme/createCoarsePositionService';
import { createColorService } from '../features/theme/createColorService';
import { createThemeService } from '../features/theme/createThemeService';
import { createTripService } from '../features/trip/createTripService';
import { createVoiceServices } from '../features/voice/createVoiceServices';
import { createWidgetService } from '../features/widgets/createWidgetService';
import { createDockNotificationTexts } from '../i18n/createDockNotificationTexts';
import { createI18n } from '../i18n/createI18n';
import { createVoiceTexts } from '../i18n/createVoiceTexts';
import { DEFAULT_SMS_REPLY } from '../i18n/defaultSmsReply';
import { getLocationNotification } from '../i18n/getLocationNotification';
import type { DevicePlatform } from '../platform/DevicePlatform';

import type { Services, StartupState } from './Services';

/**
 * Connects the services in dependency order. Has no side effects: `startServices` starts them. Each factory receives
 * the whole platform, and its `Dependencies` type names the capabilities that it may use.
 */
export function createServices(platform: DevicePlatform): Services {
  const i18n = createI18n();
  const notices = createNoticeService(platform);
  const errors = createErrorReporter({ ...platform, notices });
  const storage = createStorageService({ ...platform, errors });
  const lifecycle = createLifecycleService(platform);
  const clock = createClockService({ ...platform, lifecycle });
  const permissions = createPermissionService({ systemPermissions: platform.permissions, errors, lifecycle });
  const settings = createSettingsService({ ...platform, errors, notices, storage });
  const navigation = createNavigationService({ ...platform, settings });

  const apps = createAppService({ ...platform, errors, notices });
  const audio = createAudioService({ ...platform, errors, notices });
  const dial = createDialService({ ...platform, errors, notices, permissions });
  const media = createMediaService({ ...platform, errors, permissions });

  const calls = createCallService(platform);

  const buttons = createButtonService({ notices, storage });
  const buttonEditor = createButtonEditorService({ ...platform, buttons, errors, notices, settings });

  const wakeLockScheduler = createWakeLockScheduler({ ...platform, errors });
  const dockEvents = createDockEventLog({ ...platform, errors, storage });
  const dockMode = createDockModeService({
    ...platform,
    scheduler: wakeLockScheduler,
    dockEvents,
    errors,
    lifecycle,
    navigation,
    notificationTexts: createDockNotificationTexts(i18n),
    permissions,
    settings,
    storage,
  });
  const lockScreen = createLockScreenService({ ...platform, dockMode, errors, lifecycle, settings });
  const dockingActions = createDockingActionService({
    ...platform,
    scheduler: wakeLockScheduler,
    apps,
    dockEvents,
    dockMode,
    errors,
    lifecycle,
    lockScreen,
    media,
    navigation,
    settings,
    storage,
  });
  const autoResponse = createAutoResponseService({
    ...platform,
    scheduler: wakeLockScheduler,
    dockMode,
    errors,
    getDefaultReplyText: () => i18n.t(DEFAULT_SMS_REPLY),
    lifecycle,
    permissions,
    settings,
    storage,
  });

  const locationAccess = createLocationAccessService({ permissions, storage });
  const location = createLocationService({ ...platform, errors, lifecycle, navigation, permissions, settings });
  const place = createPlaceService({ ...platform, errors, location, settings });
  const speedAlert = createSpeedAlertService({ ...platform, errors, location, settings });
  const drivingLock = createDrivingLockService({ ...platform, lifecycle, location, navigation, settings });
  const trip = createTripService({ ...platform, buttons, location, settings, storage });
  const backgroundLocation = createBackgroundLocationService({
    ...platform,
    dockMode,
    errors,
    getNotification: () => getLocationNotification(i18n),
    lifecycle,
    location,
    permissions,
    settings,
    trip,
  });

  const colors = createColorService({ storage });
  const coarsePosition = createCoarsePositionService({ location, settings, storage });
  const automaticTheme = createAutomaticThemeService({
    ...platform,
    clock,
    coarsePosition,
    errors,
    lifecycle,
    settings,
  });
  const theme = createThemeService({ ...platform, automaticTheme, lifecycle, settings, storage });

  const pro = createProService({ ...platform, errors, lifecycle, navigation, notices, storage });
  const ads = createAdService({
    ...platform,
    errors,
    lifecycle,
    location,
    locationAccess,
    lockScreen,
    navigation,
    pro,
  });
  const widgets = createWidgetService({
    ...platform,
    buttons,
    errors,
    lifecycle,
    lockScreen,
    navigation,
    notices,
    pro,
  });

  const shortcuts = createShortcutService({ ...platform, buttons, dial, errors, notices, permissions });
  const buttonActions = createButtonActionService({
    ...platform,
    apps,
    audio,
    buttons,
    dial,
    errors,
    lifecycle,
    media,
    navigation,
    notices,
    permissions,
    settings,
    shortcuts,
    theme,
    widgets,
  });

  const voiceServices = createVoiceServices({
    ...platform,
    buttonActions,
    buttons,
    calls,
    dockMode,
    errors,
    lifecycle,
    navigation,
    notices,
    permissions,
    settings,
    texts: createVoiceTexts(i18n),
  });

  const backups = createBackupService({ ...platform, buttons, colors, errors, notices, settings, storage });

  return {
    platform,
    startupStore: createStore<StartupState>(() => ({ status: 'starting' })),
    i18n,
    ads,
    apps,
    audio,
    automaticTheme,
    autoResponse,
    backups,
    backgroundLocation,
    buttonActions,
    buttonEditor,
    buttons,
    calls,
    clock,
    coarsePosition,
    colors,
    dial,
    dockEvents,
    dockingActions,
    dockMode,
    drivingLock,
    errors,
    lifecycle,
    location,
    locationAccess,
    lockScreen,
    media,
    navigation,
    notices,
    permissions,
    place,
    pro,
    settings,
    shortcuts,
    speedAlert,
    storage,
    theme,
    trip,
    widgets,
    ...voiceServices,
  };
}

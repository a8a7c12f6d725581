import type { I18n } from '@lingui/core';
import type { StoreApi } from 'zustand/vanilla';

import type { AppService } from '../features/apps/createAppService';
import type { AutoResponseService } from '../features/auto-response/createAutoResponseService';
import type { BackgroundLocationService } from '../features/background-location/createBackgroundLocationService';
import type { BackupService } from '../features/backup/createBackupService';
import type { ButtonActionService } from '../features/button-actions/createButtonActionService';
import type { ButtonEditorService } from '../features/buttons/createButtonEditorService';
import type { ButtonService } from '../features/buttons/createButtonService';
import type { CallService } from '../features/calls/createCallService';
import type { ClockService } from '../features/clock/createClockService';
import type { DialService } from '../features/dial/createDialService';
import type { DockEventLog } from '../features/dock-mode/createDockEventLog';
import type { DockModeService } from '../features/dock-mode/createDockModeService';
import type { DockingActionService } from '../features/docking/createDockingActionService';
import type { DrivingLockService } from '../features/driving-lock/createDrivingLockService';
import type { LifecycleService } from '../features/lifecycle/createLifecycleService';
import type { LocationAccessService } from '../features/location/createLocationAccessService';
import type { LocationService } from '../features/location/createLocationService';
import type { LockScreenService } from '../features/lock-screen/createLockScreenService';
import type { AudioService } from '../features/media/createAudioService';
import type { MediaService } from '../features/media/createMediaService';
import type { NavigationService } from '../features/navigation/createNavigationService';
import type { ErrorReporter } from '../features/notices/createErrorReporter';
import type { NoticeService } from '../features/notices/createNoticeService';
import type { PermissionService } from '../features/permissions/createPermissionService';
import type { PlaceService } from '../features/place/createPlaceService';
import type { SettingsService } from '../features/settings/createSettingsService';
import type { ShortcutService } from '../features/shortcuts/createShortcutService';
import type { SpeedAlertService } from '../features/speed-alert/createSpeedAlertService';
import type { StorageService } from '../features/storage/createStorageService';
import type { AutomaticThemeService } from '../features/theme/createAutomaticThemeService';
import type { CoarsePositionService } from '../features/theme/createCoarsePositionService';
import type { ColorService } from '../features/theme/createColorService';
import type { ThemeService } from '../features/theme/createThemeService';
import type { TripService } from '../features/trip/createTripService';
import type { VoiceServices } from '../features/voice/createVoiceServices';
import type { DevicePlatform } from '../platform/DevicePlatform';

export interface StartupState {
  status: 'starting' | 'ready' | 'failed';
}

/** Created once for each process, outside React, because some services work while no screen is mounted. */
export interface Services extends VoiceServices {
  platform: DevicePlatform;
  startupStore: StoreApi<StartupState>;
  i18n: I18n;
  apps: AppService;
  audio: AudioService;
  automaticTheme: AutomaticThemeService;
  autoResponse: AutoResponseService;
  backups: BackupService;
  backgroundLocation: BackgroundLocationService;
  buttonActions: ButtonActionService;
  buttonEditor: ButtonEditorService;
  buttons: ButtonService;
  calls: CallService;
  clock: ClockService;
  coarsePosition: CoarsePositionService;
  colors: ColorService;
  dial: DialService;
  dockEvents: DockEventLog;
  dockingActions: DockingActionService;
  dockMode: DockModeService;
  drivingLock: DrivingLockService;
  errors: ErrorReporter;
  lifecycle: LifecycleService;
  location: LocationService;
  locationAccess: LocationAccessService;
  lockScreen: LockScreenService;
  media: MediaService;
  navigation: NavigationService;
  notices: NoticeService;
  permissions: PermissionService;
  place: PlaceService;
  settings: SettingsService;
  shortcuts: ShortcutService;
  speedAlert: SpeedAlertService;
  storage: StorageService;
  theme: ThemeService;
  trip: TripService;
}

import type { IntentLauncher } from '../../platform/IntentLauncher';
import type { AppService } from '../apps/createAppService';
import type { Button } from '../buttons/Button';
import { openDestination } from '../destinations/openDestination';
import type { DialService } from '../dial/createDialService';
import type { AudioService } from '../media/createAudioService';
import type { MediaService } from '../media/createMediaService';
import type { NavigationService } from '../navigation/createNavigationService';
import type { NoticeService } from '../notices/createNoticeService';
import type { PermissionService } from '../permissions/createPermissionService';
import type { ShortcutService } from '../shortcuts/createShortcutService';
import type { ThemeService } from '../theme/createThemeService';
import type { WidgetService } from '../widgets/createWidgetService';

export interface ActionDependencies {
  intentLauncher: IntentLauncher;
  apps: AppService;
  audio: AudioService;
  dial: DialService;
  media: MediaService;
  navigation: NavigationService;
  notices: NoticeService;
  permissions: PermissionService;
  shortcuts: ShortcutService;
  theme: ThemeService;
  widgets: WidgetService;
  exitApp: () => Promise<void>;
}

async function startVoiceCommand({ intentLauncher, notices }: ActionDependencies): Promise<void> {
  const isStarted = await intentLauncher.startVoiceCommand();
  if (!isStarted) {
    notices.showNotice({ code: 'voiceCommandMissing' });
  }
}

/** The access is missing if the button was imported, or if the user has revoked it. */
function offerMediaAccess({ notices, permissions }: ActionDependencies): void {
  if (!permissions.isGranted('notificationAccess')) {
    notices.showNotice({
      code: 'mediaAccessMissing',
      onAction: () => void permissions.requestPermission('notificationAccess'),
    });
  }
}

/** Dispatches the button's action to the service that performs it. */
export async function executeAction(button: Button, dependencies: ActionDependencies): Promise<void> {
  const { action, formatOverrides } = button;
  const { apps, audio, dial, media, navigation, shortcuts, theme, widgets, exitApp } = dependencies;

  switch (action.type) {
    case 'app':
      await apps.launchApp(action.packageName);
      return;
    case 'appShortcut':
      return shortcuts.launchAppShortcut(action);
    case 'intentShortcut':
      return shortcuts.launchIntentShortcut(action);
    case 'dial':
      return dial.dialNumber(action.phoneNumber);
    case 'destination':
      return openDestination(action.destination, dependencies);
    case 'widget':
      return widgets.pressWidget({ ...button, action });
    case 'speed':
    case 'direction':
    case 'altitude':
    case 'time':
    case 'date':
      navigation.requestRoute({ name: 'Cockpit', params: { displayType: action.type, formatOverrides } });
      return;
    case 'trip':
      navigation.requestRoute({ name: 'Trip' });
      return;
    case 'playPause':
      return media.sendMediaKey('playPause');
    case 'nowPlaying':
      offerMediaAccess(dependencies);
      return media.sendMediaKey('playPause');
    case 'stopPlayback':
      return media.sendMediaKey('stop');
    case 'nextTrack':
      return media.sendMediaKey('next');
    case 'previousTrack':
      return media.sendMediaKey('previous');
    case 'volumeUp':
      return audio.adjustVolume('raise');
    case 'volumeDown':
      return audio.adjustVolume('lower');
    case 'mute':
      return audio.toggleMute();
    case 'speaker':
      return audio.toggleSpeaker();
    case 'voiceCommand':
      return startVoiceCommand(dependencies);
    case 'themeToggle':
      theme.toggleTheme();
      return;
    case 'exit':
      return exitApp();
  }
}

import type { AppService } from '../apps/createAppService';
import type { Button } from '../buttons/Button';
import type { AudioService } from '../media/createAudioService';
import type { MediaService } from '../media/createMediaService';
import type { NavigationService } from '../navigation/createNavigationService';

export interface ActionDependencies {
  apps: AppService;
  audio: AudioService;
  media: MediaService;
  navigation: NavigationService;
  exitApp: () => Promise<void>;
}

/** Hands the button's action to the service that performs it. */
export async function executeAction(button: Button, dependencies: ActionDependencies): Promise<void> {
  const { action, formatOverrides } = button;
  const { apps, audio, media, navigation, exitApp } = dependencies;

  switch (action.type) {
    case 'app':
      await apps.launchApp(action.packageName);
      return;
    case 'speed':
    case 'direction':
    case 'altitude':
    case 'time':
    case 'date':
      navigation.requestRoute({ name: 'Cockpit', params: { displayType: action.type, formatOverrides } });
      return;
    case 'playPause':
    case 'nowPlaying':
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
    case 'exit':
      return exitApp();
    default:
      throw new RangeError(`action.type has no handler, received ${action.type}`);
  }
}

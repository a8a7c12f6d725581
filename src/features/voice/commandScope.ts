import type { ActionType } from '../buttons/ButtonAction';
import { isDrivingScreen, type ScreenKind } from '../navigation/createNavigationService';

import type { VoiceCommand } from './commands/VoiceCommand';

/** `awaitingReturn` applies while another app is in front. */
export type CommandScope = 'driving' | 'setup' | 'awaitingReturn';

const MEDIA_AND_VOLUME_TYPES: readonly ActionType[] = [
  'playPause',
  'stopPlayback',
  'nextTrack',
  'previousTrack',
  'nowPlaying',
  'volumeUp',
  'volumeDown',
  'mute',
];

export function getCommandScope(isForeground: boolean, screenKind: ScreenKind | null): CommandScope {
  if (!isForeground) {
    return 'awaitingReturn';
  }
  return isDrivingScreen(screenKind) ? 'driving' : 'setup';
}

/** `labelledType` is the action type of the button whose label was spoken, or undefined for any other command. */
export function isCommandAllowed(command: VoiceCommand, scope: CommandScope, labelledType?: ActionType): boolean {
  if (scope === 'driving' || command.type === 'showDock' || command.type === 'stopListening') {
    return true;
  }
  return scope === 'awaitingReturn' && labelledType !== undefined && MEDIA_AND_VOLUME_TYPES.includes(labelledType);
}

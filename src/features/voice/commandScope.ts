import { MEDIA_AND_VOLUME_TYPES, type ActionType } from '../buttons/ButtonAction';
import { isDrivingScreen, type ScreenKind } from '../navigation/createNavigationService';

import type { VoiceCommand } from './commands/VoiceCommand';

export type CommandScope = 'driving' | 'setup' | 'background';

export function getCommandScope(isForeground: boolean, screenKind: ScreenKind | null): CommandScope {
  if (!isForeground) {
    return 'background';
  }
  return isDrivingScreen(screenKind) ? 'driving' : 'setup';
}

/** `labelActionType` is the action type of the button whose label was spoken, or undefined for other commands. */
export function isCommandAllowed(command: VoiceCommand, scope: CommandScope, labelActionType?: ActionType): boolean {
  if (scope === 'driving' || command.type === 'showDock' || command.type === 'stopListening') {
    return true;
  }
  return scope === 'background' && MEDIA_AND_VOLUME_TYPES.some((type) => type === labelActionType);
}

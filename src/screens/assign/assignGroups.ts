import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ActionType } from '../../features/buttons/ButtonAction';

/** The picker of `appShortcut` also creates `intentShortcut` actions. */
export type AssignableType = Exclude<ActionType, 'intentShortcut'>;

interface AssignGroup {
  title: MessageDescriptor;
  types: readonly AssignableType[];
}

export const ASSIGN_GROUPS: readonly AssignGroup[] = [
  { title: msg`Apps and shortcuts`, types: ['app', 'appShortcut', 'dial', 'destination', 'widget'] },
  { title: msg`Driving displays`, types: ['speed', 'altitude', 'direction', 'time', 'date', 'trip'] },
  { title: msg`Media`, types: ['playPause', 'stopPlayback', 'previousTrack', 'nextTrack', 'nowPlaying'] },
  { title: msg`Sound`, types: ['volumeDown', 'volumeUp', 'mute', 'speaker'] },
  { title: msg`System`, types: ['voiceCommand', 'themeToggle', 'exit'] },
];

import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ActionType } from '../features/buttons/ButtonAction';

/** Each action type's title in the Assign sheet, which is also the default label of a button without a target. */
export const ACTION_TITLES: Record<ActionType, MessageDescriptor> = {
  app: msg`App`,
  appShortcut: msg`Shortcut`,
  intentShortcut: msg`Shortcut`,
  dial: msg`Direct dial`,
  destination: msg`Destination`,
  widget: msg`Widget`,
  speed: msg`Speed`,
  direction: msg`Direction`,
  altitude: msg`Altitude`,
  time: msg`Time`,
  date: msg`Date`,
  trip: msg`Trip`,
  playPause: msg`Play/Pause`,
  stopPlayback: msg`Stop`,
  nextTrack: msg`Next`,
  previousTrack: msg`Previous`,
  nowPlaying: msg`Now playing`,
  volumeUp: msg`Louder`,
  volumeDown: msg`Quieter`,
  mute: msg`Mute`,
  speaker: msg`Speaker`,
  voiceCommand: msg`Voice command`,
  themeToggle: msg`Day/Night`,
  exit: msg`Exit`,
};

import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ActionType, SimpleActionType } from '../../features/buttons/ButtonAction';
import type { PickerRouteName } from '../routes';

/** An action that is assigned at once, or one whose target is chosen on `pickerRoute` first. */
export type AssignOption = { type: SimpleActionType } | { type: ActionType; pickerRoute: PickerRouteName };

interface AssignGroup {
  title: MessageDescriptor;
  options: readonly AssignOption[];
}

export const ASSIGN_GROUPS: readonly AssignGroup[] = [
  {
    title: msg`Apps and shortcuts`,
    options: [
      { type: 'app', pickerRoute: 'AppPicker' },
      { type: 'appShortcut', pickerRoute: 'ShortcutPicker' },
      { type: 'dial', pickerRoute: 'DialForm' },
      { type: 'destination', pickerRoute: 'DestinationForm' },
      { type: 'widget', pickerRoute: 'WidgetPicker' },
    ],
  },
  {
    title: msg`Driving displays`,
    options: [
      { type: 'speed' },
      { type: 'altitude' },
      { type: 'direction' },
      { type: 'time' },
      { type: 'date' },
      { type: 'trip' },
    ],
  },
  {
    title: msg`Media`,
    options: [
      { type: 'playPause' },
      { type: 'stopPlayback' },
      { type: 'previousTrack' },
      { type: 'nextTrack' },
      { type: 'nowPlaying' },
    ],
  },
  {
    title: msg`Sound`,
    options: [{ type: 'volumeDown' }, { type: 'volumeUp' }, { type: 'mute' }, { type: 'speaker' }],
  },
  {
    title: msg`System`,
    options: [{ type: 'voiceCommand' }, { type: 'themeToggle' }, { type: 'exit' }],
  },
];

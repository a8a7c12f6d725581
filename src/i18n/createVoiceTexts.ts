import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { VoiceTexts } from '../features/voice/VoiceTexts';

import { getButtonLabel } from './getButtonLabel';

export function createVoiceTexts(i18n: I18n): VoiceTexts {
  return {
    getButtonLabel: (button, defaultSpeedUnit) => getButtonLabel(button, defaultSpeedUnit, i18n),
    // The recognizer may transcribe this, so no translation may contain a command word.
    getDialAnnouncement: (name) => i18n.t(msg`Calling ${name}`),
    getNotification: () => ({
      channelName: i18n.t(msg`Voice control`),
      title: i18n.t(msg`Voice control is on`),
      text: i18n.t(msg`Say “home” or tap here to return to the Dock.`),
      stopLabel: i18n.t(msg`Stop listening`),
    }),
  };
}

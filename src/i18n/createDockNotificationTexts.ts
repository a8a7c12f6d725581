import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { DockNotificationStatus, DockNotificationTexts } from '../features/dock-mode/DockNotificationTexts';

function getStatusBody({ isActive, answersCalls, repliesToSms }: DockNotificationStatus): MessageDescriptor {
  if (!isActive) {
    return msg`Dock mode starts by itself.`;
  }
  if (answersCalls) {
    return repliesToSms
      ? msg`Calls and SMS messages are answered automatically.`
      : msg`Calls are answered automatically.`;
  }
  return repliesToSms ? msg`SMS messages are answered automatically.` : msg`Tap to open Car Dock.`;
}

export function createDockNotificationTexts(i18n: I18n): DockNotificationTexts {
  return {
    getStatusText: (status) => ({
      channelName: i18n.t(msg`Dock mode status`),
      title: i18n.t(status.isActive ? msg`Dock mode is on` : msg`Waiting for the car`),
      body: i18n.t(getStatusBody(status)),
    }),
    getStopLabel: () => i18n.t(msg`Stop`),
    getOpenPromptText: () => ({
      channelName: i18n.t(msg`Dock mode start`),
      title: i18n.t(msg`Dock mode has started`),
      body: i18n.t(msg`Tap to open Car Dock.`),
    }),
  };
}

import type { NotificationText } from '../../platform/DockWatcher';

export interface DockNotificationStatus {
  isActive: boolean;
  answersCalls: boolean;
  repliesToSms: boolean;
}

/** The texts of dock mode's notifications, in the current interface language. */
export interface DockNotificationTexts {
  getStatusText: (status: DockNotificationStatus) => NotificationText;
  getStopLabel: () => string;
  getOpenPromptText: () => NotificationText;
}

export type NoticeCode =
  | 'actionFailed'
  | 'appNotInstalled'
  | 'backgroundServiceFailed'
  | 'backupExportFailed'
  | 'backupImageDamaged'
  | 'backupImported'
  | 'backupImportUndone'
  | 'backupUnreadable'
  | 'browserMissing'
  | 'buttonCleared'
  | 'buttonCountCapped'
  | 'contactPickerFailed'
  | 'destinationInvalid'
  | 'imageUnreadable'
  | 'mediaAccessMissing'
  | 'microphoneDenied'
  | 'microphoneUnavailable'
  | 'navigationAppMissing'
  | 'pageCountCapped'
  | 'phoneAppMissing'
  | 'proUnverified'
  | 'purchaseNotCompleted'
  | 'purchaseNotFound'
  | 'purchasePending'
  | 'saveFailed'
  | 'shortcutMissing'
  | 'shortcutNeedsHomeRole'
  | 'shortcutUnsafe'
  | 'shortcutUnusable'
  | 'smsReplyFailed'
  | 'speakerRefused'
  | 'speechBusy'
  | 'speechFailed'
  | 'speechLanguageMissing'
  | 'speechNetworkFailed'
  | 'speechNotInstalled'
  | 'speechOffline'
  | 'speechPackFailed'
  | 'speechPackRequested'
  | 'storeUnreachable'
  | 'undoPageFull'
  | 'voiceButtonEmpty'
  | 'voiceCommandMissing'
  | 'widgetHasNoApp'
  | 'widgetLimitReached'
  | 'widgetMissing'
  | 'widgetSetupFailed';

/** A short message to the user. Features raise a code; `NoticeBanner` translates it. */
export interface Notice {
  code: NoticeCode;
  /** Values for the placeholders in the message. */
  values?: Record<string, string | number>;
  /** Adds a button, such as Undo, whose label `NOTICE_MESSAGES` defines. */
  onAction?: () => void;
  /** Called once when the notice expires, is dismissed or is replaced, unless `onAction` was called. */
  onExpire?: () => void;
}

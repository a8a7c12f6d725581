import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { NoticeCode } from '../../features/notices/Notice';

interface NoticeMessage {
  /** Its placeholders are filled from `Notice.values`. */
  text: MessageDescriptor;
  /** The label of the button that calls `Notice.onAction`. */
  actionLabel?: MessageDescriptor;
}

export const NOTICE_MESSAGES: Record<NoticeCode, NoticeMessage> = {
  actionFailed: { text: msg`That didn’t work. Please try again.` },
  appNotInstalled: { text: msg`App not installed` },
  backgroundServiceFailed: { text: msg`Android didn’t let Car Dock run in the background.` },
  backupExportFailed: { text: msg`Couldn’t export. Free up storage space and try again.` },
  backupImageDamaged: { text: msg`Invalid backup: an image is damaged. Your setup is unchanged.` },
  backupImported: { text: msg`Backup imported` },
  backupImportUndone: { text: msg`Import undone` },
  backupUnreadable: { text: msg`Couldn’t read the file. Save it on this phone and try again.` },
  browserMissing: { text: msg`No browser installed` },
  buttonCleared: { text: msg`Button cleared`, actionLabel: msg`Undo` },
  buttonCountCapped: { text: msg`This phone’s memory allows up to {maxButtonsPerPage} buttons per page.` },
  contactPickerFailed: { text: msg`Couldn’t open your contacts. Type the number instead.` },
  destinationInvalid: { text: msg`This destination is not valid. Assign the button again.` },
  imageUnreadable: { text: msg`Couldn’t read this image. Choose another one.` },
  mediaAccessMissing: { text: msg`Showing the title needs notification access.`, actionLabel: msg`Allow` },
  microphoneDenied: { text: msg`Microphone access denied`, actionLabel: msg`Allow` },
  microphoneUnavailable: { text: msg`Voice control stopped: the microphone is unavailable` },
  navigationAppMissing: { text: msg`No navigation app installed` },
  pageCountCapped: { text: msg`This phone’s memory allows up to {maxPageCount} pages.` },
  phoneAppMissing: { text: msg`No phone app installed` },
  proUnverified: { text: msg`Connect to the internet once to confirm Pro.` },
  purchaseNotCompleted: { text: msg`Purchase not completed` },
  purchaseNotFound: { text: msg`No Pro purchase found for this Google account.` },
  purchasePending: { text: msg`Google Play is still waiting for your payment.` },
  saveFailed: { text: msg`Couldn’t save. Free up storage space and try again.` },
  shortcutMissing: { text: msg`This shortcut no longer exists. Assign the button again.` },
  shortcutNeedsHomeRole: { text: msg`This shortcut needs Car Dock as the home app.`, actionLabel: msg`Set up` },
  shortcutUnsafe: { text: msg`This shortcut was blocked for your security.` },
  shortcutUnusable: { text: msg`The app didn’t provide a shortcut that Car Dock can open.` },
  smsReplyFailed: { text: msg`Couldn’t send the SMS reply.` },
  speechBusy: { text: msg`Voice control stopped: speech recognition is busy` },
  speechFailed: { text: msg`Voice control stopped: speech recognition keeps failing` },
  speechLanguageMissing: { text: msg`No speech pack for this language`, actionLabel: msg`Get pack` },
  speechNetworkFailed: { text: msg`Can’t reach the speech service`, actionLabel: msg`Get pack` },
  speechNotInstalled: { text: msg`Speech recognition not installed` },
  speechOffline: { text: msg`Offline: install offline speech pack`, actionLabel: msg`Get pack` },
  speechPackFailed: { text: msg`Couldn’t get the speech pack. Try again when you’re online.` },
  speechPackRequested: { text: msg`Getting the speech pack…` },
  storeUnreachable: { text: msg`Can’t reach Google Play. Check your connection.` },
  undoPageFull: { text: msg`Couldn’t undo: the page has no empty button left.` },
  speakerRefused: { text: msg`Android didn’t switch the speaker. Use the call screen.` },
  voiceButtonEmpty: { text: msg`Button {buttonNumber} is empty` },
  voiceCommandMissing: { text: msg`No voice search or voice dialler installed` },
  widgetHasNoApp: { text: msg`This widget has no app to open.` },
  widgetLimitReached: { text: msg`A page holds at most two widgets, hidden ones included.` },
  widgetMissing: { text: msg`This widget is not installed. Install its app or clear the button.` },
  widgetSetupFailed: { text: msg`Couldn’t set up this widget.` },
};

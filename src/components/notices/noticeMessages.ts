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
  buttonCleared: { text: msg`Button cleared`, actionLabel: msg`Undo` },
  buttonCountCapped: { text: msg`This phone’s memory allows up to {maxButtonsPerPage} buttons per page.` },
  imageUnreadable: { text: msg`Couldn’t read this image. Choose another one.` },
  pageCountCapped: { text: msg`This phone’s memory allows up to {maxPageCount} pages.` },
  saveFailed: { text: msg`Couldn’t save. Free up storage space and try again.` },
  smsReplyFailed: { text: msg`Couldn’t send the SMS reply.` },
  undoPageFull: { text: msg`Couldn’t undo: the page has no empty button left.` },
  speakerRefused: { text: msg`Android didn’t switch the speaker. Use the call screen.` },
};

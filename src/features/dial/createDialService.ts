import type { AudioOutput } from '../../platform/AudioOutput';
import type { ContactNumber, Dialer } from '../../platform/Dialer';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { NoticeService } from '../notices/createNoticeService';
import type { PermissionService } from '../permissions/createPermissionService';

import { canCallDirectly } from './phoneNumbers';

export interface DialService {
  /** Null if the user cancels, or with a notice if the picker fails. */
  pickContactNumber: () => Promise<ContactNumber | null>;
  /** Calls `phoneNumber` or, where that is not allowed, opens the dialer with it. Rejects if the device call fails. */
  dialNumber: (phoneNumber: string) => Promise<void>;
}

interface Dependencies {
  audioOutput: AudioOutput;
  dialer: Dialer;
  errors: ErrorReporter;
  notices: NoticeService;
  permissions: PermissionService;
}

export function createDialService({ audioOutput, dialer, errors, notices, permissions }: Dependencies): DialService {
  async function pickContactNumber(): Promise<ContactNumber | null> {
    return (await errors.runGuarded(() => dialer.pickContactNumber(), 'contactPickerFailed')) ?? null;
  }

  async function dialNumber(phoneNumber: string): Promise<void> {
    if (permissions.isGranted('placeCalls') && canCallDirectly(phoneNumber)) {
      const { isHeadsetConnected } = await audioOutput.getState();
      await dialer.placeCall(phoneNumber, { isSpeakerOn: !isHeadsetConnected });
      return;
    }
    const isOpened = await dialer.openDialer(phoneNumber);
    if (!isOpened) {
      notices.showNotice({ code: 'phoneAppMissing' });
    }
  }

  return { pickContactNumber, dialNumber };
}

import type { ContactNumber, Dialer } from '../../src/platform/Dialer';

import type { FakeAppLifecycle } from './createFakeAppLifecycle';

interface PlacedCall {
  phoneNumber: string;
  isSpeakerOn: boolean;
}

export interface FakeDialer extends Dialer {
  /** Sets the result of the contact picker. Null stands for cancelling it. */
  setPickedContact: (contact: ContactNumber | null) => void;
  uninstallPhoneApp: () => void;
  getPlacedCalls: () => PlacedCall[];
}

export function createFakeDialer(appLifecycle: FakeAppLifecycle): FakeDialer {
  const placedCalls: PlacedCall[] = [];
  let pickedContact: ContactNumber | null = { name: 'Office', phoneNumber: '+49 30 23125 000' };
  let hasPhoneApp = true;

  return {
    pickContactNumber: async () => pickedContact,
    async placeCall(phoneNumber, { isSpeakerOn }) {
      placedCalls.push({ phoneNumber, isSpeakerOn });
      appLifecycle.showOtherApp(`Calling ${phoneNumber}`);
    },
    async openDialer(phoneNumber) {
      if (hasPhoneApp) {
        appLifecycle.showOtherApp(`Dialer: ${phoneNumber}`);
      }
      return hasPhoneApp;
    },
    setPickedContact(contact) {
      pickedContact = contact;
    },
    uninstallPhoneApp() {
      hasPhoneApp = false;
    },
    getPlacedCalls: () => placedCalls,
  };
}

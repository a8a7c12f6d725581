import { dialerModule } from '../../modules/car-dock/src/DialerModule';
import type { Dialer } from '../platform/Dialer';

export function createAndroidDialer(): Dialer {
  return {
    pickContactNumber: () => dialerModule.pickContactNumber(),

    placeCall: (phoneNumber, { isSpeakerOn }) => dialerModule.placeCall(phoneNumber, isSpeakerOn),

    openDialer: (phoneNumber) => dialerModule.openDialer(phoneNumber),
  };
}

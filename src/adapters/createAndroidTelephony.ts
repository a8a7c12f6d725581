import { telephonyModule, type CallState } from '../../modules/car-dock/src/TelephonyModule';
import type { PhoneState, Telephony } from '../platform/Telephony';

const PHONE_STATES: Record<CallState, PhoneState> = { IDLE: 'idle', RINGING: 'ringing', OFFHOOK: 'offHook' };

export function createAndroidTelephony(): Telephony {
  return {
    isRinging: () => telephonyModule.isRinging(),

    subscribeToPhoneState(listener) {
      const subscription = telephonyModule.addListener('onCallStateChange', (event) =>
        listener(PHONE_STATES[event.callState]),
      );
      return () => subscription.remove();
    },

    answerRingingCall: () => telephonyModule.acceptRingingCall(),
  };
}

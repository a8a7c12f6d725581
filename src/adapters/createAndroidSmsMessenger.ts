import { smsModule } from '../../modules/car-dock/src/SmsModule';
import type { SmsMessenger } from '../platform/SmsMessenger';

export function createAndroidSmsMessenger(): SmsMessenger {
  return {
    subscribeToMessages(listener) {
      const subscription = smsModule.addListener('onMessage', listener);
      return () => subscription.remove();
    },

    async getSimCountryCode(subscriptionId) {
      const countryIso = await smsModule.getSimCountryIso(subscriptionId);
      return countryIso === '' ? null : countryIso.toUpperCase();
    },

    sendMessage: ({ subscriptionId, phoneNumber, text }) => smsModule.sendMessage(subscriptionId, phoneNumber, text),
  };
}

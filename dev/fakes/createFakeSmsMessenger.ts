import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IncomingSms, OutgoingSms, SmsMessenger } from '../../src/platform/SmsMessenger';

import { createEmitter } from './createEmitter';

/** By subscription id. */
const SIM_COUNTRY_CODES: Partial<Record<number, string>> = { 1: 'DE', 2: 'AT' };

export interface FakeSmsMessenger extends SmsMessenger {
  store: StoreApi<{ sentMessages: OutgoingSms[] }>;
  /** The phone has a German SIM with `subscriptionId` 1, the default, and an Austrian one with 2. */
  receiveMessage: (senderAddress: string, subscriptionId?: number) => void;
  getSentMessages: () => OutgoingSms[];
  getListenerCount: () => number;
}

export function createFakeSmsMessenger(): FakeSmsMessenger {
  const store = createStore<{ sentMessages: OutgoingSms[] }>(() => ({ sentMessages: [] }));
  const incomingMessages = createEmitter<[IncomingSms]>();

  return {
    store,
    subscribeToMessages: incomingMessages.addListener,
    getSimCountryCode: async (subscriptionId) => SIM_COUNTRY_CODES[subscriptionId] ?? null,
    sendMessage: async (message) => store.setState((state) => ({ sentMessages: [...state.sentMessages, message] })),
    receiveMessage: (senderAddress, subscriptionId = 1) =>
      incomingMessages.emitEvent({ senderAddress, subscriptionId }),
    getSentMessages: () => store.getState().sentMessages,
    getListenerCount: incomingMessages.getListenerCount,
  };
}

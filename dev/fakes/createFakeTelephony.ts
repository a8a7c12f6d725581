import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioMode } from '../../src/platform/AudioModeSource';
import type { PhoneState, Telephony } from '../../src/platform/Telephony';

import { createEmitter } from './createEmitter';
import type { FakeAudioModeSource } from './createFakeAudioModeSource';

export interface FakeTelephony extends Telephony {
  store: StoreApi<{ phoneState: PhoneState }>;
  receiveCall: () => void;
  /** The user dials, or answers manually. */
  startCall: () => void;
  endCall: () => void;
  /** Returns how often the app has called `answerRingingCall`. */
  getAnswerCount: () => number;
  getListenerCount: () => number;
}

export function createFakeTelephony(audioModeSource: FakeAudioModeSource): FakeTelephony {
  const store = createStore<{ phoneState: PhoneState }>(() => ({ phoneState: 'idle' }));
  const stateChanges = createEmitter<[PhoneState]>();
  let answerCount = 0;

  function getPhoneState(): PhoneState {
    return store.getState().phoneState;
  }

  function setCallState(phoneState: PhoneState, audioMode: AudioMode): void {
    store.setState({ phoneState });
    audioModeSource.setAudioMode(audioMode);
    stateChanges.emitEvent(phoneState);
  }

  return {
    store,
    isRinging: () => getPhoneState() === 'ringing',
    subscribeToPhoneState: stateChanges.addListener,
    async answerRingingCall() {
      answerCount += 1;
      if (getPhoneState() === 'ringing') {
        setCallState('offHook', 'inCall');
      }
    },
    // A waiting call keeps the audio mode of a cellular call, but replaces that of a VoIP call.
    receiveCall: () => setCallState('ringing', getPhoneState() === 'offHook' ? 'inCall' : 'ringing'),
    startCall: () => setCallState('offHook', 'inCall'),
    endCall: () => setCallState('idle', 'normal'),
    getAnswerCount: () => answerCount,
    getListenerCount: stateChanges.getListenerCount,
  };
}

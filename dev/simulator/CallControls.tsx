import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

export function CallControls({ platform }: { platform: FakePlatform }): ReactNode {
  const { audioModeSource, smsMessenger, telephony } = platform;
  const phoneState = useStore(telephony.store, (state) => state.phoneState);
  const audioMode = useSyncExternalStore(audioModeSource.subscribeToAudioMode, audioModeSource.getAudioMode);
  const sentMessages = useStore(smsMessenger.store, (state) => state.sentMessages);
  const [senderAddress, setSenderAddress] = useState('+49 171 3920012');

  return (
    <details>
      <summary>Calls and SMS</summary>
      <p>
        Phone: {phoneState}, audio mode: {audioMode}
      </p>
      <button onClick={telephony.receiveCall}>Incoming call</button>
      <button onClick={() => audioModeSource.setAudioMode('inCall')}>VoIP call</button>
      <button onClick={telephony.endCall}>Hang up</button>
      <label>
        SMS sender
        <input value={senderAddress} onChange={(event) => setSenderAddress(event.target.value)} />
      </label>
      <button onClick={() => smsMessenger.receiveMessage(senderAddress)}>Incoming SMS</button>
      {sentMessages.map(({ phoneNumber, text }, index) => (
        <p key={index}>
          Sent to {phoneNumber}: {text}
        </p>
      ))}
    </details>
  );
}

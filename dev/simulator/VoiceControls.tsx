import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { RECOGNITION_ERROR_CODES } from '../../src/platform/SpeechRecognizer';
import type { FakePlatform } from '../fakes/createFakePlatform';

import { Checkbox } from './Checkbox';

export function VoiceControls({ platform }: { platform: FakePlatform }): ReactNode {
  const { microphoneService, speechRecognizer, speechSynthesizer } = platform;
  const [phrase, setPhrase] = useState('');
  const { isInstalled } = useStore(speechRecognizer.store);
  const { lastAnnouncement } = useStore(speechSynthesizer.store);

  function emitPhrase(emitResult: (...transcripts: string[]) => void): void {
    emitResult(...phrase.split('|'));
    setPhrase('');
  }

  return (
    <details>
      <summary>Voice</summary>
      <form action={() => emitPhrase(speechRecognizer.emitFinal)}>
        <label>
          Phrase
          <input value={phrase} placeholder="best | alternative" onChange={(event) => setPhrase(event.target.value)} />
        </label>
        <button type="submit">Say</button>
        <button type="button" onClick={() => emitPhrase(speechRecognizer.emitInterim)}>
          Interim result
        </button>
        <button type="button" onClick={() => speechRecognizer.emitEnd(null)}>
          Silence
        </button>
      </form>
      {RECOGNITION_ERROR_CODES.map((errorCode) => (
        <button key={errorCode} onClick={() => speechRecognizer.emitEnd(errorCode)}>
          Error: {errorCode}
        </button>
      ))}
      <button onClick={microphoneService.pressStop}>Stop on the voice notification</button>
      <Checkbox
        label="Recognizer installed"
        isChecked={isInstalled}
        onChange={(isChecked) => speechRecognizer.store.setState({ isInstalled: isChecked })}
      />
      {lastAnnouncement && <p>Said aloud: {lastAnnouncement.text}</p>}
    </details>
  );
}

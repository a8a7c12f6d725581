import { useEffect, useState, type ReactNode } from 'react';

import type { FakePlatform } from '../fakes/createFakePlatform';
import { replayDrive, type DriveSample } from '../fakes/replayDrive';

import { SelectField } from './SelectField';

const RATE_OPTIONS = [1, 5, 20].map((rate) => ({ value: rate, label: String(rate) }));

export function DriveControls({ platform }: { platform: FakePlatform }): ReactNode {
  const [samples, setSamples] = useState<DriveSample[]>([]);
  const [playbackRate, setPlaybackRate] = useState(1);
  const [errorMessage, setErrorMessage] = useState('');

  useEffect(() => replayDrive(platform.locationSource, samples, playbackRate), [platform, playbackRate, samples]);

  async function loadDriveFile(file: File | undefined): Promise<void> {
    try {
      const content: unknown = JSON.parse((await file?.text()) ?? '[]');
      if (!Array.isArray(content)) {
        throw new TypeError(`A drive file must hold a JSON array of samples, received ${typeof content}`);
      }
      setSamples(content as DriveSample[]);
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <details>
      <summary>Recorded drive</summary>
      <SelectField label="Playback rate" value={playbackRate} options={RATE_OPTIONS} onChange={setPlaybackRate} />
      {playbackRate > 1 && <p>A reading still lasts 7 real seconds, so a short loss of the fix does not show.</p>}
      <form onReset={() => setSamples([])}>
        <label>
          Drive file
          <input type="file" accept=".json" onChange={(event) => void loadDriveFile(event.target.files?.[0])} />
        </label>
        <button type="reset">Stop replay</button>
      </form>
      <output>{errorMessage}</output>
    </details>
  );
}

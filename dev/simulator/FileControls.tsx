import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

export function FileControls({ platform }: { platform: FakePlatform }): ReactNode {
  const { store } = platform.documentExchange;
  const sharedFile = useStore(store, (state) => state.sharedFile);

  return (
    <details open={sharedFile !== null}>
      <summary>Backup files</summary>
      {sharedFile && (
        <a download={sharedFile.fileName} href={`data:application/json,${encodeURIComponent(sharedFile.json)}`}>
          Download {sharedFile.fileName}
        </a>
      )}
      <label>
        File to import
        <input type="file" onChange={({ target }) => store.setState({ chosenFile: target.files?.[0] ?? null })} />
      </label>
    </details>
  );
}

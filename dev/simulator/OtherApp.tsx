import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

/** Covers the app while another one is in front, and names it. */
export function OtherApp({ platform }: { platform: FakePlatform }): ReactNode {
  const otherAppName = useStore(platform.appLifecycle.store, (state) => state.otherAppName);
  return (
    otherAppName !== null && (
      <div className="other-app">
        <h2>{otherAppName}</h2>
        <button onClick={platform.appLifecycle.resumeApp}>Return to Car Dock</button>
      </div>
    )
  );
}

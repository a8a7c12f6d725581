import type { ReactNode } from 'react';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { NumberField } from './NumberField';

interface Props {
  platform: FakePlatform;
  onRotate: () => void;
}

export function DeviceControls({ platform, onRotate }: Props): ReactNode {
  const deviceStore = platform.deviceInfo.store;

  function reinstallApp(): void {
    localStorage.clear();
    // The hardware stays the same: a state change saves it again.
    deviceStore.setState({ ...deviceStore.getState() });
    location.reload();
  }

  return (
    <details open>
      <summary>Phone</summary>
      <NumberField
        label="RAM at install (GiB)"
        initialValue={deviceStore.getState().totalMemoryGib}
        onChange={(totalMemoryGib) => deviceStore.setState({ totalMemoryGib })}
      />
      <button onClick={onRotate}>Rotate</button>
      <button onClick={platform.homeScreen.pressHome}>Home</button>
      <button onClick={reinstallApp}>Reinstall</button>
    </details>
  );
}

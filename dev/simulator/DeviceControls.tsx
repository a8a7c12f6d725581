import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { Checkbox } from './Checkbox';
import { NumberField } from './NumberField';

interface Props {
  platform: FakePlatform;
  onRotate: () => void;
}

export function DeviceControls({ platform, onRotate }: Props): ReactNode {
  const deviceStore = platform.deviceInfo.store;
  const { isOnline } = useStore(platform.connectivity.store);

  function reinstallApp(): void {
    localStorage.clear();
    // A reinstallation keeps the hardware. This state change writes it to `localStorage` again.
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
      <Checkbox
        label="Online"
        isChecked={isOnline}
        onChange={(isChecked) => platform.connectivity.store.setState({ isOnline: isChecked })}
      />
      <button onClick={onRotate}>Rotate</button>
      <button onClick={platform.homeScreen.pressHome}>Home</button>
      <button onClick={reinstallApp}>Reinstall</button>
    </details>
  );
}

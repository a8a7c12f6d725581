import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { Checkbox } from './Checkbox';
import { SelectField } from './SelectField';

/** Each value is the GiB that Android reports for a phone with that much RAM. */
const MEMORY_OPTIONS = [
  { value: 7.4, label: '8 GB' },
  { value: 1.8, label: '2 GB' },
  { value: 0.9, label: '1 GB' },
  { value: 0.45, label: '512 MB' },
];

interface Props {
  platform: FakePlatform;
  onRotate?: () => void;
}

export function DeviceControls({ platform, onRotate }: Props): ReactNode {
  const deviceStore = platform.deviceInfo.store;
  const billingStore = platform.billing.store;
  const { totalMemoryGib } = useStore(deviceStore);
  const { isOnline } = useStore(platform.connectivity.store);

  function reinstallApp(): void {
    localStorage.clear();
    // A reinstallation keeps the hardware and the purchases. These state changes write them to `localStorage` again.
    deviceStore.setState({ ...deviceStore.getState() });
    billingStore.setState({ ...billingStore.getState() });
    location.reload();
  }

  return (
    <details open>
      <summary>Phone</summary>
      <SelectField
        label="RAM (after Reinstall)"
        value={totalMemoryGib}
        options={MEMORY_OPTIONS}
        onChange={(value) => deviceStore.setState({ totalMemoryGib: value })}
      />
      <Checkbox
        label="Online"
        isChecked={isOnline}
        onChange={(isChecked) => platform.connectivity.store.setState({ isOnline: isChecked })}
      />
      {onRotate && <button onClick={onRotate}>Rotate</button>}
      <button onClick={platform.homeScreen.pressHome}>Home</button>
      <button onClick={reinstallApp}>Reinstall</button>
    </details>
  );
}

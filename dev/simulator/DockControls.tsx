import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { Checkbox } from './Checkbox';
import { NumberField } from './NumberField';

export function DockControls({ platform }: { platform: FakePlatform }): ReactNode {
  const { appActivity, appLifecycle, bluetoothDevices, dockWatcher, keyguard, magnetometer } = platform;
  const { isPowerConnected, isScreenOn, options, openPrompt } = useStore(dockWatcher.store);
  const { pairedDevices, connectedIds } = useStore(bluetoothDevices.store);
  const isLocked = useStore(keyguard.store, (state) => state.status !== 'unlocked');

  return (
    <details>
      <summary>Car dock</summary>
      <Checkbox label="Charger" isChecked={isPowerConnected} onChange={dockWatcher.setPowerConnected} />
      {pairedDevices.map(({ id, name }) => (
        <Checkbox
          key={id}
          label={`${name} connected`}
          isChecked={connectedIds.includes(id)}
          onChange={(isConnected) => bluetoothDevices.setConnected(id, isConnected)}
        />
      ))}
      <NumberField
        label="Magnetic field (µT)"
        initialValue={magnetometer.store.getState().fieldMicrotesla}
        onChange={(fieldMicrotesla) => magnetometer.setFieldStrength(fieldMicrotesla || 0)}
      />
      <Checkbox label="Screen on" isChecked={isScreenOn} onChange={dockWatcher.setScreenOn} />
      <Checkbox
        label="Locked with a PIN"
        isChecked={isLocked}
        onChange={(isChecked) => keyguard.setStatus(isChecked ? 'secured' : 'unlocked')}
      />
      <button onClick={appActivity.launchFromIcon}>Tap the app icon</button>
      {options && <p>{`Notification: ${options.title}. ${options.body}`}</p>}
      {options?.stopLabel && <button onClick={() => dockWatcher.pressStop()}>{options.stopLabel}</button>}
      {openPrompt && <button onClick={appLifecycle.resumeApp}>{openPrompt.title}</button>}
    </details>
  );
}

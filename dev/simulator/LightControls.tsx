import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { NumberField } from './NumberField';

export function LightControls({ platform }: { platform: FakePlatform }): ReactNode {
  const { appWindow, lightSensor } = platform;
  const { isAvailable, illuminanceLux } = useStore(lightSensor.store);
  const { brightness, orientation } = useStore(appWindow.store);

  return (
    <details>
      <summary>Light and window</summary>
      <NumberField
        label="Light (lux)"
        initialValue={illuminanceLux ?? 0}
        onChange={(value) => lightSensor.setIlluminance(value || 0)}
      />
      <label>
        Has a light sensor (after reload)
        <input
          type="checkbox"
          checked={isAvailable}
          onChange={(event) => lightSensor.store.setState({ isAvailable: event.target.checked })}
        />
      </label>
      <p>
        Brightness: {brightness ?? 'system'}, orientation: {orientation}
      </p>
    </details>
  );
}

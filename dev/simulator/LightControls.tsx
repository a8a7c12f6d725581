import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { Checkbox } from './Checkbox';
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
      <Checkbox
        label="Has a light sensor (after a reload)"
        isChecked={isAvailable}
        onChange={(isChecked) => lightSensor.store.setState({ isAvailable: isChecked })}
      />
      <p>
        Brightness: {brightness ?? 'system'}, orientation: {orientation}
      </p>
    </details>
  );
}

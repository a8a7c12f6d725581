import { useEffect, useState, type ReactNode } from 'react';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { NumberField } from './NumberField';

const FIX_INTERVAL_MS = 1_000;

const INITIAL_VALUES = { speedKmh: 87, headingDeg: 45, mslAltitudeM: 519, latitude: 48.137, longitude: 11.575 };

const FIELDS: { key: keyof typeof INITIAL_VALUES; label: string }[] = [
  { key: 'speedKmh', label: 'Speed (km/h)' },
  { key: 'headingDeg', label: 'Heading (°)' },
  { key: 'mslAltitudeM', label: 'Altitude (m)' },
  { key: 'latitude', label: 'Latitude' },
  { key: 'longitude', label: 'Longitude' },
];

export function LocationControls({ platform }: { platform: FakePlatform }): ReactNode {
  const [isSending, setIsSending] = useState(false);
  const [values, setValues] = useState(INITIAL_VALUES);

  useEffect(() => {
    if (!isSending) {
      return undefined;
    }
    const { speedKmh, ...fix } = values;
    const intervalId = setInterval(
      () => platform.locationSource.emitFix({ ...fix, speedMps: speedKmh / 3.6 }),
      FIX_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isSending, platform, values]);

  return (
    <details open>
      <summary>GPS</summary>
      <label>
        Send a fix every second
        <input type="checkbox" checked={isSending} onChange={(event) => setIsSending(event.target.checked)} />
      </label>
      {FIELDS.map(({ key, label }) => (
        <NumberField
          key={key}
          label={label}
          initialValue={INITIAL_VALUES[key]}
          onChange={(value) => setValues({ ...values, [key]: value })}
        />
      ))}
    </details>
  );
}

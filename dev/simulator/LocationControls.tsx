import { useEffect, useState, type ReactNode } from 'react';

import type { LocationFix } from '../../src/platform/LocationSource';
import type { FakePlatform } from '../fakes/createFakePlatform';

import { Checkbox } from './Checkbox';
import { DrivingStatus } from './DrivingStatus';
import { NumberField } from './NumberField';

const FIX_INTERVAL_MS = 1_000;
const METERS_PER_LATITUDE_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

const INITIAL_VALUES = { speedKmh: 87, headingDeg: 45, mslAltitudeM: 519, latitude: 48.137, longitude: 11.575 };

const FIELDS: { key: keyof typeof INITIAL_VALUES; label: string }[] = [
  { key: 'speedKmh', label: 'Speed (km/h)' },
  { key: 'headingDeg', label: 'Heading (°)' },
  { key: 'mslAltitudeM', label: 'Altitude (m)' },
  { key: 'latitude', label: 'Latitude' },
  { key: 'longitude', label: 'Longitude' },
];

/** Returns the position after `elapsedMs` of driving straight ahead from `start`. */
function getPositionAfter(start: typeof INITIAL_VALUES, elapsedMs: number): Partial<LocationFix> {
  const { speedKmh, headingDeg, latitude, longitude } = start;
  const speedMps = speedKmh / 3.6;
  const distanceDeg = (speedMps * elapsedMs) / 1000 / METERS_PER_LATITUDE_DEGREE;
  const heading = headingDeg * RADIANS_PER_DEGREE;
  return {
    latitude: latitude + distanceDeg * Math.cos(heading),
    longitude: longitude + (distanceDeg * Math.sin(heading)) / Math.cos(latitude * RADIANS_PER_DEGREE),
  };
}

export function LocationControls({ platform }: { platform: FakePlatform }): ReactNode {
  const [isSending, setIsSending] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const [values, setValues] = useState(INITIAL_VALUES);

  useEffect(() => {
    if (!isSending) {
      return undefined;
    }
    const { speedKmh, ...fix } = values;
    const startTimeMs = Date.now();
    const intervalId = setInterval(() => {
      const position = isMoving ? getPositionAfter(values, Date.now() - startTimeMs) : {};
      platform.locationSource.emitFix({ ...fix, ...position, speedMps: speedKmh / 3.6 });
    }, FIX_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isMoving, isSending, platform, values]);

  return (
    <details open>
      <summary>GPS</summary>
      <Checkbox label="Send a fix every second" isChecked={isSending} onChange={setIsSending} />
      <Checkbox label="Move along the heading" isChecked={isMoving} onChange={setIsMoving} />
      {FIELDS.map(({ key, label }) => (
        <NumberField
          key={key}
          label={label}
          initialValue={INITIAL_VALUES[key]}
          onChange={(value) => setValues({ ...values, [key]: value })}
        />
      ))}
      <DrivingStatus platform={platform} />
    </details>
  );
}

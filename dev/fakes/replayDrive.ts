import type { FakeLocationSource } from './createFakeLocationSource';

/** One row of a drive file, which is a JSON array of these. */
export interface DriveSample {
  elapsedSeconds: number;
  hasFix: boolean;
  latitude: number;
  longitude: number;
  /** Above sea level. */
  altitudeM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
}

/** Emits each sample that has a fix at its recorded time, divided by `playbackRate`. Returns a function that stops it. */
export function replayDrive(locationSource: FakeLocationSource, samples: DriveSample[], playbackRate = 1): () => void {
  const startTimeMs = Date.now();

  function scheduleSample(sample: DriveSample): ReturnType<typeof setTimeout> {
    const { latitude, longitude, speedMps, headingDeg, altitudeM } = sample;
    const elapsedMs = Math.round(sample.elapsedSeconds * 1000);
    const fix = {
      latitude,
      longitude,
      speedMps,
      headingDeg,
      mslAltitudeM: altitudeM,
      timestampMs: startTimeMs + elapsedMs,
    };
    return setTimeout(() => locationSource.emitFix(fix), elapsedMs / playbackRate);
  }

  const timeoutIds = samples.filter((sample) => sample.hasFix).map(scheduleSample);
  return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
}

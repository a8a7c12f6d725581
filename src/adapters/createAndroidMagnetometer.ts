import { magnetometerModule } from '../../modules/car-dock/src/MagnetometerModule';
import type { Magnetometer } from '../platform/Magnetometer';

/** Reads through the dock service's own sampler, so that the screen shows the very value that the trigger compares. */
export function createAndroidMagnetometer(): Magnetometer {
  return {
    isAvailable: () => magnetometerModule.isAvailable(),

    watchFieldStrength(listener) {
      const subscription = magnetometerModule.addListener('onFieldStrength', (event) =>
        listener(event.fieldMicrotesla),
      );
      return () => subscription.remove();
    },
  };
}

import { LightSensor as ExpoLightSensor } from 'expo-sensors';

import type { LightSensor } from '../platform/LightSensor';

export function createAndroidLightSensor(): LightSensor {
  return {
    isAvailable: () => ExpoLightSensor.isAvailableAsync(),

    subscribeToIlluminance(listener) {
      // expo-sensors discards events within its update interval, and the sensor does not repeat a discarded value.
      ExpoLightSensor.setUpdateInterval(0);
      const subscription = ExpoLightSensor.addListener(({ illuminance }) => listener(illuminance));
      return () => subscription.remove();
    },
  };
}

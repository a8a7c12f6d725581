import type { Unsubscribe } from './Unsubscribe';

/** The ambient light sensor. It works only while the activity is resumed. */
export interface LightSensor {
  isAvailable: () => Promise<boolean>;
  /** Reports the current value shortly after subscribing, and from then on only changes. */
  subscribeToIlluminance: (listener: (illuminanceLux: number) => void) => Unsubscribe;
}

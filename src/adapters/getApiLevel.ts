import { platformApiLevel } from 'expo-device';

export function getApiLevel(): number {
  // `platformApiLevel` is null only on other operating systems.
  return platformApiLevel ?? 0;
}

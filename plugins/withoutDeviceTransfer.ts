import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/**
 * Excludes the app's data from a transfer to a new phone, which `allowBackup` does not cover from Android 12 on.
 * Widget ids, the entitlement and the memory cap are valid on one device only. The rules are in `modules/car-dock`.
 */
export default function withoutDeviceTransfer(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/car_dock_data_extraction_rules';
    return modConfig;
  });
}

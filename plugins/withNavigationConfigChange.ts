import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/**
 * Prevents an activity restart when a Bluetooth input device, such as a steering wheel remote, connects or disconnects.
 * Android reports that as a `navigation` configuration change, which Expo's template does not list.
 */
export default function withNavigationConfigChange(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(activity.$['android:configChanges']?.split('|')).add('navigation');
    activity.$['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
}

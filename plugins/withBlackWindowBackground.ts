import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidStyles } from 'expo/config-plugins';

const THEME_NAMES = ['Theme.App.SplashScreen', 'AppTheme'];

/** Makes everything before the first React frame black, so that a start at night does not flash white. */
export default function withBlackWindowBackground(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (modConfig) => {
    for (const themeName of THEME_NAMES) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: { name: themeName },
        name: 'android:windowBackground',
        value: '@android:color/black',
      });
    }
    return modConfig;
  });
}

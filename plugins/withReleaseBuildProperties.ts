import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const GRADLE_PROPERTIES = {
  // Twice the limits of Expo's template, which Android Lint and R8 can exhaust.
  'org.gradle.jvmargs': '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
  // The ads SDK depends on a WorkManager version whose keep rules name no constructor. In strict mode R8 removes
  // that of its database, and the app crashes at start.
  'android.r8.strictFullModeForKeepRules': 'false',
};

export default function withReleaseBuildProperties(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    for (const [name, value] of Object.entries(GRADLE_PROPERTIES)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, name, value);
    }
    return modConfig;
  });
}

type BuildSettings = Record<string, string | undefined>;

const ADMOB_ID_PATTERNS = {
  ADMOB_APP_ID: /^ca-app-pub-\d{16}~\d{10}$/,
  EXPO_PUBLIC_ADMOB_BANNER_UNIT_ID: /^ca-app-pub-\d{16}\/\d{10}$/,
};

/** The prefix of all of Google's test ids. */
const TEST_PUBLISHER_ID = 'ca-app-pub-3940256099942544';

function validateHttpsUrl(settings: BuildSettings, name: string): void {
  const url = settings[name] ?? '';
  if (URL.parse(url)?.protocol !== 'https:') {
    throw new Error(`${name} must be an https:// URL in a production build, received "${url}"`);
  }
}

function validateAdMobIds(settings: BuildSettings): void {
  for (const [name, pattern] of Object.entries(ADMOB_ID_PATTERNS)) {
    const id = settings[name] ?? '';
    if (!pattern.test(id) || id.startsWith(TEST_PUBLISHER_ID)) {
      throw new Error(
        `${name} must match ${pattern.source} and not be a test id in a production build, received "${id}"`,
      );
    }
  }
}

/** Throws if a setting does not suit the build profile, so that the build fails instead of the released app. */
export function validateBuildSettings(settings: BuildSettings): void {
  const bannerUnitId = settings.EXPO_PUBLIC_ADMOB_BANNER_UNIT_ID;
  if (settings.EAS_BUILD_PROFILE === 'development' && bannerUnitId) {
    throw new Error(
      `EXPO_PUBLIC_ADMOB_BANNER_UNIT_ID must be empty in a development build, received "${bannerUnitId}"`,
    );
  }
  if (settings.EAS_BUILD_PROFILE !== 'production') {
    return;
  }

  // Android blocks plain HTTP in a release build.
  validateHttpsUrl(settings, 'EXPO_PUBLIC_PLACE_API_URL');
  // Google Play requires a link to the privacy policy in the app.
  validateHttpsUrl(settings, 'EXPO_PUBLIC_PRIVACY_POLICY_URL');
  validateAdMobIds(settings);
}

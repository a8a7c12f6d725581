type BuildSettings = Record<string, string | undefined>;

/** Android blocks plain HTTP in a release build. */
function isHttpsUrl(text: string): boolean {
  return URL.parse(text)?.protocol === 'https:';
}

/** Throws if the `production` profile lacks a setting, so that the build fails instead of the released app. */
export function validateBuildSettings(settings: BuildSettings): void {
  if (settings.EAS_BUILD_PROFILE !== 'production') {
    return;
  }

  const placeApiUrl = settings.EXPO_PUBLIC_PLACE_API_URL ?? '';
  if (!isHttpsUrl(placeApiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_PLACE_API_URL must be an https:// URL in a production build, received "${placeApiUrl}"`,
    );
  }
}

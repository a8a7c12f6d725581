import { validateBuildSettings } from './validateBuildSettings';

const PRODUCTION_SETTINGS = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_PLACE_API_URL: 'https://place.example.com',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
  ADMOB_APP_ID: 'ca-app-pub-1234567890123456~1234567890',
  EXPO_PUBLIC_ADMOB_BANNER_UNIT_ID: 'ca-app-pub-1234567890123456/1234567890',
};

test('accepts a production build with every setting', () => {
  expect(() => validateBuildSettings(PRODUCTION_SETTINGS)).not.toThrow();
});

test.each([undefined, 'development', 'preview'])('requires no setting for the profile %s', (profile) => {
  expect(() => validateBuildSettings({ EAS_BUILD_PROFILE: profile })).not.toThrow();
});

describe.each(['EXPO_PUBLIC_PLACE_API_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL'])('%s', (name) => {
  test.each([undefined, '', 'example.com', 'http://example.com'])('refuses %j in a production build', (url) => {
    expect(() => validateBuildSettings({ ...PRODUCTION_SETTINGS, [name]: url })).toThrow(
      `${name} must be an https:// URL in a production build`,
    );
  });
});

test.each([
  ['ADMOB_APP_ID', undefined],
  ['ADMOB_APP_ID', 'ca-app-pub-3940256099942544~3347511713'],
  ['ADMOB_APP_ID', 'ca-app-pub-1234567890123456/1234567890'],
  ['EXPO_PUBLIC_ADMOB_BANNER_UNIT_ID', ''],
  ['EXPO_PUBLIC_ADMOB_BANNER_UNIT_ID', 'ca-app-pub-3940256099942544/6300978111'],
  ['EXPO_PUBLIC_ADMOB_BANNER_UNIT_ID', 'ca-app-pub-1234567890123456~1234567890'],
])('refuses a production build whose %s is %j', (name, id) => {
  expect(() => validateBuildSettings({ ...PRODUCTION_SETTINGS, [name]: id })).toThrow(`${name} must match`);
});

test('refuses a development build with a real banner unit', () => {
  expect(() => validateBuildSettings({ ...PRODUCTION_SETTINGS, EAS_BUILD_PROFILE: 'development' })).toThrow(
    'EXPO_PUBLIC_ADMOB_BANNER_UNIT_ID must be empty in a development build',
  );
});

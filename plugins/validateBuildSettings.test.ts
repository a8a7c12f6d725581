import { validateBuildSettings } from './validateBuildSettings';

const PRODUCTION_SETTINGS = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_PLACE_API_URL: 'https://place.example.com' };

test('accepts a production build with every setting', () => {
  expect(() => validateBuildSettings(PRODUCTION_SETTINGS)).not.toThrow();
});

test.each([undefined, 'development', 'preview'])('requires no setting for the profile %s', (profile) => {
  expect(() => validateBuildSettings({ EAS_BUILD_PROFILE: profile })).not.toThrow();
});

test.each([undefined, '', 'place.example.com', 'http://place.example.com'])(
  'refuses a production build whose place server URL is %j',
  (url) => {
    expect(() => validateBuildSettings({ ...PRODUCTION_SETTINGS, EXPO_PUBLIC_PLACE_API_URL: url })).toThrow(
      'EXPO_PUBLIC_PLACE_API_URL must be an https:// URL in a production build',
    );
  },
);

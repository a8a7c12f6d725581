import { AdsConsent } from 'react-native-google-mobile-ads';

import { createAndroidAdNetwork } from './createAndroidAdNetwork';

jest.mock('react-native-google-mobile-ads', () => ({ AdsConsent: {} }));

const OBTAINED_INFO = { status: 'OBTAINED', canRequestAds: true, privacyOptionsRequirementStatus: 'REQUIRED' };
const OBTAINED_CONSENT = { canRequestAds: true, isFormRequired: false, hasPrivacyOptions: true };

test.each([
  {
    info: { status: 'REQUIRED', canRequestAds: false, privacyOptionsRequirementStatus: 'REQUIRED' },
    expectedConsent: { canRequestAds: false, isFormRequired: true, hasPrivacyOptions: true },
  },
  {
    info: { status: 'NOT_REQUIRED', canRequestAds: true, privacyOptionsRequirementStatus: 'NOT_REQUIRED' },
    expectedConsent: { canRequestAds: true, isFormRequired: false, hasPrivacyOptions: false },
  },
  {
    info: { status: 'UNKNOWN', canRequestAds: false, privacyOptionsRequirementStatus: 'UNKNOWN' },
    expectedConsent: { canRequestAds: false, isFormRequired: false, hasPrivacyOptions: false },
  },
])('maps the consent status $info.status', async ({ info, expectedConsent }) => {
  AdsConsent.requestInfoUpdate = async () => info;

  expect(await createAndroidAdNetwork().updateConsent()).toEqual(expectedConsent);
});

test('returns the stored consent if the update fails', async () => {
  AdsConsent.requestInfoUpdate = () => Promise.reject(new Error('Error making request.'));
  AdsConsent.getConsentInfo = async () => OBTAINED_INFO;

  expect(await createAndroidAdNetwork().updateConsent()).toEqual(OBTAINED_CONSENT);
});

test.each([
  ['showConsentForm', 'loadAndShowConsentFormIfRequired'],
  ['showPrivacyOptions', 'showPrivacyOptionsForm'],
])('%s returns the consent after %s', async (methodName, libraryMethodName) => {
  AdsConsent[libraryMethodName] = async () => OBTAINED_INFO;

  expect(await createAndroidAdNetwork()[methodName]()).toEqual(OBTAINED_CONSENT);
});

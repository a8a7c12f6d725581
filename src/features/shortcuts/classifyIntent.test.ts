import * as fc from 'fast-check';

import { PLAYLIST_INTENT } from '../../../dev/fakes/createFakeIntentLauncher';

import { classifyIntent } from './classifyIntent';

const [ACTIVITY] = PLAYLIST_INTENT.activities;

/** Read, write, persistable and prefix. */
const URI_GRANT_FLAGS = 0x01 | 0x02 | 0x40 | 0x80;

test('starts an exported activity of another package', () => {
  expect(classifyIntent(PLAYLIST_INTENT)).toEqual({ kind: 'start', flags: 0 });
});

test('refuses a malformed intent', () => {
  expect(classifyIntent(null)).toEqual({ kind: 'unsafe' });
});

test.each([
  ['file data', { dataScheme: 'file' }],
  ['file data with an upper-case scheme', { dataScheme: 'FILE' }],
  ["data from this app's provider", { dataScheme: 'content', hasOwnProviderData: true }],
  ['an activity of this app among its matches', { activities: [ACTIVITY, { ...ACTIVITY, isOwnPackage: true }] }],
  [
    'an activity that needs a permission',
    { activities: [{ ...ACTIVITY, permission: 'android.permission.CALL_PHONE' }] },
  ],
  ['a forwarding activity of the system', { activities: [{ ...ACTIVITY, packageName: 'android' }] }],
  ['a call to something other than a number', { action: 'android.intent.action.CALL', dataScheme: 'content' }],
])('refuses an intent with %s', (_description, overrides) => {
  expect(classifyIntent({ ...PLAYLIST_INTENT, ...overrides })).toEqual({ kind: 'unsafe' });
});

test('does not start an activity that is not exported', () => {
  const classification = classifyIntent({ ...PLAYLIST_INTENT, activities: [{ ...ACTIVITY, isExported: false }] });

  expect(classification).toEqual({ kind: 'unresolved' });
});

test.each(['CALL', 'CALL_EMERGENCY', 'CALL_PRIVILEGED'])('turns the action %s into a direct dial', (actionName) => {
  const classification = classifyIntent({
    ...PLAYLIST_INTENT,
    action: `android.intent.action.${actionName}`,
    dataScheme: 'tel',
    dataSchemeSpecificPart: '+49 30 23125000',
  });

  expect(classification).toEqual({ kind: 'dial', phoneNumber: '+49 30 23125000' });
});

test('passes on no URI grant, whatever the stored flags are', () => {
  fc.assert(
    fc.property(fc.integer(), (flags) => {
      const classification = classifyIntent({ ...PLAYLIST_INTENT, flags });

      expect(classification.kind).toBe('start');
      expect(classification.flags & URI_GRANT_FLAGS).toBe(0);
    }),
    { seed: 1 },
  );
});

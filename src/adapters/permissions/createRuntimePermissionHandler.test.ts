import { mockNativeModule } from '../../../tests/support/mockNativeModule';

import { createRuntimePermissionHandler } from './createRuntimePermissionHandler';

jest.mock('expo', () => jest.requireActual('../../../tests/support/mockNativeModule'));
jest.mock('expo-device', () => ({}));

const GRANTED = { isDeclared: true, isGranted: true, shouldShowRationale: false };
const WITH_RATIONALE = { isDeclared: true, isGranted: false, shouldShowRationale: true };
const WITHOUT_RATIONALE = { isDeclared: true, isGranted: false, shouldShowRationale: false };

function setUpRequest({ before, after, durationMs }) {
  const getPermissionStates = jest.fn().mockResolvedValue([before]);
  const nativeModule = mockNativeModule('CarDockPermissions', {
    getPermissionStates,
    async requestPermissions() {
      jest.advanceTimersByTime(durationMs);
      getPermissionStates.mockResolvedValue([after]);
    },
    openAppSettings: jest.fn(),
  });
  return { nativeModule, handler: createRuntimePermissionHandler({ names: ['CALL_PHONE'] }) };
}

test.each([
  ['granted', 'a grant', { before: WITHOUT_RATIONALE, after: GRANTED, durationMs: 2000 }],
  ['denied', 'a first denial', { before: WITHOUT_RATIONALE, after: WITH_RATIONALE, durationMs: 2000 }],
  ['denied', 'a dismissed dialog', { before: WITHOUT_RATIONALE, after: WITHOUT_RATIONALE, durationMs: 2000 }],
  ['blocked', 'a second denial', { before: WITH_RATIONALE, after: WITHOUT_RATIONALE, durationMs: 2000 }],
  ['blocked', 'an automatic denial', { before: WITHOUT_RATIONALE, after: WITHOUT_RATIONALE, durationMs: 100 }],
])('reports %s after %s', async (expectedStatus, _outcome, request) => {
  const { handler } = setUpRequest(request);

  await handler.requestPermission();

  expect(await handler.getStatus()).toBe(expectedStatus);
});

test('opens the app settings when Android denies the request without a dialog', async () => {
  const { nativeModule, handler } = setUpRequest({
    before: WITHOUT_RATIONALE,
    after: WITHOUT_RATIONALE,
    durationMs: 100,
  });

  await handler.requestPermission();

  expect(nativeModule.openAppSettings).toHaveBeenCalledTimes(1);
});

test('opens no settings after the user denies the request permanently', async () => {
  const { nativeModule, handler } = setUpRequest({
    before: WITH_RATIONALE,
    after: WITHOUT_RATIONALE,
    durationMs: 2000,
  });

  await handler.requestPermission();

  expect(nativeModule.openAppSettings).not.toHaveBeenCalled();
});

test.each([
  ['approximate', { names: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'], partialStatus: 'approximate' }],
  ['denied', { names: ['RECEIVE_SMS', 'SEND_SMS'] }],
])('reports %s for a partial grant of %j', async (expectedStatus, options) => {
  mockNativeModule('CarDockPermissions', { getPermissionStates: async () => [GRANTED, WITH_RATIONALE] });

  const status = await createRuntimePermissionHandler(options).getStatus();

  expect(status).toBe(expectedStatus);
});

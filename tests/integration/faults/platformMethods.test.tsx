import { setImmediate } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';
import { uniq } from 'es-toolkit/array';

import { migrateDatabase } from '../../../src/database/migrateDatabase';
import { createTestPlatform } from '../../support/createTestPlatform';
import { CHECK_DELAY_MS } from '../../support/pro';
import { advanceTime, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

import { FAILURE_CASES, INFALLIBLE_METHODS, STARTUP_METHODS } from './failureCases';
import { readPlatformMethods } from './readPlatformMethods';
import * as scenarios from './scenarios';

const PLATFORM_METHODS = readPlatformMethods();
const INJECTED_ERROR = new Error('injected failure');

/** Longer than any delay or series of retries that a scenario starts. */
const SETTLE_DURATION_MS = 30_000;

/** Makes every call of the method reject or, if it is synchronous, throw. */
function injectFailure(platform, methodName) {
  const [capability, method] = methodName.split('.');
  const failingMethod = jest.fn(() => {
    if (PLATFORM_METHODS[methodName].isAsync) {
      return Promise.reject(INJECTED_ERROR);
    }
    throw INJECTED_ERROR;
  });
  // A copy, so that other fakes that use this one keep working.
  platform[capability] = { ...platform[capability], [method]: failingMethod };
  return failingMethod;
}

async function runWithFailure(methodName, { preparePlatform, runSteps, ...setup }) {
  const platform = await createTestPlatform();
  platform.permissions.setStatus('location', 'granted');
  await migrateDatabase(platform.sqlDriver);
  preparePlatform?.(platform);
  const failingMethod = injectFailure(platform, methodName);

  const { services } = await renderApp({ ...setup, platform });
  let lastNotice = services.notices.store.getState().notice;
  services.notices.store.subscribe(({ notice }) => (lastNotice = notice ?? lastNotice));
  await advanceTime(CHECK_DELAY_MS);
  await runSteps?.({ platform, services });
  await advanceTime(SETTLE_DURATION_MS);
  // Node reports unhandled rejections in a real turn of the event loop, and Jest then fails the running test.
  await setImmediate();

  return { platform, failingMethod, lastNoticeCode: lastNotice?.code ?? null };
}

async function openMenuFromDock(platform) {
  // Voice control covers the top bar while it listens.
  await act(() => platform.microphoneService.pressStop());
  await act(() => platform.homeScreen.pressHome());
  await pressButton('Menu');
  return screen.getByRole('menuitem', { name: 'Settings' });
}

test('every method of DevicePlatform has a failure case or a reason to have none', () => {
  const testedMethods = uniq(FAILURE_CASES.map(([methodName]) => methodName));

  const listedMethods = [...testedMethods, ...STARTUP_METHODS, ...INFALLIBLE_METHODS];

  expect(listedMethods.sort()).toEqual(Object.keys(PLATFORM_METHODS).sort());
});

test('no asynchronous method counts as infallible', () => {
  expect(INFALLIBLE_METHODS.filter((methodName) => PLATFORM_METHODS[methodName].isAsync)).toEqual([]);
});

test.each(FAILURE_CASES)(
  'a failure of %s in %s is reported and leaves the Dock usable',
  async (methodName, scenarioName, expectedNoticeCode) => {
    const { platform, failingMethod, lastNoticeCode } = await runWithFailure(methodName, scenarios[scenarioName]);

    expect(failingMethod).toHaveBeenCalled();
    expect(uniq(platform.monitor.capturedErrors)).toEqual([INJECTED_ERROR]);
    expect(lastNoticeCode).toBe(expectedNoticeCode);
    expect(await openMenuFromDock(platform)).toBeOnTheScreen();
  },
);

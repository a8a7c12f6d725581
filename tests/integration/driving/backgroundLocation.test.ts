import * as fc from 'fast-check';

import { createButton } from '../../support/createButton';
import { createTestPlatform } from '../../support/createTestPlatform';
import { holdSpeed, startOnDock } from '../../support/driving';

const ALERT_SETUP = { settings: { speedAlert: true } };

let platform;
let services;

const ACTIONS = {
  startDockMode: () => services.dockMode.startDockMode(),
  endDockMode: () => services.dockMode.endDockMode('exit'),
  openOtherApp: () => services.apps.launchApp('com.example.calculator'),
  resumeApp: () => platform.appLifecycle.resumeApp(),
  enableAlert: () => services.settings.updateSettings({ speedAlert: true }),
  disableAlert: () => services.settings.updateSettings({ speedAlert: false }),
  selectGerman: () => services.settings.updateSettings({ language: 'de' }),
};

async function runScenario(setup, actionNames: string[]) {
  ({ platform, services } = await startOnDock(setup));
  await jest.advanceTimersByTimeAsync(0);
  for (const actionName of actionNames) {
    await ACTIONS[actionName]();
    await jest.advanceTimersByTimeAsync(0);
  }
}

function getResources() {
  return {
    hasSession: platform.locationSession.store.getState().notification !== null,
    watchCount: platform.locationSource.getWatchAccuracies().length,
  };
}

test.each([
  ['the speed alert', ALERT_SETUP],
  ['a trip button', { buttons: [createButton({ type: 'trip' })] }],
])('watches behind another app in dock mode for %s', async (_description, setup) => {
  await runScenario(setup, ['startDockMode', 'openOtherApp']);

  expect(getResources()).toEqual({ hasSession: true, watchCount: 1 });
});

test.each([
  ['outside dock mode', ALERT_SETUP, ['openOtherApp']],
  ['without the speed alert or a trip button', {}, ['startDockMode', 'openOtherApp']],
  ['without location access', { ...ALERT_SETUP, permissions: { location: 'denied' } }, ['startDockMode']],
  ['if dock mode starts behind another app', ALERT_SETUP, ['openOtherApp', 'startDockMode']],
])('does not watch in the background %s', async (_description, setup, actionNames) => {
  await runScenario(setup, actionNames);

  expect(getResources()).toEqual({ hasSession: false, watchCount: 0 });
});

test('starts the session at the next resume if dock mode started behind another app', async () => {
  await runScenario(ALERT_SETUP, ['openOtherApp', 'startDockMode', 'resumeApp']);

  expect(getResources().hasSession).toBe(true);
});

test('sounds the speed alert behind another app', async () => {
  await runScenario(ALERT_SETUP, ['startDockMode', 'openOtherApp']);

  await holdSpeed(platform, 140, 3);

  expect(platform.alertTone.store.getState().toneCount).toBe(1);
});

test('translates the notification when the language changes', async () => {
  await runScenario(ALERT_SETUP, ['startDockMode', 'selectGerman']);

  expect(platform.locationSession.store.getState().notification.title).toBe('Tempo wird gemessen');
});

test('stops an orphaned session at start-up', async () => {
  const platformWithSession = await createTestPlatform();
  await platformWithSession.locationSession.startSession({ title: 'Title', body: 'Body' });

  await runScenario({ platform: platformWithSession }, []);

  expect(getResources().hasSession).toBe(false);
});

test('releases the session and the watch when dock mode ends, after any sequence of actions', async () => {
  const property = fc.asyncProperty(fc.array(fc.constantFrom(...Object.keys(ACTIONS))), async (actionNames) => {
    await runScenario(ALERT_SETUP, ['startDockMode', ...actionNames, 'openOtherApp', 'endDockMode']);

    expect(getResources()).toEqual({ hasSession: false, watchCount: 0 });
  });

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

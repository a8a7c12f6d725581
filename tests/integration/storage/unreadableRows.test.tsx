import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '../../../src/features/settings/defaultSettings';
import { createVersion1Platform, listResources, VERSION_1_RESOURCES } from '../../support/databases';
import { advanceTime, renderApp } from '../../support/renderApp';
import { startTestServices } from '../../support/startTestServices';

const DEVICE_VALUE_KEYS = [
  'answeredQuarantineCount',
  'coarsePosition',
  'deviceCap',
  'dockEvents',
  'dockState',
  'entitlement',
  'importUndo',
  'isLocationIntroAnswered',
  'shortcutPinIds',
  'smsReplyTimes',
  'themeOverride',
  'tripTotals',
  'volumeBeforeDocking',
];

async function createDamagedPlatform(sql, ...parameters) {
  const platform = await createVersion1Platform();
  await platform.sqlDriver.executeBatch([{ sql, parameters }]);
  return platform;
}

async function startWithDamage(sql, ...parameters) {
  const app = await startTestServices({ platform: await createDamagedPlatform(sql, ...parameters) });
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

describe('an unreadable button row', () => {
  test.each(['{', 'null', '{"type":"teleport"}', '{"type":"app"}'])(
    'with the action %s hides no other button',
    async (actionJson) => {
      const { services } = await startWithDamage(`UPDATE buttons SET action_json = ? WHERE id = 'app'`, actionJson);

      expect(services.buttons.store.getState().buttons).toHaveLength(23);
    },
  );

  test.each(['app', 'widget', 'appShortcut'])('of type %s keeps its image, widget id or pin', async (buttonId) => {
    const { platform } = await startWithDamage(`UPDATE buttons SET action_json = '{' WHERE id = ?`, buttonId);

    expect(await listResources(platform)).toEqual(VERSION_1_RESOURCES);
  });

  test('stays in the database while other buttons change', async () => {
    const { platform, services } = await startWithDamage(`UPDATE buttons SET action_json = '{' WHERE id = 'mute'`);

    await services.buttons.updateButtons(() => []);

    expect(await platform.sqlDriver.executeQuery({ sql: 'SELECT id FROM buttons' })).toEqual([{ id: 'mute' }]);
  });

  test('does not prevent deleting the image of a removed button', async () => {
    const { platform, services } = await startWithDamage(`UPDATE buttons SET action_json = '{' WHERE id = 'mute'`);

    await services.buttons.updateButtons(() => []);

    expect(await listResources(platform)).toMatchObject({ imageIds: ['previous-photo'] });
  });

  test('does not block its slot', async () => {
    const { services } = await startWithDamage(`UPDATE buttons SET action_json = '{' WHERE id = 'app'`);

    expect(await services.buttons.assignButton({ pageIndex: 0, slotIndex: 0 }, { type: 'time' })).toBe(true);
  });
});

test('an invalid format override falls back to the setting', async () => {
  const platform = await createDamagedPlatform(`UPDATE buttons SET format_overrides_json = '{"speedUnit":"knots"}'`);

  await renderApp({ platform });
  await advanceTime(0);

  expect(screen.getByText('mph')).toBeOnTheScreen();
});

test.each([
  ['language', '"xx"', 'en'],
  ['pageCount', '1000000000', 1],
  ['buttonsPerPage', '0', 8],
  ['triggerBluetoothIds', 'null', []],
  ['dayStart', '7', '07:00'],
  ['dockingApp', '{}', null],
])('the stored setting %s = %s is reset without affecting the others', async (key, valueJson, expectedValue) => {
  const { services } = await startWithDamage(
    'UPDATE settings SET values_json = json_set(values_json, ?, json(?))',
    `$.${key}`,
    valueJson,
  );

  expect(services.settings.store.getState()).toEqual(
    expect.objectContaining({ [key]: expectedValue, speedUnit: 'mph' }),
  );
});

test.each(['{', 'null', '5', '[]'])('the settings row %s gives the default settings', async (valuesJson) => {
  const { services } = await startWithDamage('UPDATE settings SET values_json = ?', valuesJson);

  expect(services.settings.store.getState()).toEqual(DEFAULT_SETTINGS);
});

test('every service starts with arbitrary JSON values as settings', async () => {
  const storedSettings = fc.dictionary(fc.constantFrom(...Object.keys(DEFAULT_SETTINGS)), fc.jsonValue(), {
    minKeys: 10,
  });

  await fc.assert(
    fc.asyncProperty(storedSettings, async (values) => {
      const { platform } = await startWithDamage('UPDATE settings SET values_json = ?', JSON.stringify(values));

      expect(platform.monitor.capturedErrors).toEqual([]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe.each(DEVICE_VALUE_KEYS)('the device value %s', (key) => {
  test.each(['"text"', '[null]', '{"state":{},"previousSetup":{},"bootCount":1}'])(
    'with the content %s is refused and causes no further error',
    async (valueJson) => {
      const { platform } = await startWithDamage(
        'UPDATE device_values SET value_json = ? WHERE key = ?',
        valueJson,
        key,
      );

      expect(platform.monitor.capturedErrors).toEqual([
        new TypeError(`value_json of device value ${key} has the wrong shape`),
      ]);
    },
  );
});

test('an unreadable import undo keeps its images', async () => {
  const { platform } = await startWithDamage(`UPDATE device_values SET value_json = '{}' WHERE key = 'importUndo'`);

  expect(await listResources(platform)).toEqual(VERSION_1_RESOURCES);
});

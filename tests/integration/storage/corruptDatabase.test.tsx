import { screen } from '@testing-library/react-native';

import {
  createCorruptDatabase,
  createVersion1Platform,
  listResources,
  VERSION_1_DATABASE,
  VERSION_1_RESOURCES,
} from '../../support/databases';
import { renderApp } from '../../support/renderApp';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';
import { getRow, pressButton } from '../../support/userActions';

const OFFER_TITLE = 'Your saved setup was damaged';

async function startWithDatabase(databaseBytes) {
  return startTestServices({ platform: await createVersion1Platform(databaseBytes) });
}

async function renderWithCorruptDatabase() {
  return renderApp({ platform: await createVersion1Platform(createCorruptDatabase('header')) });
}

describe.each([
  ['a corrupt header', createCorruptDatabase('header'), { buttonCount: 0, speedUnit: 'kmh' }],
  ['a truncated file', VERSION_1_DATABASE.subarray(0, 5_000), { buttonCount: 0, speedUnit: 'kmh' }],
  ['a corrupt settings table', createCorruptDatabase('settings'), { buttonCount: 24, speedUnit: 'kmh' }],
  ['a corrupt buttons table', createCorruptDatabase('buttons'), { buttonCount: 0, speedUnit: 'mph' }],
  ['a corrupt index', createCorruptDatabase('buttonIndex'), { buttonCount: 24, speedUnit: 'mph' }],
])('a database with %s', (_description, databaseBytes, expectedSetup) => {
  test('is quarantined before any write', async () => {
    const platform = await createVersion1Platform(databaseBytes);
    const quarantineDatabase = jest.spyOn(platform.sqlDriver, 'quarantineDatabase');
    const executeBatch = jest.spyOn(platform.sqlDriver, 'executeBatch');

    await startTestServices({ platform });

    expect(quarantineDatabase.mock.invocationCallOrder[0]).toBeLessThan(executeBatch.mock.invocationCallOrder[0]);
  });

  test('has its readable tables copied to the new database', async () => {
    const { services } = await startWithDatabase(databaseBytes);

    expect(services.buttons.store.getState().buttons).toHaveLength(expectedSetup.buttonCount);
    expect(services.settings.store.getState().speedUnit).toBe(expectedSetup.speedUnit);
  });

  test('is replaced by one that accepts writes', async () => {
    const { services } = await startWithDatabase(databaseBytes);

    expect(await services.buttons.assignButton({ pageIndex: 0, slotIndex: 0 }, { type: 'time' })).toBe(true);
  });

  test('keeps its images, widget ids and pins', async () => {
    const { platform } = await startWithDatabase(databaseBytes);

    expect(await listResources(platform)).toEqual(VERSION_1_RESOURCES);
  });
});

test('a later start still keeps the images of a quarantined database', async () => {
  const { platform, services } = await startWithDatabase(createCorruptDatabase('header'));
  await services.importOffer.closeOffer();

  const restarted = await startTestServices({ platform: createRestartedPlatform(platform) });

  expect(await listResources(restarted.platform)).toMatchObject({ imageIds: ['photo', 'previous-photo'] });
});

test('a database that is only locked is not quarantined', async () => {
  const platform = await createVersion1Platform();
  jest.spyOn(platform.sqlDriver, 'executeQuery').mockRejectedValue(new Error('database is locked'));

  await startTestServices({ platform });

  expect(await platform.sqlDriver.countQuarantinedDatabases()).toBe(0);
});

describe('the offer to import a backup', () => {
  test('leads to the Backup screen', async () => {
    await renderWithCorruptDatabase();

    await pressButton('Import backup');

    expect(getRow('Import')).toBeOnTheScreen();
  });

  test('appears after a start in the background has quarantined the database', async () => {
    const { platform } = await startWithDatabase(createCorruptDatabase('header'));

    await renderApp({ platform: createRestartedPlatform(platform) });

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('does not return once it was declined', async () => {
    const { platform } = await renderWithCorruptDatabase();
    await pressButton('Not now');
    await screen.unmount();

    await renderApp({ platform: createRestartedPlatform(platform) });

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });
});

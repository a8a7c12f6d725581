import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../support/createTestPlatform';
import { createCorruptDatabase } from '../../support/databases';
import { advanceTime, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

/** Renders the app with no permission granted, in a region that requires ad consent. */
async function renderFirstStart(databaseBytes?) {
  const platform = await createTestPlatform(databaseBytes);
  platform.adNetwork.store.setState({ isConsentRegion: true });
  await renderApp({ platform });
  await advanceTime(10_000);
  return { getShownForms: () => platform.adNetwork.store.getState().answeredForms };
}

test('the ad consent form does not cover the location question', async () => {
  const { getShownForms } = await renderFirstStart();

  expect(screen.getByText('Use your location?')).toBeOnTheScreen();
  expect(getShownForms()).toEqual([]);
});

test('the ad consent form follows the location permission', async () => {
  const { getShownForms } = await renderFirstStart();

  await pressButton('Continue');
  await advanceTime(10_000);

  expect(getShownForms()).toEqual(['consent']);
});

describe('after a corrupt database was replaced', () => {
  test('the location question does not cover the import offer', async () => {
    await renderFirstStart(createCorruptDatabase('header'));

    expect(screen.getByText('Your saved setup was damaged')).toBeOnTheScreen();
    expect(screen.queryByText('Use your location?')).toBeNull();
  });

  test('the location question does not cover the Backup screen', async () => {
    await renderFirstStart(createCorruptDatabase('header'));

    await pressButton('Import backup');

    expect(screen.queryByText('Use your location?', { includeHiddenElements: true })).toBeNull();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { CALCULATOR_ACTION, createButtons } from '../../support/createButton';
import { renderApp } from '../../support/renderApp';
import { pressButton, selectMenuItem } from '../../support/userActions';

async function renderLockedApp(setup = {}) {
  const { platform, services } = await renderApp(setup);
  await act(() => platform.keyguard.setStatus('secured'));
  return { platform, services };
}

function querySettingsHeading() {
  return screen.queryByRole('heading', { name: 'Settings' });
}

describe('while the phone is locked', () => {
  test('an assigned button works', async () => {
    const { platform } = await renderLockedApp({ buttons: createButtons(CALCULATOR_ACTION) });

    await pressButton('Calculator');

    expect(platform.appLifecycle.getOtherAppName()).toBe('Calculator');
  });

  test('an empty button asks for the unlock', async () => {
    await renderLockedApp();

    await pressButton('Empty button 1');

    expect(screen.getByRole('heading', { name: 'The phone is locked' })).toBeOnTheScreen();
  });

  test('Settings opens after the PIN is entered', async () => {
    await renderLockedApp();
    await selectMenuItem('Settings');

    await pressButton('Unlock');

    expect(querySettingsHeading()).toBeOnTheScreen();
  });

  test('Settings stays closed if the PIN prompt is cancelled', async () => {
    const { platform } = await renderLockedApp();
    platform.keyguard.store.setState({ entersPin: false });
    await selectMenuItem('Settings');

    await pressButton('Unlock');

    expect(querySettingsHeading()).not.toBeOnTheScreen();
  });

  test('Cancel returns to the Dock', async () => {
    const { services } = await renderLockedApp();
    await selectMenuItem('Settings');

    await pressButton('Cancel');

    expect(services.navigation.store.getState().screenKind).toBe('dock');
  });
});

describe('a set-up screen left open', () => {
  test('is hidden when the phone locks', async () => {
    const { platform } = await renderApp();
    await selectMenuItem('Settings');

    await act(() => platform.keyguard.setStatus('secured'));

    expect(querySettingsHeading()).not.toBeOnTheScreen();
  });

  test('keeps its typed text until the unlock', async () => {
    const { platform } = await renderApp();
    await pressButton('Empty button 1');
    await pressButton('App');
    await fireEvent.changeText(screen.getByLabelText('Search apps'), 'calc');
    await act(() => platform.keyguard.setStatus('secured'));

    await pressButton('Unlock');

    expect(screen.getByDisplayValue('calc')).toBeOnTheScreen();
  });
});

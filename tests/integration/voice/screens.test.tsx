import { act, screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { recordRenders } from '../../support/recordRenders';
import { advanceTime, renderApp } from '../../support/renderApp';
import { renderListeningApp } from '../../support/renderListeningApp';
import { pressButton, pressRow, selectMenuItem } from '../../support/userActions';
import { sayPhrase, swipeUp } from '../../support/voiceActions';

describe('Dock', () => {
  test('numbers every button after a swipe down', async () => {
    await renderListeningApp({ settings: { buttonsPerPage: 5 } });

    const badges = screen.getAllByTestId('number-badge');
    expect(badges).toHaveLength(5);
    expect(badges[4]).toHaveTextContent('5');
  });

  test('starts listening from the menu', async () => {
    await renderApp();

    await selectMenuItem('Voice control');

    expect(screen.getByRole('img', { name: 'Microphone on' })).toBeOnTheScreen();
  });

  test.each([
    ['a swipe up', swipeUp],
    ['the stop button', () => pressButton('Stop listening')],
  ])('releases the microphone on %s', async (_control, stopListening) => {
    const { platform } = await renderListeningApp();

    await stopListening();

    expect(platform.speechRecognizer.isListening()).toBe(false);
  });

  test('renders only "Not understood" and the phrase for conversation', async () => {
    const { platform } = await renderListeningApp({ buttons: [createButton({ type: 'time' })] });
    const renders = recordRenders();

    await sayPhrase(platform, 'keep left');

    expect(renders.getRenderedTexts()).toEqual(['Not understood', '“keep left”']);
  });

  test('shows the page as a number in a narrow bar with many pages', async () => {
    const { platform } = await renderListeningApp({ settings: { pageCount: 8 } });

    await sayPhrase(platform, 'page three');

    expect(screen.getByText('3/8')).toBeOnTheScreen();
  });

  test('shows a notice instead of the Assign sheet for an empty button', async () => {
    const { platform, services } = await renderListeningApp();

    await sayPhrase(platform, 'four');

    expect(screen.getByRole('alert')).toHaveTextContent('Button 4 is empty');
    expect(services.navigation.store.getState().screenKind).toBe('dock');
  });

  test('does not cover the stop button with a notice', async () => {
    const { platform } = await renderListeningApp();

    await sayPhrase(platform, 'three');

    expect(screen.getByTestId('notice-banner')).toHaveStyle({ paddingRight: '25%' });
  });

  test('shows that listening is paused during a call', async () => {
    const { platform } = await renderListeningApp();

    await act(() => platform.audioModeSource.setAudioMode('inCall'));

    expect(screen.getByText('Paused for a call')).toBeOnTheScreen();
  });

  test('cancels a direct dial on a tap on its countdown', async () => {
    const dialButton = createButton({ type: 'dial', name: 'Office', phoneNumber: '+493023125000' });
    const { platform, services } = await renderListeningApp({ buttons: [dialButton] });
    await sayPhrase(platform, 'one');
    await advanceTime(1_000);

    await pressButton('Calling Office 2 Tap or say “cancel”');

    expect(services.dialCountdown.store.getState().pendingDial).toBeNull();
  });
});

describe('Cockpit', () => {
  test('shows the listening indicator', async () => {
    const { platform } = await renderListeningApp({ buttons: [createButton({ type: 'time' })] });

    await sayPhrase(platform, 'time');

    expect(screen.getByTestId('cockpit-center')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Microphone on' })).toBeOnTheScreen();
  });

  test.each(['home', 'page one'])('closes on "%s"', async (phrase) => {
    const { platform } = await renderListeningApp({ buttons: [createButton({ type: 'time' })] });
    await sayPhrase(platform, 'time');

    await sayPhrase(platform, phrase);

    expect(screen.queryByTestId('cockpit-center')).not.toBeOnTheScreen();
  });
});

describe('help page', () => {
  test('lists the commands', async () => {
    await renderApp();

    await selectMenuItem('Voice help');

    expect(screen.getByText('“page two”')).toBeOnTheScreen();
  });

  test('installs an offline pack', async () => {
    await renderApp();
    await selectMenuItem('Voice help');

    await pressRow('Deutsch');

    expect(screen.getByText('Installed')).toBeOnTheScreen();
  });
});

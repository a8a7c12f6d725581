import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../support/renderApp';
import { sayPhrase, swipeDown } from '../support/voiceActions';

test('check 7: saying "Seite 3" shows page 3, and listening resumes', async () => {
  const { platform } = await renderApp({ settings: { pageCount: 3 } });
  platform.speechRecognizer.store.setState({ isContinuous: false });
  await swipeDown();

  await sayPhrase(platform, 'Seite 3');
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Page 3 of 3' })).toBeOnTheScreen();
  expect(platform.speechRecognizer.isListening()).toBe(true);
});

test('check 8: saying "finished" closes the overlay and removes the badges', async () => {
  const { platform } = await renderApp();
  await swipeDown();
  const stopButton = screen.getByRole('button', { name: 'Stop listening' });

  await sayPhrase(platform, 'finished');

  expect(stopButton).not.toBeOnTheScreen();
  expect(screen.queryAllByTestId('number-badge')).toHaveLength(0);
});

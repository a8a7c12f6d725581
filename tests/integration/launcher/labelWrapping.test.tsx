import { screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { renderApp } from '../../support/renderApp';

test('a label that needs two lines can wrap after its slash', async () => {
  await renderApp({ buttons: [createButton({ type: 'playPause' }, { label: 'Podcasts/Audiobooks' })] });

  expect(screen.getByText('Podcasts/\u200BAudiobooks')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { sayPhrase, swipeDown } from '../../support/voiceActions';

test('a notice leaves the end of the voice bar free for the stop button', async () => {
  const { platform } = await renderApp({ permissions: { microphone: 'granted' } });
  await swipeDown();

  await sayPhrase(platform, 'three');

  expect(screen.getByTestId('notice-banner')).toHaveStyle({ paddingRight: '25%' });
});

import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { createButtons } from '../../support/createButton';
import { advanceTime } from '../../support/renderApp';
import { renderListeningApp } from '../../support/renderListeningApp';
import { pressButton } from '../../support/userActions';
import { sayPhrase } from '../../support/voiceActions';

const BUTTONS = createButtons({ type: 'time' }, { type: 'trip' });
const SETUP = { buttons: BUTTONS, settings: { pageCount: 2 }, permissions: { microphone: 'granted' } };

test('Back returns to the Dock from a Trip screen that was opened from the Cockpit', async () => {
  const { platform, services } = await renderListeningApp(SETUP);
  await sayPhrase(platform, 'time');
  await sayPhrase(platform, 'trip');

  await pressButton('Back');

  expect(services.navigation.store.getState().screenKind).toBe('dock');
});

test.each(['home', 'time'])('"%s" closes the dialog of the Trip screen', async (phrase) => {
  const { platform } = await renderListeningApp(SETUP);
  await sayPhrase(platform, 'trip');
  await pressButton('Reset');

  await sayPhrase(platform, phrase);

  expect(screen.queryByText('Reset the trip?', { includeHiddenElements: true })).toBeNull();
});

test('a button dragged during a spoken page change is dropped on the new page', async () => {
  const { platform, services } = await renderListeningApp(SETUP);
  const gesture = createGestureController(`drag-${BUTTONS[0].id}`);
  await act(() => gesture.begin());
  await act(() => gesture.activate({ x: 84, y: 130 }));
  await advanceTime(20);

  await sayPhrase(platform, 'right');
  await act(() => gesture.end());
  await advanceTime(20);

  expect(services.buttons.store.getState().buttons[0]).toMatchObject({ pageIndex: 1, slotIndex: 0 });
});

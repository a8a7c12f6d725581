import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

async function emitKeyboardEvent(eventName: string, height: number) {
  await act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

async function showNoticeWithOpenKeyboard() {
  const { services } = await renderApp();
  await pressButton('Empty button 1');
  await emitKeyboardEvent('keyboardDidShow', 300);
  await act(() => services.notices.showNotice({ code: 'saveFailed' }));
}

test('shows a notice above an open keyboard', async () => {
  await showNoticeWithOpenKeyboard();

  expect(screen.getByTestId('notice-banner')).toHaveStyle({ bottom: 336 });
});

test('moves a notice down when the keyboard closes', async () => {
  await showNoticeWithOpenKeyboard();

  await emitKeyboardEvent('keyboardDidHide', 0);

  expect(screen.getByTestId('notice-banner')).toHaveStyle({ bottom: 36 });
});

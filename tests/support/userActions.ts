import { act, fireEvent, screen } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit/string';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
}

/** A row's accessibility name is its title, followed by its value and description. */
export function getRow(title: string, role = 'button') {
  return screen.getByRole(role, { name: new RegExp(`^${escapeRegExp(title)}( |$)`) });
}

export async function pressRow(title: string, role = 'button') {
  await fireEvent.press(getRow(title, role));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** `y` is in dp from the button's top. */
export async function longPressButton(name: string | RegExp, y = 0) {
  await fireEvent(screen.getByRole('button', { name }), 'longPress', { y });
}

export async function selectMenuItem(name: string) {
  await pressButton('Menu');
  await pressControl('menuitem', name);
}

/** Opens the row titled `rowTitle` and picks `choiceLabel` in its dialog. */
export async function selectChoice(rowTitle: string, choiceLabel: string) {
  await pressRow(rowTitle);
  await pressRow(choiceLabel, 'radio');
}

/** Swipes horizontally across the Dock. A negative `translationX` moves the finger to the left. */
export async function swipePages(translationX: number) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('page-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

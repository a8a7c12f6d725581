import { act, screen, within } from '@testing-library/react-native';
import { difference } from 'es-toolkit/array';
import { StyleSheet } from 'react-native';

import { getContrastRatio } from '../../../src/features/theme/contrast';
import { COLOR_ELEMENTS } from '../../../src/features/theme/ThemeColors';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressRow, selectMenuItem } from '../../support/userActions';

function createUniformColors(hexColor: string) {
  return Object.fromEntries(COLOR_ELEMENTS.map((element) => [element, hexColor]));
}

function getFillColor(element): string {
  return StyleSheet.flatten(element.props.style)?.backgroundColor ?? getFillColor(element.parent);
}

function getIconContrast(control) {
  const [icon] = control.queryAll(({ props }) => typeof props.stroke === 'string');
  return getContrastRatio(icon.props.stroke, getFillColor(control));
}

/** Returns the texts below 4.5:1 on the fill behind them. The preview is exempt: it shows the exact colours. */
function findUnreadableTexts() {
  const previewTexts = screen.queryAllByLabelText('Preview').flatMap((preview) => within(preview).getAllByText(/./));
  return difference(screen.getAllByText(/./), previewTexts)
    .filter((text) => getContrastRatio(StyleSheet.flatten(text.props.style).color, getFillColor(text)) < 4.5)
    .map((text) => text.props.children);
}

describe.each([
  ['all black', createUniformColors('#000000')],
  ['all grey', createUniformColors('#767676')],
  ['black with white buttons', { ...createUniformColors('#000000'), button: '#FFFFFF' }],
])('with the colours %s', (_description, colors) => {
  beforeEach(async () => {
    const { services } = await renderApp();
    await act(() => services.colors.updateColors('day', colors));
  });

  test('the menu button is visible', () => {
    expect(getIconContrast(screen.getByRole('button', { name: 'Menu' }))).toBeGreaterThanOrEqual(4.5);
  });

  test('the Settings icon in the menu is visible', async () => {
    await pressButton('Menu');

    expect(getIconContrast(screen.getByRole('menuitem', { name: 'Settings' }))).toBeGreaterThanOrEqual(4.5);
  });

  test('the menu is readable', async () => {
    await pressButton('Menu');

    expect(findUnreadableTexts()).toEqual([]);
  });

  test('Settings is readable', async () => {
    await selectMenuItem('Settings');

    expect(findUnreadableTexts()).toEqual([]);
  });

  test('Colours and its reset dialog are readable', async () => {
    await selectMenuItem('Settings');
    await pressRow('Colours');

    await pressButton('Reset');

    expect(findUnreadableTexts()).toEqual([]);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { renderApp } from '../../support/renderApp';
import { pressButton, selectChoice } from '../../support/userActions';

import { EXIT_BUTTON, getPreview, openEditor, typeLabel } from './openEditor';

test('an accessibility action opens the editor', async () => {
  await renderApp({ buttons: [EXIT_BUTTON] });

  await fireEvent(screen.getByRole('button', { name: 'Exit' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Exit');
});

test('the title names the action of a relabelled button', async () => {
  await openEditor('Skip', { buttons: [createButton({ type: 'nextTrack' }, { label: 'Skip' })] });

  expect(screen.getByRole('heading', { name: 'Next' })).toBeOnTheScreen();
});

describe('label', () => {
  test('the preview shows the first 24 typed characters', async () => {
    await openEditor();

    await typeLabel('abcdefghijklmnopqrstuvw🚗yz');

    expect(getPreview().getByText('abcdefghijklmnopqrstuvw🚗')).toBeOnTheScreen();
  });

  test('a typed label stays when the language changes', async () => {
    const { services } = await openEditor();
    await typeLabel('Leave');
    await pressButton('Save');

    await act(() => services.settings.updateSettings({ language: 'de' }));

    expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
  });

  test('an untouched label still follows the language after Save', async () => {
    const { services } = await openEditor();
    await pressButton('Save');

    await act(() => services.settings.updateSettings({ language: 'de' }));

    expect(screen.getByRole('button', { name: 'Beenden' })).toBeOnTheScreen();
  });

  test('a blank label is saved as an empty one', async () => {
    const { getStoredButtons } = await openEditor();
    await typeLabel('  ');

    await pressButton('Save');

    expect(getStoredButtons()).toMatchObject([{ label: '' }]);
  });

  test('the default label can be restored', async () => {
    const { getStoredButtons } = await openEditor('Leave', { buttons: [{ ...EXIT_BUTTON, label: 'Leave' }] });

    await pressButton('Use default label');
    await pressButton('Save');

    expect(getStoredButtons()).toMatchObject([{ label: null }]);
  });
});

describe('format', () => {
  test('an override applies to the button', async () => {
    await openEditor(/Time/, { buttons: [createButton({ type: 'time' })], settings: { clockFormat: '12' } });

    await selectChoice('Unit or format', '24-hour');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: '14:05 Time' })).toBeOnTheScreen();
  });

  test('an override can be removed', async () => {
    const button = createButton({ type: 'speed' }, { formatOverrides: { speedUnit: 'mph' } });
    const { getStoredButtons } = await openEditor(/mph/, { buttons: [button] });

    await selectChoice('Unit or format', 'As in Settings');
    await pressButton('Save');

    expect(getStoredButtons()[0].formatOverrides).toStrictEqual({});
  });
});

describe('leaving', () => {
  test('Back without changes asks nothing', async () => {
    await openEditor();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Exit' })).toBeOnTheScreen();
  });

  test('discarding changes nothing', async () => {
    await openEditor();
    await typeLabel('Leave');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Exit' })).toBeOnTheScreen();
  });

  test('declining to discard keeps the changes', async () => {
    await openEditor();
    await typeLabel('Leave');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Leave');
  });

  test('Home returns to the Dock without saving', async () => {
    const { platform } = await openEditor();
    await typeLabel('Leave');

    await act(() => platform.homeScreen.pressHome());

    expect(screen.getByRole('button', { name: 'Exit' })).toBeOnTheScreen();
  });

  test('a failed save keeps the editor open with its changes', async () => {
    const { platform } = await openEditor();
    await typeLabel('Leave');
    jest.spyOn(platform.sqlDriver, 'executeBatch').mockRejectedValue(new Error('disk full'));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Leave');
  });
});

describe('Clear', () => {
  test('empties the slot without asking about unsaved changes', async () => {
    await openEditor();
    await typeLabel('Leave');

    await pressButton('Clear button');

    expect(screen.getByRole('button', { name: 'Empty button 1' })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const { getStoredButtons } = await openEditor();
    await pressButton('Clear button');

    await pressButton('Undo');

    expect(getStoredButtons()).toEqual([EXIT_BUTTON]);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/renderApp';
import { renderSettingsRow } from '../../support/settingsActions';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';
import { getRow, pressButton, pressControl, pressRow } from '../../support/userActions';

async function typeColor(elementTitle: string, hexText: string) {
  await pressRow(elementTitle);
  await fireEvent.changeText(screen.getByLabelText('Hex code'), hexText);
}

test('saves a typed colour in its six-digit form', async () => {
  await renderSettingsRow('Colours');
  await typeColor('Badge', 'f80');

  await pressButton('Save');

  expect(getRow('Badge #FF8800')).toBeOnTheScreen();
});

test('the Night tab edits the night colours only', async () => {
  const { services } = await renderSettingsRow('Colours');
  await pressControl('tab', 'Night');
  await typeColor('Badge', '#00FF00');

  await pressButton('Save');

  expect(services.colors.store.getState()).toMatchObject({ day: { badge: '#0B4FC2' }, night: { badge: '#00FF00' } });
});

test('the preview shows a colour before it is saved', async () => {
  await renderSettingsRow('Colours');

  await typeColor('Label', '#006400');

  expect(screen.getByText('Maps')).toHaveStyle({ color: '#006400' });
});

test('a slider changes the hex code', async () => {
  await renderSettingsRow('Colours');
  await pressRow('Button');

  await fireEvent(screen.getByLabelText('Brightness'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await advanceTime(100);

  expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#FCFCFC');
});

test('a suggested colour changes the hex code', async () => {
  await renderSettingsRow('Colours');
  await pressRow('Top bar');

  await pressButton('Navy');

  expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#12294D');
});

test('the default colour replaces a typed one', async () => {
  await renderSettingsRow('Colours');
  await typeColor('Badge', 'f80');

  await pressButton('Use the default colour');

  expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#0B4FC2');
});

test('warns below a contrast of 4.5:1', async () => {
  await renderSettingsRow('Colours');

  await typeColor('Label', '#777777');

  expect(screen.getByText('Low contrast with “Button” (4.4:1). Text is easy to read from 4.5:1.')).toBeOnTheScreen();
});

test('the warning for a dark top bar says that its text is adjusted', async () => {
  await renderSettingsRow('Colours');

  await typeColor('Top bar', '#12294D');

  expect(screen.getByText('Low contrast with “Label” (1.2:1). The text there is adjusted.')).toBeOnTheScreen();
});

test('the list marks a saved colour that is hard to read on buttons', async () => {
  await renderSettingsRow('Colours');
  await typeColor('Label', '#777777');

  await pressButton('Save');

  expect(getRow('Label #777777 Low contrast with “Button” (4.4:1)')).toBeOnTheScreen();
});

test('refuses an invalid hex code and names the valid forms', async () => {
  await renderSettingsRow('Colours');
  await typeColor('Badge', '#12');

  await pressButton('Save');

  expect(screen.getByText('Enter 3 or 6 characters from 0–9 and A–F, such as #FFB347.')).toBeOnTheScreen();
});

test('Back discards a changed colour after a confirmation', async () => {
  await renderSettingsRow('Colours');
  await typeColor('Badge', 'f80');
  await pressButton('Back');

  await pressButton('Discard');

  expect(getRow('Badge #0B4FC2')).toBeOnTheScreen();
});

test('a failed save keeps the typed colour', async () => {
  const { platform } = await renderSettingsRow('Colours');
  await typeColor('Badge', 'f80');
  jest.spyOn(platform.sqlDriver, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));

  await pressButton('Save');

  expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('f80');
});

test('Reset restores the colours of the selected theme only', async () => {
  const { services } = await renderSettingsRow('Colours');
  await act(() => services.colors.updateColors('day', { badge: '#00FF00' }));
  await act(() => services.colors.updateColors('night', { badge: '#00FF00' }));
  await pressButton('Reset');

  await pressButton('Reset colours');

  expect(services.colors.store.getState()).toMatchObject({ day: { badge: '#0B4FC2' }, night: { badge: '#00FF00' } });
});

test('a colour survives a restart', async () => {
  const firstRun = await startTestServices();
  await firstRun.services.colors.updateColors('night', { label: '#FF453A' });

  const { services } = await startTestServices({ platform: createRestartedPlatform(firstRun.platform) });

  expect(services.colors.store.getState().night.label).toBe('#FF453A');
});

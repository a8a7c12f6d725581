import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderSettingsRow } from '../../support/settingsActions';
import { getRow, pressButton, pressRow } from '../../support/userActions';

import { createPlatformWithSensor } from './themeSupport';

test('shows the live light reading', async () => {
  const { platform } = await renderSettingsRow('Day and night');

  await act(() => platform.lightSensor.setIlluminance(136.6));

  expect(screen.getByText('137 lux')).toBeOnTheScreen();
});

test('without a light sensor, disables that mode with the reason and selects the time', async () => {
  await renderSettingsRow('Day and night', { platform: await createPlatformWithSensor({ isAvailable: false }) });

  expect(getRow('Light sensor This phone has no light sensor', 'radio')).toBeDisabled();
  expect(getRow('Time of day', 'radio')).toBeChecked();
});

test.each([
  ['Night below', 10, { luxThreshold: 50 }],
  ['At night', 15, { nightBrightness: 0.15 }],
])('releasing the slider %j at %d stores %j', async (label, sliderValue, expectedSettings) => {
  const { services } = await renderSettingsRow('Day and night');

  await fireEvent(screen.getByLabelText(label), 'slidingComplete', sliderValue);

  expect(services.settings.store.getState()).toMatchObject(expectedSettings);
});

test('shows a threshold that lies between two slider steps', async () => {
  await renderSettingsRow('Day and night', { settings: { luxThreshold: 23 } });

  expect(screen.getByText('23 lux')).toBeOnTheScreen();
});

test.each([
  ['Save', 'Night begins 20:05'],
  ['Cancel', 'Night begins 19:00'],
])('after changing a switch time, %s leaves %j', async (buttonLabel, expectedRowName) => {
  await renderSettingsRow('Day and night', { settings: { themeMode: 'time' } });
  await pressRow('Night begins');
  await pressButton('1 hour later');
  await pressButton('5 minutes later');

  await pressButton(buttonLabel);

  expect(getRow(expectedRowName)).toBeOnTheScreen();
});

test('the sun mode offers the switch hours until there is a position', async () => {
  await renderSettingsRow('Day and night');

  await pressRow('Sunrise and sunset', 'radio');

  expect(screen.getByText('These times apply until the Dock has found your location.')).toBeOnTheScreen();
});

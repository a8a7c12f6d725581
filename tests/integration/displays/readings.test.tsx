import { act, screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { advanceTime, renderApp } from '../../support/renderApp';
import { pressButton, selectMenuItem } from '../../support/userActions';

async function renderSpeedButtonAt36Kmh() {
  const { platform } = await renderApp({ buttons: [createButton({ type: 'speed' })] });
  await act(() => platform.locationSource.emitFix({ speedMps: 10 }));
  return platform;
}

test.each([
  { elapsedMs: 6_999, expected: '36' },
  { elapsedMs: 7_000, expected: '—' },
])('shows $expected when the last fix arrived $elapsedMs ms ago', async ({ elapsedMs, expected }) => {
  await renderSpeedButtonAt36Kmh();

  await advanceTime(elapsedMs);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('ignores a fix stamped earlier than a fresh reading', async () => {
  const platform = await renderSpeedButtonAt36Kmh();

  await act(() => platform.locationSource.emitFix({ speedMps: 20, timestampMs: Date.now() - 1 }));

  expect(screen.getByText('36')).toBeOnTheScreen();
});

test('accepts a fix stamped earlier than a stale reading, as after a clock correction', async () => {
  const platform = await renderSpeedButtonAt36Kmh();
  await advanceTime(7_000);

  await act(() => platform.locationSource.emitFix({ speedMps: 20, timestampMs: Date.now() - 3_600_000 }));

  expect(screen.getByText('72')).toBeOnTheScreen();
});

test('shows no stale speed on returning from another app', async () => {
  const platform = await renderSpeedButtonAt36Kmh();
  await act(() => platform.appLifecycle.showOtherApp('Maps'));

  await act(() => platform.appLifecycle.resumeApp());

  expect(screen.getByText('—')).toBeOnTheScreen();
});

describe('the Cockpit', () => {
  test('shows "No GPS fix" before the first fix', async () => {
    await renderApp();

    await selectMenuItem('Cockpit');

    expect(screen.getByText('No GPS fix')).toBeOnTheScreen();
  });

  test('keeps the reading that the Dock showed', async () => {
    await renderSpeedButtonAt36Kmh();

    await pressButton('36 km/h');

    expect(screen.getByTestId('cockpit-center')).toHaveTextContent('36km/h');
    expect(screen.queryByText('No GPS fix')).not.toBeOnTheScreen();
  });

  test('shows "No GPS fix" once the reading is stale', async () => {
    await renderSpeedButtonAt36Kmh();
    await pressButton('36 km/h');

    await advanceTime(7_000);

    expect(screen.getByText('No GPS fix')).toBeOnTheScreen();
  });

  test.each([
    { type: 'altitude', buttonName: '341 m Altitude', expected: '341 mAltitude' },
    { type: 'direction', buttonName: 'NE Direction', expected: 'NEDirection' },
    { type: 'date', buttonName: '08.01.2027 Date', expected: '08.01.2027Date' },
  ])('centres the $type display when its button is pressed', async ({ type, buttonName, expected }) => {
    const { platform } = await renderApp({ buttons: [createButton({ type })] });
    await act(() => platform.locationSource.emitFix({ speedMps: 10, headingDeg: 45, mslAltitudeM: 341 }));

    await pressButton(buttonName);

    expect(screen.getByTestId('cockpit-center')).toHaveTextContent(expected);
  });

  test('keeps the unit override of the pressed button', async () => {
    await renderApp({ buttons: [createButton({ type: 'speed' }, { formatOverrides: { speedUnit: 'mph' } })] });

    await pressButton('— mph');

    expect(screen.getByTestId('cockpit-center')).toHaveTextContent('—mph');
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { CALCULATOR_ACTION, createButtons } from '../../support/createButton';
import { emitFixAfter, getPositionAt, holdSpeed } from '../../support/driving';
import { advanceTime, renderApp } from '../../support/renderApp';
import { renderSettings } from '../../support/settingsActions';
import { longPressButton, pressButton, pressRow, selectMenuItem } from '../../support/userActions';
import { sayPhrase, swipeDown } from '../../support/voiceActions';

test('marks and colours only the speed display during a warning', async () => {
  const buttons = createButtons({ type: 'speed' }, { type: 'time' });
  const { platform } = await renderApp({ settings: { speedAlert: true }, buttons });

  await act(() => holdSpeed(platform, 140, 3));

  expect(screen.getAllByLabelText('Too fast')).toHaveLength(1);
  expect(screen.getByText('140')).toHaveStyle({ color: '#B3261E' });
});

test('stores a limit chosen in mph as km/h', async () => {
  const { services } = await renderSettings({ settings: { speedUnit: 'mph' } });
  await pressRow('Speed alert', 'switch');

  await fireEvent(screen.getByLabelText('Warn above'), 'slidingComplete', 65);

  expect(services.settings.store.getState().speedAlertLimitKmh).toBe(105);
  expect(screen.getByText('65 mph')).toBeOnTheScreen();
});

test('a new trip button shows no distance', async () => {
  await renderApp();
  await pressButton('Empty button 1');

  await pressButton('Trip');

  expect(screen.getByRole('button', { name: '0.0 km Trip' })).toBeOnTheScreen();
});

test('a trip button prompts for missing location access', async () => {
  await renderApp({ buttons: createButtons({ type: 'trip' }), permissions: { locationServices: 'denied' } });

  expect(screen.getByRole('button', { name: 'Switch on location' })).toBeOnTheScreen();
});

test('saying the trip label opens the details, which show the microphone', async () => {
  const { platform } = await renderApp({
    buttons: createButtons({ type: 'trip' }),
    permissions: { microphone: 'granted' },
  });
  await swipeDown();

  await sayPhrase(platform, 'trip');

  expect(screen.getByText('Top speed')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Microphone on' })).toBeOnTheScreen();
});

describe('the trip details, while driving 3 km with the driving lock on', () => {
  beforeEach(async () => {
    const { platform } = await renderApp({ settings: { drivingLock: true }, buttons: createButtons({ type: 'trip' }) });
    await pressButton(/Trip/);
    await act(() => emitFixAfter(platform, 0, { ...getPositionAt(0), speedMps: 20 }));
    await act(() => emitFixAfter(platform, 120_000, { ...getPositionAt(3_000), speedMps: 30 }));
  });

  test.each(['3.0 km', '2 min', '90 km/h', '108 km/h'])('show %s', (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('return to zero after a confirmed reset', async () => {
    await pressButton('Reset');

    await pressButton('Reset trip');

    expect(screen.getByText('0.0 km')).toBeOnTheScreen();
  });
});

describe('a long press with the driving lock on', () => {
  async function activateDragAtSpeed(speedKmh) {
    const buttons = createButtons(CALCULATOR_ACTION);
    const { platform } = await renderApp({ settings: { drivingLock: true }, buttons });
    await act(() => holdSpeed(platform, speedKmh));
    const gesture = createGestureController(`drag-${buttons[0].id}`);
    await act(() => {
      gesture.begin();
      gesture.activate({ x: 84, y: 130 });
    });
    await advanceTime(50);
  }

  test('starts a drag at 10 km/h', async () => {
    await activateDragAtSpeed(10);

    expect(screen.getByTestId('drop-target', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('starts no drag at 11 km/h', async () => {
    await activateDragAtSpeed(11);

    expect(screen.queryByTestId('drop-target', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('with the driving lock at 50 km/h', () => {
  let platform;

  beforeEach(async () => {
    ({ platform } = await renderApp({ settings: { drivingLock: true }, buttons: createButtons(CALCULATOR_ACTION) }));
    await act(() => holdSpeed(platform, 50));
  });

  test.each([
    ['the Assign sheet', () => pressButton('Empty button 2')],
    ['the Button editor', () => longPressButton('Calculator')],
    ['Settings', () => selectMenuItem('Settings')],
  ])('opening %s asks for a passenger', async (_description, openScreen) => {
    await openScreen();

    expect(screen.getByText('Are you a passenger?')).toBeOnTheScreen();
  });

  test('a passenger reaches Settings', async () => {
    await selectMenuItem('Settings');

    await pressButton('I am a passenger');

    expect(screen.getByText('Driving lock')).toBeOnTheScreen();
  });

  test('canceling the passenger prompt returns to the Dock', async () => {
    await selectMenuItem('Settings');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Calculator' })).toBeOnTheScreen();
  });

  test('an assigned button still works', async () => {
    await pressButton('Calculator');

    expect(platform.appLifecycle.getOtherAppName()).toBe('Calculator');
  });
});

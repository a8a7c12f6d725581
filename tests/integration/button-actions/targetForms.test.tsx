import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

async function openOption(title, setup = {}) {
  const { platform } = await renderApp(setup);
  await pressButton('Empty button 1');
  await pressButton(title);
  return platform;
}

async function enterText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('the direct dial form', () => {
  test('creates a button that calls a picked contact', async () => {
    const platform = await openOption('Direct dial');
    platform.dialer.setPickedContact({ name: 'Workshop', phoneNumber: '+49 30 23125 001' });

    await pressButton('Choose contact');
    await pressButton('Save');
    await pressButton('Workshop');

    expect(platform.appLifecycle.getOtherAppName()).toBe('Calling +49 30 23125 001');
  });

  test('keeps the typed number if the contact picker is cancelled', async () => {
    const platform = await openOption('Direct dial');
    platform.dialer.setPickedContact(null);
    await enterText('Phone number', '030');

    await pressButton('Choose contact');

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('030');
  });

  test.each([
    { phoneNumber: '030 23125000', expected: ['placeCalls'] },
    { phoneNumber: '*100#', expected: [] },
  ])('requests the permissions $expected for $phoneNumber', async ({ phoneNumber, expected }) => {
    const platform = await openOption('Direct dial');
    await enterText('Phone number', phoneNumber);

    await pressButton('Save');

    expect(platform.permissions.getRequestedNames()).toEqual(expected);
  });

  test('assigns the button although the permission is refused', async () => {
    const platform = await openOption('Direct dial');
    platform.permissions.setDialogAnswer('placeCalls', 'denied');
    await enterText('Phone number', '030 23125000');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: '030 23125000' })).toBeOnTheScreen();
  });

  test('refuses text that is no phone number', async () => {
    await openOption('Direct dial');
    await enterText('Phone number', 'office');

    await pressButton('Save');

    expect(screen.getByText('Enter a phone number in digits.')).toBeOnTheScreen();
  });
});

describe('the destination form', () => {
  test('creates a named button that opens the destination', async () => {
    const platform = await openOption('Destination');
    await enterText('Address or coordinates', '48,137; 11,576');
    await enterText('Name (optional)', 'Town hall');

    await pressButton('Save');
    await pressButton('Town hall');

    expect(platform.appLifecycle.getOtherAppName()).toBe('geo:48.137000,11.576000?q=48.137000,11.576000');
  });

  test.each([
    { text: ' ', expected: 'Enter an address or coordinates.' },
    { text: '139.69, 35.68', expected: 'Enter the latitude (−90 to 90), then the longitude (−180 to 180).' },
  ])('refuses "$text"', async ({ text, expected }) => {
    await openOption('Destination');
    await enterText('Address or coordinates', text);

    await pressButton('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    { answer: 'Keep editing', expected: 'Destination' },
    { answer: 'Discard', expected: 'Assign button' },
  ])('asks on Back after typing, and shows "$expected" on $answer', async ({ answer, expected }) => {
    await openOption('Destination');
    await enterText('Address or coordinates', 'Ulm');

    await pressButton('Back');
    await pressButton(answer);

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });
});

describe('assigning the now-playing button', () => {
  test('asks for notification access', async () => {
    const platform = await openOption('Now playing');

    await pressButton('Allow access');

    expect(platform.permissions.getRequestedNames()).toEqual(['notificationAccess']);
    expect(screen.getByRole('button', { name: 'Now playing' })).toBeOnTheScreen();
  });

  test('offers a Play/Pause button if the access is refused', async () => {
    const platform = await openOption('Now playing');
    platform.permissions.setDialogAnswer('notificationAccess', 'denied');

    await pressButton('Allow access');
    await pressButton('Use Play/Pause instead');

    expect(screen.getByRole('button', { name: 'Play/Pause' })).toBeOnTheScreen();
  });

  test('returns to the Dock at once if the access is already granted', async () => {
    await openOption('Now playing', { permissions: { notificationAccess: 'granted' } });

    expect(screen.getByRole('button', { name: 'Empty button 2' })).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { pressButton } from '../../support/userActions';

import { getPreview, openEditor } from './openEditor';

const DIAL_ACTION = { type: 'dial', name: 'Office', phoneNumber: '030 23125000' };
const DESTINATION_ACTION = { type: 'destination', name: 'Office', destination: 'Ulm' };

async function changeTarget(action, text) {
  const { platform } = await openEditor(action.name, {
    permissions: { placeCalls: 'granted' },
    buttons: [createButton(action)],
  });
  await fireEvent.changeText(screen.getByLabelText(/^(Phone number|Address or coordinates)$/), text);
  return platform;
}

test.each([
  { action: DIAL_ACTION, text: '030 23125001', expected: 'Calling 030 23125001' },
  { action: DESTINATION_ACTION, text: 'Bonn', expected: 'geo:0,0?q=Bonn' },
])('a $action.type button uses its corrected target', async ({ action, text, expected }) => {
  const platform = await changeTarget(action, text);

  await pressButton('Save');
  await pressButton('Office');

  expect(platform.appLifecycle.getOtherAppName()).toBe(expected);
});

test.each([
  { action: { ...DIAL_ACTION, name: '030 23125000' }, text: '030 23125001' },
  { action: { ...DESTINATION_ACTION, name: 'Ulm' }, text: 'Bonn' },
])('the default label of an unnamed $action.type button follows its target', async ({ action, text }) => {
  await changeTarget(action, text);

  expect(getPreview().getByText(text)).toBeOnTheScreen();
});

test.each([DIAL_ACTION, DESTINATION_ACTION])('a $type button with a blank target cannot be saved', async (action) => {
  await changeTarget(action, ' ');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { renderSettingsRow } from '../../support/settingsActions';
import { pressButton } from '../../support/userActions';

test('shows that RCS and messenger chats are not answered', async () => {
  await renderSettingsRow('Reply to SMS');

  expect(screen.getByText(/^RCS chats and messengers .* are not answered/)).toBeOnTheScreen();
});

test('saves the reply text as it is typed', async () => {
  const { getSettings } = await renderSettingsRow('Reply to SMS');

  await fireEvent.changeText(screen.getByLabelText('Reply text'), 'On the road');

  expect(getSettings().smsReplyText).toBe('On the road');
});

test('stores a blank reply text as the default', async () => {
  const { getSettings } = await renderSettingsRow('Reply to SMS', { settings: { smsReplyText: 'On the road' } });

  await fireEvent.changeText(screen.getByLabelText('Reply text'), ' ');

  expect(getSettings().smsReplyText).toBeNull();
});

test('keeps the field empty while the user replaces the text', async () => {
  await renderSettingsRow('Reply to SMS');

  await fireEvent.changeText(screen.getByLabelText('Reply text'), '');

  expect(screen.getByLabelText('Reply text')).toHaveDisplayValue('');
});

test('restores the default text', async () => {
  await renderSettingsRow('Reply to SMS', { settings: { smsReplyText: 'On the road' } });

  await pressButton('Use default text');

  expect(screen.getByLabelText('Reply text')).toHaveDisplayValue(/^I am driving/);
});

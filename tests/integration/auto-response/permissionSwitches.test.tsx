import { act, screen } from '@testing-library/react-native';

import { renderSettings, renderSettingsRow } from '../../support/settingsActions';
import { getRow, pressButton, pressRow } from '../../support/userActions';

describe.each([
  ['Answer calls', 'Answer automatically', 'autoAnswer', 'answerCalls'],
  ['Reply to SMS', 'Reply automatically', 'smsReply', 'sms'],
])('%s', (rowTitle, switchTitle, settingKey, permissionName) => {
  test('switches on once the user grants the permission', async () => {
    await renderSettingsRow(rowTitle);

    await pressRow(switchTitle, 'switch');

    expect(getRow(switchTitle, 'switch')).toBeChecked();
  });

  test('stays off if the user refuses the permission', async () => {
    const { platform } = await renderSettingsRow(rowTitle);
    platform.permissions.setDialogAnswer(permissionName, 'denied');

    await pressRow(switchTitle, 'switch');

    expect(getRow(switchTitle, 'switch')).not.toBeChecked();
  });

  test('shows a revoked permission beside the switch', async () => {
    const setup = { settings: { [settingKey]: true }, permissions: { [permissionName]: 'granted' } };
    const { platform } = await renderSettingsRow(rowTitle, setup);

    await act(() => platform.permissions.setStatus(permissionName, 'denied'));

    expect(screen.getByText('Paused until you grant the permission.')).toBeOnTheScreen();
  });

  test('shows a revoked permission in Settings', async () => {
    await renderSettings({ settings: { [settingKey]: true } });

    expect(getRow(rowTitle)).toHaveTextContent(/No permission/);
  });

  test('can be switched off while the permission is blocked', async () => {
    const setup = { settings: { [settingKey]: true }, permissions: { [permissionName]: 'blocked' } };
    const { getSettings } = await renderSettingsRow(rowTitle, setup);

    await pressRow(switchTitle, 'switch');

    expect(getSettings()[settingKey]).toBe(false);
  });

  test('leads to the system settings while the permission is blocked', async () => {
    const { platform } = await renderSettingsRow(rowTitle, { permissions: { [permissionName]: 'blocked' } });

    await pressButton('Open settings');

    expect(platform.appLifecycle.getOtherAppName()).toBe(`System settings: ${permissionName}`);
  });
});

test.each([
  ['Answer calls', { answerCalls: 'blocked' }, /blocked the Phone permission/],
  ['Answer calls', { answerCalls: 'unsupported' }, /can’t receive phone calls/],
  ['Reply to SMS', { sms: 'blocked' }, /Allow restricted settings/],
  ['Reply to SMS', { sms: 'unsupported' }, /can’t send SMS/],
  ['Reply to SMS', { sms: 'undeclared' }, /Google Play must approve them/],
])('disables "%s" with the reason for %j', async (rowTitle, permissions, expectedReason) => {
  await renderSettingsRow(rowTitle, { permissions });

  expect(screen.getByRole('switch', { name: expectedReason })).toBeDisabled();
});

test('shows the SMS reply as off in a build without it, whatever the stored setting', async () => {
  await renderSettings({ settings: { smsReply: true }, permissions: { sms: 'undeclared' } });

  expect(getRow('Reply to SMS')).toHaveTextContent(/Off/);
});

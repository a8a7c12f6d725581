import { screen } from '@testing-library/react-native';

import { confirmImport, renderAndPickFile } from '../../support/backupActions';
import { createBackupText, EMBEDDED_PHOTO, readPortableSetup } from '../../support/backups';
import { CALCULATOR_ACTION } from '../../support/createButton';
import { createTestPlatform } from '../../support/createTestPlatform';
import { pressButton } from '../../support/userActions';

test('gives the export time', async () => {
  await renderAndPickFile(createBackupText());

  expect(screen.getByRole('heading', { name: 'Backup from 05.01.2027, 09:30' })).toBeOnTheScreen();
});

test('counts the pages, buttons and gallery images', async () => {
  const buttons = [{ image: EMBEDDED_PHOTO }, {}, { pageIndex: 7 }];

  await renderAndPickFile(createBackupText({ settings: { pageCount: 4 }, buttons }));

  expect(screen.getByText('Pages').parent).toHaveTextContent('Pages4');
  expect(screen.getByText('Buttons').parent).toHaveTextContent('Buttons3 (1 hidden)');
  expect(screen.getByText('Gallery images').parent).toHaveTextContent('Gallery images1');
});

test('has no other section for a backup that needs no attention', async () => {
  await renderAndPickFile(createBackupText({ buttons: [{ action: CALCULATOR_ACTION }] }));

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Import backup', 'Backup from 05.01.2027, 09:30']);
});

test('changes nothing when the user goes back', async () => {
  const { services } = await renderAndPickFile(createBackupText({ settings: { pageCount: 4 } }));

  await pressButton('Back');

  expect(services.settings.store.getState().pageCount).toBe(1);
});

test('names each missing app once, whatever refers to it', async () => {
  const buttons = [
    { action: CALCULATOR_ACTION },
    { action: { type: 'appShortcut', name: 'Latest', packageName: 'org.example.podcasts', shortcutId: 'latest' } },
    { action: { type: 'app', name: 'Podcasts', packageName: 'org.example.podcasts' } },
    { action: { type: 'widget', name: 'Agenda', provider: 'org.example.calendar/.Agenda' } },
  ];
  const settings = { dockingApp: { name: 'Dashcam', packageName: 'org.example.dashcam' } };

  await renderAndPickFile(createBackupText({ settings, buttons }));

  expect(screen.getByText('Podcasts Dashcam Agenda (org.example.calendar)')).toBeOnTheScreen();
});

test('names the number of a direct dial beside its label, also on a hidden button', async () => {
  const action = { type: 'dial', name: 'Office', phoneNumber: '030 23125 000' };

  await renderAndPickFile(createBackupText({ buttons: [{ action, label: 'Radio', pageIndex: 7 }] }));

  expect(screen.getByText('030 23125 000')).toBeOnTheScreen();
  expect(screen.getByText('Radio')).toBeOnTheScreen();
});

test.each([
  ['03023125001', { action: 'android.intent.action.CALL', dataScheme: 'tel', dataSchemeSpecificPart: '03023125001' }],
  ['traffic.example.org', { dataScheme: 'https', dataSchemeSpecificPart: '//traffic.example.org/a9?lane=1' }],
])('names the target %s of an intent shortcut', async (expectedText, intentDescription) => {
  const platform = await createTestPlatform();
  const intentUri = 'intent:#Intent;end';
  platform.intentLauncher.defineIntent(intentUri, intentDescription);
  const action = { type: 'intentShortcut', name: 'Playlist', packageName: 'com.example.music', intentUri };

  await renderAndPickFile(createBackupText({ buttons: [{ action }] }), { platform });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ autoAnswer: true }, 'Answer calls automatically'],
  [{ autoAnswer: true, triggerOnPower: true }, 'Calls are answered on any charger'],
  [{ smsReply: true, smsReplyText: 'On the road' }, '“On the road”'],
  [{ unlockOnStart: true }, 'Unlock on start'],
])('for the settings %j, shows %s', async (settings, expectedText) => {
  await renderAndPickFile(createBackupText({ settings }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('does not warn of chargers without the power trigger', async () => {
  await renderAndPickFile(createBackupText({ settings: { autoAnswer: true } }));

  expect(screen.queryByText('Calls are answered on any charger')).not.toBeOnTheScreen();
});

describe('on a low-memory phone', () => {
  async function pickLargeBackup() {
    const platform = await createTestPlatform();
    platform.deviceInfo.store.setState({ totalMemoryGib: 0.9 });
    const buttons = [{}, { pageIndex: 4, label: 'Fuel' }, { slotIndex: 8, action: CALCULATOR_ACTION }];
    return renderAndPickFile(createBackupText({ settings: { pageCount: 5, buttonsPerPage: 12 }, buttons }), {
      platform,
    });
  }

  test('names the cap and the buttons that it hides', async () => {
    await pickLargeBackup();

    expect(screen.getByText('This phone’s memory allows up to 4 pages of 8 buttons.')).toBeOnTheScreen();
    expect(screen.getByText('Calculator, Fuel')).toBeOnTheScreen();
  });

  test('the import clamps the counts', async () => {
    const app = await pickLargeBackup();

    await confirmImport();

    expect(readPortableSetup(app).settings).toMatchObject({ pageCount: 4, buttonsPerPage: 8 });
  });

  test('the import keeps the buttons beyond the cap', async () => {
    const app = await pickLargeBackup();

    await confirmImport();

    expect(readPortableSetup(app).buttons).toHaveLength(3);
  });
});

import { act, screen } from '@testing-library/react-native';

import { CAR_DEVICE } from '../../../dev/fakes/createFakeBluetoothDevices';
import { DAMAGED_PHOTO_BASE64 } from '../../../dev/fakes/createFakeImageStore';
import { DEFAULT_COLORS } from '../../../src/features/theme/ThemeColors';
import { confirmImport, openBackupScreen, renderAndPickFile } from '../../support/backupActions';
import { createBackupText, EMBEDDED_PHOTO } from '../../support/backups';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressRow } from '../../support/userActions';

const WIDGET_BUTTON = { pageIndex: 2, action: { type: 'widget', name: 'Agenda', provider: 'org.example/.Agenda' } };
const TRIGGER_PERMISSIONS = {
  bluetooth: 'granted',
  notifications: 'granted',
  overlay: 'granted',
  unrestrictedBattery: 'granted',
};

describe('"Invalid backup"', () => {
  test.each([
    ['The file is not JSON', 'Shopping list'],
    ['The file is larger than 32 MB', ' '.repeat(32_000_001)],
    ['The file was not exported by Car Dock', '{}'],
    ['The file was made by a newer version of Car Dock', createBackupText({ version: 2 })],
    [
      '“Settings › Buttons per page” is missing or not valid. Export the backup again, or correct settings.buttonsPerPage in the file.',
      createBackupText({ settings: { buttonsPerPage: 17 } }),
    ],
    [
      '“Colours › Night › Top bar” is missing or not valid',
      createBackupText({ colors: { ...DEFAULT_COLORS, night: { ...DEFAULT_COLORS.night, topBar: 'red' } } }),
    ],
    [
      '“Phone number” of button 4 on page 2 is missing or not valid',
      createBackupText({ buttons: [{ pageIndex: 1, slotIndex: 3, action: { type: 'dial', name: 'Office' } }] }),
    ],
    ['“Page of a button” is missing or not valid', createBackupText({ buttons: [{ pageIndex: 8 }] })],
    ['The file assigns button 1 on page 1 twice', createBackupText({ buttons: [{}, { slotIndex: 0 }] })],
    ['Page 3 has more than 2 widgets', createBackupText({ buttons: Array(3).fill(WIDGET_BUTTON) })],
  ])('gives the reason: %s', async (expectedText, fileText) => {
    await renderAndPickFile(fileText);

    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  test('names the button whose image cannot be decoded', async () => {
    await renderAndPickFile(
      createBackupText({ buttons: [{}, { image: { kind: 'gallery', base64: DAMAGED_PHOTO_BASE64 } }] }),
    );

    await confirmImport();

    expect(screen.getByText(/^The image of button 2 on page 1 is damaged/)).toBeOnTheScreen();
  });

  test('is a notice if the user has left the summary during the import', async () => {
    const { platform } = await renderAndPickFile(createBackupText({ buttons: [{ image: EMBEDDED_PHOTO }] }));
    const imageWrite = Promise.withResolvers();
    jest.spyOn(platform.imageStore, 'writeImageBase64').mockReturnValue(imageWrite.promise);
    await confirmImport();
    await pressButton('Back');

    await act(async () => imageWrite.resolve('unreadable'));

    expect(await screen.findByText(/^Invalid backup: an image is damaged/)).toBeOnTheScreen();
  });
});

describe('after an import', () => {
  test('confirms it in the imported language', async () => {
    await renderAndPickFile(createBackupText({ settings: { language: 'de' } }));

    await confirmImport();

    expect(screen.getByText('Sicherung importiert')).toBeOnTheScreen();
  });

  test('opens Diagnostics if a permission is missing', async () => {
    await renderAndPickFile(createBackupText({ settings: { autoAnswer: true } }));
    await confirmImport();

    await pressButton('Open Diagnostics');

    expect(screen.getByRole('heading', { name: 'Diagnostics' })).toBeOnTheScreen();
  });

  test('offers Diagnostics if a Bluetooth device is not paired', async () => {
    const text = createBackupText({ settings: { triggerBluetoothIds: ['00:00:5E:00:53:FF'] } });
    await renderAndPickFile(text, { permissions: TRIGGER_PERMISSIONS });

    await confirmImport();

    expect(screen.getByText(/^A Bluetooth device in this setup is not paired/)).toBeOnTheScreen();
  });

  test('does not offer Diagnostics if nothing is missing', async () => {
    const text = createBackupText({ settings: { triggerBluetoothIds: [CAR_DEVICE.id] } });
    await renderAndPickFile(text, { permissions: TRIGGER_PERMISSIONS });

    await confirmImport();

    expect(screen.getByRole('heading', { name: 'Last import' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open Diagnostics' })).not.toBeOnTheScreen();
  });

  test('does not offer Diagnostics for a blocked microphone that no imported button needs', async () => {
    await renderAndPickFile(createBackupText(), { permissions: { microphone: 'blocked' } });

    await confirmImport();

    expect(screen.queryByRole('button', { name: 'Open Diagnostics' })).not.toBeOnTheScreen();
  });

  test('undoes it once the user confirms', async () => {
    const { services } = await renderAndPickFile(createBackupText(), { settings: { pageCount: 6 } });
    await confirmImport();

    await pressRow('Undo import');
    await pressButton('Undo');

    expect(services.settings.store.getState().pageCount).toBe(6);
    expect(screen.queryByText('Undo import')).not.toBeOnTheScreen();
  });
});

test('a second tap on Export does not open a second share sheet', async () => {
  const { platform } = await renderApp();
  const shareJsonFile = jest.spyOn(platform.documentExchange, 'shareJsonFile').mockReturnValue(new Promise(() => {}));
  await openBackupScreen();

  await pressRow('Export');
  await pressRow('Export');

  expect(shareJsonFile).toHaveBeenCalledTimes(1);
});

import { listVisiblePositions } from '../../../src/features/buttons/buttonArrangement';
import { DEFAULT_SETTINGS } from '../../../src/features/settings/defaultSettings';
import { DEFAULT_COLORS } from '../../../src/features/theme/ThemeColors';
import { MAX_IMAGE_BASE64_LENGTH } from '../../../src/platform/ImageStore';
import { chooseFile, EMBEDDED_PHOTO, exportText, importText, startWithPhotoButton } from '../../support/backups';
import { createButton } from '../../support/createButton';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';

test('writes the setup with its images, and no value of the device', async () => {
  const app = await startWithPhotoButton();

  expect(JSON.parse(await exportText(app))).toEqual({
    format: 'car-dock-launcher-backup',
    version: 1,
    exportedAt: new Date('2027-01-08T14:05:00').toISOString(),
    settings: { ...DEFAULT_SETTINGS, pageCount: 2 },
    colors: DEFAULT_COLORS,
    buttons: [
      { pageIndex: 0, slotIndex: 0, action: { type: 'exit' }, label: null, image: EMBEDDED_PHOTO, formatOverrides: {} },
    ],
  });
});

test('names the file by the local date', async () => {
  const { platform, services } = await startTestServices();

  await services.backups.exportSetup();

  expect(platform.documentExchange.store.getState().sharedFile.fileName).toBe('car-dock-backup-2027-01-08.json');
});

test('writes the provider of a widget without its id', async () => {
  const action = { type: 'widget', name: 'Forecast', provider: 'com.example.weather/.Forecast' };
  const app = await startTestServices({ buttons: [createButton({ ...action, widgetId: 17 })] });

  expect(JSON.parse(await exportText(app)).buttons[0].action).toEqual(action);
});

test('keeps a button whose image file is missing, with the default image', async () => {
  const app = await startWithPhotoButton();
  await app.platform.imageStore.deleteImage('photo');

  expect(JSON.parse(await exportText(app)).buttons[0].image).toEqual({ kind: 'default' });
});

test('the largest export is a valid file to import', async () => {
  const buttons = listVisiblePositions({ pageCount: 8, buttonsPerPage: 16 }).map((position) =>
    createButton({ type: 'exit' }, { ...position, image: { kind: 'gallery', imageId: 'photo' } }),
  );
  const app = await startTestServices({ buttons });
  jest.spyOn(app.platform.imageStore, 'readImageBase64').mockResolvedValue('A'.repeat(MAX_IMAGE_BASE64_LENGTH));

  chooseFile(app.platform, await exportText(app));

  expect((await app.services.backups.pickBackup()).kind).toBe('valid');
});

test.each([{ luxThreshold: 0 }, { autoAnswerDelaySec: 2.5 }, { speedAlertLimitKmh: 400 }, { smsReplyText: ' ' }])(
  'the export of a database with the invalid setting %j is a valid file to import',
  async (settings) => {
    const { platform } = await startTestServices({ settings });
    const restartedApp = await startTestServices({ platform: createRestartedPlatform(platform) });

    const result = await importText(restartedApp, await exportText(restartedApp));

    expect(result).toEqual({ kind: 'imported' });
  },
);

test.each([
  ['imageStore', 'readImageBase64'],
  ['documentExchange', 'shareJsonFile'],
])('shows a notice when %s.%s fails', async (capability, methodName) => {
  const { platform, services } = await startWithPhotoButton();
  jest.spyOn(platform[capability], methodName).mockRejectedValue(new Error('I/O error'));

  await services.backups.exportSetup();

  expect(services.notices.store.getState().notice).toEqual({ code: 'backupExportFailed' });
});

import { range } from 'es-toolkit/math';

import { DAMAGED_PHOTO_BASE64 } from '../../../dev/fakes/createFakeImageStore';
import {
  createBackupText,
  EMBEDDED_PHOTO,
  importText,
  readDeviceState,
  startWithPhotoButton,
} from '../../support/backups';

const IMAGE_COUNT = 3;
const BACKUP_TEXT = createBackupText({
  settings: { pageCount: 5 },
  buttons: Array(IMAGE_COUNT).fill({ image: EMBEDDED_PHOTO }),
});
const DAMAGED_IMAGE_TEXT = createBackupText({
  buttons: [{ image: EMBEDDED_PHOTO }, { image: { kind: 'gallery', base64: DAMAGED_PHOTO_BASE64 } }],
});

/** The undo record, 12 colours, 1 deleted button, 3 new buttons and the settings. */
const STATEMENT_COUNT = 18;

/** The failing write leaves its files behind, as a write to a full disk can. */
function injectImageFailure({ imageStore }, failingIndex) {
  const { writeImageBase64 } = imageStore;
  let writeIndex = 0;
  jest.spyOn(imageStore, 'writeImageBase64').mockImplementation(async (imageId, base64) => {
    const result = await writeImageBase64(imageId, base64);
    return writeIndex++ === failingIndex ? Promise.reject(new Error('ENOSPC')) : result;
  });
}

function injectStatementFailure({ sqlDriver }, failingIndex) {
  const { executeBatch } = sqlDriver;
  jest
    .spyOn(sqlDriver, 'executeBatch')
    .mockImplementationOnce((statements) =>
      executeBatch(statements.with(failingIndex, { sql: 'DELETE FROM missing_table' })),
    );
}

test('an import writes each image once, and all rows in one transaction', async () => {
  const app = await startWithPhotoButton();
  const writeImage = jest.spyOn(app.platform.imageStore, 'writeImageBase64');
  const executeBatch = jest.spyOn(app.platform.sqlDriver, 'executeBatch');

  await importText(app, BACKUP_TEXT);

  expect(writeImage).toHaveBeenCalledTimes(IMAGE_COUNT);
  expect(executeBatch.mock.calls.map(([statements]) => statements.length)).toEqual([STATEMENT_COUNT]);
});

describe.each([
  ['image write', injectImageFailure, IMAGE_COUNT],
  ['SQL statement', injectStatementFailure, STATEMENT_COUNT],
])('a failing %s', (_description, injectFailure, writeCount) => {
  test.each(range(writeCount))('at index %i changes nothing', async (failingIndex) => {
    const app = await startWithPhotoButton();
    const originalState = await readDeviceState(app);
    injectFailure(app.platform, failingIndex);

    await importText(app, BACKUP_TEXT);

    expect(await readDeviceState(app)).toEqual(originalState);
  });

  test('shows a notice', async () => {
    const app = await startWithPhotoButton();
    injectFailure(app.platform, 0);

    await importText(app, BACKUP_TEXT);

    expect(app.services.notices.store.getState().notice).toEqual({ code: 'saveFailed' });
  });

  test('logs import_failed', async () => {
    const app = await startWithPhotoButton();
    injectFailure(app.platform, 0);

    await importText(app, BACKUP_TEXT);

    expect(app.platform.monitor.loggedEvents).toEqual([{ name: 'import_failed', reasonCode: 'saveFailed' }]);
  });

  test('does not prevent a second attempt', async () => {
    const app = await startWithPhotoButton();
    injectFailure(app.platform, 0);
    await importText(app, BACKUP_TEXT);

    expect(await importText(app, BACKUP_TEXT)).toEqual({ kind: 'imported' });
  });
});

test('a damaged image after a valid one changes nothing', async () => {
  const app = await startWithPhotoButton();
  const originalState = await readDeviceState(app);

  await importText(app, DAMAGED_IMAGE_TEXT);

  expect(await readDeviceState(app)).toEqual(originalState);
});

test('a subscriber that throws does not prevent the update of the settings store', async () => {
  const app = await startWithPhotoButton();
  app.services.colors.store.subscribe(() => {
    throw new Error('subscriber failed');
  });

  await importText(app, BACKUP_TEXT);

  expect(app.services.settings.store.getState().pageCount).toBe(5);
});

test.each([
  ['notJson', '{"label": "Private'],
  ['invalidField', createBackupText({ settings: { smsReplyText: ['Private'] } })],
  ['damagedImage', DAMAGED_IMAGE_TEXT],
])('logs import_failed with %s and nothing from the file', async (reasonCode, text) => {
  const app = await startWithPhotoButton();

  await importText(app, text);

  expect(app.platform.monitor.loggedEvents).toEqual([{ name: 'import_failed', reasonCode }]);
  expect(app.platform.monitor.capturedErrors).toEqual([]);
});

test('refuses a file above 32 MB without reading it', async () => {
  const { platform, services } = await startWithPhotoButton();
  const readText = jest.fn();
  platform.documentExchange.store.setState({ chosenFile: { size: 32_000_001, text: readText } });

  expect(await services.backups.pickBackup()).toEqual({ kind: 'invalid', problem: { code: 'tooLarge' } });
  expect(readText).not.toHaveBeenCalled();
});

describe('a file that cannot be read', () => {
  async function pickUnreadableFile() {
    const app = await startWithPhotoButton();
    jest.spyOn(app.platform.documentExchange, 'pickTextFile').mockRejectedValue(new Error('provider is offline'));
    await app.services.backups.pickBackup();
    return app;
  }

  test('shows a notice', async () => {
    const { services } = await pickUnreadableFile();

    expect(services.notices.store.getState().notice).toEqual({ code: 'backupUnreadable' });
  });

  test('logs import_failed', async () => {
    const { platform } = await pickUnreadableFile();

    expect(platform.monitor.loggedEvents).toEqual([{ name: 'import_failed', reasonCode: 'readFailed' }]);
  });
});

test('canceling the picker is not logged as a failure', async () => {
  const { platform, services } = await startWithPhotoButton();

  expect(await services.backups.pickBackup()).toEqual({ kind: 'canceled' });
  expect(platform.monitor.loggedEvents).toEqual([]);
});

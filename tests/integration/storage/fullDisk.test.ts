import { createBackupText, EMBEDDED_PHOTO, importText, readDeviceState } from '../../support/backups';
import { createButton } from '../../support/createButton';
import { createVersion1Platform, limitDatabaseSize } from '../../support/databases';
import { emitFixAfter, getPositionAt, startOnDock } from '../../support/driving';
import { startTestServices } from '../../support/startTestServices';

/** Longer than a database page, so that storing it needs a new one. */
const LONG_TEXT = 'x'.repeat(5_000);
const LARGE_ACTION = { type: 'app', name: LONG_TEXT, packageName: 'com.example.maps' };
const FIRST_SLOT = { pageIndex: 0, slotIndex: 0 };
const BACKUP_TEXT = createBackupText({ buttons: [{ image: EMBEDDED_PHOTO }, { action: LARGE_ACTION }] });

async function startOnFullDisk() {
  const platform = await createVersion1Platform();
  await limitDatabaseSize(platform);
  return startTestServices({ platform });
}

function createPhotoButtonDraft({ buttons, buttonEditor }) {
  return buttonEditor.createDraft(buttons.store.getState().buttons.find(({ image }) => image.kind === 'gallery'));
}

async function saveNewImage({ services }) {
  const draft = createPhotoButtonDraft(services);
  const releaseDraft = draft.retainDraft();
  await draft.pickGalleryImage();
  draft.updateDraft({ action: LARGE_ACTION });
  await draft.saveDraft();
  releaseDraft();
}

describe.each([
  ['replacing a button', ({ services }) => services.buttons.assignButton(FIRST_SLOT, LARGE_ACTION)],
  ['replacing an image', saveNewImage],
  ['changing a setting', ({ services }) => services.settings.updateSettings({ smsReplyText: LONG_TEXT })],
  ['importing a backup', (app) => importText(app, BACKUP_TEXT)],
])('on a full disk, %s', (_description, runWrite) => {
  test('changes no row, image or store', async () => {
    const app = await startOnFullDisk();
    const originalState = await readDeviceState(app);

    await runWrite(app);

    expect(await readDeviceState(app)).toEqual(originalState);
  });

  test('is reported and shown', async () => {
    const app = await startOnFullDisk();

    await runWrite(app);

    expect(app.platform.monitor.capturedErrors.map(({ message }) => message)).toEqual(['database or disk is full']);
    expect(app.services.notices.store.getState().notice).toEqual({ code: 'saveFailed' });
  });
});

test('a partly written image file is deleted without affecting the stored one', async () => {
  const app = await startOnFullDisk();
  const originalState = await readDeviceState(app);
  const { pickImage } = app.platform.imageStore;
  jest.spyOn(app.platform.imageStore, 'pickImage').mockImplementation(async (imageId) => {
    await pickImage(imageId);
    throw new Error('ENOSPC');
  });

  await saveNewImage(app);

  expect(await readDeviceState(app)).toEqual(originalState);
});

test('a write succeeds once there is space again', async () => {
  const { platform, services } = await startOnFullDisk();
  await services.buttons.assignButton(FIRST_SLOT, LARGE_ACTION);

  await platform.sqlDriver.executeQuery({ sql: 'PRAGMA max_page_count = 100' });

  expect(await services.buttons.assignButton(FIRST_SLOT, LARGE_ACTION)).toBe(true);
});

test('the app starts while no write succeeds', async () => {
  const platform = await createVersion1Platform();
  await platform.sqlDriver.executeQuery({ sql: 'PRAGMA query_only = ON' });

  const { services } = await startTestServices({ platform });

  expect(services.startupStore.getState().status).toBe('ready');
});

test('a failed periodic save of the trip shows the driver no notice', async () => {
  const { platform, services } = await startOnDock({ buttons: [createButton({ type: 'trip' })] });
  await platform.sqlDriver.executeQuery({ sql: 'PRAGMA query_only = ON' });

  await emitFixAfter(platform, 1_000, { ...getPositionAt(0), speedMps: 20 });
  await emitFixAfter(platform, 1_000, { ...getPositionAt(20), speedMps: 20 });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(platform.monitor.capturedErrors).toHaveLength(1);
  expect(services.notices.store.getState().notice).toBeNull();
});

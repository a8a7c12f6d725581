import {
  createBackupText,
  importText,
  readDeviceState,
  readPortableSetup,
  startWithPhotoButton,
  VERSION_1_TEXT,
} from '../../support/backups';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';

async function startAfterImport() {
  const app = await startWithPhotoButton();
  const originalSetup = readPortableSetup(app);
  await importText(app, VERSION_1_TEXT);
  await jest.advanceTimersByTimeAsync(0);
  return { app, originalSetup };
}

test('restores the previous settings, colours, buttons and images', async () => {
  const { app, originalSetup } = await startAfterImport();

  await app.services.backups.undoImport();

  expect(readPortableSetup(app)).toEqual(originalSetup);
});

test('restores them after a restart too', async () => {
  const { app, originalSetup } = await startAfterImport();
  const restartedApp = await startTestServices({ platform: createRestartedPlatform(app.platform) });
  await jest.advanceTimersByTimeAsync(0);

  await restartedApp.services.backups.undoImport();

  expect(readPortableSetup(restartedApp)).toEqual(originalSetup);
});

test('deletes the imported images', async () => {
  const { app } = await startAfterImport();

  await app.services.backups.undoImport();

  expect(Object.keys((await readDeviceState(app)).images)).toEqual(['photo']);
});

test('has no effect a second time', async () => {
  const { app, originalSetup } = await startAfterImport();

  await Promise.all([app.services.backups.undoImport(), app.services.backups.undoImport()]);

  expect(readPortableSetup(app)).toEqual(originalSetup);
});

test('after two imports, restores the first one', async () => {
  const { app } = await startAfterImport();
  const firstImportedSetup = readPortableSetup(app);
  await importText(app, createBackupText());

  await app.services.backups.undoImport();

  expect(readPortableSetup(app)).toEqual(firstImportedSetup);
});

test('a second import deletes the images that only the first undo needed', async () => {
  const { app } = await startAfterImport();

  await importText(app, createBackupText());

  expect((await readDeviceState(app)).images).not.toHaveProperty('photo');
});

test('a failed undo changes nothing and stays available', async () => {
  const { app } = await startAfterImport();
  const importedState = await readDeviceState(app);
  jest.spyOn(app.platform.sqlDriver, 'executeBatch').mockRejectedValueOnce(new Error('disk is full'));

  await app.services.backups.undoImport();

  expect(await readDeviceState(app)).toEqual(importedState);
});

import { act, screen } from '@testing-library/react-native';

import { SAMPLE_PHOTO_BASE64 } from '../../dev/fakes/createFakeImageStore';
import { confirmImport, openBackupScreen, renderAndPickFile } from '../support/backupActions';
import { chooseFile, getSharedText, readPortableSetup, VERSION_1_TEXT } from '../support/backups';
import { CALCULATOR_ACTION, createButton, createButtons } from '../support/createButton';
import { renderApp } from '../support/renderApp';
import { longPressButton, pressButton, pressRow } from '../support/userActions';

const BUTTONS = [
  ...createButtons(CALCULATOR_ACTION, { type: 'exit' }),
  createButton({ type: 'speed' }, { pageIndex: 4, label: 'Hidden', formatOverrides: { speedUnit: 'mph' } }),
];

async function configureAndExport() {
  const app = await renderApp({ buttons: BUTTONS, settings: { pageCount: 2 } });
  await act(() => app.services.colors.updateColors('night', { label: '#FF8800' }));
  await longPressButton('Exit');
  await pressRow('Gallery image', 'radio');
  await pressButton('Save');
  // The user deletes the photo from the gallery.
  app.platform.imageStore.store.setState({ galleryPhotoBase64: null });
  await openBackupScreen();
  await pressRow('Export');
  await screen.unmount();
  return { exportedText: getSharedText(app.platform), originalSetup: readPortableSetup(app) };
}

test('check 10: export, clear data and import give identical buttons and colours', async () => {
  const { exportedText, originalSetup } = await configureAndExport();

  const clearedApp = await renderAndPickFile(exportedText);
  await confirmImport();

  const restoredSetup = readPortableSetup(clearedApp);
  expect(restoredSetup).toEqual(originalSetup);
  expect(restoredSetup.colors.night.label).toBe('#FF8800');
  expect(restoredSetup.buttons[1].image).toEqual({ kind: 'gallery', base64: SAMPLE_PHOTO_BASE64 });
});

test('check 11: corrupt JSON shows "Invalid backup" and leaves the setup unchanged', async () => {
  const app = await renderApp({ buttons: BUTTONS });
  const originalSetup = readPortableSetup(app);
  chooseFile(app.platform, VERSION_1_TEXT.slice(0, -100));
  await openBackupScreen();

  await pressRow('Import');

  expect(await screen.findByRole('heading', { name: 'Invalid backup' })).toBeOnTheScreen();
  expect(readPortableSetup(app)).toEqual(originalSetup);
});

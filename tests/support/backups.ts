import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { sortBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import { SAMPLE_PHOTO_BASE64 } from '../../dev/fakes/createFakeImageStore';
import { DEFAULT_SETTINGS } from '../../src/features/settings/defaultSettings';
import { DEFAULT_COLORS } from '../../src/features/theme/ThemeColors';

import { createButton } from './createButton';
import { createTestPlatform } from './createTestPlatform';
import { startTestServices } from './startTestServices';

/** Has every action type, and no setting or colour at its default. */
export const VERSION_1_TEXT = readFileSync(require.resolve('../fixtures/backup-v1.json'), 'utf8');

export const EMBEDDED_PHOTO = { kind: 'gallery', base64: SAMPLE_PHOTO_BASE64 };

/** Returns a backup file with default values. `buttons` are partial, and by default fill the first page. */
export function createBackupText({ settings = {}, buttons = [], ...fields } = {}) {
  return JSON.stringify({
    format: 'car-dock-launcher-backup',
    version: 1,
    exportedAt: new Date('2027-01-05T09:30:00').toISOString(),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    colors: DEFAULT_COLORS,
    buttons: buttons.map((button, slotIndex) => ({
      pageIndex: 0,
      slotIndex,
      action: { type: 'mute' },
      label: null,
      image: { kind: 'default' },
      formatOverrides: {},
      ...button,
    })),
    ...fields,
  });
}

export function chooseFile(platform, text: string) {
  // Like Android, and unlike `Blob.text`, this keeps a byte-order mark.
  platform.documentExchange.store.setState({ chosenFile: { size: Buffer.byteLength(text), text: async () => text } });
}

export function getSharedText(platform) {
  return platform.documentExchange.store.getState().sharedFile.json;
}

export async function exportText({ platform, services }) {
  await services.backups.exportSetup();
  return getSharedText(platform);
}

/** Picks a file with `text` and confirms its summary. Returns the result of the last step that ran. */
export async function importText({ platform, services }, text: string) {
  chooseFile(platform, text);
  const result = await services.backups.pickBackup();
  return result.kind === 'valid' ? services.backups.importBackup(result.backup) : result;
}

/** Starts with one Exit button that shows the gallery image `photo`. */
export async function startWithPhotoButton() {
  const platform = await createTestPlatform();
  await platform.imageStore.writeImageBase64('photo', SAMPLE_PHOTO_BASE64);
  const button = createButton({ type: 'exit' }, { image: { kind: 'gallery', imageId: 'photo' } });
  return startTestServices({ platform, buttons: [button], settings: { pageCount: 2 } });
}

/** Returns the setup without the ids and times that differ between installations, and with each image's content. */
export function readPortableSetup({ platform, services }) {
  const { base64ByImageId } = platform.imageStore.store.getState();
  const buttons = sortBy(services.buttons.store.getState().buttons, ['pageIndex', 'slotIndex']);
  return {
    settings: services.settings.store.getState(),
    colors: services.colors.store.getState(),
    buttons: buttons.map(({ image, ...button }) => ({
      ...omit(button, ['id', 'updatedAtMs']),
      image: image.kind === 'gallery' ? { kind: 'gallery', base64: base64ByImageId[image.imageId] } : image,
    })),
  };
}

/** Returns everything that an import may change, in memory and in storage, once the image cleanup has run. */
export async function readDeviceState({ platform, services }) {
  await jest.advanceTimersByTimeAsync(0);
  const tableNames = ['settings', 'buttons', 'theme_colors', 'device_values'];
  return {
    stores: [services.settings, services.colors, services.buttons].map(({ store }) => store.getState()),
    undoRecord: services.backups.undoStore.getState(),
    tables: await Promise.all(
      tableNames.map((name) => platform.sqlDriver.executeQuery({ sql: `SELECT * FROM ${name}` })),
    ),
    images: platform.imageStore.store.getState().base64ByImageId,
  };
}

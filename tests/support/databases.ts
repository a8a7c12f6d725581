import { readFileSync } from 'node:fs';

import { SAMPLE_PHOTO_BASE64 } from '../../dev/fakes/createFakeImageStore';
import { FORECAST_PROVIDER } from '../../dev/fakes/createFakeWidgetHost';

import { createTestPlatform } from './createTestPlatform';

const PAGE_SIZE_BYTES = 4096;

/** The page of each part of `VERSION_1_DATABASE`. Page numbers start at 1. */
const PAGE_NUMBERS = { header: 1, settings: 2, buttons: 3, buttonIndex: 4 };

/** Has every action type and device value, and no setting or colour at its default. */
export const VERSION_1_DATABASE = readFileSync(require.resolve('../fixtures/database-v1.sqlite'));

/** What the buttons of `VERSION_1_DATABASE` and of its import undo refer to. */
export const VERSION_1_RESOURCES = { imageIds: ['photo', 'previous-photo'], widgetIds: [7], shortcutIds: ['work'] };

/** Returns `VERSION_1_DATABASE` with one page overwritten. */
export function createCorruptDatabase(part: keyof typeof PAGE_NUMBERS) {
  const endOffset = PAGE_NUMBERS[part] * PAGE_SIZE_BYTES;
  return Uint8Array.from(VERSION_1_DATABASE).fill(0xff, endOffset - PAGE_SIZE_BYTES, endOffset);
}

/** Returns a phone that holds `databaseBytes` and `VERSION_1_RESOURCES`. */
export async function createVersion1Platform(databaseBytes = VERSION_1_DATABASE) {
  // A copy, because sql.js writes to a `Buffer` that it is given.
  const platform = await createTestPlatform(Uint8Array.from(databaseBytes));
  platform.permissions.store.setState({ location: 'granted', homeRole: 'granted' });
  platform.imageStore.store.setState({
    base64ByImageId: { photo: SAMPLE_PHOTO_BASE64, 'previous-photo': SAMPLE_PHOTO_BASE64 },
  });
  platform.widgetHost.store.setState({ bindings: { 7: FORECAST_PROVIDER.componentName } });
  platform.shortcutHost.store.setState({ pinnedKeys: [{ packageName: 'com.example.maps', shortcutId: 'work' }] });
  return platform;
}

/** Returns the phone's resources once the cleanup has run. */
export async function listResources({ imageStore, shortcutHost, widgetHost }) {
  await jest.advanceTimersByTimeAsync(0);
  return {
    imageIds: await imageStore.listImageIds(),
    widgetIds: await widgetHost.listWidgetIds(),
    shortcutIds: (await shortcutHost.listPinnedShortcuts()).map(({ shortcutId }) => shortcutId),
  };
}

/** Makes SQLite refuse every write that needs another page, as it does on a full disk. */
export async function limitDatabaseSize({ sqlDriver }) {
  // SQLite raises the limit to the current page count.
  await sqlDriver.executeQuery({ sql: 'PRAGMA max_page_count = 1' });
}

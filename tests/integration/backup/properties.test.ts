import { sortBy } from 'es-toolkit/array';
import { get, set } from 'es-toolkit/compat';
import * as fc from 'fast-check';

import { parseBackup } from '../../../src/features/backup/format/parseBackup';
import {
  exportText,
  importText,
  readDeviceState,
  readPortableSetup,
  startWithPhotoButton,
  VERSION_1_TEXT,
} from '../../support/backups';
import { createButton } from '../../support/createButton';
import { createTestPlatform } from '../../support/createTestPlatform';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';

import { portableSetupArbitrary } from './arbitraries';

const SEED = 20270108;

function listPaths(value) {
  const entries = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  return entries.flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

const fixturePath = fc.constantFrom(...listPaths(JSON.parse(VERSION_1_TEXT)));
const fixtureValue = fixturePath.map((path) => get(JSON.parse(VERSION_1_TEXT), path));

const textWithChangedField = fc
  .tuple(fixturePath, fc.oneof(fc.constant(undefined), fc.jsonValue(), fc.nat(16), fc.string(), fixtureValue))
  .map(([path, value]) => JSON.stringify(set(JSON.parse(VERSION_1_TEXT), path, value)));

const textWithChangedCharacters = fc
  .tuple(fc.nat(VERSION_1_TEXT.length), fc.nat(3), fc.string({ maxLength: 2 }))
  .map(
    ([index, removedCount, insertion]) =>
      VERSION_1_TEXT.slice(0, index) + insertion + VERSION_1_TEXT.slice(index + removedCount),
  );

const mutatedText = fc.oneof(textWithChangedField, textWithChangedCharacters);

async function storeButton(platform, { action, image, ...fields }) {
  const button = createButton(action, { ...fields, image });
  if (image.kind !== 'gallery') {
    return button;
  }
  await platform.imageStore.writeImageBase64(button.id, image.base64);
  return { ...button, image: { kind: 'gallery', imageId: button.id } };
}

async function startWithSetup({ settings, colors, buttons }) {
  const platform = await createTestPlatform();
  const storedButtons = await Promise.all(buttons.map((button) => storeButton(platform, button)));
  const app = await startTestServices({ platform, settings, buttons: storedButtons });
  await app.services.colors.updateColors('day', colors.day);
  await app.services.colors.updateColors('night', colors.night);
  return app;
}

/** Returns the kind of the import's result, once the device's state is asserted to match it. */
async function expectWholeImportOrNoChange(text) {
  const app = await startWithPhotoButton();
  const originalState = await readDeviceState(app);

  const { kind } = await importText(app, text);

  if (kind === 'imported') {
    expect(JSON.parse(await exportText(app))).toEqual({ ...parseBackup(text).backup, exportedAt: expect.any(String) });
  } else {
    expect(await readDeviceState(app)).toEqual(originalState);
  }
  expect(app.platform.monitor.capturedErrors).toEqual([]);
  return kind;
}

test('any setup survives export, import on another phone and a restart unchanged', async () => {
  const property = fc.asyncProperty(portableSetupArbitrary, async (setup) => {
    const text = await exportText(await startWithSetup(setup));
    const otherApp = await startWithPhotoButton();

    await importText(otherApp, text);

    const restartedApp = await startTestServices({ platform: createRestartedPlatform(otherApp.platform) });
    expect(readPortableSetup(restartedApp)).toEqual({
      ...setup,
      buttons: sortBy(setup.buttons, ['pageIndex', 'slotIndex']),
    });
  });

  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

test('any mutated file either imports whole or changes nothing', async () => {
  const resultKinds = new Set();
  const property = fc.asyncProperty(mutatedText, async (text) => {
    resultKinds.add(await expectWholeImportOrNoChange(text));
  });

  await fc.assert(property, { seed: SEED, numRuns: 200 });

  expect(resultKinds).toEqual(new Set(['imported', 'invalid']));
});

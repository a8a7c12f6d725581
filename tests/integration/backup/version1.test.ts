import { SAMPLE_PHOTO_BASE64 } from '../../../dev/fakes/createFakeImageStore';
import { importText, readPortableSetup, VERSION_1_TEXT } from '../../support/backups';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';
import { EXPECTED_COLORS, EXPECTED_SETTINGS } from '../../support/version1Setup';

/** Reads the setup after a restart, so that it comes from the database. */
async function importFixture() {
  const app = await startTestServices();
  await importText(app, VERSION_1_TEXT);
  return readPortableSetup(await startTestServices({ platform: createRestartedPlatform(app.platform) }));
}

test('restores every setting of a version 1 file', async () => {
  const { settings } = await importFixture();

  expect(settings).toEqual({ ...EXPECTED_SETTINGS, themeMode: 'time' });
});

test('restores every colour of a version 1 file', async () => {
  const { colors } = await importFixture();

  expect(colors).toEqual(EXPECTED_COLORS);
});

test('restores every action of a version 1 file in its slot', async () => {
  const { buttons } = await importFixture();

  expect(buttons.map(({ pageIndex, slotIndex, action }) => [pageIndex, slotIndex, action])).toEqual([
    [0, 0, { type: 'app', name: 'Calculator', packageName: 'com.example.calculator' }],
    [0, 1, { type: 'appShortcut', name: 'Work', packageName: 'com.example.maps', shortcutId: 'work' }],
    [
      0,
      2,
      {
        type: 'intentShortcut',
        name: 'Road trip',
        packageName: 'com.example.music',
        intentUri: 'intent://playlist/7#Intent;scheme=music;package=com.example.music;end',
      },
    ],
    [0, 3, { type: 'dial', name: 'Büro', phoneNumber: '+49 30 23125 000' }],
    [0, 4, { type: 'destination', name: 'Rathaus', destination: 'Marienplatz 8, München' }],
    [
      0,
      5,
      {
        type: 'widget',
        name: 'Forecast',
        provider: 'com.example.weather/com.example.weather.ForecastWidget',
        widgetId: null,
      },
    ],
    [0, 6, { type: 'speed' }],
    [0, 7, { type: 'altitude' }],
    [0, 8, { type: 'direction' }],
    [1, 0, { type: 'time' }],
    [1, 1, { type: 'date' }],
    [1, 2, { type: 'trip' }],
    [1, 3, { type: 'playPause' }],
    [1, 4, { type: 'stopPlayback' }],
    [1, 5, { type: 'nextTrack' }],
    [1, 6, { type: 'previousTrack' }],
    [1, 7, { type: 'nowPlaying' }],
    [1, 8, { type: 'volumeUp' }],
    [2, 0, { type: 'volumeDown' }],
    [2, 1, { type: 'mute' }],
    [2, 2, { type: 'speaker' }],
    [2, 3, { type: 'voiceCommand' }],
    [2, 4, { type: 'themeToggle' }],
    [7, 15, { type: 'exit' }],
  ]);
});

test('restores every label, image and format override of a version 1 file', async () => {
  const defaults = [null, { kind: 'default' }, {}];

  const { buttons } = await importFixture();

  expect(buttons.map(({ label, image, formatOverrides }) => [label, image, formatOverrides])).toEqual([
    ['Rechner 🇩🇪', { kind: 'gallery', base64: SAMPLE_PHOTO_BASE64 }, {}],
    defaults,
    defaults,
    ['', { kind: 'icon', iconName: 'briefcase' }, {}],
    defaults,
    defaults,
    [null, { kind: 'default' }, { speedUnit: 'kmh' }],
    ...Array(17).fill(defaults),
  ]);
});

import { SAMPLE_PHOTO_BASE64 } from '../../../dev/fakes/createFakeImageStore';
import { importText, readPortableSetup, VERSION_1_TEXT } from '../../support/backups';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';

/** Reads the setup after a restart, so that it comes from the database. */
async function importFixture() {
  const app = await startTestServices();
  await importText(app, VERSION_1_TEXT);
  return readPortableSetup(await startTestServices({ platform: createRestartedPlatform(app.platform) }));
}

test('restores every setting of a version 1 file', async () => {
  const { settings } = await importFixture();

  expect(settings).toEqual({
    speedUnit: 'mph',
    altitudeUnit: 'ft',
    directionLanguage: 'de',
    clockFormat: '12',
    dateStyle: 'us',
    language: 'de',
    placeLanguage: 'fr',
    locationAccuracy: 'balanced',
    pageCount: 3,
    buttonsPerPage: 9,
    imageScale: 5,
    clickSound: true,
    clickVibration: true,
    triggerOnPower: true,
    triggerBluetoothIds: ['00:00:5E:00:53:01'],
    triggerOnMagnet: true,
    triggerOnStart: true,
    unlockOnStart: true,
    dockingVolume: 0.6,
    dockingApp: { packageName: 'com.example.radio', name: 'Radio' },
    resumeMusicOnDocking: true,
    pauseMusicOnLeaving: true,
    autoAnswer: true,
    autoAnswerDelaySec: 3,
    smsReply: true,
    smsReplyText: 'Ich fahre gerade. Bis später!',
    themeMode: 'time',
    dayStart: '06:30',
    nightStart: '21:15',
    luxThreshold: 45,
    dayBrightness: 1,
    nightBrightness: 0.15,
    orientation: 'landscape',
    mirrorCockpit: true,
    speedAlert: true,
    speedAlertLimitKmh: 112.65,
    drivingLock: true,
  });
});

test('restores every colour of a version 1 file', async () => {
  const { colors } = await importFixture();

  expect(colors).toEqual({
    day: {
      background: '#FFF4E0',
      button: '#FFFDF8',
      label: '#2B1D0E',
      topBar: '#F6E2BD',
      cockpitValue: '#8A3B00',
      badge: '#9C2F00',
    },
    night: {
      background: '#050A05',
      button: '#122012',
      label: '#BFE3BF',
      topBar: '#0A140A',
      cockpitValue: '#6BE36B',
      badge: '#8FE38F',
    },
  });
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

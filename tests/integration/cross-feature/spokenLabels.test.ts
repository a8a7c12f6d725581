import { ACTION_TITLES } from '../../../src/i18n/actionTitles';
import { exportText, importText } from '../../support/backups';
import { CALCULATOR_ACTION, createButtons } from '../../support/createButton';
import { createWidget } from '../../support/pro';
import { startTestServices } from '../../support/startTestServices';
import { startVoiceSession } from '../../support/startVoiceSession';

const MAPS_TARGET = { name: 'Büro', packageName: 'com.example.maps' };

/** Each action, with its default label as a recognizer transcribes it. */
const SPOKEN_LABELS = [
  { action: CALCULATOR_ACTION, en: 'calculator', de: 'öffne Calculator' },
  { action: { type: 'appShortcut', ...MAPS_TARGET, shortcutId: 'work' }, en: 'buro', de: 'Büro' },
  { action: { type: 'intentShortcut', ...MAPS_TARGET, intentUri: 'intent:#Intent;end' }, en: 'buro', de: 'Büro' },
  { action: { type: 'dial', name: 'Anna', phoneNumber: '0171 3920012' }, en: 'Anna', de: 'Anna' },
  { action: { type: 'destination', name: 'Ulm', destination: 'Ulm' }, en: 'Ulm', de: 'Ulm' },
  { action: createWidget(null).action, en: 'player', de: 'Player' },
  { action: { type: 'speed' }, en: 'kilometres per hour', de: 'km/h' },
  { action: { type: 'direction' }, en: 'direction', de: 'Richtung' },
  { action: { type: 'altitude' }, en: 'altitude', de: 'Höhe' },
  { action: { type: 'time' }, en: 'time', de: 'Uhrzeit' },
  { action: { type: 'date' }, en: 'date', de: 'Datum' },
  { action: { type: 'trip' }, en: 'trip', de: 'Fahrt' },
  { action: { type: 'playPause' }, en: 'play pause', de: 'Play Pause' },
  { action: { type: 'stopPlayback' }, en: 'stop', de: 'Stopp' },
  { action: { type: 'nextTrack' }, en: 'next', de: 'nächster Titel' },
  { action: { type: 'previousTrack' }, en: 'previous', de: 'voriger Titel' },
  { action: { type: 'nowPlaying' }, en: 'now playing', de: 'aktueller Titel' },
  { action: { type: 'volumeUp' }, en: 'louder', de: 'lauter' },
  { action: { type: 'volumeDown' }, en: 'quieter', de: 'leiser' },
  { action: { type: 'mute' }, en: 'mute', de: 'stumm' },
  { action: { type: 'speaker' }, en: 'speaker', de: 'Lautsprecher' },
  { action: { type: 'voiceCommand' }, en: 'voice command', de: 'Sprachbefehl' },
  { action: { type: 'themeToggle' }, en: 'day night', de: 'Tag Nacht' },
  { action: { type: 'exit' }, en: 'exit', de: 'beenden' },
];

/** Exports a setup with one button, and imports it on another phone that is listening. */
async function startWithImportedButton(action, language) {
  const text = await exportText(await startTestServices({ buttons: createButtons(action), settings: { language } }));
  const session = await startVoiceSession();
  await importText(session, text);
  return session;
}

test('the table has every action type', () => {
  expect(new Set(SPOKEN_LABELS.map(({ action }) => action.type))).toEqual(new Set(Object.keys(ACTION_TITLES)));
});

describe.each(['en', 'de'])('with the interface language %s', (language) => {
  test.each(SPOKEN_LABELS)('an imported $action.type button is pressed by its label', async ({ action, ...labels }) => {
    const { recognizer, getPressedNumbers } = await startWithImportedButton(action, language);

    recognizer.emitFinal(labels[language]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getPressedNumbers()).toEqual([1]);
  });
});

test('the transcript "Stop" presses the button labelled "Stopp"', async () => {
  const { recognizer, getPressedNumbers } = await startWithImportedButton({ type: 'stopPlayback' }, 'de');

  recognizer.emitFinal('Stop');

  expect(getPressedNumbers()).toEqual([1]);
});

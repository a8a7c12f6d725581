import { parseVoiceCommand } from './parseVoiceCommand';

function parseWithLabels(transcript: string, buttonLabels: string[]) {
  return parseVoiceCommand(transcript, { pageCount: 1, buttonLabels });
}

test.each([
  ['podcasts', 'Podcasts'],
  ['please open podcasts', 'Podcasts'],
  ['oeffne Podcasts, bitte', 'Podcasts'],
  ['meteo', 'Météo'],
  ['Buero', 'Büro'],
  ['Büro', 'Buero'],
  ['Hauptstrasse', 'Hauptstraße'],
  ['play pause', 'Play/Pause'],
  ['kilometres per hour', 'km/h'],
  ['miles per hour', 'mph'],
  ['McDonalds', 'McDonald’s'],
  ['one drive', 'OneDrive'],
  ['Disney plus', 'Disney+'],
  ['volume minus', 'Volume -'],
  ['Ton minus', 'Ton−'],
  ['öffne bitte Podcasts', 'Podcasts'],
  ['park and ride', 'Park & Ride'],
  ['music', '🎵 Music'],
  ['office mobile', '→ Office | Mobile™'],
  ['open open camera', 'Open Camera'],
  ['bitte warten', 'Bitte warten'],
  ['карты', 'Карты'],
])('matches "%s" to the label "%s"', (transcript, label) => {
  expect(parseWithLabels(transcript, ['', label])).toEqual({ type: 'pressButton', buttonNumber: 2 });
});

test.each([
  ['Bayern drei', 'Bayern 3'],
  ['Bayern 3', 'Bayern – 3'],
  ['bayern3', 'Bayern 3'],
  ['formula 1', 'Formula One'],
  ['radio for', 'Radio 4'],
  ['radio IV', 'Radio 4'],
  ['eins live', '1LIVE'],
  ['route sixty-six', 'Route 66'],
  ['Radio einundzwanzig', 'Radio 21'],
])('equates the numbers in "%s" and the label "%s"', (transcript, label) => {
  expect(parseWithLabels(transcript, ['', label])).toEqual({ type: 'pressButton', buttonNumber: 2 });
});

test.each([
  ['Bayern', 'Bayern 3'],
  ['volume', 'Volume -'],
  ['Bayern 3%', 'Bayern 3'],
  ['Bayern -3', 'Bayern 3'],
  ['radio one two', 'Radio 12'],
  ['I like podcasts', 'Podcasts'],
  ['ten', 'X'],
  ['Jo', 'Joe'],
  ['open', ''],
  ['?', '🎵'],
])('does not match "%s" to the label "%s"', (transcript, label) => {
  expect(parseWithLabels(transcript, ['Maps', label])).toBeNull();
});

test('prefers a fixed command to a label', () => {
  expect(parseWithLabels('left', ['Left'])).toEqual({ type: 'showPreviousPage' });
});

test('reaches a label that equals a fixed command through "open"', () => {
  expect(parseWithLabels('open home', ['Home'])).toEqual({ type: 'pressButton', buttonNumber: 1 });
});

test('matches neither of two buttons that share a label', () => {
  expect(parseWithLabels('radio 2', ['Radio 2', 'radio two'])).toBeNull();
});

test('prefers the label that covers the whole transcript', () => {
  expect(parseWithLabels('open camera', ['Camera', 'Open Camera'])).toEqual({ type: 'pressButton', buttonNumber: 2 });
});

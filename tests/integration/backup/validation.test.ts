import { set } from 'es-toolkit/compat';
import { isPlainObject } from 'es-toolkit/predicate';

import { parseBackup } from '../../../src/features/backup/format/parseBackup';
import { createBackupText, VERSION_1_TEXT } from '../../support/backups';

const VALID_RESULT = { kind: 'valid', backup: JSON.parse(VERSION_1_TEXT) };
const WIDGET_BUTTON = { action: { type: 'widget', name: 'Forecast', provider: 'com.example.weather/.Forecast' } };

/** An undefined `value` removes the field. */
function parseWithValue(path, value) {
  return parseBackup(JSON.stringify(set(JSON.parse(VERSION_1_TEXT), path, value)));
}

function reverseKeys(_key, value) {
  return isPlainObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte-order mark', `\uFEFF${VERSION_1_TEXT}`],
  ['CRLF line ends', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(VERSION_1_TEXT), null, '\t')],
  ['reordered keys', JSON.stringify(JSON.parse(VERSION_1_TEXT), reverseKeys)],
])('reads the same backup from a file with %s', (_description, text) => {
  expect(parseBackup(text)).toEqual(VALID_RESULT);
});

test.each([
  ['', 'notJson'],
  ['{"format": "car-dock-launcher-backup", "vers', 'notJson'],
  ['<!DOCTYPE html>', 'notJson'],
  ['null', 'notBackup'],
  ['[]', 'notBackup'],
  ['{"version": 7}', 'notBackup'],
  ['{"format": "car-dock-launcher-backup", "version": 2}', 'newerVersion'],
])('rejects %j as %s', (text, code) => {
  expect(parseBackup(text)).toEqual({ kind: 'invalid', problem: { code } });
});

test.each([
  ['version', 0],
  ['version', '1'],
  ['exportedAt', 'yesterday'],
  ['exportedAt', '2027-13-45T12:00:00Z'],
  ['settings', undefined],
  ['settings.autoAnswer', undefined],
  ['settings.autoAnswer', 'false'],
  ['settings.pageCount', 0],
  ['settings.pageCount', 9],
  ['settings.pageCount', 1.5],
  ['settings.buttonsPerPage', 17],
  ['settings.imageScale', 6],
  ['settings.autoAnswerDelaySec', 11],
  ['settings.luxThreshold', 0],
  ['settings.dayBrightness', 1.01],
  ['settings.dockingVolume', -0.1],
  ['settings.speedAlertLimitKmh', 251],
  ['settings.dayStart', '24:00'],
  ['settings.nightStart', '7:00'],
  ['settings.language', 'fr'],
  ['settings.smsReplyText', ' '],
  ['settings.dockingApp.packageName', '../databases'],
  ['colors.night.badge', undefined],
  ['colors.day.label', 'url(https://example.com/a.png)'],
  ['buttons', {}],
  ['buttons.0', null],
  ['buttons.0.pageIndex', 8],
  ['buttons.0.slotIndex', -1],
  ['buttons.0.label', 'Twenty-five characters...'],
  ['buttons.0.action.type', 'browser'],
  ['buttons.0.action.packageName', 'com.example/../../files'],
  ['buttons.0.action.packageName', 'constructor'],
  ['buttons.0.image.kind', 'uri'],
  ['buttons.0.image.base64', 'https://example.com/a.png'],
  ['buttons.0.formatOverrides', []],
  ['buttons.3.image.iconName', 'constructor'],
  ['buttons.3.action.phoneNumber', 'tel:112'],
  ['buttons.4.action.destination', '91.0, 11.5'],
  ['buttons.5.action.provider', 'Forecast'],
  ['buttons.6.formatOverrides.speedUnit', 'knots'],
])('names the field %s when it is %j', (path, value) => {
  expect(parseWithValue(path, value).problem).toMatchObject({ code: 'invalidField', path: path.split('.') });
});

describe.each([
  ['settings.smsReplyText', 'a', 320],
  ['buttons.0.label', '👨‍👩‍👧', 24],
  ['buttons.0.action.name', 'a', 10_000],
  ['buttons.0.image.base64', 'A', 180_000],
])('%s of repeated %s', (path, character, maxLength) => {
  test(`may have ${maxLength} characters`, () => {
    expect(parseWithValue(path, character.repeat(maxLength)).kind).toBe('valid');
  });

  test('may have no more', () => {
    expect(parseWithValue(path, character.repeat(maxLength + 1)).kind).toBe('invalid');
  });
});

test.each([
  ['entitlement', { pro: true }],
  ['settings.deviceCap', { maxPageCount: 99 }],
  ['settings.dockingApp.uri', 'https://example.com'],
  ['colors.day.shadow', '#000000'],
  ['buttons.0.id', 'chosen'],
  ['buttons.0.image.imageId', '../databases'],
  ['buttons.1.image.imageId', '../databases'],
  ['buttons.5.action.widgetId', 17],
  ['buttons.6.action.packageName', '../databases'],
  ['buttons.6.formatOverrides.language', 'fr'],
])('drops the unknown field %s', (path, value) => {
  expect(parseWithValue(path, value)).toEqual(VALID_RESULT);
});

test.each([
  ['exportedAt', '2027-01-05 12:00:00Z'],
  ['settings.dockingVolume', 0.30000000000000004],
  ['buttons.0.action.name', ''],
  ['buttons.0.action.packageName', 'android'],
])('keeps the field %s when it is %j', (path, value) => {
  expect(parseWithValue(path, value).backup).toHaveProperty(path, value);
});

test('reads a short lower-case colour as the colour picker does', () => {
  expect(parseWithValue('colors.day.label', '#fa0').backup.colors.day.label).toBe('#FFAA00');
});

test('rejects two buttons in one slot', () => {
  const { problem } = parseWithValue('buttons.10.slotIndex', 4);

  expect(problem).toEqual({ code: 'duplicateSlot', position: { pageIndex: 1, slotIndex: 4 } });
});

test('accepts two widgets on a page', () => {
  expect(parseBackup(createBackupText({ buttons: [WIDGET_BUTTON, WIDGET_BUTTON] })).kind).toBe('valid');
});

test('rejects a third widget on a page, even a hidden one', () => {
  const text = createBackupText({ buttons: [WIDGET_BUTTON, WIDGET_BUTTON, { ...WIDGET_BUTTON, slotIndex: 15 }] });

  expect(parseBackup(text).problem).toEqual({ code: 'tooManyWidgets', pageIndex: 0 });
});

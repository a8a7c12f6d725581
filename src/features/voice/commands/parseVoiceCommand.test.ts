import * as fc from 'fast-check';

import { listBiasingPhrases } from './listBiasingPhrases';
import { parseVoiceCommand } from './parseVoiceCommand';

const CONTEXT = { pageCount: 5, buttonLabels: Array(16).fill('') };

test.each([
  ['right', 'showNextPage'],
  ['nächste Seite', 'showNextPage'],
  ['links', 'showPreviousPage'],
  ['previous page', 'showPreviousPage'],
  ['zurück', 'showDock'],
  ['finished', 'stopListening'],
  ['abbrechen', 'cancelDial'],
])('parses "%s" as %s', (transcript, type) => {
  expect(parseVoiceCommand(transcript, CONTEXT)).toEqual({ type });
});

test.each(['ZURÜCK!', ' „Zurück.“ ', 'zuru\u0308ck', 'zurueck', 'zuruck', 'zu\u00ADrück', 'ｈｏｍｅ', 'hóme…'])(
  'ignores the case, punctuation and spelling of "%s"',
  (transcript) => {
    expect(parseVoiceCommand(transcript, CONTEXT)).toEqual({ type: 'showDock' });
  },
);

test.each([
  ['Wright', { type: 'showNextPage' }],
  ['naechste Saite', { type: 'showNextPage' }],
  ['lynx', { type: 'showPreviousPage' }],
  ['Holm', { type: 'showDock' }],
  ['Paige for', { type: 'showPage', pageNumber: 4 }],
  ['won', { type: 'pressButton', buttonNumber: 1 }],
  ['ate pleas', { type: 'pressButton', buttonNumber: 8 }],
  ['Zehen', { type: 'pressButton', buttonNumber: 10 }],
])('accepts the homophones in "%s"', (transcript, expectedCommand) => {
  expect(parseVoiceCommand(transcript, CONTEXT)).toEqual(expectedCommand);
});

test.each([
  ['page 5', 5],
  ['Seite zwo', 2],
  ['page4', 4],
  ['Seite-3', 3],
  ['page I', 1],
  ['bitte Seite fuenf', 5],
])('parses "%s" as page %i', (transcript, pageNumber) => {
  expect(parseVoiceCommand(transcript, CONTEXT)).toEqual({ type: 'showPage', pageNumber });
});

test.each([
  ['16', 16],
  ['7.', 7],
  ['...7', 7],
  ['１２', 12],
  ['thirteen', 13],
  ['zwoelf', 12],
  ['XIV', 14],
  ['Ⅸ', 9],
  ['number I', 1],
  ['Taste11', 11],
  ['Nr. 6', 6],
  ['button fifteen, please', 15],
])('parses "%s" as button %i', (transcript, buttonNumber) => {
  expect(parseVoiceCommand(transcript, CONTEXT)).toEqual({ type: 'pressButton', buttonNumber });
});

test.each(['page 6', 'page zero', '17', 'seventeen', 'null', '100'])('rejects the out-of-range "%s"', (transcript) => {
  expect(parseVoiceCommand(transcript, CONTEXT)).toBeNull();
});

test.each([
  '-3',
  '- 3',
  '/3',
  '\\3',
  '3‱',
  '−3',
  '-three',
  'page -2',
  '3,-',
  '+3',
  '#3',
  '$3',
  '3 €',
  '3%',
  '3°',
  '1²',
  '½',
  '.5',
  '1,5',
  '3:00',
])('rejects the sign or symbol in "%s"', (transcript) => {
  expect(parseVoiceCommand(transcript, CONTEXT)).toBeNull();
});

test.each([
  'keep right',
  'in 300 Metern links',
  'I am finished',
  'all right',
  '1 6',
  '3rd',
  'open 3',
  'page',
  'please',
])('rejects "%s", which is more or less than a command', (transcript) => {
  expect(parseVoiceCommand(transcript, CONTEXT)).toBeNull();
});

test.each(['I', 'I, please', 'nein', 'toe', 'tree', 'für', 'wir', 'ein', 'won’t', 'Finnish', 'constructor'])(
  'rejects "%s", which only resembles a command',
  (transcript) => {
    expect(parseVoiceCommand(transcript, CONTEXT)).toBeNull();
  },
);

test('never throws or yields a page or button out of range', () => {
  const word = fc.oneof(
    fc.constantFrom(...listBiasingPhrases([])),
    fc.constantFrom('page', 'button'),
    fc.integer({ min: -2, max: 20 }).map(String),
    fc.string({ unit: 'binary' }),
  );
  const phrase = fc.array(word, { maxLength: 3 }).map((words) => words.join(' '));
  const anyContext = fc.record({
    pageCount: fc.integer({ min: 1, max: 8 }),
    buttonLabels: fc.array(phrase, { minLength: 1, maxLength: 16 }),
  });

  fc.assert(
    fc.property(phrase, anyContext, (transcript, context) => {
      const { pageNumber = 1, buttonNumber = 1 } = { ...parseVoiceCommand(transcript, context) };

      expect(Math.min(pageNumber, buttonNumber)).toBeGreaterThanOrEqual(1);
      expect(pageNumber).toBeLessThanOrEqual(context.pageCount);
      expect(buttonNumber).toBeLessThanOrEqual(context.buttonLabels.length);
    }),
    { seed: 6, numRuns: 1000 },
  );
});

import type { SimpleCommandType } from './VoiceCommand';

export const SIMPLE_COMMANDS: readonly [phrases: string[], type: SimpleCommandType][] = [
  [['right', 'rechts', 'next page', 'nächste Seite'], 'showNextPage'],
  [['left', 'links', 'previous page', 'vorherige Seite'], 'showPreviousPage'],
  [['home', 'zurück'], 'showDock'],
  [['finished', 'fertig'], 'stopListening'],
  [['cancel', 'abbrechen'], 'cancelDial'],
];

export type Keyword = 'page' | 'button' | 'open' | 'please';

/** The words that can accompany a number or a label. */
export const KEYWORDS: readonly [words: string[], keyword: Keyword][] = [
  [['page', 'Seite'], 'page'],
  [['button', 'number', 'Taste', 'Nummer', 'Nr.'], 'button'],
  [['open', 'öffne'], 'open'],
  [['please', 'bitte'], 'please'],
];

/**
 * Words and names that sound exactly like a vocabulary word, so that a recognizer may write either. "nein" sounds like
 * "nine" but is omitted, because it is a frequent whole utterance in conversation.
 */
export const HOMOPHONES: readonly [homophones: string[], token: string][] = [
  [['won'], 'one'],
  [['to', 'too', 'Tew', 'Thuy', 'Tu', 'Tue'], 'two'],
  [['for', 'fore', 'Faure', 'Forr'], 'four'],
  [['sics', 'sicks', 'Sixx'], 'six'],
  [['Sevin'], 'seven'],
  [['ate', 'ait', 'eyot', 'Aydt'], 'eight'],
  [['Tenn'], 'ten'],
  [['write', 'rite', 'Wright', 'Reit'], 'right'],
  [['Holm', 'Holme', 'Hohm'], 'home'],
  [['Paige', 'Payge'], 'page'],
  [['pleas', 'Plese'], 'please'],
  [['Sex'], 'sechs'],
  [['Zehen'], 'zehn'],
  [['lynx', 'Linx', 'Lincs', 'Lincks'], 'links'],
  [['rächt’s'], 'rechts'],
  [['Saite', 'seihte'], 'seite'],
];

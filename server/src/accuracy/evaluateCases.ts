import type { FindPlace } from '../places/findPlace.ts';
import type { Position } from '../places/grid.ts';
import { LANGUAGES } from '../places/languages.ts';

import { normalizeName } from './normalizeName.ts';
import type { AccuracyCase } from './readCases.ts';

export interface Comparison {
  /** `country`, `name` for the language `auto`, or for example `name (de)`. */
  metric: string;
  position: Position;
  expected: string | null;
  actual: string | null;
  isCorrect: boolean;
}

/** Looks up each case, and compares its country, its name, and its name in each language that it gives. */
export async function* evaluateCases(cases: AccuracyCase[], findPlace: FindPlace): AsyncGenerator<Comparison> {
  for (const { latitude, longitude, expectedCountryCode, expectedNames, expectedNameByLanguage } of cases) {
    const position = { latitude, longitude };
    const place = await findPlace({ ...position, language: 'auto' });
    const actual = place?.countryCode ?? null;
    yield {
      metric: 'country',
      position,
      expected: expectedCountryCode,
      actual,
      isCorrect: actual === expectedCountryCode,
    };
    yield { metric: 'name', position, ...compareName(place?.name ?? null, expectedNames) };

    for (const language of LANGUAGES) {
      const expectedName = expectedNameByLanguage?.[language];
      if (expectedName) {
        const translatedPlace = await findPlace({ ...position, language });
        yield { metric: `name (${language})`, position, ...compareName(translatedPlace?.name ?? null, [expectedName]) };
      }
    }
  }
}

function compareName(actual: string | null, expectedNames: string[]): Omit<Comparison, 'metric' | 'position'> {
  const isCorrect =
    actual === null ? expectedNames.length === 0 : expectedNames.map(normalizeName).includes(normalizeName(actual));
  return { expected: expectedNames[0] ?? null, actual, isCorrect };
}

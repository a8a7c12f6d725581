import assert from 'node:assert/strict';
import { test } from 'node:test';

import { normalizeName } from './normalizeName.ts';

for (const [name, expected] of [
  ['Saint-Étienne', 'saintetienne'],
  ['Straßburg', 'strassburg'],
  ['Simbach a. Inn', 'simbach'],
  ['Simbach am Inn', 'simbach'],
  ['Halle (Westf.)', 'halle'],
  ['Fröndenberg/Ruhr', 'frondenberg'],
  ['Sankt Radegund', 'stradegund'],
  ['Bad Aibling', 'badaibling'],
  ['Am Mellensee', 'ammellensee'],
]) {
  test(`reduces ${name} to ${expected}`, () => {
    assert.equal(normalizeName(name), expected);
  });
}

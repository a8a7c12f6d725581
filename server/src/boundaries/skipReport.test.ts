import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatSkipReport, recordSkip } from './skipReport.ts';

function formatSkips(skipReason, names) {
  const report = {};
  names.forEach((name) => recordSkip(report, { skipReason, name }));
  return formatSkipReport(report);
}

test('names the skipped municipalities', () => {
  assert.deepEqual(formatSkips('duplicate', ['Kehl', 'Bühl']), ['Skipped, duplicate: 2 (Kehl, Bühl)']);
});

test('lists only the first five names', () => {
  assert.deepEqual(formatSkips('duplicate', [...'ABCDEF']), ['Skipped, duplicate: 6 (A, B, C, D, E, …)']);
});

test('gives only the count of features without a name', () => {
  assert.deepEqual(formatSkips('no name', [undefined]), ['Skipped, no name: 1']);
});

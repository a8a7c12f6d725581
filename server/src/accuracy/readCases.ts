import { type } from 'arktype';

import { OperatorError } from '../errors.ts';
import { readJsonFile } from '../readJsonFile.ts';

const caseSchema = type({
  latitude: '-90 <= number <= 90',
  longitude: '-180 <= number <= 180',
  // Any of these names is right. An empty list expects no name.
  expectedNames: 'string[]',
  expectedCountryCode: type(/^[A-Z]{2}$/)
    .describe('two capital letters')
    .or('null'),
  'expectedNameByLanguage?': 'Record<string, string | null>',
});

export type AccuracyCase = typeof caseSchema.infer;

export async function readCases(file: string): Promise<AccuracyCase[]> {
  const entries = await readJsonFile(file);
  if (!Array.isArray(entries) || entries.length === 0) {
    throw new OperatorError(`${file} must hold a JSON array with at least one case.`);
  }
  return entries.map((entry, index) => {
    const result = caseSchema(entry);
    if (result instanceof type.errors) {
      throw new OperatorError(`${file}, case ${index + 1}: ${result.summary.replaceAll('\n', '; ')}`);
    }
    return result;
  });
}

import { globSync } from 'node:fs';

import { exportBundle } from './support/exportBundle';
import { PROJECT_DIRECTORY } from './support/runExpoCommand';

const EXPORT_TIMEOUT_MS = 900_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

let bytecode: Buffer;
let sourcePaths: string[];

beforeAll(async () => {
  const bundle = await exportBundle();
  bytecode = bundle.bytecode;
  sourcePaths = bundle.sourceMap.sources;
}, EXPORT_TIMEOUT_MS);

test('compiles to Hermes bytecode', () => {
  expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
});

test('is at most 8 MB', () => {
  expect(bytecode.byteLength).toBeLessThanOrEqual(8_000_000);
});

test('contains the binding of every native module', () => {
  const bindingPaths = globSync('modules/*/src/**/*Module.ts', { cwd: PROJECT_DIRECTORY });

  const missingPaths = bindingPaths.filter((bindingPath) => !sourcePaths.includes(`/${bindingPath}`));

  expect(missingPaths).toEqual([]);
});

test('contains nothing from the dev entry point, the tests or the server', () => {
  expect(sourcePaths.filter((sourcePath) => /^\/(dev|tests|benchmarks|server)\//.test(sourcePath))).toEqual([]);
});

test('contains none of the packages of the browser preview', () => {
  expect(sourcePaths.filter((sourcePath) => /\/(react-dom|react-native-web|sql\.js)\//.test(sourcePath))).toEqual([]);
});

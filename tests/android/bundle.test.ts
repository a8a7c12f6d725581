import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCommand } from './support/runExpoCommand';

const EXPORT_TIMEOUT_MS = 900_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

let outputDirectory: string;
let bundle: Buffer;
let sourcePaths: string[];

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'car-dock-export-'));
  await runExpoCommand(['expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory]);

  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata.android.bundle);
  bundle = readFileSync(bundlePath);
  sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

test('compiles to Hermes bytecode', () => {
  expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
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

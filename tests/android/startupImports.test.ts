import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from './support/runExpoCommand';

const CRUISE_ARGUMENTS = ['index.ts', '--no-config', '--do-not-follow', 'node_modules', '--output-type', 'json'];

let dependenciesByPath: Map<string, { resolved: string; dynamic: boolean; moduleSystem: string }[]>;

/** Returns the modules that a start evaluates. The app calls `import()` and `require()` only on first use. */
function listStaticImportPaths() {
  const modulePaths = new Set(['index.ts']);
  for (const modulePath of modulePaths) {
    dependenciesByPath
      .get(modulePath)
      .filter(({ dynamic, moduleSystem }) => moduleSystem === 'es6' && !dynamic)
      .forEach(({ resolved }) => modulePaths.add(resolved));
  }
  return [...modulePaths];
}

beforeAll(() => {
  const output = execFileSync('node_modules/.bin/depcruise', CRUISE_ARGUMENTS, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  dependenciesByPath = new Map(JSON.parse(output).modules.map(({ source, dependencies }) => [source, dependencies]));
});

test('a start evaluates the Dock and its libraries', () => {
  expect(listStaticImportPaths()).toContainEqual(expect.stringContaining('react-native-reanimated'));
});

test.each([
  { name: 'billing', moduleName: 'expo-iap' },
  { name: 'ads', moduleName: 'react-native-google-mobile-ads' },
  { name: 'the colour picker', moduleName: 'reanimated-color-picker' },
  { name: 'backup validation', moduleName: 'arktype' },
  { name: 'the country polygons', moduleName: 'world-atlas' },
  { name: 'the country names', moduleName: 'countryNames.generated.json' },
  { name: 'phone-number data', moduleName: 'libphonenumber-js' },
  { name: 'Sentry', moduleName: '@sentry/react-native' },
  { name: 'the set-up screens', moduleName: 'SettingsScreen.tsx' },
  { name: 'the reorderable list', moduleName: 'react-native-reorderable-list' },
  { name: 'the built-in icons', moduleName: 'builtInIcons.ts' },
  { name: 'the image picker', moduleName: 'expo-image-picker' },
  { name: 'image resizing', moduleName: 'expo-image-manipulator' },
  { name: 'the document picker', moduleName: 'expo-document-picker' },
  { name: 'the share sheet', moduleName: 'expo-sharing' },
])('the entry point reaches $name, but through no static import', ({ moduleName }) => {
  const modulePath = expect.stringContaining(moduleName);

  expect([...dependenciesByPath.keys()]).toContainEqual(modulePath);
  expect(listStaticImportPaths()).not.toContainEqual(modulePath);
});

/** For each directory of `src/`, the others that it may import. */
const ALLOWED_IMPORTS = {
  screens: ['components', 'services', 'i18n', 'features', 'platform'],
  components: ['services', 'i18n', 'features', 'platform'],
  services: ['i18n', 'features', 'database', 'platform'],
  i18n: ['features', 'platform'],
  features: ['database', 'platform'],
  database: ['platform'],
  adapters: ['platform'],
  platform: [],
};

const DEVICE_PACKAGES = 'node_modules/(expo[/-]|@op-engineering/|@sentry/|react-native-google-mobile-ads/)';
const REACT_PACKAGES = ['node_modules/([^/]*react|@lingui/react)', 'node_modules/zustand/(esm/)?(index|react|shallow)'];

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-file-cycles', from: {}, to: { circular: true } },
  { name: 'no-directory-cycles', scope: 'folder', from: {}, to: { circular: true } },
  {
    name: 'no-react-in-features',
    from: { path: '^src/(features|database)/' },
    to: { path: REACT_PACKAGES },
  },
  {
    name: 'only-adapters-import-device-packages',
    from: { path: '^src/', pathNot: '^src/adapters/' },
    to: { path: DEVICE_PACKAGES },
  },
  {
    name: 'only-adapters-import-native-modules',
    from: { pathNot: '^(src/adapters|modules)/' },
    to: { path: '^modules/' },
  },
  {
    name: 'only-the-entry-point-imports-adapters',
    from: { pathNot: ['^index\\.ts$', '^src/adapters/', '^dev/index\\.tsx$'] },
    to: { path: '^src/adapters/' },
  },
  {
    // This adapter needs only `fetch`, so the preview can reach the real server through the phone's own code.
    name: 'the-dev-entry-point-imports-the-http-adapter-only',
    from: { path: '^dev/index\\.tsx$' },
    to: { path: '^src/adapters/', pathNot: '^src/adapters/createHttpPlaceLookup\\.ts$' },
  },
  {
    name: 'only-tests-and-benchmarks-import-dev',
    from: { pathNot: '^(dev|tests|benchmarks)/' },
    to: { path: '^(dev|tests|benchmarks)/' },
  },
  {
    name: 'fakes-import-platform-only',
    from: { path: '^dev/fakes/' },
    to: { path: '^src/', pathNot: '^src/platform/' },
  },
  { name: 'native-modules-import-nothing-from-the-app', from: { path: '^modules/' }, to: { path: '^src/' } },
  {
    name: 'app-imports-nothing-from-the-server',
    from: { path: ['^index\\.ts$', '^(src|modules)/'] },
    to: { path: '^server/' },
  },
  { name: 'server-imports-nothing-from-the-app', from: { path: '^server/' }, to: { path: '^src/' } },
  // An unresolved import has no path, so it would pass every rule above.
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    // A test sits beside its source file but builds its subject from any layer.
    exclude: { path: ['\\.test\\.tsx?$', '^(android|coverage|test-results|dev/dist)/'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};

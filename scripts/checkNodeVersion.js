// `devEngines` has no effect before npm 10.9, and Node 20 comes with npm 10.8.
const { readFileSync } = require('node:fs');

const requiredMajorVersion = Number.parseInt(readFileSync('.nvmrc', 'utf8'), 10);

if (Number.parseInt(process.versions.node, 10) < requiredMajorVersion) {
  console.error(`Node ${requiredMajorVersion} or later is required, found ${process.version}.`);
  process.exitCode = 1;
}

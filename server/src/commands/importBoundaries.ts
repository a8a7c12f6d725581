import { parseArgs } from 'node:util';

import { importBoundaries, type ImportSummary, removeBoundaries } from '../boundaries/importBoundaries.ts';
import { formatSkipReport } from '../boundaries/skipReport.ts';
import { OperatorError } from '../errors.ts';
import { parseInteger } from '../settings.ts';

import { resolvePathArgument, runCommand, runWithMigratedDatabase } from './runCommand.ts';

const MAX_ADMIN_LEVEL = 12;
const USAGE =
  'Usage: npm run import-boundaries -w server -- ' +
  '(PATH [--name-property KEY] [--admin-level 8] [--source NAME] | --remove NAME)';

function printSummary(summary: ImportSummary): void {
  console.log(`Imported "${summary.source}" (${summary.countryCodes.join(', ')})`);
  console.log(`  Municipalities: ${summary.importedCount}`);
  console.log(`  Invalid polygons repaired: ${summary.repairedCount}`);
  console.log(`  Replaced from an earlier import: ${summary.replacedCount}`);
  for (const line of formatSkipReport(summary.skipReport)) {
    console.log(`  ${line}`);
  }
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'name-property': { type: 'string' },
      'admin-level': { type: 'string' },
      source: { type: 'string' },
      remove: { type: 'string' },
    },
  });
  const { 'name-property': nameProperty, 'admin-level': adminLevelList, source, remove: removedSource } = values;
  const [inputPath, ...extraPaths] = positionals.map(resolvePathArgument);

  if (removedSource !== undefined && inputPath === undefined) {
    const removedCount = await runWithMigratedDatabase((client) => removeBoundaries(client, removedSource));
    console.log(`Removed "${removedSource}" (municipalities: ${removedCount})`);
    return;
  }
  if (removedSource !== undefined || inputPath === undefined || extraPaths.length > 0) {
    throw new OperatorError(USAGE);
  }
  if (nameProperty !== undefined && adminLevelList !== undefined) {
    throw new OperatorError(
      '--name-property imports every named polygon, so it cannot be combined with --admin-level.',
    );
  }

  const adminLevels = adminLevelList
    ?.split(',')
    .map((level) => parseInteger('--admin-level', level.trim(), 1, MAX_ADMIN_LEVEL));
  const options = { inputPath, nameProperty, adminLevels, source };
  printSummary(await runWithMigratedDatabase((client) => importBoundaries(client, options)));
});

import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Comparison, evaluateCases } from '../accuracy/evaluateCases.ts';
import { readCases } from '../accuracy/readCases.ts';
import { configureLookupSession } from '../database/connection.ts';
import { OperatorError } from '../errors.ts';
import { createPlaceFinder } from '../places/findPlace.ts';
import { verifyPlaceData } from '../places/placeData.ts';

import { resolvePathArgument, runCommand, runWithMigratedDatabase } from './runCommand.ts';

function printScores(comparisons: Comparison[]): void {
  for (const [metric, group] of Map.groupBy(comparisons, (comparison) => comparison.metric)) {
    const correctCount = group.filter((comparison) => comparison.isCorrect).length;
    const percentage = ((100 * correctCount) / group.length).toFixed(1);
    console.log(`  ${metric.padEnd(10)} ${percentage.padStart(5)}%  (${correctCount} of ${group.length})`);
  }
}

function printMismatches(comparisons: Comparison[]): void {
  for (const { metric, position, expected, actual } of comparisons.filter((comparison) => !comparison.isCorrect)) {
    const values = `expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`;
    console.log(`  ${position.latitude},${position.longitude} ${metric}: ${values}`);
  }
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { verbose: { type: 'boolean' } } });
  if (positionals.length === 0) {
    throw new OperatorError('Usage: npm run evaluate-accuracy -w server -- FILE... [--verbose]');
  }

  await runWithMigratedDatabase(async (client) => {
    await verifyPlaceData(client);
    await configureLookupSession(client);
    for (const file of positionals.map(resolvePathArgument)) {
      const comparisons = await Array.fromAsync(evaluateCases(await readCases(file), createPlaceFinder(client)));
      console.log(path.basename(file));
      if (values.verbose) {
        printMismatches(comparisons);
      }
      printScores(comparisons);
    }
  });
});

import { parseArgs } from 'node:util';

import { hasPlaceData } from '../places/placeData.ts';
import { DEFAULT_SEED_FILES, seedDatabase } from '../seed/seedDatabase.ts';

import { runCommand, runWithMigratedDatabase } from './runCommand.ts';

function printProgress(message: string): void {
  console.log(`${process.uptime().toFixed(0).padStart(3)} s  ${message}`);
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'if-empty': { type: 'boolean' } } });

  await runWithMigratedDatabase(async (client) => {
    if (values['if-empty'] && (await hasPlaceData(client))) {
      console.log('The database already holds place data.');
      return;
    }
    const { townCount, countryCount, municipalityCount } = await seedDatabase(
      client,
      DEFAULT_SEED_FILES,
      printProgress,
    );
    printProgress(`Seeded ${townCount} towns, ${countryCount} countries and ${municipalityCount} municipal areas.`);
  });
});

import { runWithClient } from '../database/connection.ts';
import { migrateDatabase } from '../database/schema.ts';
import { readDatabaseUrl } from '../settings.ts';

import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const migrationCount = await runWithClient(readDatabaseUrl(process.env), migrateDatabase);
  console.log(`The database schema is up to date (migrations applied: ${migrationCount}).`);
});

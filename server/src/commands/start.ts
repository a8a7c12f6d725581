import { once } from 'node:events';

import { createPool } from '../database/connection.ts';
import { verifySchema } from '../database/schema.ts';
import { getErrorMessage, OperatorError } from '../errors.ts';
import { createServer } from '../http/createServer.ts';
import { createPlaceFinder } from '../places/findPlace.ts';
import { readDatabaseUrl, readServerSettings } from '../settings.ts';

import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const pool = createPool(readDatabaseUrl(process.env));
  const { host, port, ...settings } = readServerSettings(process.env);

  await verifySchema(pool).catch((error: unknown) => {
    if (error instanceof OperatorError) {
      throw error;
    }
    console.error(`Cannot reach DATABASE_URL: ${getErrorMessage(error)}. Answering 503 until it is reachable.`);
  });

  const server = await createServer({ ...settings, findPlace: createPlaceFinder(pool), writeLog: console.error });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const address = await server.listen({ host, port }).catch((error: unknown) => {
    throw new OperatorError(`Cannot start the server: ${getErrorMessage(error)}. Set HOST or PORT to a free address.`);
  });
  console.log(`The place server is listening on ${address}`);

  await stopSignal;
  await server.close();
  await pool.end();
});

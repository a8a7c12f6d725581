import { createPool } from '../database/connection.ts';
import { verifySchema } from '../database/schema.ts';
import { getErrorMessage, OperatorError } from '../errors.ts';
import { createServer } from '../http/createServer.ts';
import { createPlaceFinder } from '../places/findPlace.ts';
import { readDatabaseUrl, readServerSettings } from '../settings.ts';

import { runCommand } from './runCommand.ts';

/** Long enough for any lookup in progress to finish or time out. */
const SHUTDOWN_TIMEOUT_MS = 3000;

/** The listeners stay, because npm forwards a signal that the process group has already received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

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
  const stopSignal = waitForStopSignal();
  const address = await server.listen({ host, port }).catch((error: unknown) => {
    throw new OperatorError(`Cannot start the server: ${getErrorMessage(error)}. Set HOST or PORT to a free address.`);
  });
  console.log(`The place server is listening on ${address}`);

  await stopSignal;
  // `close` waits for open connections, so a client that never completes its request would block it.
  setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await pool.end();
});

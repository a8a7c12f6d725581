import path from 'node:path';

import pg from 'pg';

import { runWithClient } from '../database/connection.ts';
import { verifySchema } from '../database/schema.ts';
import { getErrorCode, getErrorMessage, OperatorError } from '../errors.ts';
import { loadRootEnvFile, readDatabaseUrl } from '../settings.ts';

/** Loads the repository's `.env` and runs `command`. A failure that the operator can fix is printed as one line. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  loadRootEnvFile();
  try {
    await command();
  } catch (error) {
    if (error instanceof pg.DatabaseError) {
      console.error(`PostgreSQL reported an error: ${error.message}`);
    } else if (error instanceof OperatorError || getErrorCode(error)?.startsWith('ERR_PARSE_ARGS')) {
      console.error(getErrorMessage(error));
    } else {
      throw error;
    }
    process.exitCode = 1;
  }
}

/** Runs `operation` on a connection to `DATABASE_URL`, after verifying the schema. */
export function runWithMigratedDatabase<Result>(operation: (client: pg.Client) => Promise<Result>): Promise<Result> {
  return runWithClient(readDatabaseUrl(process.env), async (client) => {
    await verifySchema(client);
    return operation(client);
  });
}

/** npm runs a workspace's script in the workspace, and names the directory that the user was in as `INIT_CWD`. */
export function resolvePathArgument(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

const DEFAULT_SERVER_PORT = '3000';
const SERVER_HOST = '127.0.0.1';

/** `{@}` forwards this script's arguments, such as `--port 8090`. An empty `placeApiUrl` selects the fake lookup. */
function getPreviewCommand(placeApiUrl: string): ConcurrentlyCommandInput {
  return { name: 'app', command: 'npm start -s -w dev -- {@}', env: { EXPO_PUBLIC_PLACE_API_URL: placeApiUrl } };
}

/** Ctrl-C, or the failure of one command, stops them all. */
async function runCommands(commands: ConcurrentlyCommandInput[]): Promise<void> {
  try {
    await concurrently(commands, { killOthersOn: 'failure', additionalArguments: process.argv.slice(2) }).result;
  } catch {
    // The failed command has printed its own error.
    process.exitCode = 1;
  }
}

async function startWithServer(port: string): Promise<void> {
  const migration = spawnSync('npm', ['run', '-s', 'migrate', '-w', 'server'], { stdio: 'inherit' });
  if (migration.status !== 0) {
    process.exitCode = 1;
    return;
  }
  await runCommands([
    { name: 'server', command: 'npm start -s -w server', env: { HOST: SERVER_HOST, PORT: port } },
    { name: 'seed', command: 'npm run -s seed -w server -- --if-empty' },
    getPreviewCommand(`http://${SERVER_HOST}:${port}`),
  ]);
}

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}
const { DATABASE_URL, PORT }: Record<string, string | undefined> = process.env;

if (DATABASE_URL) {
  await startWithServer(PORT || DEFAULT_SERVER_PORT);
} else {
  console.log('DATABASE_URL is not set, so place names come from a fake that knows a few towns.');
  await runCommands([getPreviewCommand('')]);
}

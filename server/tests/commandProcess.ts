import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { after } from 'node:test';

function spawnCommand(name, environment, commandArguments = []) {
  const script = path.join(import.meta.dirname, '../src/commands', `${name}.ts`);
  // Empty values keep a developer's .env from applying.
  const defaults = { HOST: '', PORT: '0', RATE_LIMIT_PER_MINUTE: '', TRUST_PROXY: '' };
  const child = spawn(process.execPath, [script, ...commandArguments], {
    env: { ...process.env, ...defaults, ...environment },
  });
  after(() => child.kill('SIGKILL'));

  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  return { child, result: once(child, 'close').then(([exitCode]) => ({ exitCode, output })) };
}

/** Runs one of `src/commands` to its end, and returns its exit code and everything that it printed. */
export function executeCommand(name, environment, commandArguments) {
  return spawnCommand(name, environment, commandArguments).result;
}

export async function startServerProcess(databaseUrl) {
  const { child, result } = spawnCommand('start', { DATABASE_URL: databaseUrl });
  const [firstLine] = await once(child.stdout, 'data');
  const url = new URL(/http:\S+/.exec(firstLine)[0]);

  return {
    url,
    fetchPlace: () => fetch(new URL('/place?lat=48.573&lon=7.815&lang=de', url)),
    terminateProcess() {
      child.kill('SIGTERM');
      return result;
    },
  };
}

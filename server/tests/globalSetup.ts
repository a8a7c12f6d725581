import os from 'node:os';

import { runWithClient } from '../src/database/connection.ts';
import { loadRootEnvFile } from '../src/settings.ts';

/** Points `DATABASE_URL` at a server where the tests can create their databases, or exits naming what is missing. */
export async function globalSetup() {
  loadRootEnvFile();
  for (const url of listCandidateUrls()) {
    if (await canHostTests(url)) {
      process.env.DATABASE_URL = url;
      return;
    }
  }
  console.error(
    'The server tests need PostgreSQL with PostGIS. Start it, and set DATABASE_URL to connect as a superuser.',
  );
  process.exit(1);
}

/** libpq's default on Linux is a socket directory. node-postgres's default is PGHOST, then localhost. */
function listCandidateUrls() {
  if (process.env.DATABASE_URL) {
    return [process.env.DATABASE_URL];
  }
  const defaultUrl = `postgres:///postgres?user=${encodeURIComponent(process.env.PGUSER ?? os.userInfo().username)}`;
  return process.env.PGHOST ? [defaultUrl] : [`${defaultUrl}&host=/var/run/postgresql`, defaultUrl];
}

function canHostTests(url) {
  return runWithClient(url, async (client) => {
    const { rowCount } = await client.query(
      `SELECT FROM pg_available_extensions WHERE name = 'postgis' AND current_setting('is_superuser') = 'on'`,
    );
    return rowCount === 1;
  }).catch(() => false);
}

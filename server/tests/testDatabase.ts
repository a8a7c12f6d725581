import { randomUUID } from 'node:crypto';
import { after } from 'node:test';

import pg from 'pg';

import { createPool } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/schema.ts';
import { createPlaceFinder } from '../src/places/findPlace.ts';
import { seedDatabase } from '../src/seed/seedDatabase.ts';

import { writeSeedFiles } from './seedFixtures.ts';

/** Creates an empty database, which is dropped when the calling test or test file ends. */
export async function createEmptyDatabase() {
  const name = `cardock_test_${randomUUID().replaceAll('-', '')}`;
  const adminClient = new pg.Client(process.env.DATABASE_URL);
  await adminClient.connect();
  await adminClient.query(`CREATE DATABASE ${name}`);

  const url = Object.assign(new URL(process.env.DATABASE_URL), { pathname: `/${name}` }).href;
  const client = new pg.Client(url);
  await client.connect();
  const pool = createPool(url);
  const findPlace = createPlaceFinder(pool);

  after(async () => {
    await Promise.all([client.end(), pool.end()]);
    await adminClient.query(`DROP DATABASE ${name} WITH (FORCE)`);
    await adminClient.end();
  });

  return {
    url,
    client,
    findPlace: (latitude, longitude, language = 'auto') => findPlace({ latitude, longitude, language }),
    findName: async (latitude, longitude, language = 'auto') =>
      (await findPlace({ latitude, longitude, language })).name,
  };
}

export async function createMigratedDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.client);
  return database;
}

/** Creates a database that holds the data of `seedFixtures.ts`. */
export async function createSeededDatabase() {
  const database = await createMigratedDatabase();
  await seedDatabase(database.client, writeSeedFiles(), () => {});
  return database;
}

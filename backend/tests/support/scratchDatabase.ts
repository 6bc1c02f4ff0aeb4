import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { loadConfig } from '../../src/config';

export interface ScratchDatabase {
  url: string;
  /** Also disconnects every client that is still connected. */
  drop: () => Promise<void>;
}

/** DATABASE_URL, from the environment or `.env`. */
export const configuredDatabaseUrl = loadConfig().databaseUrl;

/** Runs `statement` on a connection of its own and returns the rows. */
export async function queryDatabase(databaseUrl: string, statement: string): Promise<unknown[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the PostgreSQL server at DATABASE_URL. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const adminUrl = configuredDatabaseUrl;
  if (adminUrl === undefined) throw new Error('A scratch database requires DATABASE_URL.');

  const name = `backmarker_scratch_${randomBytes(8).toString('hex')}`;
  await queryDatabase(adminUrl, `CREATE DATABASE ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await queryDatabase(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

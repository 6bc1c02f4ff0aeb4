import { configuredDatabaseUrl } from './scratchDatabase';

export function setup() {
  if (configuredDatabaseUrl !== undefined) return;
  if (process.env.CI) throw new Error('DATABASE_URL is not set: CI must run the PostgreSQL tests.');
  console.warn('DATABASE_URL is not set: the server’s PostgreSQL tests are skipped.');
}

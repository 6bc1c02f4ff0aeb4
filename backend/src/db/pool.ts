import pg from 'pg';
import type { Logger } from 'pino';

export const DATABASE_TIMEOUT_MS = 3000;

/** By default pg waits forever, so a hung database would hang every request. */
export function createClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    // The client stops waiting after query_timeout; PostgreSQL cancels after statement_timeout.
    query_timeout: DATABASE_TIMEOUT_MS,
    statement_timeout: DATABASE_TIMEOUT_MS,
  };
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool(createClientConfig(databaseUrl));
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection lost'));
  return pool;
}

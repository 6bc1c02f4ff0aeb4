import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { silentLogger } from '../logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { DATABASE_TIMEOUT_MS } from './pool';

export async function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await runner({
    // No query timeout: instances that start together wait for each other on the advisory lock.
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: DATABASE_TIMEOUT_MS },
    advisoryLockMode: 'wait',
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    logger: silentLogger,
  });
  for (const { name } of migrations) logger.info({ migration: name }, 'Migration applied');
}

import type { Logger } from 'pino';
import { afterAll, beforeAll, describe, onTestFinished } from 'vitest';
import { createMemoryStore } from '../../../dev/memoryStore';
import { openPostgresStore } from '../../src/db/postgresStore';
import type { LiveStore } from '../../src/store/liveStore';
import {
  configuredDatabaseUrl,
  createScratchDatabase,
  queryDatabase,
  type ScratchDatabase,
} from './scratchDatabase';

export const describeWithPostgres = describe.skipIf(configuredDatabaseUrl === undefined);

/** Returns the URL of an empty database that is dropped after the current test. */
export async function createTestDatabase() {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return database.url;
}

export async function openTestStore(databaseUrl: string, logger?: Logger) {
  const store = await openPostgresStore(databaseUrl, logger);
  onTestFinished(store.close);
  return store;
}

/** Defines the same tests on the stand-in and on PostgreSQL. `openStore` opens an empty store. */
export function describeOnBothStores(
  title: string,
  defineTests: (openStore: () => Promise<LiveStore>) => void,
) {
  describe(`${title} (stand-in)`, () => defineTests(async () => createMemoryStore()));

  describeWithPostgres(`${title} (PostgreSQL)`, () => {
    let database: ScratchDatabase;
    beforeAll(async () => {
      database = await createScratchDatabase();
    });
    afterAll(() => database.drop());

    defineTests(async () => {
      const store = await openTestStore(database.url);
      await queryDatabase(database.url, 'TRUNCATE live_rounds');
      return store;
    });
  });
}

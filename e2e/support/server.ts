import { openPostgresStore } from '../../backend/src/db/postgresStore';
import { silentLogger } from '../../backend/src/logger';
import { createWebBuildRouter } from '../../backend/src/routes/webBuild';
import { startServer } from '../../backend/src/server';
import {
  configuredDatabaseUrl,
  createScratchDatabase,
} from '../../backend/tests/support/scratchDatabase';
import { createMemoryStore } from '../../dev/memoryStore';
import { resolve } from 'node:path';

export type AppServer = Awaited<ReturnType<typeof startAppServer>>;

/** The real server and the production web build; on a scratch database when DATABASE_URL is set. */
export async function startAppServer() {
  const database = configuredDatabaseUrl ? await createScratchDatabase() : null;
  const store = database
    ? await openPostgresStore(database.url, silentLogger)
    : createMemoryStore();
  const pages = createWebBuildRouter(resolve('mobile/dist'));
  let server = await startServer({ store, pages, port: 0 });
  const { port } = server;

  return {
    url: `http://127.0.0.1:${port}`,
    /** Stops the server, runs `action`, and starts the server again on the same port. */
    async runWhileStopped(action: () => Promise<void>) {
      await server.close();
      try {
        await action();
      } finally {
        server = await startServer({ store, pages, port });
      }
    },
    async close() {
      await server.close();
      await store.close();
      await database?.drop();
    },
  };
}

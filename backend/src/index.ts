import { openPostgresStore } from './db/postgresStore';
import { runServer } from './lifecycle';
import { createWebBuildRouter } from './routes/webBuild';

await runServer({
  openStore({ databaseUrl }, logger) {
    if (databaseUrl === undefined) {
      throw new Error('DATABASE_URL is not set. Use postgres://USER:PASSWORD@HOST:5432/DATABASE.');
    }
    return openPostgresStore(databaseUrl, logger);
  },
  createPages: ({ webDirectory }) => createWebBuildRouter(webDirectory),
});

import type { RequestHandler } from 'express';
import { openPostgresStore } from '../backend/src/db/postgresStore';
import { runServer } from '../backend/src/lifecycle';
import { createMemoryStore } from './memoryStore';

const EXPO_PORT = 8081;

/** A shared link points at this server, but in development Expo serves the app. */
const redirectToExpo: RequestHandler = (request, response) => {
  response.redirect(`http://${request.hostname}:${EXPO_PORT}${request.originalUrl}`);
};

await runServer({
  openStore({ databaseUrl }, logger) {
    if (databaseUrl === undefined) {
      console.log('DATABASE_URL is not set: live rounds are kept in the in-memory stand-in.');
      return Promise.resolve(createMemoryStore());
    }
    console.log('DATABASE_URL is set: live rounds are kept in PostgreSQL.');
    return openPostgresStore(databaseUrl, logger);
  },
  createPages: () => redirectToExpo,
});

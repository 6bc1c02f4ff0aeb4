import { existsSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { join } from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';
import { rejectUnknownRoute } from '../middleware/errors';

/** Expo puts a content hash in the name of every file under these paths. */
const HASHED_PATHS = ['/_expo/static', '/assets'];

/** `express.static`'s own `immutable` option would not replace the default `no-store`. */
function setImmutableHeader(response: ServerResponse): void {
  response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
}

/** Serves the single-page Expo export in `directory`. */
export function createWebBuildRouter(directory: string): Router {
  if (!existsSync(join(directory, 'index.html'))) {
    throw new Error(`No web build in ${directory}: run "npm run build" or set WEB_DIRECTORY.`);
  }

  const router = Router();
  router.use(compression());
  for (const path of HASHED_PATHS) {
    const options = { redirect: false, setHeaders: setImmutableHeader };
    router.use(path, express.static(join(directory, path), options), rejectUnknownRoute);
  }
  router.use(express.static(directory, { redirect: false }));
  // The pattern captures nothing, so a link with malformed percent-encoding still opens the app.
  router.get(/^\//, (_request, response) => response.sendFile('index.html', { root: directory }));
  return router;
}

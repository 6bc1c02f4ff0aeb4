import express, { type Express, type RequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError } from './httpError';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errors';
import { allowCrossOrigin, setPrivacyHeaders, setSecurityHeaders } from './middleware/headers';
import type { RateLimiter } from './middleware/rateLimiter';
import { createHealthRouter } from './routes/health';
import { createLiveRouter } from './routes/live';
import type { LiveStore } from './store/liveStore';

export interface Services {
  store: LiveStore;
  rateLimiter: RateLimiter;
  logger: Logger;
}

export function createApp(
  { store, rateLimiter, logger }: Services,
  pages?: RequestHandler,
): Express {
  const app = express();
  // API replies are never cached, so hashing them for an ETag would be wasted.
  app.disable('etag');
  app.use(setSecurityHeaders, setPrivacyHeaders, allowCrossOrigin);
  app.use('/live', createLiveRouter(store, rateLimiter), rejectUnknownRoute);
  app.use('/health', createHealthRouter(store), rejectUnknownRoute);
  // Upgrade requests bypass Express, so this one lacks the header, or a proxy has stripped it.
  app.use('/ws', () => {
    throw new HttpError(400, 'This path requires a WebSocket upgrade.');
  });
  if (pages) app.use(pages);
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HEARTBEAT_INTERVAL_MS } from '@backmarker/core';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createApp } from './app';
import { silentLogger } from './logger';
import { RateLimiter } from './middleware/rateLimiter';
import { acceptViewers } from './sockets/upgrade';
import { ViewerHub } from './sockets/viewerHub';
import type { LiveStore } from './store/liveStore';

export const SWEEP_INTERVAL_MS = 60_000;
const CLOSE_GRACE_PERIOD_MS = 2000;
const CLOSE_CODES = { goingAway: 1001, tryAgainLater: 1013 };
// Node's default keep-alive of 5 seconds would close a connection just as the next poll reuses it.
const HTTP_TIMEOUTS = { keepAliveTimeout: 65_000, requestTimeout: 30_000 };

export interface ServerOptions {
  /** The caller closes it, so one store can outlive several servers. */
  store: LiveStore;
  /** 0 selects a free port. */
  port: number;
  /** Handles every request outside the API, such as `createWebBuildRouter(directory)`. */
  pages?: RequestHandler;
  /** The default trusts no proxy. */
  rateLimiter?: RateLimiter;
  /** The default logs nothing. */
  logger?: Logger;
}

export interface RunningServer {
  port: number;
  /** Stops listening and gives open connections `CLOSE_GRACE_PERIOD_MS` to finish. */
  close: () => Promise<void>;
}

/** Serves the REST calls, the WebSocket and the pages on one port. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { store, port, pages, rateLimiter = new RateLimiter(), logger = silentLogger } = options;
  const services = { store, logger, rateLimiter };
  const hub = new ViewerHub();
  const server = createServer(HTTP_TIMEOUTS, createApp(services, pages));
  acceptViewers(server, hub, services);
  await once(server.listen(port), 'listening');

  const unsubscribe = store.subscribe({
    onChange: (change) => hub.broadcastChange(change),
    // Viewers refetch when they reconnect, which recovers the changes missed meanwhile.
    onDisconnect: () => hub.closeSockets(CLOSE_CODES.tryAgainLater),
  });
  const heartbeatTimer = setInterval(() => hub.sendHeartbeats(), HEARTBEAT_INTERVAL_MS);
  const sweepTimer = setInterval(() => {
    store.eraseExpired().catch((error: unknown) => logger.warn({ error }, 'Expiry sweep failed'));
  }, SWEEP_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      clearInterval(heartbeatTimer);
      clearInterval(sweepTimer);
      hub.closeSockets(CLOSE_CODES.goingAway);
      const graceTimer = setTimeout(() => {
        hub.terminateSockets();
        server.closeAllConnections();
      }, CLOSE_GRACE_PERIOD_MS);
      await once(server.close(), 'close');
      clearTimeout(graceTimer);
      unsubscribe();
    },
  };
}

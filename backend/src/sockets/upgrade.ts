import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { Services } from '../app';
import { HttpError } from '../httpError';
import { rejectUnknownRoute, reportError, type ErrorReply } from '../middleware/errors';
import { parseGroupCode } from '../routes/validation';
import { StoreUnavailableError } from '../store/liveStore';
import type { ViewerHub } from './viewerHub';

/** Viewers only listen; by default ws would buffer messages of up to 100 MB from them. */
const MAX_INCOMING_MESSAGE_BYTES = 1024;

/** Node gives an upgrade request a bare socket instead of a response object. */
function formatHttpResponse({ status, headers, body }: ErrorReply): string {
  return [
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
    '',
    body,
  ].join('\r\n');
}

/** Adds each valid `/ws?group=CODE` upgrade on `server` to `hub`, and refuses every other one. */
export function acceptViewers(server: Server, hub: ViewerHub, services: Services): void {
  const { store, rateLimiter, logger } = services;
  const socketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_INCOMING_MESSAGE_BYTES,
  });

  async function acceptUpgrade(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): Promise<void> {
    rateLimiter.countSocket(request);
    await rateLimiter.countRequest(request);
    const url = URL.parse(request.url ?? '', 'http://localhost');
    if (url?.pathname !== '/ws') rejectUnknownRoute();
    const groupCode = parseGroupCode(url.searchParams.get('group') ?? undefined);
    rateLimiter.countGroupCode(request, groupCode);

    // handleUpgrade is synchronous, so the feed cannot disconnect between this check and addSocket.
    if (!store.isFeedConnected()) throw new StoreUnavailableError();
    socketServer.handleUpgrade(request, socket, head, (viewer) => hub.addSocket(groupCode, viewer));
  }

  function refuseUpgrade(error: unknown, request: IncomingMessage, socket: Duplex): void {
    socket.end(formatHttpResponse(reportError(error, request, logger)), () => socket.destroy());
  }

  socketServer.on('wsClientError', (error, socket, request) => {
    refuseUpgrade(new HttpError(400, `${error.message}.`), request, socket);
  });

  server.on('upgrade', (request, socket, head) => {
    // Node has removed its own listener, so a connection reset would crash the process.
    socket.on('error', () => socket.destroy());
    acceptUpgrade(request, socket, head).catch((error: unknown) => {
      refuseUpgrade(error, request, socket);
    });
  });
}

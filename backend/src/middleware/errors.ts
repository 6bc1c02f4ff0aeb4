import type { IncomingMessage } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError } from '../httpError';
import { StoreUnavailableError } from '../store/liveStore';
import { PRIVACY_HEADERS } from './headers';

export interface ErrorReply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof StoreUnavailableError) return new HttpError(503, error.message);
  if (error instanceof URIError) {
    return new HttpError(400, 'The path has malformed percent-encoding.');
  }
  // Express's file server reports an unsatisfiable Range or precondition this way.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return new HttpError(Number(error.status), 'The file cannot be sent as requested.');
  }
  return new HttpError(500, 'The server failed unexpectedly.');
}

/** Logs a failed REST call or socket handshake, without its URL, and returns the reply to send. */
export function reportError(error: unknown, request: IncomingMessage, logger: Logger): ErrorReply {
  const { status, message, headers } = convertToHttpError(error);
  if (status >= 500) logger.error({ method: request.method, status, error }, 'Request failed');
  else logger.info({ method: request.method, status }, 'Request refused');
  return {
    status,
    headers: { ...PRIVACY_HEADERS, ...headers, 'Content-Type': 'application/json; charset=utf-8' },
    body: JSON.stringify({ error: message }),
  };
}

export function rejectUnknownRoute(): never {
  throw new HttpError(404, 'No resource matches this method and path.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express requires four parameters.
  return (error: unknown, request, response, _next) => {
    const { status, headers, body } = reportError(error, request, logger);
    // Not passed to Express's default handler, which would print the error's message.
    if (response.headersSent) response.destroy();
    else response.status(status).set(headers).send(body);
  };
}

import { pino, type DestinationStream, type Logger } from 'pino';

interface ErrorSummary {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: ErrorSummary;
}

/** Omits the message and other properties: parsers and PostgreSQL quote their input in them. */
function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : summarizeError(error.cause),
  };
}

/** Logs must hold no group code, device ID or name, so pass errors only under the `error` key. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { error: summarizeError } }, destination);
}

export const silentLogger: Logger = pino({ enabled: false });

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { loadConfig, type Config } from './config';
import { createLogger } from './logger';
import { RateLimiter } from './middleware/rateLimiter';
import { startServer } from './server';
import type { LiveStore } from './store/liveStore';

/** A hung database never acknowledges a disconnect, so shutdown needs a deadline. */
const SHUTDOWN_TIMEOUT_MS = 8000;

/** The parts of the server that differ between entry points. */
export interface Entry {
  openStore: (config: Config, logger: Logger) => Promise<LiveStore>;
  createPages: (config: Config) => RequestHandler;
}

function describeError(error: unknown): string {
  // Connecting to a host with several addresses fails with an AggregateError that has no message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message.replace(/\n.*/s, '') : String(error);
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function runOrExit<Result>(
  action: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    return exitWithMessage(`Cannot ${action}: ${describeError(error)}`);
  }
}

/** The listeners stay installed: a terminal and a process manager may each send the same signal. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Runs the server until SIGTERM or SIGINT. A failure to start prints one line and exits with 1. */
export async function runServer({ openStore, createPages }: Entry): Promise<void> {
  const logger = createLogger();
  const config = await runOrExit('read the settings', loadConfig);
  const rateLimiter = new RateLimiter(config.trustProxy);
  const store = await runOrExit('open the database', () => openStore(config, logger));
  const pages = await runOrExit('serve the app', () => createPages(config));
  const server = await runOrExit(`use PORT ${config.port}`, () =>
    startServer({ store, port: config.port, pages, rateLimiter, logger }),
  );

  const stopSignal = waitForStopSignal();
  console.log(`Backmarker server listening on http://localhost:${server.port}`);
  await stopSignal;

  setTimeout(() => exitWithMessage('Shutdown timed out.'), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await store.close();
}

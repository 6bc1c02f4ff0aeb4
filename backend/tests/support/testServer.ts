import { onTestFinished } from 'vitest';
import { createMemoryStore } from '../../../dev/memoryStore';
import { startServer, type ServerOptions } from '../../src/server';
import { createClient } from './client';

/** Starts a server for the current test, by default on the stand-in, and returns a client of it. */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  const server = await startServer({ store: createMemoryStore(), port: 0, ...options });
  onTestFinished(server.close);
  return { ...server, ...createClient(server.port) };
}

import pg from 'pg';
import type { Logger } from 'pino';
import type { ChangeFeed } from '../store/changeFeed';
import type { RoundChange } from '../store/liveStore';
import { createClientConfig } from './pool';

const CHECK_INTERVAL_MS = 1000;

/** Keeps one LISTEN connection open, and mirrors its notifications and its state into `feed`. */
export async function startListener(
  databaseUrl: string,
  feed: ChangeFeed,
  logger: Logger,
): Promise<{ close: () => Promise<void> }> {
  let activeClient: pg.Client | undefined;
  let checkTimer: NodeJS.Timeout | undefined;
  let pendingCheck: Promise<void> | undefined;

  async function connectClient(): Promise<void> {
    const client = new pg.Client(createClientConfig(databaseUrl));
    client.on('error', (error) => discardClient(client, error));
    client.on('notification', ({ payload = '' }) => {
      try {
        feed.publish(JSON.parse(payload) as RoundChange);
      } catch (error) {
        discardClient(client, error);
      }
    });
    try {
      await client.connect();
      await client.query('LISTEN round_changes');
    } catch (error) {
      discardClient(client, error);
      throw error;
    }
    activeClient = client;
    feed.setConnected(true);
  }

  function discardClient(client: pg.Client, error: unknown): void {
    // Not awaited: a hung database never acknowledges it.
    void client.end();
    if (client !== activeClient) return;
    activeClient = undefined;
    feed.setConnected(false);
    logger.warn({ error }, 'LISTEN connection lost');
  }

  async function checkConnection(): Promise<void> {
    const client = activeClient;
    if (client) {
      // Only a query tells a silently dropped connection from a quiet one.
      await client.query('SELECT 1').catch((error: unknown) => discardClient(client, error));
    } else {
      await connectClient().then(
        () => logger.info('LISTEN connection restored'),
        (error: unknown) => logger.warn({ error }, 'LISTEN reconnection failed'),
      );
    }
  }

  function scheduleCheck(): void {
    checkTimer = setTimeout(() => {
      pendingCheck = checkConnection().then(scheduleCheck);
    }, CHECK_INTERVAL_MS);
  }

  await connectClient();
  scheduleCheck();

  return {
    async close() {
      // A running check may still connect, and it schedules the next one.
      await pendingCheck;
      clearTimeout(checkTimer);
      await activeClient?.end();
    },
  };
}

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy that simulates faults of the PostgreSQL server at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'running' | 'stopped' | 'hung' = 'running';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (data) => state === 'running' && destination.write(data));
    source.on('error', () => source.destroy());
    source.on('close', () => destination.destroy());
  }

  const server = createServer((client) => {
    if (state === 'stopped') {
      client.destroy();
      return;
    }
    const database = connect(Number(target.port || 5432), target.hostname);
    forwardData(client, database);
    forwardData(database, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** `stopped` closes every connection; `hung` keeps them open and discards their data. */
  function setState(nextState: typeof state) {
    state = nextState;
    if (state === 'stopped') sockets.forEach((socket) => socket.destroy());
  }

  onTestFinished(() => {
    setState('stopped');
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, setState };
}

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createClient } from './support/client';
import { startDatabaseProxy } from './support/databaseProxy';
import { queryDatabase } from './support/scratchDatabase';
import { buildServer, spawnServer } from './support/serverProcess';
import { createSnapshot } from './support/snapshots';
import { createTestDatabase, describeWithPostgres } from './support/stores';
import { startTestServer } from './support/testServer';
import { createWebBuild, INDEX_HTML } from './support/webBuild';

type Settings = Record<string, string>;

function spawnEntry(nodeArguments: string[], settings: Settings) {
  const server = spawnServer(nodeArguments, settings);
  onTestFinished(async () => void (await server.sendSignal('SIGKILL')));
  return server;
}

describe('the production build', () => {
  beforeAll(buildServer);

  function spawnBuild(settings: Settings) {
    return spawnEntry(['backend/dist/index.js'], { WEB_DIRECTORY: createWebBuild(), ...settings });
  }

  async function expectOneLineFailure(settings: Settings, cause: string) {
    const { exitCode, stderr } = await spawnBuild(settings).exit;
    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(cause)]);
    expect(exitCode).toBe(1);
  }

  test.each([
    [{}, 'DATABASE_URL is not set'],
    [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL must be'],
    [{ DATABASE_URL: 'postgres://localhost:port/golf' }, 'DATABASE_URL must be'],
    [{ PORT: 'eighty' }, 'PORT must be'],
    [{ PORT: '70000' }, 'PORT must be'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be'],
  ])('reports the settings %j in one line', async (settings, cause) => {
    await expectOneLineFailure(settings, cause);
  });

  describeWithPostgres('on PostgreSQL', () => {
    test('reports an unreachable database in one line', async () => {
      const proxy = await startDatabaseProxy(await createTestDatabase());
      proxy.setState('stopped');
      await expectOneLineFailure({ DATABASE_URL: proxy.url }, 'Cannot open the database');
    });

    test('reports a busy port in one line', async () => {
      const { port } = await startTestServer();
      const settings = { DATABASE_URL: await createTestDatabase(), PORT: String(port) };
      await expectOneLineFailure(settings, `Cannot use PORT ${port}`);
    });

    test('reports a missing web build in one line', async () => {
      const settings = { DATABASE_URL: await createTestDatabase(), WEB_DIRECTORY: 'missing' };
      await expectOneLineFailure(settings, 'npm run build');
    });

    test('migrates the database, then serves the API and the web build', async () => {
      const server = spawnBuild({ DATABASE_URL: await createTestDatabase() });
      const client = createClient(await server.waitForPort());
      expect((await client.putRound(createSnapshot())).status).toBe(204);
      expect((await client.sendRequest('/watch/ABCDEF/1')).body).toBe(INDEX_HTML);
    });

    test('closes its sockets and exits with 0 on SIGTERM', async () => {
      const server = spawnBuild({ DATABASE_URL: await createTestDatabase() });
      const client = createClient(await server.waitForPort());
      const viewer = await client.openViewer();
      await client.putRound(createSnapshot());
      expect(await server.sendSignal('SIGTERM')).toMatchObject({ exitCode: 0, stderr: '' });
      expect(await viewer.closeCode).toBe(1001);
    });
  });
});

describe('the development entry', () => {
  async function startDevServer(settings: Settings = {}) {
    const server = spawnEntry(['--import', 'tsx', 'dev/server.ts'], settings);
    const port = await server.waitForPort();
    return { server, port, client: createClient(port) };
  }

  test('uses the stand-in without DATABASE_URL, and says so', async () => {
    const { server, client } = await startDevServer();
    expect((await client.putRound(createSnapshot())).status).toBe(204);
    expect((await server.sendSignal('SIGINT')).stdout).toContain('in-memory stand-in');
  });

  test('redirects a shared link to Expo on the same host', async () => {
    const { client } = await startDevServer();
    expect(await client.sendRequest('/watch/ABCDEF/1?from=link')).toMatchObject({
      status: 302,
      headers: { location: 'http://127.0.0.1:8081/watch/ABCDEF/1?from=link' },
    });
  });

  test('applies TRUST_PROXY to the rate limits', async () => {
    const { port } = await startDevServer({ TRUST_PROXY: 'loopback' });
    for (let index = 0; index <= 100; index++) {
      const client = createClient(port, { 'X-Forwarded-For': `203.0.113.${index}` });
      expect((await client.listRounds(`GROUP${index}`)).status).toBe(200);
    }
  });

  describeWithPostgres('with DATABASE_URL', () => {
    test('uses PostgreSQL, and says so', async () => {
      const databaseUrl = await createTestDatabase();
      const { server, client } = await startDevServer({ DATABASE_URL: databaseUrl });
      await client.putRound(createSnapshot());
      expect(await queryDatabase(databaseUrl, 'SELECT 1 FROM live_rounds')).toHaveLength(1);
      expect((await server.sendSignal('SIGINT')).stdout).toContain('kept in PostgreSQL');
    });
  });
});

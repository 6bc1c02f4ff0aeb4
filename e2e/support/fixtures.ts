import { test as base, expect, type BrowserContext } from '@playwright/test';
import { Device } from './device';
import { startAppServer, type AppServer } from './server';

interface Fixtures {
  server: AppServer;
  device: Device;
  /** Opens a further device, with storage of its own. */
  createDevice: () => Promise<Device>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startAppServer();
    await provide(server);
    await server.close();
  },
  device: async ({ server, page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new Device(page, server.url));
    expect(pageErrors).toEqual([]);
  },
  createDevice: async ({ server, browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return new Device(await context.newPage(), server.url);
    });
    for (const context of contexts) await context.close();
  },
});

export { expect };

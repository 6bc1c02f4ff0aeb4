import {
  createSampleId,
  createSampleRound,
  DEMO_GROUP_CODE,
  DEMO_SETTINGS,
  SAMPLE_COURSE,
} from '../dev/sampleData';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const ROUND = createSampleRound('A');
const WATCH_PATH = `/watch/${DEMO_GROUP_CODE}/${ROUND.id}`;
const OFFLINE_BANNER = /^Offline — last updated \d\d:\d\d$/;

async function joinGroup(device: Device, displayName: string, groupCode: string) {
  await device.tapControl('Settings', 'tab');
  await device.getField('Display name').fill(displayName);
  await device.getField('Group code').fill(groupCode);
  await device.tapControl('Join group');
}

async function openSharedRound(scorer: Device, round = ROUND, settings = DEMO_SETTINGS) {
  await scorer.openRound(round, { settings });
  await scorer.expectText(/^Live$/);
}

async function openWatchLive(viewer: Device) {
  await viewer.openWithData('/watch', {
    settings: { ...DEMO_SETTINGS, deviceId: createSampleId(201), liveSharing: false },
  });
  return viewer;
}

test('check 9: a group member sees hole 3 within 10 seconds', async ({
  device: scorer,
  createDevice,
}) => {
  const viewer = await createDevice();
  await viewer.openPath('/watch');
  await viewer.expectHeading('Join a group');
  await joinGroup(viewer, 'Eve', ' sunday4 ');
  await viewer.tapControl('Watch Live', 'tab');
  await viewer.expectHeading('No live rounds');

  await scorer.openWithData('/', { rounds: [ROUND] });
  await joinGroup(scorer, 'Ann', 'SUNDAY4');
  await scorer.tapControl('Live sharing', 'switch');
  await scorer.tapControl('Play', 'tab');
  await scorer.tapControl(/^Resume round/i);
  await scorer.tapControl('Next');
  await expect(viewer.getControl(/^Scored by Ann/i)).toContainText('Hole 3', { timeout: 10_000 });
});

test('check 10: scoring works offline, and the snapshot uploads on reconnecting', async ({
  device: scorer,
  context,
  createDevice,
}) => {
  await openSharedRound(scorer);
  const viewer = await openWatchLive(await createDevice());
  await context.setOffline(true);
  await scorer.playHoles(createSampleRound('ABB'), 2, 3);
  await scorer.expectText('Waiting to upload');
  await viewer.expectText('Hole 2');

  await context.setOffline(false);
  await viewer.expectText('Hole 4');
  await scorer.expectText(/^Live$/);
});

test('no request is made while sharing is off and nothing is watched', async ({ device, page }) => {
  const apiUrls: string[] = [];
  page.on('websocket', (socket) => apiUrls.push(socket.url()));
  page.on(
    'request',
    (request) => ['xhr', 'fetch'].includes(request.resourceType()) && apiUrls.push(request.url()),
  );
  await device.openRound(ROUND, { settings: { ...DEMO_SETTINGS, liveSharing: false } });
  await device.tapControl('Next');
  await device.selectMenuItem('Abandon');
  await device.tapControl(/^Abandon$/);
  await device.tapControl('Done');
  await device.expectHeading('History');
  expect(apiUrls).toEqual([]);
});

test.describe('Watch Live', () => {
  test('lists two rounds of one group', async ({ device, createDevice }) => {
    const otherRound = createSampleRound('BBB', {
      id: createSampleId(101),
      course: { ...SAMPLE_COURSE, name: 'Moor Park' },
    });
    await openSharedRound(device);
    const viewer = await openWatchLive(await createDevice());
    await openSharedRound(await createDevice(), otherRound, {
      ...DEMO_SETTINGS,
      deviceId: createSampleId(202),
    });
    await expect(viewer.page.getByRole('button', { name: /^Scored by/i })).toHaveText([
      /Moor Park.*B 3 up/,
      /Heath Links.*A 1 up/,
    ]);
  });

  test('catches up after the server restarts mid-round', async ({
    device: scorer,
    createDevice,
    server,
  }) => {
    await openSharedRound(scorer);
    const viewer = await openWatchLive(await createDevice());
    await viewer.expectText('Hole 2');
    await server.runWhileStopped(async () => {
      await viewer.expectText(OFFLINE_BANNER);
      await scorer.tapControl('Next');
    });
    await viewer.expectText('Hole 3');
    await expect(viewer.getText(OFFLINE_BANNER)).toBeHidden();
  });

  test('polls while the socket is down', async ({ device: scorer, createDevice }) => {
    await openSharedRound(scorer);
    const viewer = await createDevice();
    await viewer.page.routeWebSocket(/\/ws/, (socket) => socket.close());
    await openWatchLive(viewer);
    await viewer.expectText('Hole 2');
    await scorer.tapControl('Next');
    await viewer.expectText('Hole 3');
  });

  test('shows last-known data under the banner after an offline restart', async ({
    device,
    createDevice,
  }) => {
    await openSharedRound(device);
    const viewer = await openWatchLive(await createDevice());
    await viewer.expectText('Hole 2');
    await viewer.page.route('**/live/**', (route) => route.abort());
    await viewer.page.routeWebSocket(/\/ws/, (socket) => socket.close());
    await viewer.page.reload();
    await viewer.expectText(OFFLINE_BANNER);
    await viewer.expectText('Hole 2');
  });

  test('refetches on a return from the background', async ({ device: scorer, createDevice }) => {
    await openSharedRound(scorer);
    const viewer = await createDevice();
    // The socket opens but delivers nothing, like that of a suspended app.
    await viewer.page.routeWebSocket(/\/ws/, () => {});
    await openWatchLive(viewer);
    await viewer.expectText('Hole 2');
    await Promise.all([scorer.page.waitForResponse(/\/live\//), scorer.tapControl('Next')]);
    await viewer.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await viewer.expectText('Hole 3');
  });
});

test.describe('a live link', () => {
  test('is followed read-only in a browser that never joined a group', async ({
    device: scorer,
    context,
    createDevice,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openSharedRound(scorer);
    await scorer.selectMenuItem('Copy');
    await scorer.expectText('Link copied.');
    const url = await scorer.page.evaluate(() => navigator.clipboard.readText());
    await scorer.tapControl('Close');

    const viewer = await createDevice();
    await viewer.page.goto(url);
    await viewer.expectStatus('Match: A 1 up');
    await scorer.playHoles(createSampleRound('AA'), 2, 2);
    await viewer.expectStatus('Match: A 2 up; Press 1: all square');
    await expect(viewer.page.getByRole('button')).toHaveCount(2);
    await expect(viewer.getControl('Open in the app')).toBeVisible();
  });

  test('does not join the viewer to the group', async ({ device, createDevice }) => {
    await openSharedRound(device);
    const viewer = await createDevice();
    await viewer.openPath(WATCH_PATH);
    await viewer.expectText('Hole 2');
    await viewer.openPath('/watch');
    await viewer.expectHeading('Join a group');
  });

  test('shows the result once the round has finished', async ({ device: scorer, createDevice }) => {
    await openSharedRound(scorer, createSampleRound('H'.repeat(17)));
    const viewer = await createDevice();
    await viewer.openPath(WATCH_PATH);
    await scorer.tapControl('Next');
    await viewer.expectText('Finished after 18 holes');
    await viewer.expectStatus('Match: B won 1 up');
  });

  test('ends when the scorer leaves the group', async ({ device: scorer, createDevice }) => {
    await openSharedRound(scorer);
    const viewer = await createDevice();
    await viewer.openPath(WATCH_PATH);
    await viewer.expectText('Hole 2');
    await scorer.openPath('/settings');
    await scorer.tapControl('Leave group');
    await scorer.page.getByRole('dialog').getByRole('button', { name: 'Leave group' }).tap();
    await viewer.expectHeading('Round not found or ended');
  });

  test('that was truncated shows "Round not found or ended"', async ({ device }) => {
    await device.openPath(WATCH_PATH.slice(0, -5));
    await device.expectHeading('Round not found or ended');
  });

  test('leads to Settings while the round is not shared', async ({ device }) => {
    await device.openRound(ROUND);
    await device.selectMenuItem('Share live link');
    await device.expectHeading('Settings');
  });
});

test.describe('Settings', () => {
  test('creates a group with a 10-character code', async ({ device, page }) => {
    await device.openPath('/settings');
    await device.getField('Display name').fill('Ann');
    await device.tapControl('Create a group');
    await page.reload();
    await expect(device.getField('Group code')).toHaveValue(/^[A-Z0-9]{10}$/);
  });

  test('refuses a short code beside the field', async ({ device }) => {
    await device.openPath('/');
    await joinGroup(device, 'Ann', 'abc');
    await device.expectText('A group code has 6 to 12 characters.');
  });

  test('shows a refusal once', async ({ device, page }) => {
    await page.route('**/live/**', (route) =>
      route.fulfill({ status: 403, json: { error: 'Not your round.' } }),
    );
    await device.openRound(ROUND, { settings: DEMO_SETTINGS });
    await device.expectText('Not live: see Settings');
    await device.selectMenuItem('Share live link');
    await device.expectText('Not your round.');
    await device.openPath('/settings');
    await expect(device.getText('Not your round.')).toBeHidden();
  });
});

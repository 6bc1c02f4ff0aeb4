import type { Page } from '@playwright/test';
import { createSampleId, createSampleRound } from '../dev/sampleData';
import { Device } from './support/device';
import { expect, test } from './support/fixtures';

/** Makes `localStorage[methodName]` throw from the next page load until `restoreStorage`. */
async function breakStorage(page: Page, methodName: 'setItem' | 'getItem' | 'key') {
  await page.addInitScript((name) => {
    const method = Storage.prototype[name];
    window.restoreStorage = () => void (Storage.prototype[name] = method);
    Storage.prototype[name] = () => {
      throw new Error(`injected ${name} failure`);
    };
  }, methodName);
}

const restoreStorage = (page: Page) => page.evaluate(() => window.restoreStorage());

test('a full disk shows "Not saved", and the holes scored meanwhile are stored later', async ({
  device,
  page,
}) => {
  await device.openRound(createSampleRound('AH'));
  await breakStorage(page, 'setItem');
  await page.reload();
  await device.tapControl('Next');
  await device.tapControl('Next');
  await device.expectText('Not saved');

  await restoreStorage(page);
  await expect(device.getText('Not saved')).toBeHidden();
  await page.reload();
  await device.expectHeading('Hole 5');
});

for (const methodName of ['key', 'getItem'] as const) {
  test(`a failing ${methodName}() at start-up offers a retry rather than an empty app`, async ({
    device,
    page,
  }) => {
    await device.seedStorage({ rounds: [createSampleRound('AH')] });
    await breakStorage(page, methodName);
    await device.openPath('/');
    await device.expectText('saved data could not be read');
    await restoreStorage(page);
    await device.tapControl('Try again');
    await expect(device.getControl(/^Resume round/i)).toContainText('Hole 3');
  });
}

test('a second tab does not overwrite the holes saved in the first', async ({
  device,
  context,
  server,
}) => {
  const round = createSampleRound('AH');
  await device.openRound(round);
  const secondTab = new Device(await context.newPage(), server.url);
  await secondTab.openPath(`/round/${round.id}`);
  await device.tapControl('Next');
  await secondTab.expectHeading('Hole 4');
  await secondTab.stepScore('Ann', 1);
  await device.page.reload();
  await device.expectHeading('Hole 4');
});

test('a damaged round is reported in History, and the others open', async ({ device }) => {
  await device.seedStorage(
    { rounds: [createSampleRound('H'.repeat(18))] },
    { [`round/000002/${createSampleId(101)}`]: '{"version":1,"da' },
  );
  await device.openPath('/history');
  await device.expectText('A saved round is damaged');
  await device.tapControl('Heath Links');
  await device.expectHeading('Round summary');
});

test('a record from a newer format is reported on Play', async ({ device }) => {
  await device.seedStorage({}, { [`course/${createSampleId(11)}`]: '{"version":2}' });
  await device.openPath('/');
  await device.expectText('A saved course needs a newer version of Backmarker');
});

test('a crashed screen offers a way back to Play', async ({ device, page }) => {
  await device.openWithData('/', { rounds: [createSampleRound('AH')] });
  // Rendering player labels calls `normalize`, so hole entry throws while this is in place.
  await page.evaluate(() => {
    const { normalize } = String.prototype;
    window.restoreNormalize = () => void (String.prototype.normalize = normalize);
    String.prototype.normalize = undefined;
  });
  await device.tapControl(/^Resume round/i);
  await device.expectHeading('This screen stopped working');
  await page.evaluate(() => window.restoreNormalize());
  await device.tapControl('Back to Play');
  await expect(device.getControl(/^Resume round/i)).toContainText('Hole 3');
});

import { pathToFileURL } from 'node:url';
import type { Round } from '@backmarker/core';
import { createSamplePlayers, createSampleRound, SAMPLE_COURSE } from '../dev/sampleData';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { EXTREME_SCENARIO, ORDINARY_SCENARIO } from './support/screens';

const finalPress = { team: 'B', count: 3 } as const;
const ORDINARY_ROUND = createSampleRound(ORDINARY_SCENARIO.results, {
  ...ORDINARY_SCENARIO.setup,
  finalPress,
});

const ROUNDS_BY_NAME = {
  'an ordinary round': ORDINARY_ROUND,
  'a round finished after 13': createSampleRound('AAAAAAHHHHHHH', {
    mode: 'halvesMatch',
    status: 'finished',
  }),
  'a round with 12 bets, the most in full-size print,': createSampleRound('A'.repeat(11), {
    ...EXTREME_SCENARIO.setup,
    mode: 'match',
    status: 'finished',
  }),
  'a round with 37 bets': createSampleRound(EXTREME_SCENARIO.results, {
    ...EXTREME_SCENARIO.setup,
    finalPress,
  }),
};

/** Taps Share HTML, opens the downloaded file in the same page, and returns its name. */
async function openSharedCard(device: Device, round: Round) {
  await device.openRound(round);
  const [download] = await Promise.all([
    device.page.waitForEvent('download'),
    device.tapControl('Share HTML'),
  ]);
  const filePath = test.info().outputPath('card.html');
  await download.saveAs(filePath);
  await device.page.goto(pathToFileURL(filePath).href);
  return download.suggestedFilename();
}

test('check 11: Share HTML gives an .html file that renders all 18 holes', async ({
  device,
  page,
}) => {
  expect(await openSharedCard(device, ORDINARY_ROUND)).toBe('Heath-Links-2027-01-02.html');
  const holeNumbers = ORDINARY_ROUND.gross.map((_, index) => String(index + 1));
  await expect(page.getByRole('columnheader', { name: /^\d+$/ })).toHaveText(holeNumbers);
  await expect(page.getByRole('row', { name: /^Dee/ }).locator('.gross')).toHaveText(
    ORDINARY_ROUND.gross.map((gross) => String(gross[3])),
  );
});

test('the card’s bets read exactly as on the summary', async ({ device }) => {
  await device.openRound(ORDINARY_ROUND);
  const summaryLines = await device.getBetLines().allInnerTexts();
  await openSharedCard(device, ORDINARY_ROUND);
  await expect(device.getBetLines()).toHaveText(summaryLines, { useInnerText: true });
});

test('the card has no script and refers to no outside resource', async ({ device, page }) => {
  await openSharedCard(device, ORDINARY_ROUND);
  expect(await page.content()).not.toMatch(/<script|<link|src=|href=|url\(|@import/);
});

test('markup in names stays text', async ({ device, page }) => {
  const names = ['<b>&"\'', '../x', '松山 ⛳', '<img src=x>'] as const;
  const course = { ...SAMPLE_COURSE, name: '</title><script>' };
  await openSharedCard(
    device,
    createSampleRound('A'.repeat(18), {
      course,
      players: createSamplePlayers([1, 2, 3, 4], names),
    }),
  );
  await expect(device.getControl('Players', 'list').getByRole('listitem')).toContainText([
    ...names,
  ]);
  await expect(page).toHaveTitle('</title><script> · 2 Jan 2027');
  await expect(page.locator('script, img')).toHaveCount(0);
});

for (const [name, round] of Object.entries(ROUNDS_BY_NAME)) {
  test(`${name} fits a 320 px phone without sideways scrolling`, async ({ device, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openSharedCard(device, round);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });

  test(`${name} prints on one page`, async ({ device, page }) => {
    await openSharedCard(device, round);
    for (const format of ['A4', 'Letter']) {
      const pdf = await page.pdf({ format, path: test.info().outputPath(`${format}.pdf`) });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    }
  });
}

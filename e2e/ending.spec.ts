import { createSampleRound } from '../dev/sampleData';
import { expect, test } from './support/fixtures';

// First Half and two of its presses are decided for Team A: 3 × 10.
const ROUND_AFTER_13 = createSampleRound('AAAAAAHHHHHHH', { mode: 'halvesMatch' });

test.beforeEach(({ device }) => device.openRound(ROUND_AFTER_13));

test('Finish now first shows the money and each lead that would be lost', async ({
  device,
  page,
}) => {
  await device.selectMenuItem('Finish now');
  await device.expectSettlement('Ann +30 Bob +30 Cal −30 Dee −30');
  await expect(page.getByRole('dialog').getByText(/ up$/)).toHaveText([
    'Match: A 6 up',
    'Match · Press 1: A 4 up',
    'Match · Press 2: A 2 up',
  ]);
});

test('Keep playing leaves the round in progress', async ({ device, page }) => {
  await device.selectMenuItem('Finish now');
  await device.tapControl('Keep playing');
  await page.reload();
  await device.expectHeading('Hole 14');
});

test('Finish now pays the decided bets', async ({ device }) => {
  await device.selectMenuItem('Finish now');
  await device.tapControl(/^Finish now$/);
  await device.expectHeading('Round summary');
  await device.expectSettlement('Ann +30 Bob +30 Cal −30 Dee −30');
});

test('an abandoned round owes nothing and stays in History', async ({ device }) => {
  await device.selectMenuItem('Abandon');
  await device.expectSettlement('Ann 0 Bob 0 Cal 0 Dee 0');
  await device.tapControl(/^Abandon$/);
  await device.tapControl('Done');
  await expect(device.getControl('Heath Links')).toContainText('Abandoned');
});

test('New round asks what to do with the round in progress', async ({ device }) => {
  await device.tapControl('Back');
  await device.tapControl('New round');
  await device.expectHeading('A round is in progress');
  await device.tapControl('Finish now');
  await device.tapControl(/^Finish now$/);
  await device.expectText('Step 1 of 5');
  await device.openPath('/history');
  await expect(device.getControl('Heath Links')).toContainText('Ann & Bob win 30 each');
});

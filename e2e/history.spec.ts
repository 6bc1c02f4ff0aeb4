import { createSampleId, createSampleRound, SAMPLE_COURSE } from '../dev/sampleData';
import { expect, test } from './support/fixtures';

/** Finished rounds at "Course 1" to "Course `roundCount`", oldest first. */
function createRounds(roundCount: number) {
  return Array.from({ length: roundCount }, (_, index) =>
    createSampleRound('A'.padEnd(18, 'H'), {
      id: createSampleId(1000 + index),
      course: { ...SAMPLE_COURSE, name: `Course ${index + 1}` },
    }),
  );
}

test('check 12: a round deleted after confirmation stays deleted after a restart', async ({
  device,
  page,
}) => {
  const rows = page.getByRole('button', { name: /^Course \d/ });
  await device.openWithData('/history', { rounds: createRounds(2) });
  await device.swipeLeft('Course 2');
  await device.tapControl('Delete');
  await device.expectHeading('Delete this round?');
  await device.tapControl('Delete');
  await expect(rows).toHaveText([/^Course 1/]);
  await page.reload();
  await expect(rows).toHaveText([/^Course 1/]);
});

test('cancelling the confirmation keeps the round', async ({ device, page }) => {
  await device.openWithData('/history', { rounds: createRounds(1) });
  await device.swipeLeft('Course 1');
  await device.tapControl('Delete');
  await device.tapControl('Cancel');
  await page.reload();
  await expect(device.getControl('Course 1')).toBeVisible();
});

test('a round can be deleted without swiping', async ({ device }) => {
  await device.openWithData('/history', { rounds: createRounds(1) });
  await device.tapControl('Course 1');
  await device.tapControl('Delete round');
  await device.tapControl(/^Delete$/);
  await device.expectHeading('No rounds yet');
});

test('2,000 rounds list newest first, with only the nearby rows rendered', async ({
  device,
  page,
}) => {
  const rows = page.getByRole('button', { name: /^Course \d/ });
  await device.openWithData('/history', { rounds: createRounds(2000) });
  await expect(rows.first()).toContainText('Course 2000 2 Jan 2027 · Ann & Bob win 10 each', {
    useInnerText: true,
  });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(device.getControl('Course 1900')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(100);
});

import { createSamplePlayers, createSampleRound } from '../dev/sampleData';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const NO_STROKES = { players: createSamplePlayers([8, 8, 8, 8]) };

/** Corrects one score from the scorecard, and goes back to the screen that opened the scorecard. */
async function correctScore(device: Device, hole: number, playerLabel: string, stepCount: number) {
  await device.tapControl('Scorecard');
  await device.tapControl(`Hole ${hole}`);
  await device.expectHeading(`Hole ${hole}`);
  await device.stepScore(playerLabel, stepCount);
  await device.tapControl('Save');
  await device.expectHeading('Scorecard');
  await device.tapControl('Back');
}

test('check 8: editing hole 2 of a finished round recalculates the bets and the money', async ({
  device,
}) => {
  await device.openWithData('/history', { rounds: [createSampleRound('AAA'.padEnd(18, 'H'))] });
  await device.tapControl('Heath Links');
  await device.expectSettlement('Ann +20 Bob +20 Cal −20 Dee −20');
  await correctScore(device, 2, 'Ann', 2);
  await device.expectText('Press 1 is gone; Team A +20 → +10');
  await expect(device.getBetLines()).toHaveText([/^Match.*A won 1 up\+10$/, /^Total.*\+10$/]);
  await device.expectSettlement('Ann +10 Bob +10 Cal −10 Dee −10');
});

test.describe('a changed hole', () => {
  test.beforeEach(async ({ device }) => {
    await device.openRound(createSampleRound('HAH', NO_STROKES));
    for (const hole of [3, 2]) {
      await device.tapControl('Previous');
      await device.expectHeading(`Hole ${hole}`);
    }
    await device.stepScore('Ann', 1);
  });

  test('returns to the current hole when saved', async ({ device }) => {
    await device.tapControl('Save');
    await device.expectHeading('Hole 4');
    await device.expectText('Corrected. Hole 2 is now halved; Match: A 1 up → all square');
  });

  test('can be discarded on Back', async ({ device }) => {
    await device.tapControl('Back');
    await device.tapControl('Discard');
    await device.expectHeading('Hole 4');
    await device.expectStatus('Match: A 1 up');
  });

  test('asks before Previous leaves it', async ({ device }) => {
    await device.tapControl('Previous');
    await device.expectHeading('Save your changes?');
  });

  test('waits, uncounted, after a restart', async ({ device }) => {
    await device.openPath('/');
    await device.tapControl(/^Resume round/i);
    await device.expectStatus('Match: A 1 up');
    await device.tapControl('Review hole 2');
    await device.expectText('If saved: Hole 2 is now halved');
  });
});

test('a correction that makes a team trail after 17 opens the press offer', async ({ device }) => {
  await device.openRound(createSampleRound('H'.repeat(17)));
  await correctScore(device, 5, 'Cal', -1);
  await device.expectText('Ann & Bob are 1 down');
});

test('an accepted press is flagged after a correction, and still pays', async ({ device }) => {
  const flag = 'Team B no longer trails after 17 holes';
  await device.openRound(
    createSampleRound('A'.padEnd(17, 'H'), { ...NO_STROKES, finalPress: { team: 'B', count: 3 } }),
  );
  await correctScore(device, 1, 'Ann', 1);
  await device.expectStatus(flag);
  await device.stepScore('Dee', -1);
  await device.tapControl('Next');
  await expect(device.getBetLines().nth(1)).toContainText(flag);
  await device.expectSettlement('Ann −40 Bob −40 Cal +40 Dee +40');
});

test.describe('the set-up of one round', () => {
  test.beforeEach(async ({ device }) => {
    await device.openRound(createSampleRound('A'.padEnd(18, 'H')));
    await device.tapControl('Correct the set-up');
  });

  test('takes a corrected stake', async ({ device }) => {
    await device.tapControl('Stake and press trigger');
    await device.getField('Stake per match').fill('25');
    await device.tapControl('Save');
    await device.expectText('Team A +10 → +25');
    await device.tapControl('Done');
    await device.expectSettlement('Ann +25 Bob +25 Cal −25 Dee −25');
  });

  test('takes a corrected handicap without changing the saved player', async ({ device }) => {
    await device.tapControl('Dee');
    await device.submitPlayerForm('Dee', '21');
    await device.expectText('Dee’s strokes 12 → 13; Team B now wins hole 9');
    await device.openPath('/players');
    await expect(device.getControl('Dee')).toContainText('Handicap 20');
  });

  test('takes corrected stroke indexes', async ({ device }) => {
    await device.tapControl('Par and stroke index');
    await device.tapControl('Stroke index 17');
    await device.tapControl('Stroke index 5');
    await device.tapControl('Save');
    await device.expectText('Team B now wins hole 3; Match: A won 1 up → halved; Team A +10 → 0');
  });
});

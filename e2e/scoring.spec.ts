import type { Round } from '@backmarker/core';
import { createSamplePlayers, createSampleRound } from '../dev/sampleData';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

// With equal handicaps a hole saved at par is halved.
const NO_STROKES = { players: createSamplePlayers([8, 8, 8, 8]) };
const A_ONE_UP_AFTER_16 = 'A'.padEnd(16, 'H');

/** Keeps a second tap within the double-tap interval, however slow the machine is. */
async function pauseClock({ page }: Device) {
  await page.clock.pauseAt(Date.now() + 60_000);
}

/** From an empty app to hole 1, adding the course and the players inside the wizard. */
async function setUpRound(device: Device, { course, players }: Round, modeName: string) {
  await device.openPath('/');
  await device.tapControl('New round');
  await device.tapControl('Add a course');
  await device.submitCourseForm(course);
  await device.tapControl('Next');
  await device.tapControl(modeName, 'radio');
  await device.tapControl('Next');
  for (const { name, courseHandicap } of players) {
    await device.tapControl('Add a player');
    await device.submitPlayerForm(name, String(courseHandicap));
  }
  await device.tapControl('Next');
  await device.getField('Stake per match').fill('5');
  await device.tapControl('Next');
  await device.tapControl('Start');
}

// Match: main bet 5 + Press 1 halved + final press 2 × 5 = 15. Each half adds 5.
for (const [modeName, amount] of [
  ['Match', 15],
  ['Halves + Match', 25],
] as const) {
  test(`a full ${modeName} round from an empty app, with a reload halfway`, async ({
    device,
    page,
  }) => {
    const round = createSampleRound('AHBHHAHHHBAAHBHHHA');
    await setUpRound(device, round, modeName);
    await device.playHoles(round, 1, 9);
    await page.reload();
    await device.playHoles(round, 10, 17);
    await device.tapControl('2 extra matches', 'radio');
    await device.tapControl('Accept');
    await device.playHoles(round, 18, 18);

    await device.expectSettlement(`Ann +${amount} Bob +${amount} Cal −${amount} Dee −${amount}`);
    await device.tapControl('Done');
    await device.expectHeading('History');
    await expect(device.getControl('Heath Links')).toContainText(`Ann & Bob win ${amount} each`);
  });
}

test('check 2: five strokes give a dot on stroke index 5, and gross 5 is net 4', async ({
  device,
}) => {
  await device.openRound(createSampleRound(''));
  await device.stepScore('Bob', 1);
  await expect(device.getControl('Bob gets 1 stroke', 'img')).toBeVisible();
  await expect(device.getControl('Bob: 5, net 4', 'status')).toBeVisible();
  await expect(device.getGroup('Bob’s score')).toContainText('net 4');
});

test('check 3: equal best nets halve the hole and leave the Match unchanged', async ({
  device,
}) => {
  await device.openRound(createSampleRound('A', NO_STROKES));
  await device.stepScore('Bob', 2);
  await expect(device.getControl('Hole 2', 'status')).toHaveText(
    'A best net 4 Hole halved B best net 4',
    { useInnerText: true },
  );
  await device.tapControl('Next');
  await device.expectHeading('Hole 3');
  await device.expectStatus('Match: A 1 up');
});

test('check 4: losing holes 1 and 2 starts Press 1 on hole 3', async ({ device }) => {
  await device.openRound(createSampleRound('', NO_STROKES));
  await device.playHoles(createSampleRound('AA', NO_STROKES), 1, 2);
  await device.expectHeading('Hole 3');
  await device.expectStatus('B went 2 down: Press 1 starts on 3');
  await device.expectStatus('Match: A 2 up; Press 1: all square');
});

test('check 5: First Half is final after 9, and Second Half starts all square', async ({
  device,
}) => {
  await device.openRound(createSampleRound('AHHHHHHH', { mode: 'halvesMatch' }));
  await device.tapControl('Next');
  await device.expectHeading('Hole 10');
  await device.expectStatus('First Half: A won 1 up');
  await device.expectStatus('Second Half: all square');
});

test('check 6: two extra matches, lost, cost each Team B player twice the stake', async ({
  device,
}) => {
  await device.openRound(createSampleRound(A_ONE_UP_AFTER_16, NO_STROKES));
  await device.tapControl('Next');
  await device.expectText('Cal & Dee are 1 down');
  await device.tapControl('2 extra matches', 'radio');
  await expect(device.getControl('Simulation', 'list').getByRole('listitem')).toHaveText(
    ['Team A wins +10 −10 +30 −30', 'Halved +10 −10 +10 −10', 'Team B wins 0 0 −20 +20'],
    { useInnerText: true },
  );
  await device.tapControl('Accept');
  await device.stepScore('Ann', -1);
  await device.tapControl('Next');
  await expect(device.getBetLines()).toContainText([
    /^Match.*\+10$/,
    /Final press ×2.*\+20$/,
    /^Total.*\+30$/,
  ]);
  await device.expectSettlement('Ann +30 Bob +30 Cal −30 Dee −30');
});

test('check 7: all square after 17 makes no press offer', async ({ device }) => {
  await device.openRound(createSampleRound('AB'.padEnd(16, 'H'), NO_STROKES));
  await device.tapControl('Next');
  await device.expectHeading('Hole 18');
});

test('the steppers preview a press before the hole is saved', async ({ device }) => {
  await device.openRound(createSampleRound('A', NO_STROKES));
  await device.stepScore('Ann', -1);
  await device.expectStatus('B went 2 down: Press 1 starts on 3');
});

test('untouched steppers do not count in the status', async ({ device }) => {
  // Dee's stroke on hole 2 would win it for Team B at the default pars.
  await device.openRound(createSampleRound('A'));
  await device.expectStatus('Match: A 1 up');
});

test('hole entry fits a 375 × 667 screen with three competitions and a press', async ({
  device,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await device.openRound(createSampleRound('AHBHHAHHHBAA', { mode: 'halvesMatch' }));
  await expect(device.getGroup('Status of the bets')).toBeInViewport({ ratio: 1 });
});

test('a restart resumes the same hole with the same numbers', async ({ device }) => {
  await device.openRound(createSampleRound('AHB'));
  await device.stepScore('Ann', 2);
  await device.openPath('/');
  await device.tapControl(/^Resume round/i);
  await device.expectHeading('Hole 4');
  await expect(device.getControl('Ann: 7', 'status')).toBeVisible();
});

test('with 36 bets, every press can be listed', async ({ device }) => {
  const setup = {
    ...NO_STROKES,
    mode: 'halvesMatch',
    pressTrigger: 1,
    finalPress: { team: 'B', count: 0 },
  } as const;
  await device.openRound(createSampleRound('A'.repeat(17), setup));
  await device.tapControl('Show every press');
  await expect(device.getGroup('Status of the bets').getByText(/^Press \d+:/)).toHaveCount(33);
});

test.describe('a double tap on Next', () => {
  test('saves one hole', async ({ device }) => {
    await device.openRound(createSampleRound(''));
    await pauseClock(device);
    await device.getControl('Next').dblclick();
    await device.expectHeading('Hole 2');
  });

  test('does not answer the press offer that replaces it', async ({ device }) => {
    await device.openRound(createSampleRound(A_ONE_UP_AFTER_16, NO_STROKES));
    await pauseClock(device);
    await device.getControl('Next').dblclick();
    await device.expectHeading('Press offer');
  });
});

test('a double tap on Resume round does not press the stepper that appears under it', async ({
  device,
  page,
}) => {
  await device.openRound(createSampleRound('A'));
  const { x, y } = await device.getControl('Decrease Bob’s score').boundingBox();
  await device.tapControl('Back');
  await device.expectHeading('Backmarker');
  await pauseClock(device);
  await page.touchscreen.tap(x + 20, y + 20);
  await device.expectHeading('Hole 2');
  await page.touchscreen.tap(x + 20, y + 20);
  await expect(device.getControl('Bob: 4', 'status')).toBeVisible();
});

test.describe('the press offer', () => {
  test.beforeEach(({ device }) => device.openRound(createSampleRound(`${A_ONE_UP_AFTER_16}H`)));

  test('still waits after Back and a restart', async ({ device, page }) => {
    await device.tapControl('Back');
    await device.expectHeading('Backmarker');
    await page.reload();
    await device.tapControl(/^Resume round/i);
    await device.expectHeading('Press offer');
  });

  test('is not made again after a decline and a restart', async ({ device, page }) => {
    await device.tapControl('Decline');
    await page.reload();
    await device.expectHeading('Hole 18');
  });
});

test('the scorecard shows gross totals and score against par', async ({ device }) => {
  await device.openRound(
    createSampleRound('', {
      gross: [
        [3, 4, 5, 6],
        [4, 4, 4, 7],
      ],
    }),
  );
  await device.tapControl('Scorecard');
  await expect(device.getGroup('Total gross')).toHaveText('Ann 7 −1 Bob 8 par Cal 9 +1 Dee 13 +5', {
    useInnerText: true,
  });
});

import { createSampleRound, SAMPLE_COURSE, SAMPLE_PLAYERS } from '../dev/sampleData';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const LAST_ROUND = createSampleRound('H'.repeat(18), { mode: 'halvesMatch', stake: 25 });

async function openStrokesTable(device: Device, players = SAMPLE_PLAYERS) {
  await device.openWithData('/', { rounds: [LAST_ROUND], players });
  await device.tapControl('New round');
  await device.tapControl('Same as last round');
}

async function openWizardStep(device: Device, stepNumber: number) {
  await openStrokesTable(device);
  for (let step = 4; step >= stepNumber; step--) {
    await device.tapControl('Back');
    await device.expectText(`Step ${step} of 5`);
  }
}

test('check 1: handicaps 4, 10, 12 and 20 get 0, 5, 6 and 12 strokes', async ({ device }) => {
  await device.openPath('/');
  await device.tapControl('Players');
  await device.expectHeading('Add your playing partners');
  for (const { name, courseHandicap } of SAMPLE_PLAYERS) {
    await device.tapControl('Add a player');
    await device.submitPlayerForm(name, String(courseHandicap));
  }
  await device.expectHeading('Players');
  await device.tapControl('Back');
  await device.tapControl('New round');
  await device.tapControl('Add a course');
  await device.submitCourseForm(SAMPLE_COURSE);
  await device.tapControl('Next');
  await device.tapControl('Next');
  for (const choice of ['Ann on Team A', 'Bob on Team A', 'Cal on Team B', 'Dee on Team B']) {
    await device.tapControl(choice, 'checkbox');
  }
  await device.tapControl('Next');
  await device.tapControl('Next');

  for (const [name, strokes] of Object.entries({ Ann: '0', Bob: '5', Cal: '6', Dee: '12' })) {
    await expect(
      device.getGroup(`${name}’s strokes`).getByText(strokes, { exact: true }),
    ).toBeVisible();
  }
});

test.describe('the player form', () => {
  test('refuses handicap 55 and keeps what was typed', async ({ device }) => {
    await device.openPath('/players/new');
    await device.submitPlayerForm('Eve', '55');
    await device.expectText('A course handicap runs from plus 10 (−10) to 54.');
    await expect(device.getField('Name')).toHaveValue('Eve');
    await expect(device.getField('Course handicap')).toHaveValue('55');
  });

  test('saves a plus handicap from the switch', async ({ device }) => {
    await device.openWithData('/players');
    await device.tapControl('Ann');
    await device.tapControl('Plus handicap', 'switch');
    await device.tapControl('Save');
    await expect(device.getControl('Ann')).toContainText('Handicap +4');
  });

  test('asks before typed text is discarded', async ({ device }) => {
    await device.openPath('/players/new');
    await device.getField('Name').fill('Eve');
    await device.tapControl('Back');
    await device.tapControl('Keep editing');
    await expect(device.getField('Name')).toHaveValue('Eve');
  });

  test('deletes a player after a confirmation', async ({ device }) => {
    await device.openWithData('/players');
    await device.tapControl('Ann');
    await device.tapControl('Delete');
    await device.expectHeading('Delete Ann?');
    await device.tapControl('Delete');
    await device.expectHeading('Players');
    await expect(device.getControl('Ann')).toBeHidden();
  });
});

test.describe('the course form', () => {
  test('blocks Save on a repeated stroke index and names the holes', async ({ device }) => {
    await device.openWithData(`/courses/${SAMPLE_COURSE.id}`);
    await device.tapControl('Stroke index 3');
    await device.tapControl('Save');
    await device.getControl('Save').tap({ trial: true });
    await device.expectText('Stroke index 3 is repeated on holes 1, 4.');
  });

  test('swaps two stroke indexes in two taps', async ({ device }) => {
    await device.openWithData(`/courses/${SAMPLE_COURSE.id}`);
    await device.tapControl('Stroke index 3');
    await device.tapControl('Stroke index 5');
    await expect(device.getControl('Hole 4 stroke index: 5', 'radio')).toBeVisible();
  });

  test('updates Out, In and total par', async ({ device }) => {
    await device.openPath('/courses/new');
    await device.tapControl('Hole 2 par 5', 'radio');
    await device.expectText('Out 37 · In 36 · Par 73');
  });
});

test.describe('the wizard', () => {
  test('reaches hole 1 in three taps with Same as last round', async ({ device }) => {
    await openStrokesTable(device);
    await device.tapControl('Start');
    await device.expectHeading('Hole 1');
    await device.expectStatus('First Half: all square');
  });

  test('repeats the last round with today’s handicaps', async ({ device }) => {
    await openStrokesTable(
      device,
      SAMPLE_PLAYERS.with(1, { ...SAMPLE_PLAYERS[1], courseHandicap: 5 }),
    );
    await expect(device.getGroup('Bob’s strokes')).toContainText('1 stroke on hole 6');
  });

  test('stops at the teams when a player of the last round was deleted', async ({ device }) => {
    await openStrokesTable(device, SAMPLE_PLAYERS.slice(0, 3));
    await device.tapControl('Next');
    await device.expectText('Team B needs 1 more player.');
  });

  test('refuses a player for a second team', async ({ device }) => {
    await openWizardStep(device, 3);
    await device.tapControl('Ann on Team B', 'checkbox');
    await device.expectText('Ann is already on Team A.');
    await expect(device.getControl('Ann on Team B', 'checkbox')).not.toBeChecked();
  });

  test('stays on the stake until it is a whole number', async ({ device }) => {
    await openWizardStep(device, 4);
    await device.getField('Stake per match').fill('2.5');
    await device.tapControl('Next');
    await device.expectText('Enter the stake as a whole number');
    await expect(device.getField('Stake per match')).toHaveValue('2.5');
  });

  test('keeps its step and choices across a reload', async ({ device, page }) => {
    await openWizardStep(device, 4);
    await page.reload();
    await expect(device.getField('Stake per match')).toHaveValue('25');
  });

  test('leaves Play, not itself, behind hole 1', async ({ device }) => {
    await openStrokesTable(device);
    await device.tapControl('Start');
    await device.expectHeading('Hole 1');
    await device.tapControl('Back');
    await expect(device.getControl(/^Resume round/i)).toContainText('Hole 1');
  });
});

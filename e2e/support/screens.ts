import type { Round } from '@backmarker/core';
import {
  createSampleId,
  createSamplePlayers,
  createSampleRound,
  DEMO_GROUP_CODE,
  DEMO_SETTINGS,
  SAMPLE_COURSE,
  SAMPLE_PLAYERS,
} from '../../dev/sampleData';
import type { Device } from './device';

export const ORDINARY_SCENARIO = {
  results: 'AHBHHAHHHBAAHBHHHA',
  setup: {
    mode: 'halvesMatch' as const,
    players: SAMPLE_PLAYERS,
    course: SAMPLE_COURSE,
    stake: 10,
    pressTrigger: 2,
  },
};

/** Every input at its limit: 37 bets, 48 strokes, the longest names and a shared first name. */
export const EXTREME_SCENARIO: typeof ORDINARY_SCENARIO = {
  results: 'A'.repeat(18),
  setup: {
    mode: 'halvesMatch',
    players: createSamplePlayers(
      [-10, 54, 12, 54],
      [
        'Christopher Montgomery-Stewart',
        'Christopher Featherstonehaugh',
        '松山 英樹 ⛳',
        'Wolfeschlegelsteinhausenberger',
      ],
    ),
    course: {
      ...SAMPLE_COURSE,
      name: 'The Honourable Company of Heathland Golfers, Old Medal Links',
    },
    stake: 1000,
    pressTrigger: 1,
  },
};

type Scenario = typeof ORDINARY_SCENARIO;
type Visitor = (screenName: string) => Promise<void>;

async function visitEmptyScreens(device: Device, visit: Visitor) {
  await device.seedStorage({});
  for (const path of [
    '',
    'watch',
    'history',
    'settings',
    'players',
    'courses',
    'new-round',
    'missing',
  ]) {
    await device.openPath(`/${path}`);
    await visit(`empty-${path || 'play'}`);
  }
  for (const path of ['players', 'courses']) {
    await device.openPath(`/${path}/new`);
    await device.tapControl('Save');
    await device.expectText(/^Enter the .* name/);
    await visit(`${path}-form-errors`);
  }
  await device.openPath(`/watch/${DEMO_GROUP_CODE}/${createSampleId(999)}`);
  await device.expectText('Round not found or ended');
  await visit('live-not-found');
}

async function visitWizard(device: Device, visit: Visitor) {
  await device.openPath('/new-round');
  await visit('wizard-course');
  await device.tapControl('Same as last round');
  for (const step of ['strokes', 'stake', 'teams', 'mode']) {
    await device.expectText(new RegExp(` the ${step}$`));
    await visit(`wizard-${step}`);
    await device.tapControl('Back');
  }
}

async function visitRoundInProgress(device: Device, { results, setup }: Scenario, visit: Visitor) {
  const settings = { ...DEMO_SETTINGS, displayName: setup.players[0].name };
  await device.openRound(createSampleRound(results.slice(0, 11), setup), { settings });
  await device.page.getByRole('button', { name: 'Decrease' }).nth(1).tap();
  await device.expectText(/^Live$/);
  await device.expectStatus('If this hole is saved');
  await visit('hole');
  await device.tapControl('Round menu');
  await visit('menu');
  await device.tapControl('Finish now');
  await visit('finish-now');
  await device.tapControl('Keep playing');
  await device.tapControl('Previous');
  await device.expectHeading('Hole 11');
  await device.page.getByRole('button', { name: 'Increase' }).first().tap();
  await visit('correction');
  await device.tapControl('Back');
  await device.expectHeading('Save your changes?');
  await visit('unsaved-changes');
  await device.tapControl('Save');
  await device.expectHeading('Hole 12');
  await visit('corrected');
  for (const path of ['', 'settings', 'watch']) {
    await device.openPath(`/${path}`);
    if (path === 'watch') await device.expectText('Scored by');
    await visit(path || 'play');
  }
  await device.tapControl(/^Scored by/i);
  await device.expectHeading('Live round');
  await visit('live-round');
  await device.page.context().setOffline(true);
  await device.expectText('Offline');
  await visit('live-offline');
  await device.page.context().setOffline(false);
  await device.openRound(createSampleRound(results.slice(0, 17), setup));
  await device.tapControl('2 extra matches', 'radio');
  await visit('press-offer');
}

async function visitFinishedRound(device: Device, round: Round, visit: Visitor) {
  const paths = {
    summary: `/round/${round.id}`,
    scorecard: `/round/${round.id}/scorecard`,
    setup: `/round/${round.id}/setup`,
    'setup-stakes': `/round/${round.id}/setup/stakes`,
    players: '/players',
    'player-form': `/players/${round.players[0].id}`,
    courses: '/courses',
    'course-form': `/courses/${round.course.id}`,
  };
  for (const [screenName, path] of Object.entries(paths)) {
    await device.openPath(path);
    await visit(screenName);
  }
  await device.openPath('/history');
  await device.swipeLeft(round.course.name);
  await device.getControl('Delete').tap({ trial: true });
  await visit('history');
  await device.tapControl('Delete');
  await visit('delete-round');
}

/** Brings up every screen and dialog in turn, and calls `visit` on each. */
export async function visitEveryScreen(device: Device, scenario: Scenario, visit: Visitor) {
  const { results, setup } = scenario;
  await visitEmptyScreens(device, visit);
  await visitRoundInProgress(device, scenario, visit);
  const round = createSampleRound(results, { ...setup, finalPress: { team: 'B', count: 2 } });
  await device.seedStorage({ players: setup.players, courses: [setup.course], rounds: [round] });
  await visitFinishedRound(device, round, visit);
  await visitWizard(device, visit);
}

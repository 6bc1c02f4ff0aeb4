import {
  createStakesFormInput,
  formatCount,
  getOpponent,
  getTeamValues,
  MODES,
  stakesFormSchema,
  TEAMS,
  type Course,
  type FourBall,
  type Player,
  type Round,
  type RoundSetup,
  type Team,
} from '@backmarker/core';
import { z } from 'zod';

export const WIZARD_STEPS = ['course', 'mode', 'teams', 'stakes', 'strokes'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

const TEAM_SIZE = 2;

/** Holds IDs rather than copies, so a round starts with the current handicaps and course. */
export const wizardSchema = z.object({
  step: z.enum(WIZARD_STEPS),
  courseId: z.string().nullable(),
  mode: z.enum(MODES),
  teams: z.object({ A: z.array(z.string()), B: z.array(z.string()) }),
  stakes: z.object({ stake: z.string(), pressTrigger: z.number() }),
});

export type WizardState = Readonly<z.output<typeof wizardSchema>>;
export type TeamSelection = WizardState['teams'];

export const INITIAL_WIZARD_STATE: WizardState = {
  step: 'course',
  courseId: null,
  mode: 'match',
  teams: { A: [], B: [] },
  stakes: { stake: '10', pressTrigger: 2 },
};

/** The saved players among `playerIds`. A selected player may have been deleted since. */
function findPlayers(playerIds: readonly string[], players: readonly Player[]): Player[] {
  return playerIds.flatMap((id) => players.find((player) => player.id === id) ?? []);
}

/** `undefined` until both teams are complete. */
export function findFourBall(
  teams: TeamSelection,
  players: readonly Player[],
): FourBall<Player> | undefined {
  const [a1, a2] = findPlayers(teams.A, players);
  const [b1, b2] = findPlayers(teams.B, players);
  return a1 && a2 && b1 && b2 ? [a1, a2, b1, b2] : undefined;
}

function countEmptySlots(playerIds: readonly string[], players: readonly Player[]): number {
  return TEAM_SIZE - findPlayers(playerIds, players).length;
}

export function findIncompleteTeam(
  teams: TeamSelection,
  players: readonly Player[],
): Team | undefined {
  return TEAMS.find((team) => countEmptySlots(teams[team], players) > 0);
}

/** Why `player` cannot be toggled on `team`; `null` when that is allowed. */
export function getToggleError(
  teams: TeamSelection,
  team: Team,
  player: Player,
  players: readonly Player[],
): string | null {
  const opponent = getOpponent(team);
  if (teams[opponent].includes(player.id))
    return `${player.name} is already on Team ${opponent}. Tap ${opponent} to undo that first.`;
  const isFull = !teams[team].includes(player.id) && countEmptySlots(teams[team], players) === 0;
  return isFull ? `Team ${team} already has two players. Take one off first.` : null;
}

export function togglePlayer(teams: TeamSelection, team: Team, playerId: string): TeamSelection {
  const otherIds = teams[team].filter((id) => id !== playerId);
  return { ...teams, [team]: teams[team].includes(playerId) ? otherIds : [...otherIds, playerId] };
}

export type WizardResult =
  | { readonly setup: RoundSetup; readonly error?: never }
  | { readonly setup?: never; readonly error: { step: WizardStep; message: string } };

/** The round's set-up, or the first step that is incomplete. */
export function resolveWizard(
  { courseId, mode, teams, stakes }: WizardState,
  courses: readonly Course[],
  players: readonly Player[],
): WizardResult {
  const course = courses.find(({ id }) => id === courseId);
  if (!course) return { error: { step: 'course', message: 'Choose a course, or add one.' } };

  const fourBall = findFourBall(teams, players);
  if (!fourBall) return { error: { step: 'teams', message: describeEmptySlots(teams, players) } };

  const parsedStakes = stakesFormSchema.safeParse(stakes).data;
  if (!parsedStakes) return { error: { step: 'stakes', message: 'Correct the stake to go on.' } };

  return { setup: { course, mode, players: fourBall, ...parsedStakes } };
}

function describeEmptySlots(teams: TeamSelection, players: readonly Player[]): string {
  return TEAMS.flatMap((team) => {
    const emptySlotCount = countEmptySlots(teams[team], players);
    return emptySlotCount > 0
      ? `Team ${team} needs ${formatCount(emptySlotCount, 'more player')}.`
      : [];
  }).join(' ');
}

/** The choices of `round`, at the strokes table. */
export function copyRoundChoices(round: Round): WizardState {
  const listPlayerIds = (team: Team): string[] =>
    getTeamValues(round.players, team).map((player) => player.id);
  return {
    step: 'strokes',
    courseId: round.course.id,
    mode: round.mode,
    teams: { A: listPlayerIds('A'), B: listPlayerIds('B') },
    stakes: createStakesFormInput(round),
  };
}

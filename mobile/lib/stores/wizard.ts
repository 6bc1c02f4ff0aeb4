import {
  formatCount,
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

export function countVacancies(playerIds: readonly string[], players: readonly Player[]): number {
  return TEAM_SIZE - findPlayers(playerIds, players).length;
}

/** Moves `playerId` to `team`, or out of both teams when `team` is `null`. */
export function assignPlayer(
  teams: TeamSelection,
  playerId: string,
  team: Team | null,
): TeamSelection {
  const listMembers = (side: Team): string[] => {
    const others = teams[side].filter((id) => id !== playerId);
    return side === team ? [...others, playerId] : others;
  };
  return { A: listMembers('A'), B: listMembers('B') };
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
  if (!fourBall) return { error: { step: 'teams', message: describeVacancies(teams, players) } };

  const parsedStakes = stakesFormSchema.safeParse(stakes).data;
  if (!parsedStakes) return { error: { step: 'stakes', message: 'Correct the stake to go on.' } };

  return { setup: { course, mode, players: fourBall, ...parsedStakes } };
}

function describeVacancies(teams: TeamSelection, players: readonly Player[]): string {
  return TEAMS.flatMap((team) => {
    const vacancyCount = countVacancies(teams[team], players);
    return vacancyCount > 0
      ? `Team ${team} needs ${formatCount(vacancyCount, 'more player')}.`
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
    stakes: { stake: String(round.stake), pressTrigger: round.pressTrigger },
  };
}

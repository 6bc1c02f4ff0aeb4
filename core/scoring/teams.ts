import type { FourBall, HoleWinner, PlayerIndex, Team } from './types';

export const PLAYER_INDEXES: FourBall<PlayerIndex> = [0, 1, 2, 3];

export const TEAM_PLAYER_INDEXES: Record<Team, readonly [PlayerIndex, PlayerIndex]> = {
  A: [0, 1],
  B: [2, 3],
};

export function getPlayerTeam(playerIndex: PlayerIndex): Team {
  return playerIndex < 2 ? 'A' : 'B';
}

export function getOpponent(team: Team): Team {
  return team === 'A' ? 'B' : 'A';
}

/** The team that `marginA`, in holes or in money, favours; `null` when it is 0. */
export function getLeadingTeam(marginA: number): Team | null {
  if (marginA === 0) return null;
  return marginA > 0 ? 'A' : 'B';
}

export function getTrailingTeam(marginA: number): Team | null {
  return getLeadingTeam(-marginA);
}

export function getWinningTeam(winner: HoleWinner): Team | null {
  return winner === 'halved' ? null : winner;
}

export function getTeamValues<T>(values: FourBall<T>, team: Team): [T, T] {
  const [first, second] = TEAM_PLAYER_INDEXES[team];
  return [values[first], values[second]];
}

/** `Array.map` that preserves the tuple type. */
export function mapFourBall<T, U>(
  values: FourBall<T>,
  transform: (value: T, playerIndex: PlayerIndex) => U,
): FourBall<U> {
  return [
    transform(values[0], 0),
    transform(values[1], 1),
    transform(values[2], 2),
    transform(values[3], 3),
  ];
}

export const HOLE_COUNT = 18;
export const HOLES_PER_HALF = 9;

export const TEAMS = ['A', 'B'] as const;
export const MODES = ['match', 'halvesMatch'] as const;
export const COMPETITIONS = ['match', 'firstHalf', 'secondHalf'] as const;
export const BET_KINDS = ['main', 'autoPress', 'finalPress'] as const;
export const HOLE_WINNERS = ['A', 'halved', 'B'] as const;
export const BET_RESULTS = [...HOLE_WINNERS, 'open'] as const;
export const ROUND_STATUSES = ['inProgress', 'finished', 'abandoned'] as const;

export type Team = (typeof TEAMS)[number];
export type Mode = (typeof MODES)[number];
export type Competition = (typeof COMPETITIONS)[number];
export type BetKind = (typeof BET_KINDS)[number];
export type HoleWinner = (typeof HOLE_WINNERS)[number];
export type BetResult = (typeof BET_RESULTS)[number];
export type RoundStatus = (typeof ROUND_STATUSES)[number];

/** One value per player, in the order A1, A2, B1, B2. */
export type FourBall<T> = readonly [T, T, T, T];
export type PlayerIndex = 0 | 1 | 2 | 3;

export interface CourseHole {
  readonly par: number;
  readonly strokeIndex: number;
}

/** The answer to the press offer. A `count` of 0 is a decline. */
export interface PressAnswer {
  readonly team: Team;
  readonly count: number;
}

/** The entered values of a round. Every other figure is derived from these by `scoreRound`. */
export interface RoundInput {
  readonly mode: Mode;
  readonly stake: number;
  readonly pressTrigger: number;
  readonly status: RoundStatus;
  readonly course: { readonly holes: readonly CourseHole[] };
  readonly players: FourBall<{ readonly courseHandicap: number }>;
  /** Gross scores of the saved holes, from hole 1, without gaps. */
  readonly gross: readonly FourBall<number>[];
  /** `null` until the press offer is answered. */
  readonly finalPress: PressAnswer | null;
}

export interface HoleScore {
  readonly hole: number;
  readonly gross: FourBall<number>;
  readonly strokes: FourBall<number>;
  readonly net: FourBall<number>;
  readonly teamBest: Readonly<Record<Team, number>>;
  readonly winner: HoleWinner;
}

/** The fields of a bet that say nothing about money. Live viewers receive only these. */
export interface BetStatus {
  readonly competition: Competition;
  readonly kind: BetKind;
  readonly startHole: number;
  /** Holes won by Team A minus holes won by Team B, from `startHole` on. */
  readonly holesUpA: number;
  readonly result: BetResult;
}

export interface Bet extends BetStatus {
  readonly endHole: number;
  readonly multiplier: number;
  /** The team that was down when the press opened; `null` for a main bet. */
  readonly pressedBy: Team | null;
}

export interface RoundScore {
  readonly allowances: FourBall<number>;
  readonly holes: readonly HoleScore[];
  /** Ordered by competition; within one: main bet, auto-presses, final press. */
  readonly bets: readonly Bet[];
  /** The team that must answer the press offer before hole 18 can be saved. */
  readonly pressOffer: Team | null;
  readonly finalPressFlagged: boolean;
  /** The amount each player of a team receives (positive) or pays (negative). */
  readonly settlement: Readonly<Record<Team, number>>;
}

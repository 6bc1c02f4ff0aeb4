import type { FourBall, PlayerIndex, Round } from '@backmarker/core';
import { useStore } from 'zustand';
import { getStepperScores } from '../stores/drafts';
import { useApp } from './useApp';

export interface HoleDraft {
  readonly gross: FourBall<number>;
  readonly isChanged: boolean;
  readonly stepScore: (playerIndex: PlayerIndex, step: -1 | 1) => void;
}

export function useHoleDraft(round: Round, hole: number): HoleDraft {
  const { rounds } = useApp();
  const roundId = round.id;
  const draft = useStore(rounds.store, ({ entries }) => entries[roundId]?.data?.drafts[hole]);
  return {
    gross: getStepperScores(round, hole, draft),
    isChanged: draft !== undefined,
    stepScore: (playerIndex, step) => rounds.stepScore(roundId, hole, playerIndex, step),
  };
}

import type { Round } from '@backmarker/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { UnreadableReason } from '../storage/records';
import { useApp } from './useApp';

/** Both fields are `undefined` while the round is loading, and for an unknown ID. */
export interface RoundEntry {
  readonly round: Round | undefined;
  readonly unreadableReason: UnreadableReason | undefined;
}

/** Loads the round on first use. A change to its drafts alone causes no render. */
export function useRoundEntry(roundId: string): RoundEntry {
  const { rounds } = useApp();
  const round = useStore(rounds.store, ({ entries }) => entries[roundId]?.data?.round);
  const unreadableReason = useStore(rounds.store, ({ entries }) => entries[roundId]?.reason);
  useEffect(() => void rounds.loadRound(roundId), [rounds, roundId]);
  return { round, unreadableReason };
}

import {
  answerPressOffer,
  correctHole,
  describeCorrection,
  endRound,
  saveHole,
  startRound,
  type EndStatus,
  type PlayerIndex,
  type Round,
  type RoundSetup,
} from '@backmarker/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getTimestamp } from '../dates';
import { discardDraft, getStepperScores, pruneDrafts, stepDraft } from './drafts';
import type { RoundRecord, RoundRepository, RoundsState } from './roundRepository';

export interface CorrectionReport {
  readonly roundId: string;
  readonly description: string;
}

export interface RoundListener {
  onRoundChanged: (round: Round) => void;
  onRoundDeleted: (roundId: string) => void;
}

export interface Rounds {
  readonly store: StoreApi<RoundsState>;
  /** What the last correction changed, until it is dismissed or play goes on. */
  readonly correctionReport: StoreApi<CorrectionReport | null>;
  loadRound: (roundId: string) => Promise<void>;
  /** Does nothing while another round is in progress. */
  startRound: (setup: RoundSetup) => void;
  stepScore: (roundId: string, hole: number, playerIndex: PlayerIndex, step: number) => void;
  discardDraft: (roundId: string, hole: number) => void;
  /** Saves the stepper scores of `hole` as the next hole. */
  saveHole: (roundId: string, hole: number) => void;
  answerPressOffer: (roundId: string, count: number) => void;
  endRound: (roundId: string, status: EndStatus) => void;
  /** Replaces the saved scores of `hole` with its stepper scores. */
  correctHole: (roundId: string, hole: number) => void;
  correctSetup: (roundId: string, changes: Partial<RoundSetup>) => void;
  deleteRound: (roundId: string) => void;
}

export function selectNewestRound({ roundIds: [newestId], entries }: RoundsState): Round | null {
  return newestId ? (entries[newestId]?.data?.round ?? null) : null;
}

/** A round starts only after the previous one has ended, so the active round is the newest. */
export function selectActiveRound(state: RoundsState): Round | null {
  const round = selectNewestRound(state);
  return round?.status === 'inProgress' ? round : null;
}

export function createRounds(
  repository: RoundRepository,
  listener: RoundListener,
  createId: () => string,
): Rounds {
  const { store } = repository;
  const correctionReport = createStore<CorrectionReport | null>(() => null);

  function getRecord(roundId: string): RoundRecord {
    const record = store.getState().entries[roundId]?.data;
    if (!record) throw new Error(`round ${roundId} is not loaded`);
    return record;
  }

  function commitRecord(record: RoundRecord): void {
    repository.saveRecord(pruneDrafts(record));
    correctionReport.setState(null, true);
    listener.onRoundChanged(record.round);
  }

  function applyTransition(roundId: string, transition: (record: RoundRecord) => Round): void {
    const record = getRecord(roundId);
    const round = transition(record);
    if (round !== record.round) commitRecord({ ...record, round });
  }

  function applyCorrection(roundId: string, correction: (record: RoundRecord) => Round): void {
    const roundBefore = getRecord(roundId).round;
    applyTransition(roundId, correction);
    const description = describeCorrection(roundBefore, getRecord(roundId).round);
    correctionReport.setState({ roundId, description }, true);
  }

  return {
    store,
    correctionReport,
    loadRound: repository.loadRecord,
    startRound: (setup) => {
      if (selectActiveRound(store.getState())) return;
      commitRecord({ round: startRound(setup, createId(), getTimestamp()), drafts: {} });
    },
    stepScore: (roundId, hole, playerIndex, step) =>
      repository.saveRecord(stepDraft(getRecord(roundId), hole, playerIndex, step)),
    discardDraft: (roundId, hole) => repository.saveRecord(discardDraft(getRecord(roundId), hole)),
    saveHole: (roundId, hole) =>
      applyTransition(roundId, ({ round, drafts }) =>
        saveHole(round, hole, getStepperScores(round, hole, drafts[hole]), getTimestamp()),
      ),
    answerPressOffer: (roundId, count) =>
      applyTransition(roundId, ({ round }) => answerPressOffer(round, count)),
    endRound: (roundId, status) =>
      applyTransition(roundId, ({ round }) => endRound(round, status, getTimestamp())),
    correctHole: (roundId, hole) =>
      applyCorrection(roundId, ({ round, drafts }) =>
        correctHole(round, hole, getStepperScores(round, hole, drafts[hole])),
      ),
    correctSetup: (roundId, changes) =>
      applyCorrection(roundId, ({ round }) => ({ ...round, ...changes })),
    deleteRound: (roundId) => {
      repository.deleteRecord(roundId);
      listener.onRoundDeleted(roundId);
    },
  };
}

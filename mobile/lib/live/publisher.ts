import {
  buildLiveSnapshot,
  LIVE_RETENTION_MS,
  type LiveSnapshot,
  type Round,
} from '@backmarker/core';
import type { StoreApi } from 'zustand/vanilla';
import { getAgeMs } from '../dates';
import type { RoundsState } from '../stores/roundRepository';
import { selectActiveRound, selectNewestRound, type RoundListener } from '../stores/rounds';
import { selectSharedGroupCode, type GroupSettings } from '../stores/settings';
import { findUpload, type UploadQueue, type UploadsState } from './uploadQueue';

/** Decides which rounds are on the server. The upload queue decides when requests are sent. */
export interface Publisher extends RoundListener {
  onSettingsChanged: () => void;
  /** Reconciles the queue at start-up: the process may have been killed before it was stored. */
  resumePublishing: () => void;
}

function isExpired(timestamp: string | null): boolean {
  return timestamp !== null && getAgeMs(timestamp) > LIVE_RETENTION_MS;
}

/** The server ignores an `updatedAt` that is not newer, so it rises even if the clock goes back. */
function getNextUpdatedAt(state: UploadsState, roundId: string): string {
  const previous = findUpload(state, roundId)?.snapshot ?? state.withdrawn;
  const minTimeMs = previous?.roundId === roundId ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), minTimeMs)).toISOString();
}

function isSnapshotCurrent(snapshot: LiveSnapshot, round: Round): boolean {
  return JSON.stringify(snapshot) === JSON.stringify(buildLiveSnapshot(round, snapshot));
}

export function createPublisher(
  queue: UploadQueue,
  settings: StoreApi<GroupSettings>,
  rounds: StoreApi<RoundsState>,
): Publisher {
  function findSnapshot(round: Round): LiveSnapshot | undefined {
    return findUpload(queue.store.getState(), round.id)?.snapshot;
  }

  function publishRound(round: Round): void {
    const groupCode = selectSharedGroupCode(settings.getState());
    const previous = findSnapshot(round);
    // An ended round is updated only for the group that watched it, and only for a day.
    const isPublishable =
      round.status === 'inProgress' || (previous !== undefined && !isExpired(round.finishedAt));
    if (!groupCode || !isPublishable) return;

    const { deviceId, displayName } = settings.getState();
    queue.enqueueSnapshot(
      buildLiveSnapshot(round, {
        groupCode,
        ownerDeviceId: deviceId,
        ownerName: displayName,
        updatedAt: getNextUpdatedAt(queue.store.getState(), round.id),
      }),
    );
  }

  function withdrawUnsharedRounds(): void {
    const groupCode = selectSharedGroupCode(settings.getState());
    for (const { snapshot } of queue.store.getState().uploads) {
      const isDeleted = !rounds.getState().roundIds.includes(snapshot.roundId);
      if (isDeleted || snapshot.groupCode !== groupCode) queue.withdrawRound(snapshot.roundId);
    }
  }

  function removeExpiredUploads(): void {
    for (const { snapshot, answeredAt } of queue.store.getState().uploads) {
      const hasEnded = snapshot.status !== 'inProgress';
      if (hasEnded && isExpired(answeredAt)) queue.removeUpload(snapshot.roundId);
    }
  }

  function republishOutdatedRound(): void {
    const round = selectNewestRound(rounds.getState());
    if (!round) return;
    const snapshot = findSnapshot(round);
    if (!snapshot || !isSnapshotCurrent(snapshot, round)) publishRound(round);
  }

  return {
    onRoundChanged: publishRound,
    onRoundDeleted: queue.withdrawRound,
    onSettingsChanged: () => {
      withdrawUnsharedRounds();
      const activeRound = selectActiveRound(rounds.getState());
      if (activeRound) publishRound(activeRound);
    },
    resumePublishing: () => {
      removeExpiredUploads();
      withdrawUnsharedRounds();
      queue.flushUploads();
      republishOutdatedRound();
    },
  };
}

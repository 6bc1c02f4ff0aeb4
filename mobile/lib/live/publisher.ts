import { buildLiveSnapshot, type LiveSnapshot, type Round } from '@backmarker/core';
import type { StoreApi } from 'zustand/vanilla';
import type { RoundsState } from '../stores/roundRepository';
import { selectActiveRound, selectNewestRound } from '../stores/rounds';
import { selectSharedGroupCode, type GroupSettings } from '../stores/settings';
import { isPastRetention } from './retention';
import { findUpload, getNextUpdatedAt, isExpired, type UploadQueue } from './uploadQueue';

/** Decides which rounds are on the server. The upload queue decides when requests are sent. */
export interface Publisher {
  publishRound: (round: Round) => void;
  applySettings: () => void;
  /** Repairs the queue after a kill between two writes or a day's suspension, and sends it. */
  resumePublishing: () => void;
}

function isSnapshotCurrent(snapshot: LiveSnapshot, round: Round): boolean {
  return JSON.stringify(snapshot) === JSON.stringify(buildLiveSnapshot(round, snapshot));
}

export function createPublisher(
  queue: UploadQueue,
  settings: StoreApi<GroupSettings>,
  rounds: StoreApi<RoundsState>,
): Publisher {
  /** An ended round is updated only for the group that watched it, and only for a day. */
  function isPublishable({ id, finishedAt }: Round): boolean {
    if (finishedAt === null) return true;
    return findUpload(queue.store.getState(), id) !== undefined && !isPastRetention(finishedAt);
  }

  function publishRound(round: Round): void {
    const groupCode = selectSharedGroupCode(settings.getState());
    if (!groupCode || !isPublishable(round)) return;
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

  function deleteUnsharedRounds(): void {
    const groupCode = selectSharedGroupCode(settings.getState());
    for (const { snapshot } of queue.store.getState().uploads) {
      const isDeleted = !rounds.getState().roundIds.includes(snapshot.roundId);
      if (isDeleted || snapshot.groupCode !== groupCode) queue.enqueueDeletion(snapshot.roundId);
    }
  }

  function republishOutdatedRound(): void {
    const round = selectNewestRound(rounds.getState());
    if (!round) return;
    const upload = findUpload(queue.store.getState(), round.id);
    if (!upload || isExpired(upload) || !isSnapshotCurrent(upload.snapshot, round))
      publishRound(round);
  }

  return {
    publishRound,
    applySettings: () => {
      deleteUnsharedRounds();
      const activeRound = selectActiveRound(rounds.getState());
      if (activeRound) publishRound(activeRound);
    },
    resumePublishing: () => {
      queue.pruneEntries();
      deleteUnsharedRounds();
      republishOutdatedRound();
      queue.flushRequests();
    },
  };
}

import { liveSnapshotSchema, type LiveSnapshot } from '@backmarker/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { getTimestamp } from '../dates';
import type { RecordStorage } from '../storage/records';
import { openSingleton } from '../storage/singleton';
import { getBackoffMs, getRetryAfterMs } from './backoff';
import { LiveRefusalError, type LiveService } from './service';

const uploadSchema = z.object({
  /** The latest snapshot of a round. Its `groupCode` is the group that the round is published to. */
  snapshot: liveSnapshotSchema,
  status: z.enum(['queued', 'uploaded', 'refused']),
  /** When the server answered `snapshot`; `null` while it is queued. */
  answeredAt: z.iso.datetime().nullable(),
});

const uploadsSchema = z.object({
  uploads: z.array(uploadSchema),
  /** The last round withdrawn in progress. If it is shared again, `updatedAt` must keep rising. */
  withdrawn: liveSnapshotSchema.pick({ roundId: true, updatedAt: true }).nullable(),
  /** The server's last refusal, until Settings has shown it. */
  refusal: z.string().nullable(),
});

export type Upload = z.output<typeof uploadSchema>;
export type UploadsState = Readonly<z.output<typeof uploadsSchema>>;

export interface UploadQueue {
  readonly store: StoreApi<UploadsState>;
  /** Replaces any older snapshot of the same round, and sends the queue. */
  enqueueSnapshot: (snapshot: LiveSnapshot) => void;
  flushUploads: () => void;
  /** Drops the round's snapshot and sends one DELETE. Does nothing for an unpublished round. */
  withdrawRound: (roundId: string) => void;
  /** Drops the round's snapshot without any request. */
  removeUpload: (roundId: string) => void;
}

export function findUpload({ uploads }: UploadsState, roundId: string): Upload | undefined {
  return uploads.find((upload) => upload.snapshot.roundId === roundId);
}

export async function openUploadQueue(
  records: RecordStorage,
  live: LiveService,
): Promise<UploadQueue> {
  const store = await openSingleton<UploadsState>(records, 'uploads', uploadsSchema, {
    uploads: [],
    withdrawn: null,
    refusal: null,
  });
  // Requests run one at a time, so a DELETE can neither overtake nor be overtaken by an upload.
  let lastRequest = Promise.resolve();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function listOtherUploads(roundId: string): Upload[] {
    return store.getState().uploads.filter((upload) => upload.snapshot.roundId !== roundId);
  }

  function setUpload(snapshot: LiveSnapshot, status: Upload['status']): void {
    const answeredAt = status === 'queued' ? null : getTimestamp();
    const uploads = [...listOtherUploads(snapshot.roundId), { snapshot, status, answeredAt }];
    store.setState({ uploads });
  }

  function isQueued(snapshot: LiveSnapshot): boolean {
    const upload = findUpload(store.getState(), snapshot.roundId);
    return upload?.snapshot === snapshot && upload.status === 'queued';
  }

  async function uploadSnapshot(snapshot: LiveSnapshot): Promise<void> {
    if (!isQueued(snapshot)) return;
    try {
      await live.putSnapshot(snapshot);
      failureCount = 0;
      if (isQueued(snapshot)) setUpload(snapshot, 'uploaded');
    } catch (error) {
      if (error instanceof LiveRefusalError) {
        store.setState({ refusal: error.message });
        if (isQueued(snapshot)) setUpload(snapshot, 'refused');
      } else {
        scheduleRetry(getRetryAfterMs(error));
      }
    }
  }

  function scheduleRetry(minDelayMs: number): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(flushUploads, Math.max(getBackoffMs(failureCount), minDelayMs));
    failureCount += 1;
  }

  function flushUploads(): void {
    clearTimeout(retryTimer);
    for (const { snapshot } of store.getState().uploads) {
      lastRequest = lastRequest.then(() => uploadSnapshot(snapshot));
    }
  }

  function enqueueSnapshot(snapshot: LiveSnapshot): void {
    setUpload(snapshot, 'queued');
    // A timer, so that the tap that caused this snapshot is painted before the request is built.
    setTimeout(flushUploads, 0);
  }

  function removeUpload(roundId: string): void {
    store.setState({ uploads: listOtherUploads(roundId) });
  }

  function withdrawRound(roundId: string): void {
    const upload = findUpload(store.getState(), roundId);
    if (!upload) return;
    const { status, updatedAt } = upload.snapshot;
    if (status === 'inProgress') store.setState({ withdrawn: { roundId, updatedAt } });
    removeUpload(roundId);
    lastRequest = lastRequest
      .then(() => live.deleteSnapshot(upload.snapshot))
      // Not retried: with sharing off the app sends nothing, and the server's copy expires anyway.
      .catch(() => undefined);
  }

  return { store, enqueueSnapshot, flushUploads, withdrawRound, removeUpload };
}

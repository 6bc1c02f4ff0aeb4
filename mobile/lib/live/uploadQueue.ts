import { liveSnapshotSchema, type LiveSnapshot } from '@backmarker/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { getTimestamp } from '../dates';
import type { RecordStorage } from '../storage/records';
import { openSingleton } from '../storage/singleton';
import { getBackoffMs, getRetryAfterMs } from './backoff';
import { isPastRetention } from './retention';
import { LiveRefusalError, type LiveService } from './service';

const uploadSchema = z.object({
  /** The latest snapshot of a round. Its `groupCode` is the group that the round is published to. */
  snapshot: liveSnapshotSchema,
  status: z.enum(['queued', 'uploaded', 'refused']),
  /** When the server responded to `snapshot`; `null` while it is queued. */
  respondedAt: z.iso.datetime().nullable(),
});

/** Kept after it is sent: if the round is shared again, its `updatedAt` must keep rising. */
const deletionSchema = z.object({
  reference: liveSnapshotSchema.pick({
    roundId: true,
    groupCode: true,
    ownerDeviceId: true,
    updatedAt: true,
  }),
  isQueued: z.boolean(),
});

const uploadsSchema = z.object({
  uploads: z.array(uploadSchema),
  deletions: z.array(deletionSchema),
});

type Deletion = z.output<typeof deletionSchema>;
export type Upload = z.output<typeof uploadSchema>;
export type UploadsState = Readonly<z.output<typeof uploadsSchema>>;

export interface UploadQueue {
  readonly store: StoreApi<UploadsState>;
  /** Replaces any older snapshot of the same round. */
  enqueueSnapshot: (snapshot: LiveSnapshot) => void;
  /** Replaces the round's snapshot with a DELETE. Does nothing for an unpublished round. */
  enqueueDeletion: (roundId: string) => void;
  flushRequests: () => void;
  /** Drops the ended and deleted rounds that the server has erased by now. */
  pruneEntries: () => void;
}

export function findUpload({ uploads }: UploadsState, roundId: string): Upload | undefined {
  return uploads.find((upload) => upload.snapshot.roundId === roundId);
}

export function isExpired({ snapshot, respondedAt }: Upload): boolean {
  return isPastRetention(respondedAt ?? snapshot.updatedAt);
}

/** The server ignores an `updatedAt` that is not newer, so it rises even if the clock goes back. */
export function getNextUpdatedAt({ uploads, deletions }: UploadsState, roundId: string): string {
  const previousTimesMs = [
    ...uploads.map(({ snapshot }) => snapshot),
    ...deletions.map(({ reference }) => reference),
  ]
    .filter((previous) => previous.roundId === roundId)
    .map((previous) => Date.parse(previous.updatedAt));
  return new Date(Math.max(Date.now(), Math.max(...previousTimesMs) + 1)).toISOString();
}

/** Leaves `entries` as they are if `entry` was replaced or removed while its request was in flight. */
function updateEntry<T>(entries: T[], entry: T, changes: Partial<T>): T[] {
  return entries.map((other) => (other === entry ? { ...entry, ...changes } : other));
}

export async function openUploadQueue(
  records: RecordStorage,
  live: LiveService,
  onRefusal: (message: string) => void,
): Promise<UploadQueue> {
  const store = await openSingleton<UploadsState>(records, 'uploads', uploadsSchema, {
    uploads: [],
    deletions: [],
  });
  // Requests run one at a time, so a DELETE and a PUT reach the server in the order queued.
  let lastRequest = Promise.resolve();
  let failureCount = 0;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  /** The default delay lets the tap that queued a request be painted before the request is built. */
  function scheduleFlush(delayMs = 0): void {
    clearTimeout(flushTimer);
    flushTimer = setTimeout(flushRequests, delayMs);
  }

  /** Resolves to `queued` after a failure that will be retried. */
  async function awaitResponse(request: Promise<void>): Promise<Upload['status']> {
    try {
      await request;
      failureCount = 0;
      return 'uploaded';
    } catch (error) {
      if (error instanceof LiveRefusalError) {
        onRefusal(error.message);
        return 'refused';
      }
      scheduleFlush(Math.max(getBackoffMs(failureCount), getRetryAfterMs(error)));
      failureCount += 1;
      return 'queued';
    }
  }

  async function sendUpload(upload: Upload): Promise<void> {
    if (upload.status !== 'queued' || !store.getState().uploads.includes(upload)) return;
    const status = await awaitResponse(live.putSnapshot(upload.snapshot));
    if (status === 'queued') return;
    store.setState(({ uploads }) => ({
      uploads: updateEntry(uploads, upload, { status, respondedAt: getTimestamp() }),
    }));
  }

  async function sendDeletion(deletion: Deletion): Promise<void> {
    if (!deletion.isQueued || !store.getState().deletions.includes(deletion)) return;
    if ((await awaitResponse(live.deleteSnapshot(deletion.reference))) === 'queued') return;
    store.setState(({ deletions }) => ({
      deletions: updateEntry(deletions, deletion, { isQueued: false }),
    }));
  }

  function flushRequests(): void {
    clearTimeout(flushTimer);
    const { uploads, deletions } = store.getState();
    for (const deletion of deletions) lastRequest = lastRequest.then(() => sendDeletion(deletion));
    for (const upload of uploads) lastRequest = lastRequest.then(() => sendUpload(upload));
  }

  function enqueueSnapshot(snapshot: LiveSnapshot): void {
    const { roundId, groupCode } = snapshot;
    store.setState(({ uploads, deletions }) => ({
      uploads: [
        ...uploads.filter((upload) => upload.snapshot.roundId !== roundId),
        { snapshot, status: 'queued', respondedAt: null },
      ],
      deletions: deletions.filter(
        ({ reference }) => reference.roundId !== roundId || reference.groupCode !== groupCode,
      ),
    }));
    scheduleFlush();
  }

  function enqueueDeletion(roundId: string): void {
    const upload = findUpload(store.getState(), roundId);
    if (!upload) return;
    const { groupCode, ownerDeviceId, updatedAt } = upload.snapshot;
    const reference = { roundId, groupCode, ownerDeviceId, updatedAt };
    store.setState(({ uploads, deletions }) => ({
      uploads: uploads.filter((other) => other !== upload),
      deletions: [...deletions, { reference, isQueued: true }],
    }));
    scheduleFlush();
  }

  function pruneEntries(): void {
    const state = store.getState();
    const uploads = state.uploads.filter(
      (upload) => upload.snapshot.status === 'inProgress' || !isExpired(upload),
    );
    const deletions = state.deletions.filter(
      ({ reference, isQueued }) => isQueued || !isPastRetention(reference.updatedAt),
    );
    if (uploads.length < state.uploads.length) store.setState({ uploads });
    if (deletions.length < state.deletions.length) store.setState({ deletions });
  }

  return { store, enqueueSnapshot, enqueueDeletion, flushRequests, pruneEntries };
}

import type { LiveSnapshot } from '@backmarker/core';

const MAX_BATCH_SIZE = 100;

export interface Upload {
  snapshot: LiveSnapshot;
  ownerHash: string;
}

interface Batch {
  uploadsByRoundId: Map<string, Upload>;
  storedRoundIds: Promise<string[]>;
}

/**
 * PostgreSQL commits the transactions that NOTIFY one at a time, each with its own disk flush, so
 * the uploads that arrive during one commit share the next. On an idle server nothing waits.
 *
 * `writeUploads` resolves to the IDs of the rounds that it stored. The returned function resolves
 * to whether its `upload` was stored.
 */
export function createUploadBatcher(
  writeUploads: (uploads: Upload[]) => Promise<string[]>,
): (upload: Upload) => Promise<boolean> {
  let openBatch: Batch | undefined;
  let previousWrite: Promise<unknown> = Promise.resolve();

  function createBatch(): Batch {
    const uploadsByRoundId = new Map<string, Upload>();
    const storedRoundIds = previousWrite.then(() => {
      openBatch = undefined;
      return writeUploads([...uploadsByRoundId.values()]);
    });
    previousWrite = Promise.allSettled([storedRoundIds]);
    return { uploadsByRoundId, storedRoundIds };
  }

  return async (upload) => {
    const { roundId } = upload.snapshot;
    openBatch ??= createBatch();
    const { uploadsByRoundId, storedRoundIds } = openBatch;
    // One upsert statement cannot change the same row twice.
    if (uploadsByRoundId.has(roundId) || uploadsByRoundId.size === MAX_BATCH_SIZE) {
      return (await writeUploads([upload])).includes(roundId);
    }
    uploadsByRoundId.set(roundId, upload);
    return (await storedRoundIds).includes(roundId);
  };
}

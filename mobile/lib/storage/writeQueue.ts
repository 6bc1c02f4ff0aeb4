import type { KeyValueStorage } from '../services';

const RETRY_DELAY_MS = 2000;

/** Queues `value` for `key`; `null` removes the key. */
export type EnqueueWrite = (key: string, value: string | null) => void;

/**
 * Writes one value at a time, so an older value never overwrites a newer one. A failed write stays
 * queued and is retried. It does not block other keys: a removal may free the space that it needs.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFlushed: (hasFailedWrites: boolean) => void,
): EnqueueWrite {
  let pendingWrites = new Map<string, string | null>();
  let isFlushing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function flushWrites(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);

    const failedWrites = new Map<string, string | null>();
    // A Map iterator also visits the entries that are added while the loop awaits.
    for (const [key, value] of pendingWrites) {
      pendingWrites.delete(key);
      try {
        await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
        failedWrites.delete(key);
      } catch {
        failedWrites.set(key, value);
      }
    }

    pendingWrites = failedWrites;
    isFlushing = false;
    if (failedWrites.size > 0) retryTimer = setTimeout(() => void flushWrites(), RETRY_DELAY_MS);
    onFlushed(failedWrites.size > 0);
  }

  return (key, value) => {
    pendingWrites.set(key, value);
    void flushWrites();
  };
}

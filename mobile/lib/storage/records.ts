import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services';
import { createWriteQueue } from './writeQueue';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export type RecordType =
  'player' | 'course' | 'round' | 'wizard' | 'settings' | 'uploads' | 'refusal' | 'feeds';
export type UnreadableReason = 'damaged' | 'newerFormat' | 'readFailed';

export type ReadResult<T> =
  | { readonly data: T; readonly reason?: never }
  | { readonly data?: never; readonly reason: UnreadableReason };

export interface UnreadableRecord {
  readonly type: RecordType;
  readonly name: string;
  readonly reason: UnreadableReason;
}

export interface StorageStatus {
  readonly hasFailedWrites: boolean;
  readonly unreadableRecords: readonly UnreadableRecord[];
}

/** Versioned JSON records, one per key. The key is `${type}/${name}`. */
export interface RecordStorage {
  readonly status: StoreApi<StorageStatus>;
  /** The names of the records of `type` that existed when storage was opened. */
  listNames: (type: RecordType) => string[];
  readRecord: <T>(type: RecordType, name: string, schema: z.ZodType<T>) => Promise<ReadResult<T>>;
  writeRecord: (type: RecordType, name: string, data: unknown) => void;
  removeRecord: (type: RecordType, name: string) => void;
}

function parseRecord<T>(json: string | null, schema: z.ZodType<T>): ReadResult<T> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(json ?? ''));
    return version > FORMAT_VERSION ? { reason: 'newerFormat' } : { data: schema.parse(data) };
  } catch {
    return { reason: 'damaged' };
  }
}

/** Rejects when the keys cannot be listed, so that a failure is never taken for an empty store. */
export async function openRecordStorage(storage: KeyValueStorage): Promise<RecordStorage> {
  const keys = await storage.getAllKeys();
  const status = createStore<StorageStatus>(() => ({
    hasFailedWrites: false,
    unreadableRecords: [],
  }));
  const enqueueWrite = createWriteQueue(storage, (hasFailedWrites) =>
    status.setState({ hasFailedWrites }),
  );

  function reportRead(type: RecordType, name: string, reason?: UnreadableReason): void {
    const { unreadableRecords } = status.getState();
    const others = unreadableRecords.filter((other) => other.type !== type || other.name !== name);
    status.setState({ unreadableRecords: reason ? [...others, { type, name, reason }] : others });
  }

  return {
    status,
    listNames: (type) =>
      keys.filter((key) => key.startsWith(`${type}/`)).map((key) => key.slice(type.length + 1)),
    readRecord: async (type, name, schema) => {
      const result = await storage.getItem(`${type}/${name}`).then(
        (json) => parseRecord(json, schema),
        () => ({ reason: 'readFailed' as const }),
      );
      reportRead(type, name, result.reason);
      return result;
    },
    writeRecord: (type, name, data) =>
      enqueueWrite(`${type}/${name}`, JSON.stringify({ version: FORMAT_VERSION, data })),
    removeRecord: (type, name) => enqueueWrite(`${type}/${name}`, null),
  };
}

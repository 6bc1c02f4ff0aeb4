import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStorage, RecordType } from './records';

/**
 * A store whose whole state is one record, written on every change. The record's name is a
 * generation number: an unreadable record stays untouched, and the next generation takes over.
 */
export async function openSingleton<T extends object>(
  records: RecordStorage,
  type: RecordType,
  schema: z.ZodType<T>,
  defaultState: T,
): Promise<StoreApi<T>> {
  const generations = records.listNames(type).map(Number).filter(Number.isInteger);
  const lastGeneration = Math.max(0, ...generations);
  const storedState =
    lastGeneration > 0
      ? (await records.readRecord(type, String(lastGeneration), schema)).data
      : undefined;
  const generation = storedState ? lastGeneration : lastGeneration + 1;

  const store = createStore<T>(() => storedState ?? defaultState);
  store.subscribe((state) => records.writeRecord(type, String(generation), state));
  return store;
}

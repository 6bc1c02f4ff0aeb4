import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStorage, RecordType } from './records';

export interface NamedItem {
  readonly id: string;
  readonly name: string;
}

export interface Collection<T extends NamedItem> {
  /** The items in name order. */
  readonly store: StoreApi<readonly T[]>;
  /** Adds `item`, or replaces the item with the same `id`. */
  saveItem: (item: T) => void;
  deleteItem: (id: string) => void;
}

function sortByName<T extends NamedItem>(items: T[]): T[] {
  return items.sort((first, second) => first.name.localeCompare(second.name));
}

/** Loads every readable record of `type`. Each item is stored under its `id`. */
export async function openCollection<T extends NamedItem>(
  records: RecordStorage,
  type: RecordType,
  schema: z.ZodType<T>,
): Promise<Collection<T>> {
  const results = await Promise.all(
    records.listNames(type).map((id) => records.readRecord(type, id, schema)),
  );
  const store = createStore<readonly T[]>(() =>
    sortByName(results.flatMap(({ data }) => (data ? [data] : []))),
  );
  const listOtherItems = (id: string): T[] => store.getState().filter((item) => item.id !== id);

  return {
    store,
    saveItem: (item) => {
      store.setState(sortByName([...listOtherItems(item.id), item]), true);
      records.writeRecord(type, item.id, item);
    },
    deleteItem: (id) => {
      store.setState(listOtherItems(id), true);
      records.removeRecord(type, id);
    },
  };
}

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Collection, NamedItem } from '../storage/collection';

/** The item named by the route's `id`, read once: its form must outlive the item's deletion. */
export function useRouteItem<T extends NamedItem>(collection: Collection<T>): T | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [item] = useState(() =>
    collection.store.getState().find((candidate) => candidate.id === id),
  );
  return item;
}

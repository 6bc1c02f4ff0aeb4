/** Reports the keys that other tabs write. */
export function subscribeToExternalWrites(listener: (key: string) => void): () => void {
  function handleStorageEvent({ key }: StorageEvent): void {
    if (key !== null) listener(key);
  }

  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}

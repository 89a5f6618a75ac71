/** Calls `listener` when another tab changes a key of localStorage. Returns an unsubscriber. */
export function subscribeToExternalWrites(listener: (key: string, text: string | null) => void): () => void {
  function handleStorageEvent({ key, newValue }: StorageEvent): void {
    if (key !== null) listener(key, newValue);
  }
  window.addEventListener("storage", handleStorageEvent);
  return () => window.removeEventListener("storage", handleStorageEvent);
}

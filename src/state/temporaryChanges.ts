/** A period, such as a guided walk, whose changes are not saved and are undone at its end. */
export interface TemporaryChanges {
  /** Ends any period under way and starts one. The returned function ends it, and does nothing if it has ended. */
  beginTemporaryChanges(): () => void;
  /** Ends any period under way at once, so that a change made next is kept. */
  endTemporaryChanges(): void;
}

export function createTemporaryChanges<Snapshot extends object>(
  takeSnapshot: () => Snapshot,
  restoreSnapshot: (snapshot: Snapshot) => void,
): TemporaryChanges & { getSnapshot(): Snapshot | null } {
  let activeSnapshot: Snapshot | null = null;

  function endTemporaryChanges(): void {
    const snapshot = activeSnapshot;
    activeSnapshot = null;
    if (snapshot) restoreSnapshot(snapshot);
  }

  return {
    getSnapshot: () => activeSnapshot,
    endTemporaryChanges,
    beginTemporaryChanges() {
      endTemporaryChanges();
      const snapshot = takeSnapshot();
      activeSnapshot = snapshot;
      return () => {
        if (activeSnapshot === snapshot) endTemporaryChanges();
      };
    },
  };
}

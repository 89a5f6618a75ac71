type ReadListener = (error?: Error) => void;

/** Counts the reads that no caller awaits and reports the outcome of each to subscribers. */
export interface ReadTracker {
  /** If `read` fails, `resetFailedReads` later calls `resetRead`. */
  trackRead(read: Promise<unknown>, resetRead: () => void): void;
  resetFailedReads(): void;
  isLoading(): boolean;
  subscribe(listener: ReadListener): () => void;
}

export interface LazyValue<T> {
  /**
   * Returns the value if it is in memory. Otherwise the first call starts a read and registers it with `tracker`. A
   * failed read is not repeated until the tracker resets it, because this runs on every frame.
   */
  get(tracker: ReadTracker): T | undefined;
  /** Concurrent calls share one read. A call after a failure reads again. */
  load(): Promise<T>;
}

export function createReadTracker(): ReadTracker {
  const listeners = new Set<ReadListener>();
  const failedReadResets: (() => void)[] = [];
  let pendingCount = 0;

  function finishRead(error?: Error): void {
    pendingCount--;
    listeners.forEach((listener) => listener(error));
  }

  return {
    trackRead(read, resetRead) {
      pendingCount++;
      read.then(
        () => finishRead(),
        (reason) => {
          failedReadResets.push(resetRead);
          finishRead(reason instanceof Error ? reason : new Error(String(reason)));
        },
      );
    },
    resetFailedReads: () => failedReadResets.splice(0).forEach((resetRead) => resetRead()),
    isLoading: () => pendingCount > 0,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createLazyValue<T>(readValue: () => Promise<T>): LazyValue<T> {
  let value: T | undefined;
  let read: Promise<T> | undefined;
  let isTracked = false;

  function load(): Promise<T> {
    read ??= readValue().then(
      (result) => {
        value = result;
        return result;
      },
      (reason) => {
        read = undefined;
        throw reason;
      },
    );
    return read;
  }

  function get(tracker: ReadTracker): T | undefined {
    if (value === undefined && !isTracked) {
      isTracked = true;
      tracker.trackRead(load(), () => (isTracked = false));
    }
    return value;
  }

  return { get, load };
}

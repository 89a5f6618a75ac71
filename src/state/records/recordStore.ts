import { decodeRecord, encodeRecord, type RecordDefinition } from "@/core/records/recordDefinition";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import { createStore, type ReadableStore } from "../store";

export type StorageProblem = "corrupt" | "readFailed" | "writeFailed";

/** "unreadable" means that the read rejected, so storage may hold data that memory does not. */
export type RecordStatus = "loading" | "loaded" | "unreadable";

/** The in-memory copy of one stored record. */
export interface RecordStore<T> extends ReadableStore<T> {
  status: ReadableStore<RecordStatus>;
  /**
   * Applies `update` in memory at once and writes the result. Resolves to whether it was stored. `update` must be
   * pure: when the record has not been read yet, it is applied again to the stored value after a successful read.
   */
  updateValue(update: (value: T) => T): Promise<boolean>;
}

/** Starts reading the record. Nothing is written to its key before a read succeeds. */
export function createRecordStore<T>(
  definition: RecordDefinition<T>,
  storage: KeyValueStorage,
  reportProblem: (problem: StorageProblem) => void,
): RecordStore<T> {
  const store = createStore(definition.defaultValue);
  const status = createStore<RecordStatus>("loading");
  let pendingUpdates: ((value: T) => T)[] = [];
  /** Corrupt stored text that has not been copied to a quarantine key yet. */
  let corruptText: string | null = null;
  let activeRead: Promise<void> | null = null;

  async function writeValue(): Promise<boolean> {
    try {
      if (corruptText !== null) await storage.setItem(`corrupt.${definition.key}.${Date.now()}`, corruptText);
      corruptText = null;
      await storage.setItem(definition.key, encodeRecord(store.getValue()));
      return true;
    } catch {
      reportProblem("writeFailed");
      return false;
    }
  }

  function acceptStoredText(text: string | null): void {
    const { value, isIntact } =
      text === null ? { value: definition.defaultValue, isIntact: true } : decodeRecord(definition, text);
    if (!isIntact) corruptText = text;
    store.setValue(pendingUpdates.reduce((current, update) => update(current), value));
    pendingUpdates = [];
    status.setValue("loaded");
    if (isIntact) return;
    reportProblem("corrupt");
    void writeValue();
  }

  function markUnreadable(): void {
    status.setValue("unreadable");
    reportProblem("readFailed");
  }

  function readValue(): Promise<void> {
    activeRead ??= storage
      .getItem(definition.key)
      .then(acceptStoredText, markUnreadable)
      .finally(() => (activeRead = null));
    return activeRead;
  }

  const isLoaded = (): boolean => status.getValue() === "loaded";

  void readValue();

  return {
    getValue: store.getValue,
    subscribe: store.subscribe,
    status,
    async updateValue(update) {
      store.setValue(update(store.getValue()));
      if (!isLoaded()) {
        pendingUpdates.push(update);
        await readValue();
      }
      return isLoaded() && writeValue();
    },
  };
}

import { decodeRecord, encodeRecord, type DecodedRecord, type RecordDefinition } from "@/core/records/recordDefinition";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import { createStore, type ReadableStore } from "../store";

export type StorageProblem = "corrupt" | "readFailed" | "writeFailed";

/** "unreadable" means that the read rejected, so storage may hold data that memory does not. */
type RecordStatus = "loading" | "loaded" | "unreadable";

/** The in-memory copy of one stored record. */
export interface RecordStore<T> extends ReadableStore<T> {
  status: ReadableStore<RecordStatus>;
  /** Resolves once the record has been read, repeating a read that failed. Rejects if it is unreadable. */
  loadValue(): Promise<T>;
  /**
   * Applies `update` in memory at once and writes the result. Resolves to whether it was stored. `update` must be
   * pure: when a read or a transaction is outstanding, it is applied again to the value that results from that.
   */
  updateValue(update: (value: T) => T): Promise<boolean>;
}

/** The operations that only the registry uses. */
export interface ManagedRecordStore<T> extends RecordStore<T> {
  retryFailedWrite(): void;
  /** Takes the text that another instance of the app has stored, unless this one has unsaved changes. */
  acceptExternalText(text: string | null): void;
  /** False while the key may hold data that exists nowhere else. */
  canOverwrite(): boolean;
  /** Defers writes until `commit` resolves, and takes `value` if it resolves to true. */
  joinTransaction(value: T, commit: Promise<boolean>): Promise<void>;
}

/** Starts reading the record. Nothing is written to its key before a read succeeds. */
export function createRecordStore<T>(
  definition: RecordDefinition<T>,
  storage: Pick<KeyValueStorage, "getItem" | "setItem">,
  reportProblem: (problem: StorageProblem) => void,
): ManagedRecordStore<T> {
  const store = createStore(definition.defaultValue);
  const status = createStore<RecordStatus>("loading");
  let pendingUpdates: ((value: T) => T)[] = [];
  /** Stored text that was not decoded whole and has not been copied to a quarantine key yet. */
  let textToQuarantine: string | null = null;
  let hasFailedWrite = false;
  let activeRead: Promise<void> | null = null;
  let activeTransaction: Promise<void> | null = null;

  async function writeValue(): Promise<boolean> {
    try {
      if (textToQuarantine !== null) await storage.setItem(`corrupt.${definition.key}.${Date.now()}`, textToQuarantine);
      textToQuarantine = null;
      await storage.setItem(definition.key, encodeRecord(store.getValue()));
      hasFailedWrite = false;
    } catch {
      hasFailedWrite = true;
      reportProblem("writeFailed");
    }
    return !hasFailedWrite;
  }

  function replayPendingUpdates(storedValue: T): void {
    const value = pendingUpdates.reduce((current, update) => update(current), storedValue);
    pendingUpdates = [];
    store.setValue(value);
  }

  async function acceptStoredText(text: string | null): Promise<void> {
    const { value, isIntact, isFromNewerVersion }: DecodedRecord<T> =
      text === null ? { value: definition.defaultValue, isIntact: true } : decodeRecord(definition, text);
    if (!isIntact || isFromNewerVersion) textToQuarantine = text;
    replayPendingUpdates(value);
    status.setValue("loaded");
    if (isIntact) return;
    reportProblem("corrupt");
    await writeValue();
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
    async loadValue() {
      if (!isLoaded()) await readValue();
      if (!isLoaded()) throw new Error(`The record with key "${definition.key}" could not be read.`);
      return store.getValue();
    },
    async updateValue(update) {
      store.setValue(update(store.getValue()));
      if (activeTransaction || !isLoaded()) {
        pendingUpdates.push(update);
        await (activeTransaction ?? readValue());
      }
      return isLoaded() && writeValue();
    },
    retryFailedWrite() {
      if (hasFailedWrite && !activeTransaction) void writeValue();
    },
    acceptExternalText(text) {
      if (isLoaded() && !hasFailedWrite && !activeTransaction) void acceptStoredText(text);
    },
    canOverwrite: () => isLoaded() && textToQuarantine === null && !activeTransaction,
    joinTransaction(value, commit) {
      activeTransaction = commit.then((isCommitted) => {
        activeTransaction = null;
        if (isCommitted) replayPendingUpdates(value);
        else pendingUpdates = [];
      });
      return activeTransaction;
    },
  };
}

import * as v from "valibot";

import type { KeyValueStorage } from "@/services/keyValueStorage";

interface TransactionalStorage extends Omit<KeyValueStorage, "removeItem"> {
  /** Stores every entry or, if it rejects or the process is killed first, none. */
  setItemsAtomically(textsByKey: ReadonlyMap<string, string>): Promise<void>;
}

/** Exists only while a transaction is uncommitted. Removing it is the commit. */
const JOURNAL_KEY = "journal";
const COPY_PREFIX = "rollback.";

/** Maps each key of the transaction to whether it had a value before. A corrupt journal cannot be rolled back. */
const journalSchema = v.fallback(
  v.nullable(v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.boolean()))),
  null,
);

type Journal = Record<string, boolean>;

/**
 * Adds transactions to `storage` with a rollback journal. After an interrupted transaction, reads return the previous
 * values and the first write rolls it back, so the data stays readable on a device that cannot write.
 */
export function createTransactionalStorage(storage: KeyValueStorage): TransactionalStorage {
  /** Undefined until it has been read, and null when no transaction is uncommitted. */
  let journal: Journal | null | undefined;
  let journalRead: Promise<void> | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();
  let queueLength = 0;

  async function loadJournal(): Promise<void> {
    if (journal !== undefined) return;
    journalRead ??= storage
      .getItem(JOURNAL_KEY)
      .then((text) => void (journal = v.parse(journalSchema, text)))
      .finally(() => (journalRead = null));
    await journalRead;
  }

  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    queueLength += 1;
    const result = queueTail
      .then(loadJournal)
      .then(operation)
      .finally(() => (queueLength -= 1));
    queueTail = Promise.allSettled([result]);
    return result;
  }

  const isIdle = (): boolean => journal === null && queueLength === 0;

  async function readCommittedItem(key: string): Promise<string | null> {
    if (!journal || !(key in journal)) return storage.getItem(key);
    return journal[key] ? storage.getItem(COPY_PREFIX + key) : null;
  }

  async function listCommittedKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => journal?.[key] !== false);
  }

  async function removeCopies(): Promise<void> {
    const keys = await storage.getAllKeys();
    for (const key of keys) if (key.startsWith(COPY_PREFIX)) await storage.removeItem(key);
  }

  async function closeJournal(): Promise<void> {
    await storage.removeItem(JOURNAL_KEY);
    journal = null;
  }

  async function rollBackTransaction(): Promise<void> {
    if (!journal) return;
    const entries = Object.entries(journal);
    // Removing the new keys first frees the space that rewriting the others may need.
    for (const [key, hadValue] of entries) if (!hadValue) await storage.removeItem(key);
    for (const [key] of entries) {
      const previousText = await readCommittedItem(key);
      if (previousText !== null) await storage.setItem(key, previousText);
    }
    await closeJournal();
    await removeCopies();
  }

  async function commitItems(textsByKey: ReadonlyMap<string, string>): Promise<void> {
    const newJournal: Journal = {};
    for (const key of textsByKey.keys()) {
      const previousText = await storage.getItem(key);
      if (previousText !== null) await storage.setItem(COPY_PREFIX + key, previousText);
      newJournal[key] = previousText !== null;
    }
    journal = newJournal;
    await storage.setItem(JOURNAL_KEY, JSON.stringify(newJournal));
    for (const [key, text] of textsByKey) await storage.setItem(key, text);
    await closeJournal();
  }

  return {
    getAllKeys: () => enqueueOperation(listCommittedKeys),
    async getItem(key) {
      await loadJournal();
      return isIdle() ? storage.getItem(key) : enqueueOperation(() => readCommittedItem(key));
    },
    setItem(key, text) {
      if (isIdle()) return storage.setItem(key, text);
      return enqueueOperation(async () => {
        await rollBackTransaction();
        await storage.setItem(key, text);
      });
    },
    setItemsAtomically: (textsByKey) =>
      enqueueOperation(async () => {
        await rollBackTransaction();
        try {
          await commitItems(textsByKey);
        } finally {
          // A failure here does not change the outcome: the next write repeats an unfinished rollback.
          await Promise.allSettled([journal ? rollBackTransaction() : removeCopies()]);
        }
      }),
  };
}

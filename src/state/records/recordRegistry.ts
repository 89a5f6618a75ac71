import { encodeRecord, type RecordChange, type RecordDefinition } from "@/core/records/recordDefinition";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import { createRecordStore, type ManagedRecordStore, type RecordStore, type StorageProblem } from "./recordStore";
import { createTransactionalStorage } from "./transactionalStorage";

export interface RecordRegistry {
  /** Returns the one store of `definition`. The first call for a key starts reading it. */
  getStore<T>(definition: RecordDefinition<T>): RecordStore<T>;
  listStoredKeys(): Promise<readonly string[]>;
  /** Applies all of `changes` or none, and resolves to whether it applied them. It refuses unread or changed records. */
  commitChanges(changes: readonly RecordChange[]): Promise<boolean>;
  retryFailedWrites(): void;
  /** Follows a list that another browser tab wrote, so that the next write here keeps its items. */
  acceptExternalWrite(key: string, text: string | null): void;
}

export function createRecordRegistry(
  deviceStorage: KeyValueStorage,
  reportProblem: (problem: StorageProblem, key: string) => void,
): RecordRegistry {
  const storage = createTransactionalStorage(deviceStorage);
  const storesByKey = new Map<string, ManagedRecordStore<unknown>>();

  function getStore<T>(definition: RecordDefinition<T>): ManagedRecordStore<T> {
    const { key } = definition;
    const store =
      storesByKey.get(key) ?? createRecordStore<unknown>(definition, storage, (problem) => reportProblem(problem, key));
    storesByKey.set(key, store);
    return store as ManagedRecordStore<T>;
  }

  function canApplyChange({ definition, baseValue }: RecordChange): boolean {
    const store = getStore(definition);
    return store.canOverwrite() && encodeRecord(store.getValue()) === encodeRecord(baseValue);
  }

  return {
    getStore,
    listStoredKeys: storage.getAllKeys,
    async commitChanges(changes) {
      if (!changes.every(canApplyChange)) return false;
      const textsByKey = new Map(changes.map(({ definition, value }) => [definition.key, encodeRecord(value)]));
      const commit = storage.setItemsAtomically(textsByKey).then(
        () => true,
        () => false,
      );
      await Promise.all(changes.map(({ definition, value }) => getStore(definition).joinTransaction(value, commit)));
      return commit;
    },
    acceptExternalWrite(key, text) {
      const store = storesByKey.get(key);
      if (store && Array.isArray(store.getValue())) store.acceptExternalText(text);
    },
    retryFailedWrites: () => storesByKey.forEach((store) => store.retryFailedWrite()),
  };
}

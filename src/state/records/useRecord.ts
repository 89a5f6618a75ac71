import { useCallback } from "react";

import type { RecordDefinition } from "@/core/records/recordDefinition";

import { useStoreSelector, useStoreValue } from "../store";
import { useRecordRegistry } from "./RecordsProvider";
import type { RecordStore } from "./recordStore";

export function useRecordStore<T>(definition: RecordDefinition<T>): RecordStore<T> {
  return useRecordRegistry().getStore(definition);
}

/** Returns the record's value, which is its default until it has been read, and the function that updates it. */
export function useRecord<T>(definition: RecordDefinition<T>): [T, RecordStore<T>["updateValue"]] {
  const store = useRecordStore(definition);
  return [useStoreValue(store), store.updateValue];
}

/** Re-renders only when the field `key` changes. */
export function useRecordField<T, Key extends keyof T>(definition: RecordDefinition<T>, key: Key): T[Key] {
  return useStoreSelector(useRecordStore(definition), (value) => value[key]);
}

/** Returns a stable function that merges `changes` into an object record. */
export function useRecordPatch<T>(definition: RecordDefinition<T>): (changes: Partial<T>) => void {
  const store = useRecordStore(definition);
  return useCallback((changes) => void store.updateValue((value) => ({ ...value, ...changes })), [store]);
}

export function useIsRecordLoading<T>(definition: RecordDefinition<T>): boolean {
  return useStoreValue(useRecordStore(definition).status) === "loading";
}

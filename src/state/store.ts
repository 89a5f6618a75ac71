import { useSyncExternalStore } from "react";

/** An observable value. Only the components that subscribe re-render when it changes, unlike with a context value. */
export interface ReadableStore<T> {
  getValue(): T;
  /** Returns an unsubscriber. */
  subscribe(listener: () => void): () => void;
}

export interface Store<T> extends ReadableStore<T> {
  setValue(value: T): void;
}

export function createStore<T>(initialValue: T): Store<T> {
  let value = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => value,
    setValue(nextValue) {
      if (Object.is(nextValue, value)) return;
      value = nextValue;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Recomputes a JSON-serialisable value when a source changes, and keeps the previous reference if it is equal. */
export function createDerivedStore<T>(
  sources: readonly ReadableStore<unknown>[],
  computeValue: () => T,
): ReadableStore<T> {
  const store = createStore(computeValue());
  for (const source of sources) {
    source.subscribe(() => {
      const value = computeValue();
      if (JSON.stringify(value) !== JSON.stringify(store.getValue())) store.setValue(value);
    });
  }
  return store;
}

export function useStoreValue<T>(store: ReadableStore<T>): T {
  return useSyncExternalStore(store.subscribe, store.getValue);
}

/** `selectValue` must return a primitive or an existing reference; the component re-renders only when that changes. */
export function useStoreSelector<T, Selected>(store: ReadableStore<T>, selectValue: (value: T) => Selected): Selected {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getValue()));
}

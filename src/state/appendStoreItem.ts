import type { Store } from "./store";

/** Appends `item` to the list in `store`. Returns the function that removes it, for use as an effect's cleanup. */
export function appendStoreItem<Item>(store: Store<readonly Item[]>, item: Item): () => void {
  store.setValue([...store.getValue(), item]);
  return () => store.setValue(store.getValue().filter((otherItem) => otherItem !== item));
}

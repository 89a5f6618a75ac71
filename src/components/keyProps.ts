/** The action of each key, by its `KeyboardEvent.key` value. */
export type KeyActions = Partial<Record<string, () => void>>;

/** Phones send hardware keys to the focused control themselves, so no props are needed. */
export function getKeyProps(_actions: KeyActions): object {
  return {};
}

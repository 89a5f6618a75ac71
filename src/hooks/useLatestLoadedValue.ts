import { useState } from "react";

import type { AsyncValue } from "./useAsyncValue";

/** Returns the value that loaded most recently, so that content stays on screen while its replacement loads. */
export function useLatestLoadedValue<T extends object>({ value }: AsyncValue<T>): T | undefined {
  const [latestValue, setLatestValue] = useState(value);
  if (value !== undefined && value !== latestValue) setLatestValue(value);
  return value ?? latestValue;
}

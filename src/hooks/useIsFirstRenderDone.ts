import { useDeferredValue } from "react";

/** Returns false on mount, and true in an interruptible background render that follows it. */
export function useIsFirstRenderDone(): boolean {
  return useDeferredValue(true, false);
}

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { appendStoreItem } from "@/state/appendStoreItem";
import { createStore } from "@/state/store";

/** The close handlers of the focused screen's open sheets and panels, topmost last. */
export const closeHandlersStore = createStore<readonly (() => void)[]>([]);

/** While the caller's screen is focused, a browser's Back calls `onClose`. `BrowserHistorySync` adds the entry. */
export function useHistoryEntry(onClose: () => void): void {
  const isFocused = useIsFocused();
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    if (isFocused) return appendStoreItem(closeHandlersStore, () => handleClose());
  }, [isFocused]);
}

import { useIsFocused } from "@react-navigation/native";

import { useDismissKey } from "./useDismissKey";
import { useHistoryEntry } from "./useHistoryEntry";

/** While the caller's screen is focused, Android's Back, a browser's Back and Escape call `onClose`. */
export function useCloseOnBack(onClose: () => void): void {
  useDismissKey(onClose, useIsFocused());
  useHistoryEntry(onClose);
}

import { useEffect, type RefObject } from "react";
import { AccessibilityInfo, type View } from "react-native";

/** Moves the screen reader's focus to the dialog when it mounts. */
export function useDialogFocus(dialogRef: RefObject<View | null>, _isModal: boolean): void {
  useEffect(() => {
    if (dialogRef.current) AccessibilityInfo.sendAccessibilityEvent(dialogRef.current, "focus");
  }, [dialogRef]);
}

import { useEffect } from "react";
import { Platform } from "react-native";

/** While `hasUnsavedChanges`, a browser asks before it reloads, closes or leaves the page. */
export function useUnloadWarning(hasUnsavedChanges: boolean): void {
  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges) return;
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [hasUnsavedChanges]);
}

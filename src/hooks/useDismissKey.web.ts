import { useEffect, useEffectEvent } from "react";

const listenerStack: ((event: KeyboardEvent) => void)[] = [];

/** While enabled, Escape calls `onDismiss`. The most recently enabled caller wins. */
export function useDismissKey(onDismiss: () => void, isEnabled = true): void {
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isEnabled) return;
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === "Escape" && listenerStack.at(-1) === handleKeyDown) handleDismiss();
    }
    listenerStack.push(handleKeyDown);
    // Captured, because react-native-web stops the propagation of key events from text inputs.
    document.addEventListener("keydown", handleKeyDown, true);
    return () => {
      listenerStack.splice(listenerStack.indexOf(handleKeyDown), 1);
      document.removeEventListener("keydown", handleKeyDown, true);
    };
  }, [isEnabled]);
}

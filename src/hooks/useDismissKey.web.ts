import { useEffect, useEffectEvent } from "react";

const listenerStack: ((event: KeyboardEvent) => void)[] = [];

/** While mounted, Escape calls `onDismiss`. The most recently mounted caller wins. */
export function useDismissKey(onDismiss: () => void): void {
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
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
  }, []);
}

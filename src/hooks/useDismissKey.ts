import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While enabled, Android's Back calls `onDismiss` instead of navigating. The most recently enabled caller wins. */
export function useDismissKey(onDismiss: () => void, isEnabled = true): void {
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

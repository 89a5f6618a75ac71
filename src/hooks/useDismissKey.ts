import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While mounted, Android's Back calls `onDismiss` instead of navigating. The most recently mounted caller wins. */
export function useDismissKey(onDismiss: () => void): void {
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleDismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

import { useStoreSelector } from "@/state/store";

import { keyboardTargetStore } from "./keyboardStores";

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", listener),
    Keyboard.addListener("keyboardDidHide", listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether the system keyboard or the night keyboard is showing. */
export function useIsKeyboardVisible(): boolean {
  const isSystemKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const isNightKeyboardVisible = useStoreSelector(keyboardTargetStore, (target) => target !== null);
  return isSystemKeyboardVisible || isNightKeyboardVisible;
}

import { useIsFocused } from "@react-navigation/native";

import { useIsAppActive } from "./useIsAppActive";

/** Tab screens stay mounted, so timers, sensors and playback must stop when this is false. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsAppActive() && isFocused;
}

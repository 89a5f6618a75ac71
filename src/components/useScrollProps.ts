import type { ScrollViewProps } from "react-native";

import { useTheme } from "@/theme/theme";

/** Props for every scroll view. Scroll indicators and the overscroll glow cannot be made red, so night mode hides them. */
export function useScrollProps(): ScrollViewProps {
  const { isNight } = useTheme();
  return {
    keyboardShouldPersistTaps: "handled",
    indicatorStyle: "white",
    showsVerticalScrollIndicator: !isNight,
    showsHorizontalScrollIndicator: false,
    overScrollMode: isNight ? "never" : "auto",
  };
}

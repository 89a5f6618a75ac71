import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ACTION_BAR_HEIGHT, MAX_PAGE_WIDTH, SPACING } from "@/theme/metrics";

/** The content container of a scrolling page: a centred column that ends clear of the action bar. */
export function usePageContentStyle(): ViewStyle {
  return {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_PAGE_WIDTH,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: useSafeAreaInsets().bottom + ACTION_BAR_HEIGHT + SPACING.xl,
  };
}

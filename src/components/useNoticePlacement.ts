import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePanelLayout } from "@/hooks/usePanelLayout";
import { useStoreValue } from "@/state/store";
import { ACTION_BAR_HEIGHT, SPACING } from "@/theme/metrics";

import { useHasModalSheet } from "./modal/modalStack";
import { noticeOffsetStore } from "./noticeOffset";

/** Clears the close button of a sheet of full height. */
const SHEET_HEADER_OFFSET = 66;

/** Notices go under the sky's top bar, above the buttons of a modal sheet, and otherwise over the action bar. */
export function useNoticePlacement(): ViewStyle {
  const insets = useSafeAreaInsets();
  const { isAtSide, width } = usePanelLayout();
  const skyOffset = useStoreValue(noticeOffsetStore);
  const hasModalSheet = useHasModalSheet();

  if (skyOffset !== null) {
    const top = skyOffset + SPACING.sm;
    return isAtSide ? { top, left: insets.left, width } : { top, left: 0, right: 0 };
  }
  if (hasModalSheet) return { top: insets.top + SHEET_HEADER_OFFSET, left: 0, right: 0 };
  return { bottom: insets.bottom + ACTION_BAR_HEIGHT + SPACING.sm, left: 0, right: 0 };
}

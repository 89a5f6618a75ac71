import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePanelLayout } from "@/hooks/usePanelLayout";
import { ACTION_BAR_HEIGHT, RADII, SPACING } from "@/theme/metrics";

import { useIsKeyboardVisible } from "./keyboard/useIsKeyboardVisible";

interface SheetPlacement {
  /** For the view that fills the window. */
  containerStyle: StyleProp<ViewStyle>;
  sheetStyle: StyleProp<ViewStyle>;
}

/** In a window at least this wide and this high, the bottom edge is far from what opened the sheet. */
const MIN_WINDOW_SIZE_FOR_CENTERING = 600;

/** A modal sheet stands on the bottom edge, or is centred on a tablet or desktop. Any other rests on the action bar. */
export function useSheetPlacement(isModal: boolean): SheetPlacement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const panel = usePanelLayout();
  // A keyboard covers the bottom inset and replaces the action bar.
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;

  if (isModal && Math.min(width, height) >= MIN_WINDOW_SIZE_FOR_CENTERING) {
    const padding = { paddingTop: insets.top + SPACING.lg, paddingBottom: bottomInset + SPACING.lg };
    return { containerStyle: [styles.centering, padding], sheetStyle: styles.dialog };
  }

  const containerStyle = [styles.bottomAligning, { paddingTop: insets.top + SPACING.sm }];
  if (isModal || isKeyboardVisible) return { containerStyle, sheetStyle: { paddingBottom: bottomInset } };

  const panelStyle = panel.isAtSide
    ? [styles.sidePanel, { width: panel.width, marginRight: Math.max(insets.right, SPACING.sm) }]
    : styles.bottomPanel;
  return { containerStyle, sheetStyle: [panelStyle, { marginBottom: bottomInset + ACTION_BAR_HEIGHT }] };
}

const styles = StyleSheet.create({
  centering: { justifyContent: "center" },
  bottomAligning: { justifyContent: "flex-end" },
  dialog: { paddingBottom: SPACING.xs, borderRadius: RADII.sheet, borderBottomWidth: 1, overflow: "hidden" },
  bottomPanel: { maxHeight: "56%" },
  sidePanel: { alignSelf: "flex-end" },
});

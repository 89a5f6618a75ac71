import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getPanelLayout, type PanelLayout } from "@/theme/skyLayout";

/** The position and width of the cards and non-modal sheets over the sky. */
export function usePanelLayout(): PanelLayout {
  return getPanelLayout(useWindowDimensions(), useSafeAreaInsets().right);
}

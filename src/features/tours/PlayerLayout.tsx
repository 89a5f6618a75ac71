import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/theme/metrics";

interface PlayerLayoutProps {
  video: ReactNode;
  controls: ReactNode;
}

/** In a lower window, the controls and captions would be out of view under the video. */
const MIN_STACKED_WINDOW_HEIGHT = 520;

/** Puts `controls` under `video` or, in a low landscape window, beside it. */
export function PlayerLayout({ video, controls }: PlayerLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height && height < MIN_STACKED_WINDOW_HEIGHT;
  const columnStyle = [styles.stack, isSideBySide && styles.column];
  return (
    <View style={[styles.stack, isSideBySide && styles.row]}>
      <View style={columnStyle}>{video}</View>
      {controls && <View style={columnStyle}>{controls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.betweenCards },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});

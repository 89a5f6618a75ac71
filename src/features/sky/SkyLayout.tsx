import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MaxFontScaleContext } from "@/components/MaxFontScaleContext";
import { noticeOffsetStore } from "@/components/noticeOffset";
import type { ScreenRect } from "@/core/scene/labels/placeLabels";
import { usePanelLayout } from "@/hooks/usePanelLayout";
import { ACTION_BAR_HEIGHT, SPACING } from "@/theme/metrics";
import { getMaxSkyFontScale, getSkyOffset } from "@/theme/skyLayout";

interface SkyLayoutProps {
  /** `coveredRects` are the parts of the sky behind bars and panels. */
  renderSky(coveredRects: readonly ScreenRect[]): ReactNode;
  topContent: ReactNode;
  /** Stands at the right, above `bottomContent`. */
  tools: ReactNode;
  bottomContent: ReactNode;
  /** The height of the non-modal sheet that rests on the action bar, or 0. */
  sheetHeight: number;
}

const COLUMN_PADDING = 10;

/** Keeps the centre of the sky in view: panels stand beside it in a wide window, and it moves above them in a low one. */
export function SkyLayout({ renderSky, topContent, tools, bottomContent, sheetHeight }: SkyLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height } = useWindowDimensions();
  const { isAtSide, width } = usePanelLayout();
  const [topHeight, setTopHeight] = useState(0);
  const [panelsHeight, setPanelsHeight] = useState(0);
  const [toolsSize, setToolsSize] = useState({ width: 0, height: 0 });

  const barHeight = insets.bottom + ACTION_BAR_HEIGHT;
  const opaqueHeight = barHeight + sheetHeight;
  const stackHeight = sheetHeight > 0 ? opaqueHeight : panelsHeight;
  const bottomHeight = isAtSide ? barHeight : stackHeight;
  // The lower edge of the sky must stay behind something opaque.
  const skyOffset = Math.min(getSkyOffset(height, topHeight, bottomHeight), opaqueHeight);
  const skyStyle = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(-skyOffset) }] }));

  const coveredRects = useMemo(() => {
    const centeredLeft = (windowWidth - width) / 2;
    const bottom = height + skyOffset;
    const stackLeft = isAtSide ? windowWidth - width - insets.right : centeredLeft;
    const cardsHeight = stackHeight - toolsSize.height;
    return [
      { left: isAtSide ? insets.left : centeredLeft, top: 0, width, height: topHeight + skyOffset },
      { ...toolsSize, left: stackLeft + width - COLUMN_PADDING - toolsSize.width, top: bottom - stackHeight },
      { left: stackLeft, top: bottom - cardsHeight, width, height: cardsHeight },
      { left: 0, top: bottom - barHeight, width: windowWidth, height: barHeight },
    ];
  }, [windowWidth, height, width, isAtSide, insets, topHeight, stackHeight, toolsSize, barHeight, skyOffset]);

  useFocusEffect(
    useCallback(() => {
      noticeOffsetStore.setValue(topHeight);
      return () => noticeOffsetStore.setValue(null);
    }, [topHeight]),
  );

  return (
    <MaxFontScaleContext value={getMaxSkyFontScale(height)}>
      <View role="main" style={styles.screen}>
        <Animated.View style={[StyleSheet.absoluteFill, skyStyle]}>{renderSky(coveredRects)}</Animated.View>
        <View
          style={[
            styles.column,
            { width, top: 0, paddingTop: insets.top + SPACING.sm },
            isAtSide && { left: insets.left },
          ]}
          onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
        >
          {topContent}
        </View>
        <View
          style={[
            styles.column,
            { width, bottom: 0, paddingBottom: barHeight + SPACING.sm },
            isAtSide && { right: insets.right },
            sheetHeight > 0 && styles.hidden,
          ]}
          onLayout={(event) => setPanelsHeight(event.nativeEvent.layout.height)}
        >
          <View style={styles.tools} onLayout={(event) => setToolsSize(event.nativeEvent.layout)}>
            {tools}
          </View>
          {bottomContent}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", overflow: "hidden" },
  hidden: { display: "none" },
  column: { position: "absolute", gap: 6, paddingHorizontal: COLUMN_PADDING, pointerEvents: "box-none" },
  tools: { alignSelf: "flex-end", pointerEvents: "box-none" },
});

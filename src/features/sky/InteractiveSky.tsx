import { useIsFocused } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { Dimensions, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { Viewport } from "@/core/scene/camera";
import type { ScreenRect } from "@/core/scene/labels/placeLabels";

import { useSkyActions } from "./input/useSkyActions";
import { useSkyGesture } from "./input/useSkyGesture";
import { useWheelAndKeys } from "./input/useWheelAndKeys";
import { LiveSky } from "./LiveSky";
import { SkyDescription } from "./SkyDescription";
import { useFrameLoop } from "./useFrameLoop";

interface InteractiveSkyProps {
  /** Must be memoised. */
  coveredRects: readonly ScreenRect[];
}

/** The full-screen sky and its input. */
export function InteractiveSky({ coveredRects }: InteractiveSkyProps): ReactElement {
  const viewRef = useRef<View>(null);
  const [viewport, setViewport] = useState<Viewport>(() => Dimensions.get("window"));
  const actions = useSkyActions(viewport);
  const gesture = useSkyGesture(actions);
  useWheelAndKeys(viewRef, actions, useIsFocused());
  useFrameLoop(viewport, coveredRects);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // An inactive screen has no size in a browser.
    if (width > 0 && height > 0 && (width !== viewport.width || height !== viewport.height))
      setViewport({ width, height });
  }

  return (
    <View ref={viewRef} style={StyleSheet.absoluteFill} onLayout={handleLayout} testID="sky">
      <LiveSky />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <SkyDescription />
        </View>
      </GestureDetector>
    </View>
  );
}

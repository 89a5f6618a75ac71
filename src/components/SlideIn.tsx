import { useEffect, type ReactElement } from "react";
import type { ViewProps } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 240;

/** Slides up while fading in when it mounts. Reanimated skips the animation under Reduce Motion. */
export function SlideIn({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: SLIDE_DISTANCE * (1 - progress.get()) }],
  }));

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}

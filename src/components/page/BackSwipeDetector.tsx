import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { SPACING } from "@/theme/metrics";

interface BackSwipeDetectorProps {
  onSwipe(): void;
  children: ReactElement;
}

const ACTIVATION_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 60;

/** An iPhone has no Back key, and a tab navigator lacks the swipe from the left edge that its users expect. */
export function BackSwipeDetector({ onSwipe, children }: BackSwipeDetectorProps): ReactElement {
  if (Platform.OS !== "ios") return children;
  const gesture = Gesture.Pan()
    .withTestId("back-swipe")
    .runOnJS(true)
    .hitSlop({ left: 0, width: SPACING.gutter })
    .activeOffsetX(ACTIVATION_DISTANCE)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= MIN_SWIPE_DISTANCE) onSwipe();
    });
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

import { useRef } from "react";
import { Platform, TextInput, type ScrollViewProps } from "react-native";

/** Leaves room for an error message under the field. */
const FIELD_MARGIN = 36;

/** Returns scroll view props that bring the focused field back into view when a keyboard shrinks the scroll view. */
export function useRevealFocusedField(
  scrollToOffset: (offsetY: number) => void,
): Pick<ScrollViewProps, "onLayout" | "onScroll"> {
  const offsetYRef = useRef(0);
  // Browsers do this themselves.
  if (Platform.OS === "web") return {};
  return {
    onScroll({ nativeEvent }) {
      offsetYRef.current = nativeEvent.contentOffset.y;
    },
    onLayout({ currentTarget, nativeEvent }) {
      const viewportHeight = nativeEvent.layout.height;
      // The measurement ignores the scroll offset, and does not call back for a field outside this scroll view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(currentTarget, (_x, fieldY, _width, fieldHeight) => {
        const minOffsetY = Math.min(fieldY, fieldY + fieldHeight + FIELD_MARGIN - viewportHeight);
        if (minOffsetY > offsetYRef.current) scrollToOffset(minOffsetY);
      });
    },
  };
}

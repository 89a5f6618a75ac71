import { useWindowDimensions } from "react-native";

/** At the default text size. In a narrower window, a long word beside a picture would break. */
const MIN_WINDOW_WIDTH_FOR_PICTURE = 210;

/** Whether large text needs the room of a row's decorative picture or icon. */
export function useIsRowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WINDOW_WIDTH_FOR_PICTURE;
}

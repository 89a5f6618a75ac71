import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface VideoFrameProps {
  children: ReactNode;
}

const ASPECT_RATIO = 16 / 9;
/** Leaves room for the controls in a low window. */
const MAX_HEIGHT_FRACTION = 0.48;

export function VideoFrame({ children }: VideoFrameProps): ReactElement {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().height * MAX_HEIGHT_FRACTION * ASPECT_RATIO;
  return <View style={[styles.frame, { maxWidth }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignSelf: "center",
    width: "100%",
    aspectRatio: ASPECT_RATIO,
    overflow: "hidden",
    borderRadius: RADII.glass,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.mediaBackground,
  },
}));

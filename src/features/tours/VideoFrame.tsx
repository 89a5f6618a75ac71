import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface VideoFrameProps {
  children: ReactNode;
}

export function VideoFrame({ children }: VideoFrameProps): ReactElement {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: "hidden",
    borderRadius: RADII.glass,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.mediaBackground,
  },
}));

import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { SplitLayout } from "@/components/SplitLayout";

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
  return <SplitLayout first={video} second={controls} isSideBySide={isSideBySide} />;
}

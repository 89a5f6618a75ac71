import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { MAX_PAGE_WIDTH, SPACING } from "@/theme/metrics";

import { SplitLayout } from "./SplitLayout";

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Gives each column the width of the narrowest phone's page, at the default text size. */
const MIN_TWO_COLUMN_WINDOW_WIDTH = 640;

/** Two parts of a page: side by side in a wide window, and stacked otherwise. */
export function Columns({ first, second }: ColumnsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isWide = Math.min(width, MAX_PAGE_WIDTH) / fontScale >= MIN_TWO_COLUMN_WINDOW_WIDTH;
  return <SplitLayout first={first} second={second} isSideBySide={isWide} columnGap={SPACING.gutter} />;
}

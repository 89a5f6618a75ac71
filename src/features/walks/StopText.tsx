import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/AppText";
import { useScrollProps } from "@/components/useScrollProps";

interface StopTextProps {
  text: string;
}

/** Of the window's long side. */
const MAX_HEIGHT_FRACTION = 0.2;
const MAX_FONT_SCALE = 2;
const LINE_HEIGHT = 19;

/** Large text scrolls rather than cover the sky. It is cut halfway through a line, which shows that there is more. */
export function StopText({ text }: StopTextProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const scaledLineHeight = LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const wholeLineCount = Math.round((MAX_HEIGHT_FRACTION * Math.max(width, height)) / scaledLineHeight);
  return (
    <ScrollView {...useScrollProps()} style={{ maxHeight: (wholeLineCount + 0.5) * scaledLineHeight }}>
      <AppText color="textPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {text}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: LINE_HEIGHT, paddingHorizontal: 10 },
});

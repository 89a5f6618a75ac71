import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { useLayoutWidth } from "@/hooks/useLayoutWidth";
import { SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";

import type { ChartSpan } from "./chartScale";

interface BodyLaneProps {
  name: string;
  times: string;
  color: string;
  spans: ChartSpan[];
  chartWidth: number;
}

const BAR_HEIGHT = 21;

/** Puts the label inside the widest bar or, if that is too short, beside it on the side with more room. */
function getLabelPlacement(
  spans: ChartSpan[],
  labelWidth: number,
  chartWidth: number,
): { isFromRight: boolean; offset: number } {
  if (spans.length === 0) return { isFromRight: false, offset: SPACING.md };
  const { left, width } = spans.reduce((widest, span) => (span.width > widest.width ? span : widest));
  const fitsBeside = labelWidth <= Math.max(left, chartWidth - left - width);
  if (labelWidth <= width || !fitsBeside) return { isFromRight: false, offset: left };
  const isFromRight = left > chartWidth - left - width;
  return { isFromRight, offset: isFromRight ? chartWidth - left : left + width };
}

export function BodyLane({ name, times, color, spans, chartWidth }: BodyLaneProps): ReactElement {
  const { colors, isNight } = useTheme();
  const [labelWidth, handleLabelLayout] = useLayoutWidth();
  const { isFromRight, offset } = getLabelPlacement(spans, labelWidth, chartWidth);
  return (
    <View>
      {spans.map((span, index) => (
        <View key={index} style={[styles.bar, span, { borderBottomColor: color }]}>
          <LinearGradient
            colors={[colors.daylight, color]}
            style={[StyleSheet.absoluteFill, { opacity: isNight ? 0.12 : 0.28 }]}
          />
        </View>
      ))}
      <View style={[styles.labelRow, isFromRight && styles.reversed]}>
        <View style={[styles.spacer, { width: offset }]} />
        <AppText variant="caption" color="textBody" onLayout={handleLabelLayout} style={styles.label}>
          <AppText variant="caption" style={[styles.name, spans.length > 0 && { color }]}>
            {name}
          </AppText>
          {`\u2002${times}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 0,
    bottom: 0,
    overflow: "hidden",
    borderTopLeftRadius: 7,
    borderTopRightRadius: 7,
    borderBottomWidth: 1.5,
  },
  labelRow: { minHeight: BAR_HEIGHT, flexDirection: "row", alignItems: "center" },
  reversed: { flexDirection: "row-reverse" },
  // It shrinks, so that a label that is too long for its position stays inside the chart.
  spacer: { flexShrink: 1 },
  label: { flexShrink: 0, maxWidth: "100%", paddingHorizontal: 9 },
  name: { fontWeight: "700" },
});

import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import type { ChartSpan } from "./chartScale";

interface BodyLaneProps {
  name: string;
  times: string;
  color: string;
  spans: ChartSpan[];
  chartWidth: number;
}

/** A bar at least this wide holds its label. */
const MIN_LABELLED_BAR_WIDTH = 136;

const BAR_HEIGHT = 21;

/** Puts the label inside the widest bar or, if that is too short, beside it on the side with more room. */
function getLabelPlacement(spans: ChartSpan[], chartWidth: number): { isFromRight: boolean; offset: number } {
  if (spans.length === 0) return { isFromRight: false, offset: SPACING.md };
  const { left, width } = spans.reduce((widest, span) => (span.width > widest.width ? span : widest));
  if (width >= MIN_LABELLED_BAR_WIDTH) return { isFromRight: false, offset: left };
  const isFromRight = left > chartWidth - left - width;
  return { isFromRight, offset: isFromRight ? chartWidth - left : left + width };
}

export function BodyLane({ name, times, color, spans, chartWidth }: BodyLaneProps): ReactElement {
  const styles = useStyles();
  const { isFromRight, offset } = getLabelPlacement(spans, chartWidth);
  return (
    <View>
      {spans.map((span, index) => (
        <View key={index} style={[styles.bar, span, { borderColor: color }]} />
      ))}
      <View style={[styles.labelRow, isFromRight && styles.reversed]}>
        <View style={[styles.spacer, { width: offset }]} />
        <AppText variant="caption" color="textBody" style={styles.label}>
          <AppText variant="caption" style={[styles.name, spans.length > 0 && { color }]}>
            {name}
          </AppText>
          {`\u2002${times}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: BAR_HEIGHT / 2,
    borderWidth: 1,
    backgroundColor: colors.nauticalTwilight,
    opacity: 0.65,
  },
  labelRow: { minHeight: BAR_HEIGHT, flexDirection: "row", alignItems: "center" },
  reversed: { flexDirection: "row-reverse" },
  // It shrinks, so that a label that is too long for its position stays inside the chart.
  spacer: { flexShrink: 1 },
  label: { flexShrink: 0, maxWidth: "100%", paddingHorizontal: 9 },
  name: { fontWeight: "700" },
}));

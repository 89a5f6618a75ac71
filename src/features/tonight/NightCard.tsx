import { useMemo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Night } from "@/core/planning/night/night";
import { computeNightTimeline } from "@/core/planning/night/nightTimeline";
import { describeNightVerdict } from "@/core/planning/night/nightWording";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { NightChart } from "./chart/NightChart";
import { NightStepper } from "./NightStepper";
import { NightSummary } from "./NightSummary";
import { TwilightTimes } from "./TwilightTimes";

interface NightCardProps {
  night: Night;
  onSelectNight(epochDay: number): void;
}

export function NightCard({ night, onSelectNight }: NightCardProps): ReactElement {
  const styles = useStyles();
  const timeFormat = useTimeFormat();
  const timeline = useMemo(() => computeNightTimeline(night), [night]);
  return (
    <View style={styles.card}>
      <NightStepper epochDay={night.epochDay} onSelect={onSelectNight} />
      <AppText
        variant="prose"
        color="textPrimary"
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
        style={styles.verdict}
        testID="verdict"
      >
        {describeNightVerdict(night, timeFormat)}
      </AppText>
      <NightSummary night={night} />
      <NightChart night={night} timeline={timeline} />
      <TwilightTimes night={night} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.darkness,
  },
  verdict: { minHeight: 54, paddingHorizontal: SPACING.md, fontSize: 19, textAlign: "center" },
}));

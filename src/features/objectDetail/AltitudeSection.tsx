import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { getAltitudeSample, type Track } from "@/core/astro/track";
import { buildAltitudeChart } from "@/core/facts/altitudeChart";
import { formatTimeOfDay } from "@/core/time/formatTime";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/core/time/units";
import { useLayoutWidth } from "@/hooks/useLayoutWidth";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useSkyTime, useTimeFormat } from "@/state/clock/useSkyTime";
import { useStoreSelector } from "@/state/store";

import { AltitudePlot, PLOT_HEIGHT } from "./AltitudePlot";
import { TwilightLegend } from "./TwilightLegend";

interface AltitudeSectionProps {
  track: Track;
}

export function AltitudeSection({ track }: AltitudeSectionProps): ReactElement {
  const timeFormat = useTimeFormat();
  const utcMs = useSkyTime(MS_PER_MINUTE);
  const isLive = useStoreSelector(useSkyClock(), ({ timeMode }) => timeMode === "live");
  const hourUtcMs = Math.floor(utcMs / MS_PER_HOUR) * MS_PER_HOUR;
  const chart = useMemo(() => buildAltitudeChart(track, hourUtcMs, timeFormat), [track, hourUtcMs, timeFormat]);
  const [width, handleLayout] = useLayoutWidth();

  return (
    <Group title={`Through the ${chart.period}`}>
      <View style={styles.content}>
        <AppText color="textPrimary">{chart.summary}</AppText>
        <View
          accessible
          role="img"
          aria-label={`Plot of altitude through the ${chart.period}`}
          onLayout={handleLayout}
          style={styles.plot}
        >
          {width > 0 && (
            <AltitudePlot
              chart={chart}
              now={getAltitudeSample(track, utcMs)}
              nowLabel={isLive ? "Now" : formatTimeOfDay(utcMs, timeFormat)}
              timeFormat={timeFormat}
              width={width}
            />
          )}
        </View>
        <TwilightLegend />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingVertical: 10 },
  plot: { height: PLOT_HEIGHT },
});

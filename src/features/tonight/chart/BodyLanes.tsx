import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getSolarSystemObject } from "@/core/catalog/solarSystem";
import { formatPercent } from "@/core/format/formatNumber";
import type { Night } from "@/core/planning/night/night";
import type { NightTimeline } from "@/core/planning/night/nightTimeline";
import { describeUpIntervals } from "@/core/planning/night/nightWording";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { getBodyColor } from "@/theme/bodyColor";
import { DAYLIGHT_PHASE_COLORS } from "@/theme/daylightPhaseColors";
import { useTheme } from "@/theme/theme";

import { BodyLane } from "./BodyLane";
import type { ChartScale } from "./chartScale";

interface BodyLanesProps {
  night: Night;
  timeline: NightTimeline;
  scale: ChartScale;
}

/** A bar for the Moon and for each planet, spanning the time that it is up, over the twilight bands. */
export const BodyLanes = memo(function BodyLanes({ night, timeline, scale }: BodyLanesProps): ReactElement {
  const theme = useTheme();
  const timeFormat = useTimeFormat();
  const moonPercent = formatPercent(night.moonPhase.illuminatedFraction);
  return (
    <View style={styles.lanes}>
      {night.bands.map((band) => (
        <View
          key={band.startUtcMs}
          style={[
            styles.band,
            scale.getSpan(band),
            { backgroundColor: theme.colors[DAYLIGHT_PHASE_COLORS[band.phase]] },
          ]}
        />
      ))}
      {timeline.bodies.map(({ bodyId, upIntervals }) => (
        <BodyLane
          key={bodyId}
          name={bodyId === "moon" ? `Moon ${moonPercent}` : getSolarSystemObject(bodyId).name}
          times={describeUpIntervals(upIntervals, timeline.nighttime, timeFormat)}
          color={getBodyColor(bodyId, theme)}
          spans={upIntervals.map(scale.getSpan)}
          chartWidth={scale.width}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  lanes: { gap: 4, paddingVertical: 10 },
  band: { position: "absolute", top: 0, bottom: 0, opacity: 0.4 },
});

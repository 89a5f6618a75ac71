import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { getDurationMs, isInInterval } from "@/core/astro/timeInterval";
import type { AltitudeSample } from "@/core/astro/track";
import type { AltitudeChart } from "@/core/facts/altitudeChart";
import { formatTimeOfDay, type TimeFormat } from "@/core/time/formatTime";
import { getLabelStepHours, listHourTicks } from "@/core/time/hourTicks";
import { DAYLIGHT_PHASE_COLORS } from "@/theme/daylightPhaseColors";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/theme";

interface AltitudePlotProps {
  chart: AltitudeChart;
  /** The sample at the sky's time. */
  now: AltitudeSample;
  nowLabel: string;
  timeFormat: TimeFormat;
  width: number;
}

interface AxisLabelProps {
  text: string;
  /** The centre of the label, from the top left of the plot area. */
  x: number;
  y: number;
  color?: ColorName;
}

const AREA_HEIGHT = 132;
const MARGIN = { left: 26, top: 18, bottom: 20 };
export const PLOT_HEIGHT = MARGIN.top + AREA_HEIGHT + MARGIN.bottom;

const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 15;
const GRID_ALTITUDES_DEG = [0, 30, 60, 90];

function getY(altDeg: number): number {
  return AREA_HEIGHT * (1 - altDeg / 90);
}

function AxisLabel({ text, x, y, color }: AxisLabelProps): ReactElement {
  const position = { left: x - LABEL_WIDTH / 2, top: y - LABEL_HEIGHT / 2 };
  return (
    <AppText variant="tag" color={color} allowFontScaling={false} style={[styles.label, position]}>
      {text}
    </AppText>
  );
}

/** Altitude against time, over bands of daylight, twilight and darkness. The bottom edge is the horizon. */
export function AltitudePlot({ chart, now, nowLabel, timeFormat, width }: AltitudePlotProps): ReactElement {
  const { colors } = useTheme();
  const { interval, bands, samples } = chart;
  const areaWidth = width - MARGIN.left;
  const getX = (utcMs: number): number => (areaWidth * (utcMs - interval.startUtcMs)) / getDurationMs(interval);
  const curve = samples.map(({ utcMs, altDeg }) => `${getX(utcMs).toFixed(1)} ${getY(altDeg).toFixed(1)}`).join("L");
  const tickStepHours = getLabelStepHours(interval, areaWidth, LABEL_WIDTH);
  const ticks = listHourTicks(interval, timeFormat.timeZone).filter(
    ({ utcMs, hour }) => hour % tickStepHours === 0 && getX(utcMs) < areaWidth - LABEL_WIDTH / 4,
  );
  const isNowShown = isInInterval(now.utcMs, interval);

  return (
    <View style={styles.area}>
      <View style={styles.clip}>
        <Svg width={areaWidth} height={AREA_HEIGHT}>
          {/* Each band runs on under the next, which leaves no anti-aliased seam between them. */}
          {bands.map(({ phase, startUtcMs }) => (
            <Rect
              key={startUtcMs}
              x={getX(startUtcMs)}
              width={areaWidth}
              height={AREA_HEIGHT}
              fill={colors[DAYLIGHT_PHASE_COLORS[phase]]}
            />
          ))}
          <Path
            d={GRID_ALTITUDES_DEG.map((altDeg) => `M0 ${getY(altDeg)}H${areaWidth}`).join("")}
            stroke={colors.track}
          />
          <Path d={`M${curve}V${getY(-90)}H0Z`} fill={colors.selectedFill} />
          <Path d={`M${curve}`} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
          {isNowShown && (
            <>
              <Path d={`M${getX(now.utcMs)} 0V${AREA_HEIGHT}`} stroke={colors.accentLight} strokeDasharray={[2, 3]} />
              <Circle cx={getX(now.utcMs)} cy={getY(now.altDeg)} r={4.5} fill={colors.accentLight} />
            </>
          )}
        </Svg>
      </View>
      {GRID_ALTITUDES_DEG.map((altDeg) => (
        <AxisLabel key={altDeg} text={`${altDeg}°`} x={-MARGIN.left / 2 - 2} y={getY(altDeg)} />
      ))}
      {ticks.map(({ utcMs }) => (
        <AxisLabel
          key={utcMs}
          text={formatTimeOfDay(utcMs, timeFormat)}
          x={getX(utcMs)}
          y={AREA_HEIGHT + MARGIN.bottom - LABEL_HEIGHT / 2}
        />
      ))}
      {isNowShown && <AxisLabel text={nowLabel} color="accentLight" x={getX(now.utcMs)} y={-MARGIN.top / 2} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { marginLeft: MARGIN.left, marginTop: MARGIN.top },
  clip: { overflow: "hidden", borderRadius: 6 },
  label: { position: "absolute", width: LABEL_WIDTH, textAlign: "center" },
});

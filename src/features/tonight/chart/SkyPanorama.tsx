import { memo, useId, type ReactElement } from "react";
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import { MoonDisc } from "@/components/MoonDisc";
import { getPhaseBoundaries, type Night } from "@/core/planning/night/night";
import type { NightTimeline } from "@/core/planning/night/nightTimeline";
import { DAYLIGHT_PHASE_COLORS } from "@/theme/daylightPhaseColors";
import { useTheme } from "@/theme/theme";

import { getAltitudeY, PANORAMA_HEIGHT, type ChartScale } from "./chartScale";
import { PanoramaStars } from "./PanoramaStars";

interface SkyPanoramaProps {
  night: Night;
  timeline: NightTimeline;
  scale: ChartScale;
}

const MOON_DISC_RADIUS = 13;
const MOON_HALO_RADIUS = 28;

/** The colours of two twilight bands blend over at most this distance on each side of their boundary. */
const BLEND_WIDTH = 14;

/** The sky from dusk to dawn: the twilights, the Sun's glow, the stars and the Moon at the top of its arc. */
export const SkyPanorama = memo(function SkyPanorama({ night, timeline, scale }: SkyPanoramaProps): ReactElement {
  const { colors, isNight } = useTheme();
  const id = useId();
  const { width } = scale;
  const { illuminatedFraction } = night.moonPhase;
  const glowOpacity = isNight ? 0.45 : 1;
  const { duskUtcMs, dawnUtcMs } = getPhaseBoundaries(night, "day");
  const sunTimesUtcMs = [duskUtcMs, dawnUtcMs].filter((utcMs) => utcMs !== null);

  const twilightStops = night.bands.flatMap((band) => {
    const span = scale.getSpan(band);
    const inset = Math.min(BLEND_WIDTH, span.width / 2);
    const xs = span.width > 0 ? [span.left + inset, span.left + span.width - inset] : [];
    return xs.map((x) => ({ offset: x / width, color: colors[DAYLIGHT_PHASE_COLORS[band.phase]] }));
  });

  const arcPoints = timeline.moonAltitudes.map(({ utcMs, altDeg }) => ({
    x: scale.getX(utcMs),
    y: getAltitudeY(altDeg),
  }));
  const arcPath = `M${arcPoints.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
  const moonPoint = arcPoints
    .filter(({ x, y }) => y < PANORAMA_HEIGHT && x > MOON_HALO_RADIUS && x < width - MOON_HALO_RADIUS)
    // A young Moon drawn over the setting Sun would look like an eclipse.
    .filter(({ x, y }) =>
      sunTimesUtcMs.every((utcMs) => Math.hypot(x - scale.getX(utcMs), y - PANORAMA_HEIGHT) > MOON_HALO_RADIUS),
    )
    .sort((a, b) => a.y - b.y)
    .at(0);

  return (
    <Svg width={width} height={PANORAMA_HEIGHT}>
      <Defs>
        <LinearGradient id={`${id}twilight`}>
          {twilightStops.map(({ offset, color }, index) => (
            <Stop key={index} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
        <LinearGradient id={`${id}zenith`} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.darkness} />
          <Stop offset={0.35} stopColor={colors.darkness} stopOpacity={0.7} />
          <Stop offset={1} stopColor={colors.darkness} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id={`${id}moonlight`} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={0} y2={PANORAMA_HEIGHT}>
          <Stop offset={0} stopColor={colors.daylight} stopOpacity={0.25 + 0.65 * illuminatedFraction} />
          <Stop offset={1} stopColor={colors.daylight} stopOpacity={0.05 + 0.2 * illuminatedFraction} />
        </LinearGradient>
        <RadialGradient id={`${id}sunGlow`}>
          <Stop offset={0} stopColor={colors.warning} stopOpacity={0.95} />
          <Stop offset={0.3} stopColor={colors.warning} stopOpacity={0.45} />
          <Stop offset={0.6} stopColor={colors.danger} stopOpacity={0.13} />
          <Stop offset={1} stopColor={colors.danger} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}moonHalo`}>
          <Stop offset={0.3} stopColor={colors.accentLight} stopOpacity={0.45 * illuminatedFraction} />
          <Stop offset={0.6} stopColor={colors.accentLight} stopOpacity={0.12 * illuminatedFraction} />
          <Stop offset={1} stopColor={colors.accentLight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={PANORAMA_HEIGHT} fill={`url(#${id}twilight)`} />
      <Rect width={width} height={PANORAMA_HEIGHT} fill={`url(#${id}zenith)`} />
      <PanoramaStars night={night} scale={scale} />
      <Path d={`${arcPath}V${2 * PANORAMA_HEIGHT}H0Z`} fill={`url(#${id}moonlight)`} />
      {sunTimesUtcMs.map((utcMs) => (
        <G key={utcMs} opacity={glowOpacity}>
          <Ellipse cx={scale.getX(utcMs)} cy={PANORAMA_HEIGHT} rx={64} ry={56} fill={`url(#${id}sunGlow)`} />
          <Circle cx={scale.getX(utcMs)} cy={PANORAMA_HEIGHT + 1} r={8} fill={colors.accentLight} />
        </G>
      ))}
      <Path
        d={arcPath}
        fill="none"
        stroke={colors.accentLight}
        strokeOpacity={0.55}
        strokeDasharray="1 4"
        strokeLinecap="round"
      />
      {moonPoint && (
        <>
          <Circle
            cx={moonPoint.x}
            cy={moonPoint.y}
            r={MOON_HALO_RADIUS}
            fill={`url(#${id}moonHalo)`}
            opacity={glowOpacity}
          />
          <MoonDisc phase={night.moonPhase} {...moonPoint} radius={MOON_DISC_RADIUS} />
        </>
      )}
    </Svg>
  );
});

import { useId, type ReactElement } from "react";
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import { MoonDisc } from "@/components/MoonDisc";
import { getMoonPhase } from "@/core/astro/moonPhase";
import type { Site } from "@/core/astro/types";
import type { EventObject, LunarEclipseEvent, SkyEvent, SolarEclipseEvent } from "@/core/planning/events/types";
import { ObjectThumbnail } from "@/features/objects/ObjectThumbnail";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { getBodyColor } from "@/theme/bodyColor";
import { useTheme, type Theme } from "@/theme/theme";

interface EventEmblemProps {
  event: SkyEvent;
}

/** The theme, and references to the emblem's shared definitions. */
interface EmblemStyle extends Theme {
  glowFill: string;
  discClipPath: string;
}

export const EMBLEM_SIZE = 56;
const DISC_RADIUS = 16;

const METEOR_PATH = "M4 -6L-18 16M2 -12L-19 -5M10 -3L3 19M16 -5L19 8M5 -17L-6 -19";
const SUN_RAY_PATH = "M0 -7V-13M-11 -2.5L-15.5 -7M11 -2.5L15.5 -7M-21 8H21M-13 13H13M-6 18H6";

function renderPlanetOrStar(
  { target }: EventObject,
  x: number,
  y: number,
  radius: number,
  style: EmblemStyle,
): ReactElement {
  const bodyId = target.kind === "body" ? target.bodyId : undefined;
  const color = bodyId ? getBodyColor(bodyId, style) : style.sky.starWhite;
  return (
    <G transform={`translate(${x} ${y}) rotate(-20)`}>
      <Circle r={2.4 * radius} fill={style.glowFill} opacity={0.4} />
      <Circle r={bodyId ? radius : radius / 2} fill={color} />
      {bodyId === "saturn" && (
        <Ellipse rx={2 * radius} ry={radius / 2} fill="none" stroke={color} strokeWidth={radius / 4} />
      )}
    </G>
  );
}

/** Shows the most that is covered from the site or, if nothing is, a typical eclipse of its kind. */
function renderSolarEclipse({ local, globalType }: SolarEclipseEvent, style: EmblemStyle): ReactElement {
  const type = local?.visibleCover.type ?? globalType;
  const offset = type === "partial" ? 2 * DISC_RADIUS * (1 - (local?.visibleCover.magnitude ?? 0.5)) : 0;
  const moonRadius = type === "annular" ? 0.87 * DISC_RADIUS : DISC_RADIUS;
  return (
    <G transform="rotate(-35)">
      <Circle r={EMBLEM_SIZE / 2} fill={style.glowFill} opacity={type === "total" || type === "hybrid" ? 1 : 0.35} />
      <Circle r={DISC_RADIUS} fill={style.colors.warning} />
      <Circle cx={offset} r={moonRadius} fill={style.colors.darkness} />
    </G>
  );
}

function renderLunarEclipse({ type, magnitude }: LunarEclipseEvent, style: EmblemStyle): ReactElement {
  const shadowRadius = 2.7 * DISC_RADIUS;
  const shadow = { cx: shadowRadius + DISC_RADIUS * (1 - 2 * magnitude), r: shadowRadius };
  return (
    <G transform="rotate(-35)">
      <Circle r={DISC_RADIUS} fill={style.colors.accentLight} />
      <G clipPath={style.discClipPath} opacity={type === "penumbral" ? 0.25 : 1}>
        <Circle {...shadow} fill={getBodyColor("mars", style)} />
        <Circle {...shadow} fill={style.colors.darkness} opacity={0.45} />
      </G>
    </G>
  );
}

function renderEvent(
  event: Exclude<SkyEvent, { kind: "opposition" | "elongation" }>,
  site: Site,
  style: EmblemStyle,
): ReactElement {
  const lineProps = { stroke: style.colors.accent, strokeWidth: 1.5, strokeLinecap: "round" } as const;
  switch (event.kind) {
    case "moonPhase":
      return <MoonDisc phase={getMoonPhase(site, event.utcMs)} x={0} y={0} radius={DISC_RADIUS} />;
    case "solarEclipse":
      return renderSolarEclipse(event, style);
    case "lunarEclipse":
      return renderLunarEclipse(event, style);
    case "occultation":
      return (
        <>
          {renderPlanetOrStar(event.object, -13, -6, 4, style)}
          <MoonDisc phase={getMoonPhase(site, event.utcMs)} x={2} y={1} radius={15} />
        </>
      );
    case "conjunction": {
      const [first, second] = event.objects;
      return (
        <>
          {first.id === "moon" ? (
            <MoonDisc phase={getMoonPhase(site, event.utcMs)} x={-7} y={6} radius={13} />
          ) : (
            renderPlanetOrStar(first, -9, 8, 5, style)
          )}
          {renderPlanetOrStar(second, 13, -12, 3.5, style)}
        </>
      );
    }
    case "meteorShower":
      return <Path d={METEOR_PATH} {...lineProps} stroke={style.colors.accentLight} />;
    case "season":
      return (
        <>
          <Path d="M-11 8A11 11 0 0 1 11 8Z" fill={style.colors.warning} />
          <Path d={SUN_RAY_PATH} {...lineProps} />
        </>
      );
  }
}

/** A small decorative drawing of the event. */
export function EventEmblem({ event }: EventEmblemProps): ReactElement {
  const theme = useTheme();
  const { site } = useActiveLocation();
  const id = useId();
  if (event.kind === "opposition" || event.kind === "elongation") {
    return <ObjectThumbnail object={event.object} size={EMBLEM_SIZE} />;
  }
  return (
    <Svg aria-hidden width={EMBLEM_SIZE} height={EMBLEM_SIZE}>
      <Defs>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.4} stopColor={theme.colors.accentLight} />
          <Stop offset={0.7} stopColor={theme.colors.accentLight} stopOpacity={0.25} />
          <Stop offset={1} stopColor={theme.colors.accentLight} stopOpacity={0} />
        </RadialGradient>
        <ClipPath id={`${id}disc`}>
          <Circle r={DISC_RADIUS} />
        </ClipPath>
      </Defs>
      <Rect width={EMBLEM_SIZE} height={EMBLEM_SIZE} rx={EMBLEM_SIZE / 4} fill={theme.colors.darkness} />
      <G transform={`translate(${EMBLEM_SIZE / 2} ${EMBLEM_SIZE / 2})`} opacity={theme.isNight ? 0.75 : 1}>
        {renderEvent(event, site, { ...theme, glowFill: `url(#${id}glow)`, discClipPath: `url(#${id}disc)` })}
      </G>
    </Svg>
  );
}

import { C_AUDAY, KM_PER_AU } from "astronomy-engine";

import { BODY_CONSTANTS } from "@/core/astro/bodies";
import { getSubObserverPoint } from "@/core/astro/bodyOrientation";
import { getJupiterMoonVisibility, type JupiterMoonVisibility } from "@/core/astro/jupiterMoons";
import { getMoonPhase } from "@/core/astro/moonPhase";
import { JUPITER_MOON_IDS, type BodyId, type BodyState, type Sky } from "@/core/astro/types";
import { formatAngularSize } from "@/core/format/formatAngle";
import { formatNumber, formatPercent, formatSignificant } from "@/core/format/formatNumber";
import { getSeparationDeg } from "@/core/math/vector";
import { formatDuration } from "@/core/time/formatTime";
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from "@/core/time/units";

import type { Fact } from "./fact";

const JUPITER_MOON_STATES: Record<JupiterMoonVisibility, string> = {
  visible: "Beside Jupiter",
  inTransit: "In front of Jupiter",
  occulted: "Hidden behind Jupiter",
  eclipsed: "Hidden in Jupiter’s shadow",
};

function formatDistance({ bodyId, distanceAu }: BodyState): string {
  const kilometers = `${formatSignificant(distanceAu * KM_PER_AU, 4)} km`;
  return bodyId === "moon" ? kilometers : `${formatNumber(distanceAu, 3)} AU · ${kilometers}`;
}

function formatLightTime(distanceAu: number): string {
  const durationMs = (distanceAu / C_AUDAY) * MS_PER_DAY;
  return durationMs < MS_PER_MINUTE ? `${formatNumber(durationMs / MS_PER_SECOND, 1)} s` : formatDuration(durationMs);
}

/** The facts that depend on where the body stands relative to the Sun. */
function listSunlightFacts({ bodyId, direction, illuminatedFraction }: BodyState, sky: Sky): Fact[] {
  const illumination = `${formatPercent(illuminatedFraction)} lit`;
  const phase = bodyId === "moon" ? `${getMoonPhase(sky.site, sky.utcMs).name} · ${illumination}` : illumination;
  const elongationDeg = getSeparationDeg(direction, sky.getBody("sun").direction);
  return [
    { id: "phase", label: "Phase", value: phase },
    { id: "elongation", label: "Angle from the Sun", value: `${formatNumber(elongationDeg)}°` },
  ];
}

export function listBodyFacts(bodyId: BodyId, sky: Sky): Fact[] {
  const body = sky.getBody(bodyId);
  const diameterKm = 2 * BODY_CONSTANTS[bodyId].equatorialRadiusKm;
  const facts: Fact[] = [
    ...(bodyId === "sun" ? [] : listSunlightFacts(body, sky)),
    { id: "size", label: "Apparent size", value: formatAngularSize(body.diameterDeg) },
    { id: "distance", label: "Distance", value: formatDistance(body) },
    { id: "light-time", label: "Its light takes", value: formatLightTime(body.distanceAu) },
    { id: "diameter", label: "Diameter", value: `${formatNumber(diameterKm)} km` },
  ];

  if (bodyId === "saturn") {
    const { latDeg } = getSubObserverPoint(bodyId, sky);
    const value = `${formatNumber(Math.abs(latDeg), 1)}°, ${latDeg > 0 ? "north" : "south"} face`;
    facts.push({ id: "ring-tilt", label: "Tilt of the rings", value });
  }
  const jupiterMoonId = JUPITER_MOON_IDS.find((moonId) => moonId === bodyId);
  if (jupiterMoonId) {
    const value = JUPITER_MOON_STATES[getJupiterMoonVisibility(jupiterMoonId, sky)];
    facts.push({ id: "visibility", label: "Right now", value });
  }
  return facts;
}

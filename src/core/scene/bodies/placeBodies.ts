import { getJupiterMoonVisibility } from "@/core/astro/jupiterMoons";
import { JUPITER_MOON_IDS, type BodyId, type BodyState } from "@/core/astro/types";
import { clampNumber, RAD_PER_DEG } from "@/core/math/scalar";
import { getDotProduct } from "@/core/math/vector";

import { getZoomFactor } from "../camera";
import { getRefractionOffset } from "../refractionTable";
import type { SceneContext } from "../types";
import { getScreenDistance, type ScreenPoint } from "../viewProjection";

/** A body that is on or near the screen. Lengths are in layout points. */
export interface PlacedBody extends ScreenPoint {
  state: BodyState;
  /** Includes extinction. */
  magnitude: number;
  /** The sine of the apparent altitude. */
  sinAlt: number;
  trueRadius: number;
  /** The radius of the drawn disc over `trueRadius`. Only the Sun and Moon exceed 1. */
  enlargement: number;
}

const NAKED_EYE_PLANET_IDS = ["mercury", "venus", "mars", "jupiter", "saturn"] as const;

/** A planet is not computed while the limit is brighter than it can ever be. */
const FAINT_PLANETS = [
  { bodyId: "uranus", brightestMag: 5.3 },
  { bodyId: "neptune", brightestMag: 7.6 },
  { bodyId: "pluto", brightestMag: 13.5 },
] as const;

/** Callisto's greatest distance from Jupiter, in Jupiter's radii. */
const JUPITER_SYSTEM_RADIUS = 27;
/** A moon that is nearer than this to Jupiter's point of light is lost in it. */
const MIN_JUPITER_MOON_DISTANCE = 9;
/** From this radius Jupiter shows a disc, and its moons can be followed up to the limb. */
const MIN_JUPITER_DISC_RADIUS = 4;

/** Halos, rings and the corona reach this many radii, plus this many points, from a body's centre. */
const CULLING_MARGIN = { radii: 5, points: 60 };

/** Returns the radius of the solid core with which a body too small to show its disc is drawn. */
export function getPointRadius(magnitude: number, { starScale }: SceneContext): number {
  const maxRadius = clampNumber(3.6 - 0.3 * magnitude, 1.5, 5);
  return clampNumber(1 + 0.37 * (starScale.referenceMag - magnitude), 1.1, maxRadius);
}

function isSelected(bodyId: BodyId, { selectedObject }: SceneContext): boolean {
  return selectedObject?.id === bodyId;
}

/** Returns undefined for a body that is off screen, under opaque ground, or fainter than `limitingMag` and not selected. */
function placeBody(bodyId: BodyId, limitingMag: number, context: SceneContext): PlacedBody | undefined {
  const { sky, projection, dimming, groundOpacity } = context;
  const state = sky.getBody(bodyId);
  const point = projection.projectJ2000(state.direction);
  const trueRadius = (state.diameterDeg / 2) * point.pointsPerDeg;
  const centralRadius = (state.diameterDeg / 2) * projection.pointsPerDeg;
  if (!projection.isOnScreen(point, CULLING_MARGIN.radii * centralRadius + CULLING_MARGIN.points)) return undefined;

  const sinGeometricAlt = getDotProduct(sky.j2000ToHorizon[2], state.direction);
  const sinAlt = sinGeometricAlt + getRefractionOffset(sinGeometricAlt);
  if (groundOpacity === 1 && sinAlt < -(state.diameterDeg / 2) * RAD_PER_DEG) return undefined;

  const magnitude = state.magnitude + (dimming.getExtinctionMag?.(sinAlt) ?? 0);
  if (magnitude > limitingMag && !isSelected(bodyId, context)) return undefined;
  return { state, x: point.x, y: point.y, magnitude, sinAlt, trueRadius, enlargement: 1 };
}

export function placeSunAndMoon(context: SceneContext): { sun?: PlacedBody; moon?: PlacedBody } {
  return { sun: placeBody("sun", Infinity, context), moon: placeBody("moon", Infinity, context) };
}

function placeJupiterMoons(context: SceneContext): (PlacedBody | undefined)[] {
  const { sky, projection, settings, starScale } = context;
  const { direction, diameterDeg } = sky.getBody("jupiter");
  const jupiter = projection.projectJ2000(direction);
  const jupiterRadius = (diameterDeg / 2) * projection.pointsPerDeg;
  const minDistance = jupiterRadius < MIN_JUPITER_DISC_RADIUS ? MIN_JUPITER_MOON_DISTANCE : 0;
  const systemRadius = JUPITER_SYSTEM_RADIUS * jupiterRadius;
  const isSystemShown =
    (settings.showPlanets || isSelected("jupiter", context)) &&
    systemRadius > minDistance &&
    projection.isOnScreen(jupiter, systemRadius);

  return JUPITER_MOON_IDS.filter((moonId) => isSystemShown || isSelected(moonId, context)).map((moonId) => {
    const moon = placeBody(moonId, starScale.fadeOutMag, context);
    if (!moon || (getScreenDistance(moon, jupiter) < minDistance && !isSelected(moonId, context))) return undefined;
    const visibility = getJupiterMoonVisibility(moonId, sky);
    return visibility === "occulted" || visibility === "eclipsed" ? undefined : moon;
  });
}

/** Returns the planets, Pluto and Jupiter's moons that the view shows, farthest first. */
export function placePlanets(context: SceneContext): PlacedBody[] {
  const { settings, starScale, dimming, projection } = context;
  // The limiting magnitude of the settings thins out the stars, but never removes one of the five bright planets.
  const eyeLimitMag = dimming.nakedEyeLimitMag + Math.log2(getZoomFactor(projection.camera.fovDeg));
  const brightPlanets = NAKED_EYE_PLANET_IDS.filter(
    (bodyId) => settings.showPlanets || isSelected(bodyId, context),
  ).map((bodyId) => placeBody(bodyId, eyeLimitMag, context));
  const faintPlanets = FAINT_PLANETS.filter(
    ({ bodyId, brightestMag }) =>
      (settings.showPlanets && brightestMag <= starScale.fadeOutMag) || isSelected(bodyId, context),
  ).map(({ bodyId }) => placeBody(bodyId, starScale.fadeOutMag, context));
  return [...brightPlanets, ...faintPlanets, ...placeJupiterMoons(context)]
    .filter((body) => body !== undefined)
    .sort((a, b) => b.state.distanceAu - a.state.distanceAu);
}

import { BODY_CONSTANTS } from "@/core/astro/bodies";
import { applyRotation } from "@/core/math/rotation";
import { getRampFraction, interpolateNumber } from "@/core/math/scalar";

import { interpolateColor } from "../color";
import type { Atmosphere } from "../layers/atmosphere";
import type { BodyPalette } from "../scenePalette";
import type { SceneContext } from "../types";
import type { ScreenPoint } from "../viewProjection";
import { getBodyView, getDiscTransform } from "./bodyView";
import { createCenteredGradient, createDiscFill, type BodyDisc, type DiscShape } from "./discShapes";
import { scaleOffset } from "./enlargement";
import { findFaceShape } from "./faceImages";
import { createHalo, createLightPoint } from "./glowShapes";
import { buildPhaseShade } from "./phaseShade";
import { getPointRadius, type PlacedBody } from "./placeBodies";
import { buildSaturnRings, RING_SYSTEM_RADIUS } from "./saturnRings";
import { getSkyColor } from "./skyColor";

/** A point of light gives way to the globe while the planet's true size grows through these multiples of its own. */
const GLOBE_SIZE_RANGE = [0.6, 1.6] as const;

/** Jupiter and the planets beyond it always show more of their lit side than this, and need no shade. */
const MAX_SHADED_ILLUMINATED_FRACTION = 0.985;

// In layout points.
const GLOBE_HALO_WIDTH = 12;
const MIN_SILHOUETTE_RADIUS = 0.7;

/** Returns the true radius on screen of the planet with its rings. */
export function getPlanetExtent({ state, trueRadius }: PlacedBody): number {
  return state.bodyId === "saturn" ? RING_SYSTEM_RADIUS * trueRadius : trueRadius;
}

/** Returns a drawing that has no orientation. */
export function createRoundDisc(key: string, { x, y }: ScreenPoint, radius: number, shape: DiscShape): BodyDisc {
  return { key, transform: [radius, 0, 0, radius, x, y], shapes: [shape] };
}

function createPlainGlobe(color: string, { shadow }: BodyPalette): DiscShape {
  return createCenteredGradient("globe", [
    { radius: 0.5, color, opacity: 1 },
    { radius: 1, color: interpolateColor(color, shadow, 0.1), opacity: 1 },
  ]);
}

/** Keeps a small globe brighter than the stars around it, and fades as the markings grow large enough to see. */
function createGlobeHalo({ state, trueRadius }: PlacedBody, palette: BodyPalette): DiscShape {
  const opacity = interpolateNumber(0.42, 0.09, getRampFraction(trueRadius, 2, 8)) * state.illuminatedFraction ** 2;
  return createHalo(palette.colors[state.bodyId], opacity, 1.5 + GLOBE_HALO_WIDTH / trueRadius);
}

function buildGlobe(planet: PlacedBody, atmosphere: Atmosphere, context: SceneContext): BodyDisc {
  const { bodyId, illuminatedFraction, sunDirection } = planet.state;
  const palette = context.palette.bodies;
  const view = getBodyView(planet.state, context.sky);
  const sinTilt = view.observerDirection[2];
  const polarRatio = Math.hypot(sinTilt, (1 - BODY_CONSTANTS[bodyId].flattening) * Math.sqrt(1 - sinTilt ** 2));

  const shapes = [
    findFaceShape(bodyId, view.observerDirection, palette) ?? createPlainGlobe(palette.colors[bodyId], palette),
  ];
  if (illuminatedFraction < MAX_SHADED_ILLUMINATED_FRACTION) {
    const skyColor = getSkyColor(atmosphere, planet);
    shapes.push(...buildPhaseShade(applyRotation(view.j2000ToView, sunDirection), "planet", skyColor));
  }
  const rings = bodyId === "saturn" ? buildSaturnRings(planet, view, polarRatio, palette) : undefined;
  return {
    key: bodyId,
    transform: getDiscTransform(planet, view.j2000ToView, context.projection, polarRatio),
    shapes: [...(rings?.far ?? []), ...shapes, ...(rings?.near ?? []), createGlobeHalo(planet, palette)],
  };
}

/** Draws a planet, or one of Jupiter's moons, as a point of light, a globe of true size, or one fading into the other. */
export function buildPlanetDiscs(planet: PlacedBody, atmosphere: Atmosphere, context: SceneContext): BodyDisc[] {
  const { bodyId } = planet.state;
  const { starWhite, bodies } = context.palette;
  const pointRadius = getPointRadius(planet.magnitude, context);
  const globeFraction = getRampFraction(getPlanetExtent(planet) / pointRadius, ...GLOBE_SIZE_RANGE);
  const discs = globeFraction > 0 ? [buildGlobe(planet, atmosphere, context)] : [];
  if (globeFraction < 1) {
    const point = createLightPoint(starWhite, bodies.colors[bodyId], 1 - globeFraction);
    discs.push(createRoundDisc(`${bodyId}Point`, planet, Math.max(pointRadius, planet.trueRadius), point));
  }
  return discs;
}

/** Draws Mercury or Venus in transit, at its place on the Sun's disc however much that is enlarged. */
export function buildTransitDisc(planet: PlacedBody, sun: PlacedBody, palette: BodyPalette): BodyDisc {
  const center = scaleOffset(planet, sun, sun.enlargement);
  const radius = Math.max(MIN_SILHOUETTE_RADIUS, planet.trueRadius * sun.enlargement);
  return createRoundDisc(planet.state.bodyId, center, radius, createDiscFill("silhouette", palette.shadow));
}

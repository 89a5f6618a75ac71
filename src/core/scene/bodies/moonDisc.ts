import { applyRotation } from "@/core/math/rotation";
import { getRampFraction, interpolateNumber } from "@/core/math/scalar";
import { getSphericalAngles } from "@/core/math/vector";

import { interpolateColor } from "../color";
import type { Atmosphere } from "../layers/atmosphere";
import type { BodyPalette } from "../scenePalette";
import type { SceneContext } from "../types";
import { getDiscTransform, type BodyView } from "./bodyView";
import { createDiscFill, type BodyDisc, type DiscShape } from "./discShapes";
import { buildEarthShadow } from "./earthShadow";
import { getDrawnRadius } from "./enlargement";
import { findFaceShape } from "./faceImages";
import { createHalo } from "./glowShapes";
import { getMoonMesh } from "./moonMesh";
import { getMoonTextureName } from "./moonTexture";
import { buildPhaseShade } from "./phaseShade";
import type { PlacedBody } from "./placeBodies";
import { getSkyColor } from "./skyColor";
import { getTotalityFraction } from "./sunDiscs";

type DetailLevel = "smallMoon" | "mediumMoon" | "largeMoon";

/** Within about 4° of the Sun, no crescent and no earthshine can be seen. */
const NEW_MOON_ILLUMINATED_FRACTION = 0.0012;

/** The halo fades out between these radii on screen. */
const HALO_RADIUS_RANGE = [14, 90] as const;

function getDetailLevel(radius: number): DetailLevel {
  if (radius < 26) return "smallMoon";
  return radius < 100 ? "mediumMoon" : "largeMoon";
}

/** Returns the brightness of the night side. It is greatest at crescent phase, when Earth is nearly full for the Moon. */
function getEarthshine(illuminatedFraction: number): number {
  return interpolateNumber(0.16, 0.035, getRampFraction(illuminatedFraction, 0.12, 0.6));
}

/** A small Moon is one picture without libration. That picture, or a plain disc, also shows while a texture loads. */
function buildSurface(moon: PlacedBody, view: BodyView, detailLevel: DetailLevel, palette: BodyPalette): DiscShape[] {
  const face = detailLevel === "largeMoon" ? undefined : findFaceShape("moon", view.observerDirection, palette);
  const base = face ?? createDiscFill("base", interpolateColor(palette.colors.moon, palette.shadow, 0.4));
  if (detailLevel === "smallMoon") return [base];

  const size = detailLevel === "mediumMoon" ? "small" : "large";
  const sunLonDeg = getSphericalAngles(applyRotation(view.j2000ToBody, moon.state.sunDirection)).lonDeg;
  const imageId = palette.usesNightImages ? `moon_${size}_night` : `${getMoonTextureName(sunLonDeg)}_${size}`;
  return [base, { kind: "mesh", key: "mesh", imageId, pieces: getMoonMesh(view.observerDirection).pieces }];
}

function buildShapes(moon: PlacedBody, view: BodyView, atmosphere: Atmosphere, context: SceneContext): DiscShape[] {
  const palette = context.palette.bodies;
  const { illuminatedFraction, sunDirection } = moon.state;
  const skyColor = getSkyColor(atmosphere, moon);
  if (illuminatedFraction < NEW_MOON_ILLUMINATED_FRACTION) {
    return [createDiscFill("silhouette", interpolateColor(skyColor, palette.shadow, getTotalityFraction(context.sky)))];
  }

  const radius = getDrawnRadius(moon);
  const detailLevel = getDetailLevel(radius);
  const shapes = buildSurface(moon, view, detailLevel, palette);
  const haloFraction = 1 - getRampFraction(radius, ...HALO_RADIUS_RANGE);
  const daylightFraction = getRampFraction(atmosphere.colors.sunAltDeg, -7, 3);
  // To the unaided eye the Moon is dazzling, with faint markings.
  const glareOpacity = haloFraction * interpolateNumber(0.8, 0.3, getRampFraction(illuminatedFraction, 0.1, 0.55));
  if (glareOpacity > 0) shapes.push(createDiscFill("glare", palette.colors.moon, glareOpacity));
  if (daylightFraction > 0) shapes.push(createDiscFill("haze", palette.daylightHaze, 0.42 * daylightFraction));

  const earthShadow = buildEarthShadow(moon.state, view, context);
  if (earthShadow) shapes.push(earthShadow.shape);
  const earthshine = getEarthshine(illuminatedFraction) * (1 - 0.8 * daylightFraction);
  shapes.push(...buildPhaseShade(applyRotation(view.j2000ToView, sunDirection), detailLevel, skyColor, earthshine));

  const brightness = interpolateNumber(0.2, 1, illuminatedFraction ** 2) * (1 - (earthShadow?.umbralFraction ?? 0));
  const haloOpacity = 0.3 * brightness * haloFraction * (1 - daylightFraction);
  if (haloOpacity > 0)
    shapes.push(createHalo(palette.colors.moon, haloOpacity, interpolateNumber(2, 4.5, haloFraction)));
  return shapes;
}

export function buildMoonDisc(
  moon: PlacedBody,
  view: BodyView,
  atmosphere: Atmosphere,
  context: SceneContext,
): BodyDisc {
  const transform = getDiscTransform(moon, view.j2000ToView, context.projection);
  return { key: "moon", transform, shapes: buildShapes(moon, view, atmosphere, context) };
}

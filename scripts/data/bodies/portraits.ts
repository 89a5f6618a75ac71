import { BODY_CONSTANTS } from "@/core/astro/bodies";
import { applyRotation, invertRotation, rotateAboutAxis } from "@/core/math/rotation";
import { getRampFraction, interpolateNumber, RAD_PER_DEG } from "@/core/math/scalar";
import {
  addVectors,
  createDirection,
  getDotProduct,
  getLength,
  normalizeVector,
  scaleVector,
  type Vector,
} from "@/core/math/vector";
import { getBodyToView } from "@/core/scene/bodies/bodyView";

import { BLACK, mapColor, type Color, type Raster } from "../pictures/raster";
import { intersectSpheroid, renderSquare } from "./globe";
import type { RingProfile } from "./ringProfile";
import type { MappedBodyId, Surface } from "./surfaceMaps";

interface Composition {
  /** The map coordinates of the centre of the disc. */
  lonDeg: number;
  latDeg: number;
  phaseAngleDeg: number;
  rollDeg: number;
  /** The equatorial radius, in half sides of the picture. */
  radius: number;
}

const DEFAULT_COMPOSITION: Composition = { lonDeg: 0, latDeg: 0, phaseAngleDeg: 30, rollDeg: 0, radius: 0.8 };

/** Each body shows its best-known side. */
const COMPOSITIONS: Record<MappedBodyId, Partial<Composition>> = {
  moon: { phaseAngleDeg: 0, radius: 0.86 },
  mercury: { lonDeg: -20, phaseAngleDeg: 42 },
  venus: { phaseAngleDeg: 52 },
  mars: { lonDeg: 48, latDeg: 12 },
  jupiter: { lonDeg: -38, latDeg: -3, phaseAngleDeg: 20, radius: 0.84 },
  saturn: { latDeg: 24, phaseAngleDeg: 24, rollDeg: -20, radius: 0.42 },
  uranus: { latDeg: 25, rollDeg: 75 },
  neptune: { lonDeg: 25, latDeg: -18 },
  pluto: { lonDeg: -2, latDeg: 28, phaseAngleDeg: 18 },
  io: { lonDeg: 100 },
  europa: { lonDeg: 110 },
  ganymede: { lonDeg: 10 },
  callisto: { lonDeg: -70 },
};

/** Renders a globe on black, lit from the upper left. Rings and globe shade each other. */
export function renderPortrait(
  bodyId: MappedBodyId,
  surface: Surface,
  sidePixels: number,
  rings?: RingProfile,
): Raster {
  const { lonDeg, latDeg, phaseAngleDeg, rollDeg, radius } = { ...DEFAULT_COMPOSITION, ...COMPOSITIONS[bodyId] };
  const { flattening } = BODY_CONSTANTS[bodyId];
  const observerDirection = createDirection<"body">(lonDeg, latDeg);
  const viewToBody = invertRotation(getBodyToView(observerDirection));
  const sunOffset = Math.tan(phaseAngleDeg * RAD_PER_DEG);
  const sunDirection = applyRotation(viewToBody, normalizeVector<"view">([-sunOffset, 0.2 * sunOffset, 1]));
  // The full Moon is nearly as bright at its limb as at its centre.
  const shadingExponent = bodyId === "moon" ? 0.08 : 0.62;

  function traceRings(origin: Vector<"body">, direction: Vector<"body">) {
    const distance = -origin[2] / direction[2];
    const point = addVectors(origin, scaleVector(direction, distance));
    return rings && { distance, point, ...rings(getLength(point)) };
  }

  function getGlobeColor(point: Vector<"body">, normal: Vector<"body">): Color {
    const cosIncidence = Math.max(0, getDotProduct(normal, sunDirection));
    const ring = traceRings(point, sunDirection);
    const transmittance = ring && ring.distance > 0 ? 1 - 0.85 * ring.opacity : 1;
    const light = transmittance * cosIncidence ** shadingExponent * Math.sqrt(getRampFraction(cosIncidence, 0, 0.15));
    return mapColor(surface(normal), (value) => value * light);
  }

  return renderSquare(sidePixels, (x, y) => {
    const origin = applyRotation(viewToBody, rotateAboutAxis<"view">([x / radius, y / radius, 0], [0, 0, 1], rollDeg));
    const globe = intersectSpheroid(origin, observerDirection, flattening);
    const globeColor = globe
      ? getGlobeColor(addVectors(origin, scaleVector(observerDirection, globe.distance)), globe.normal)
      : BLACK;
    const ring = traceRings(origin, observerDirection);
    if (!ring || (globe && globe.distance > ring.distance)) return globeColor;
    const isShadowed = (intersectSpheroid(ring.point, sunDirection, flattening)?.distance ?? 0) > 0;
    return mapColor(globeColor, (value, index) =>
      interpolateNumber(value, ring.color[index] * (isShadowed ? 0.05 : 1), ring.opacity),
    );
  });
}

const SUN_RADIUS = 0.72;
const SUN_CENTER_COLOR: Color = [1, 0.97, 0.84];
/** The limb darkens most in blue light. */
const SUN_LIMB_DARKENING: Color = [0.03, 0.38, 0.88];
const SUN_GLOW_COLOR: Color = [0.62, 0.3, 0.06];

/** Renders a limb-darkened disc without sunspots, which last only weeks. */
export function renderSunPortrait(sidePixels: number): Raster {
  return renderSquare(sidePixels, (x, y) => {
    const radius = Math.hypot(x, y);
    if (radius > SUN_RADIUS)
      return mapColor(SUN_GLOW_COLOR, (value) => value * getRampFraction(radius, 1, SUN_RADIUS) ** 3);
    const cosEmission = Math.sqrt(1 - (radius / SUN_RADIUS) ** 2);
    return mapColor(SUN_CENTER_COLOR, (value, index) => value * (1 - SUN_LIMB_DARKENING[index] * (1 - cosEmission)));
  });
}

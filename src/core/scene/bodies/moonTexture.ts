import { wrapSignedDegrees } from "@/core/math/scalar";
import type { Vector } from "@/core/math/vector";

import type { ScreenPoint } from "../viewProjection";

// The Moon's textures are azimuthal maps, north up and east right. A point θ from the middle of the near side lies at
// the radius sin(ANGLE_FACTOR · θ), in half sides. This is close to the view from Earth, so a few affine pieces can
// warp it to any libration, yet it reaches past the mean limb.
const ANGLE_FACTOR = 0.8;

/** Each texture has the relief shading of one part of the month. `sunLonDeg` is the subsolar longitude. */
export const MOON_TEXTURES = [
  { name: "moon_first_quarter", sunLonDeg: 110 },
  { name: "moon_waxing_gibbous", sunLonDeg: 45 },
  { name: "moon_full", sunLonDeg: 0 },
  { name: "moon_waning_gibbous", sunLonDeg: -45 },
  { name: "moon_last_quarter", sunLonDeg: -110 },
] as const;

export function getMoonTextureName(sunLonDeg: number): string {
  const getOffsetDeg = (texture: { sunLonDeg: number }): number =>
    Math.abs(wrapSignedDegrees(texture.sunLonDeg - sunLonDeg));
  return MOON_TEXTURES.reduce((best, texture) => (getOffsetDeg(texture) < getOffsetDeg(best) ? texture : best)).name;
}

/** Returns the position of a unit vector in half sides from the centre of the texture, with y downward. */
export function projectToMoonTexture([x, y, z]: Vector<"body">): ScreenPoint {
  const sinAngle = Math.hypot(y, z);
  const scale = sinAngle === 0 ? 0 : Math.sin(ANGLE_FACTOR * Math.atan2(sinAngle, x)) / sinAngle;
  return { x: y * scale, y: -z * scale };
}

/** The inverse of `projectToMoonTexture`. A point outside the unit circle stands for the nearest point on it. */
export function unprojectFromMoonTexture({ x, y }: ScreenPoint): Vector<"body"> {
  const radius = Math.hypot(x, y);
  const angleRad = Math.asin(Math.min(1, radius)) / ANGLE_FACTOR;
  const scale = radius === 0 ? 0 : Math.sin(angleRad) / radius;
  return [Math.cos(angleRad), x * scale, -y * scale];
}

import { getTargetDirection } from "@/core/astro/observation";
import type { Sky, Target } from "@/core/astro/types";
import { formatAngularSize } from "@/core/format/formatAngle";
import { formatNumber } from "@/core/format/formatNumber";
import type { Frame } from "@/core/math/frames";
import { getTangentBasis } from "@/core/math/rotation";
import { DEG_PER_RAD, wrapDegrees } from "@/core/math/scalar";
import { getDotProduct, getSeparationDeg, type Vector } from "@/core/math/vector";

/** Returns the bearing of `to` at the unit vector `from`, from the frame's pole toward increasing longitude. */
export function getPositionAngleDeg<F extends Frame>(from: Vector<F>, to: Vector<NoInfer<F>>): number {
  const { east, north } = getTangentBasis(from);
  return wrapDegrees(Math.atan2(getDotProduct(east, to), getDotProduct(north, to)) * DEG_PER_RAD);
}

/** Topocentric and without refraction, as almanacs give it. The position angle runs from J2000 north through east. */
export function measureSeparation(
  from: Target,
  to: Target,
  sky: Sky,
): { separationDeg: number; positionAngleDeg: number } {
  const fromDirection = getTargetDirection(from, sky);
  const toDirection = getTargetDirection(to, sky);
  return {
    separationDeg: getSeparationDeg(fromDirection, toDirection),
    positionAngleDeg: getPositionAngleDeg(fromDirection, toDirection),
  };
}

/** Returns "5.37°", "11.8′" or "14.4″". */
export function formatSeparation(separationDeg: number): string {
  return separationDeg < 1 ? formatAngularSize(separationDeg) : `${formatNumber(separationDeg, 2)}°`;
}

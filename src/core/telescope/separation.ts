import { getTargetDirection } from "@/core/astro/observation";
import type { Sky, Target } from "@/core/astro/types";
import { formatAngularSize } from "@/core/format/formatAngle";
import { formatNumber } from "@/core/format/formatNumber";
import { getPositionAngleDeg } from "@/core/math/rotation";
import { getSeparationDeg } from "@/core/math/vector";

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

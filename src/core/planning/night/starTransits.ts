import { createSky } from "@/core/astro/sky";
import { isInInterval } from "@/core/astro/timeInterval";
import type { DaylightPhase } from "@/core/astro/twilight";
import type { Catalog } from "@/core/catalog/types";
import { getPackedVector } from "@/core/catalog/stars/packedVectors";
import { applyRotation } from "@/core/math/rotation";
import { wrapSignedDegrees } from "@/core/math/scalar";
import { getSphericalAngles, type Vector } from "@/core/math/vector";

import type { Night } from "./night";

/** A star at the top of its daily arc. */
interface StarTransit {
  utcMs: number;
  altDeg: number;
  magnitude: number;
}

const MS_PER_SIDEREAL_DEG = 86_164_091 / 360;

const LIMITING_MAG_BY_PHASE: Record<DaylightPhase, number> = {
  day: -Infinity,
  civil: -Infinity,
  nautical: 2,
  astronomical: 3.2,
  night: 4,
};

/** Returns the bright stars that transit above the horizon while the sky of `night` is dark enough to show them. */
export function listStarTransits(night: Night, catalog: Catalog): StarTransit[] {
  const sky = createSky(night.site, night.midnightUtcMs);
  const getAnglesOfDate = (direction: Vector<"j2000">) =>
    getSphericalAngles(applyRotation(sky.j2000ToOfDate, direction));
  const zenith = getAnglesOfDate(sky.j2000ToHorizon[2]);
  const { main: tiles } = catalog.getStarTiles({
    region: { center: [0, 0, 1], radiusDeg: 180 },
    limitingMag: LIMITING_MAG_BY_PHASE.night,
    deepLimitingMag: -Infinity,
    yearsSinceJ2000: sky.yearsSinceJ2000,
  });

  const transits: StarTransit[] = [];
  for (const { directions, magnitudes } of tiles) {
    for (let index = 0; index < magnitudes.length && magnitudes[index] <= LIMITING_MAG_BY_PHASE.night; index++) {
      const star = getAnglesOfDate(getPackedVector(directions, index));
      const utcMs = night.midnightUtcMs + MS_PER_SIDEREAL_DEG * wrapSignedDegrees(star.lonDeg - zenith.lonDeg);
      const altDeg = 90 - Math.abs(star.latDeg - zenith.latDeg);
      const band = night.bands.find((candidate) => isInInterval(utcMs, candidate));
      const magnitude = magnitudes[index];
      if (altDeg > 0 && band && magnitude <= LIMITING_MAG_BY_PHASE[band.phase])
        transits.push({ utcMs, altDeg, magnitude });
    }
  }
  return transits;
}

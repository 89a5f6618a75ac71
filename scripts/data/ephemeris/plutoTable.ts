import { Body, HelioVector, MakeTime } from "astronomy-engine";

/** Cubic interpolation at this step errs by under 0.3″. */
const STEP_DAYS = 512;

/** The nodes on each side of J2000. They span 1789 to 2210. */
const NODES_PER_SIDE = 150;

/** Tabulates Pluto's heliocentric J2000 position, because the library's orbit integration is too slow for a frame. */
export function buildPlutoTable(): { firstTtDays: number; stepDays: number; positionsAu: number[][] } {
  const positionsAu = Array.from({ length: 2 * NODES_PER_SIDE + 1 }, (_, index) => {
    const ttDays = (index - NODES_PER_SIDE) * STEP_DAYS;
    const time = MakeTime(ttDays);
    // MakeTime derives `tt` with the library's global ΔT function, which the imports of other build steps replace.
    time.tt = ttDays;
    const { x, y, z } = HelioVector(Body.Pluto, time);
    return [x, y, z].map((coordinateAu) => Number(coordinateAu.toFixed(5)));
  });
  return { firstTtDays: -NODES_PER_SIDE * STEP_DAYS, stepDays: STEP_DAYS, positionsAu };
}

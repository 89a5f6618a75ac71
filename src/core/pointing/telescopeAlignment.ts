import { wrapSignedDegrees } from "@/core/math/scalar";
import { addVectors, getHorizontalAngles, getSeparationDeg, normalizeVector, type Vector } from "@/core/math/vector";

import type { Attitude } from "./attitude";
import { convertDeviceToHorizon, convertHorizonToDevice } from "./heading";

/** The phone's attitude at the moment when a star at `direction` was centred in the eyepiece. */
export interface Sighting {
  attitude: Attitude;
  direction: Vector<"horizon">;
}

export interface TelescopeAlignment {
  /** The optical axis, which is constant in the phone's frame while the phone is fixed to the tube. */
  tubeAxis: Vector<"device">;
  headingOffsetDeg: number;
}

/** "ambiguous" means that many headings fit, as they do after an alt-azimuth mount has turned in azimuth alone. */
export type AlignmentFailure = "tooClose" | "mismatch" | "ambiguous";

type TelescopeAlignmentResult = { status: "aligned"; alignment: TelescopeAlignment } | { status: AlignmentFailure };

export const MIN_PAIR_SEPARATION_DEG = 20;

const HEADING_STEP_DEG = 0.2;
const MAX_RESIDUAL_DEG = 1.5;
/** An error of `PROBE_ERROR_DEG` in one sighting must move the heading by no more than `MAX_HEADING_SPREAD_DEG`. */
const PROBE_ERROR_DEG = 1;
const MAX_HEADING_SPREAD_DEG = 4;

/** Altitude comes from gravity and does not drift, so its tolerance is the tighter one. */
const MAX_SYNC_ALT_ERROR_DEG = 2;
const MAX_SYNC_SEPARATION_DEG = 10;

export function getTubeDirection(alignment: TelescopeAlignment, attitude: Attitude): Vector<"horizon"> {
  return convertDeviceToHorizon(alignment.tubeAxis, attitude, alignment.headingOffsetDeg);
}

function getTubeAxis({ direction, attitude }: Sighting, headingOffsetDeg: number): Vector<"device"> {
  return convertHorizonToDevice(direction, attitude, headingOffsetDeg);
}

/**
 * Finds the mounting (two unknowns) and the heading error (one) from two sightings (four measurements). For a trial
 * heading, each sighting implies a tube axis. The right heading makes the two agree, and the residual tests the fit.
 */
export function alignTelescope(first: Sighting, second: Sighting): TelescopeAlignmentResult {
  if (getSeparationDeg(first.direction, second.direction) < MIN_PAIR_SEPARATION_DEG) return { status: "tooClose" };

  const trials = Array.from({ length: 360 / HEADING_STEP_DEG }, (_, index) => {
    const offsetDeg = index * HEADING_STEP_DEG - 180;
    return { offsetDeg, residualDeg: getSeparationDeg(getTubeAxis(first, offsetDeg), getTubeAxis(second, offsetDeg)) };
  });
  const best = trials.reduce((a, b) => (b.residualDeg < a.residualDeg ? b : a));
  if (best.residualDeg > MAX_RESIDUAL_DEG) return { status: "mismatch" };

  const plausibleResidualDeg = Math.hypot(best.residualDeg, PROBE_ERROR_DEG);
  const isAmbiguous = trials
    .filter(({ residualDeg }) => residualDeg <= plausibleResidualDeg)
    .some(({ offsetDeg }) => Math.abs(wrapSignedDegrees(offsetDeg - best.offsetDeg)) > MAX_HEADING_SPREAD_DEG);
  if (isAmbiguous) return { status: "ambiguous" };

  const tubeAxis = normalizeVector(addVectors(getTubeAxis(first, best.offsetDeg), getTubeAxis(second, best.offsetDeg)));
  return { status: "aligned", alignment: { tubeAxis, headingOffsetDeg: best.offsetDeg } };
}

/** Removes drift, so that `sighting` fits exactly. Returns null when the tube is too far from the star for it to be drift. */
export function resyncTelescope(alignment: TelescopeAlignment, sighting: Sighting): TelescopeAlignment | null {
  const tubeDirection = getTubeDirection(alignment, sighting.attitude);
  const measured = getHorizontalAngles(tubeDirection);
  const actual = getHorizontalAngles(sighting.direction);
  if (Math.abs(actual.altDeg - measured.altDeg) > MAX_SYNC_ALT_ERROR_DEG) return null;
  if (getSeparationDeg(tubeDirection, sighting.direction) > MAX_SYNC_SEPARATION_DEG) return null;
  const headingOffsetDeg = wrapSignedDegrees(alignment.headingOffsetDeg + actual.azDeg - measured.azDeg);
  return { tubeAxis: getTubeAxis(sighting, headingOffsetDeg), headingOffsetDeg };
}

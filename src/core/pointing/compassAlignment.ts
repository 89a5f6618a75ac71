import { wrapSignedDegrees } from "@/core/math/scalar";
import type { HorizontalAngles } from "@/core/math/vector";

import type { ReferenceObject } from "./referenceObjects";

type CompassAlignmentResult = { status: "aligned"; correctionDeg: number } | { status: "tooHigh" | "tooLow" };

/** Above this, each degree of aiming error becomes more than 2.4° of heading error. */
const MAX_REFERENCE_ALT_DEG = 65;
/** Altitude comes from gravity and is reliable, so a larger difference means that the phone is aimed at something else. */
const MAX_ALT_ERROR_DEG = 12;

export function listCompassReferences(references: readonly ReferenceObject[]): ReferenceObject[] {
  return references.filter(({ altDeg }) => altDeg <= MAX_REFERENCE_ALT_DEG);
}

/** `measured` is where the uncorrected compass says that the phone aims, and `actual` is where the object really is. */
export function alignCompass(measured: HorizontalAngles, actual: HorizontalAngles): CompassAlignmentResult {
  const altErrorDeg = measured.altDeg - actual.altDeg;
  if (Math.abs(altErrorDeg) > MAX_ALT_ERROR_DEG) return { status: altErrorDeg > 0 ? "tooHigh" : "tooLow" };
  return { status: "aligned", correctionDeg: wrapSignedDegrees(actual.azDeg - measured.azDeg) };
}

import { getSeparationDeg, type Vector } from "@/core/math/vector";

import type { ReferenceObject } from "./referenceObjects";
import { MIN_PAIR_SEPARATION_DEG } from "./telescopeAlignment";

/** Nearer the zenith, azimuth is ill-conditioned and a Dobsonian is hard to aim. */
const MAX_ALT_DEG = 78;
/** On an alt-azimuth mount, the heading's error is a sighting's error divided by the difference in cos(altitude). */
const MIN_COS_ALT_DIFFERENCE = 0.3;
/** Within this radius the brightest star wins, so that drift cannot make a faint neighbour the nearest. */
const SYNC_CAPTURE_RADIUS_DEG = 5;

function listPointReferences(references: readonly ReferenceObject[]): ReferenceObject[] {
  return references.filter(({ object, altDeg }) => object.type !== "moon" && altDeg <= MAX_ALT_DEG);
}

function isUsablePair(first: Vector<"horizon">, second: Vector<"horizon">): boolean {
  const cosAltDifference = Math.abs(Math.hypot(first[0], first[1]) - Math.hypot(second[0], second[1]));
  return cosAltDifference >= MIN_COS_ALT_DIFFERENCE && getSeparationDeg(first, second) >= MIN_PAIR_SEPARATION_DEG;
}

/** Returns the stars and planets that have a usable partner. */
export function listFirstReferences(references: readonly ReferenceObject[]): ReferenceObject[] {
  const candidates = listPointReferences(references);
  return candidates.filter((first) => candidates.some((second) => isUsablePair(first.direction, second.direction)));
}

export function listSecondReferences(
  references: readonly ReferenceObject[],
  firstDirection: Vector<"horizon">,
): ReferenceObject[] {
  return listPointReferences(references).filter(({ direction }) => isUsablePair(firstDirection, direction));
}

/** Returns the star or planet to re-sync on. `references` must be sorted brightest first. */
export function findSyncReference(
  references: readonly ReferenceObject[],
  tubeDirection: Vector<"horizon">,
): ReferenceObject | undefined {
  const candidates = listPointReferences(references).map((reference) => ({
    reference,
    separationDeg: getSeparationDeg(reference.direction, tubeDirection),
  }));
  const captured = candidates.find(({ separationDeg }) => separationDeg <= SYNC_CAPTURE_RADIUS_DEG);
  return (captured ?? candidates.sort((a, b) => a.separationDeg - b.separationDeg).at(0))?.reference;
}

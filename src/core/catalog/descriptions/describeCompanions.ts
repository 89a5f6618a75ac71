import { formatNumber, formatSignificant } from "@/core/format/formatNumber";

import type { Star } from "../types";

type Companion = Star["companions"][number];

const DIRECTION_NAMES = ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"];

/** In ascending order of power. A companion in the glare of a brighter star needs a wider separation. */
const INSTRUMENT_LIMITS = [
  { name: "steady binoculars", faintestMag: 8, minSeparationArcsec: 35, extraArcsecPerMag: 20 },
  { name: "a small telescope", faintestMag: 10.5, minSeparationArcsec: 3, extraArcsecPerMag: 2 },
];

function formatOffset({ separationArcsec, positionAngleDeg }: Companion): string {
  const directionName = DIRECTION_NAMES[Math.round(positionAngleDeg / 45) % DIRECTION_NAMES.length];
  return `${formatSignificant(separationArcsec, 2)} arcseconds to the ${directionName}`;
}

function describeDifficulty(primaryMag: number, companion: Companion): string {
  const contrastMag = Math.abs(companion.magnitude - primaryMag);
  const instrument = INSTRUMENT_LIMITS.find(
    ({ faintestMag, minSeparationArcsec, extraArcsecPerMag }) =>
      Math.max(primaryMag, companion.magnitude) <= faintestMag &&
      companion.separationArcsec >= minSeparationArcsec + extraArcsecPerMag * contrastMag,
  );
  return instrument ? `${instrument.name} should show both` : "seeing both takes a good telescope and steady air";
}

/** Describes the brightest companion. The wording implies no orbit, because a pair can be a chance alignment. */
export function describeCompanions({ companions, magnitude }: Star): string | undefined {
  if (companions.length === 0 || magnitude === null) return undefined;
  const [brightest] = [...companions].sort((a, b) => a.magnitude - b.magnitude);
  const subject = companions.length === 1 ? "Another star" : "The brightest of the stars close beside it";
  const brightness = `of magnitude ${formatNumber(brightest.magnitude, 1)}`;
  return `${subject}, ${brightness}, lies ${formatOffset(brightest)}; ${describeDifficulty(magnitude, brightest)}.`;
}

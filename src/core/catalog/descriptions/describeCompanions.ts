import { getCompassWord } from "@/core/format/formatDirection";
import { formatNumber, formatSignificant } from "@/core/format/formatNumber";

import type { Companion, Star } from "../types";

/** In ascending order of power. A companion in the glare of a brighter star needs a wider separation. */
const INSTRUMENT_LIMITS = [
  { name: "steady binoculars", faintestMag: 8.5, minSeparationArcsec: 35, extraArcsecPerMag: 20 },
  { name: "a small telescope", faintestMag: 11, minSeparationArcsec: 3, extraArcsecPerMag: 2 },
];

function formatOffset({ separationArcsec, positionAngleDeg }: Companion): string {
  return `about ${formatSignificant(separationArcsec, 2)} arcseconds to the ${getCompassWord(positionAngleDeg)}`;
}

function describeDifficulty(primaryMag: number, companion: Companion): string {
  const contrastMag = Math.abs(companion.magnitude - primaryMag);
  const instrument = INSTRUMENT_LIMITS.find(
    ({ faintestMag, minSeparationArcsec, extraArcsecPerMag }) =>
      Math.max(primaryMag, companion.magnitude) <= faintestMag &&
      companion.separationArcsec >= minSeparationArcsec + extraArcsecPerMag * contrastMag,
  );
  return instrument
    ? `${instrument.name} should show both`
    : "seeing both takes a good telescope and a clear, steady night";
}

/** Describes the brightest companion. The wording implies no orbit, because a pair can be a chance alignment. */
export function describeCompanions({ companions, magnitude }: Star): string | undefined {
  if (companions.length === 0 || magnitude === null) return undefined;
  const [brightest] = [...companions].sort((a, b) => a.magnitude - b.magnitude);
  const subject = companions.length === 1 ? "Another star" : "The brightest of its neighbours";
  const brightness = `of magnitude ${formatNumber(brightest.magnitude, 1)}`;
  const difficulty = describeDifficulty(magnitude, brightest);
  return `${subject}, ${brightness}, appears very close by, ${formatOffset(brightest)}; ${difficulty}.`;
}

import { formatNumber, formatSignificant } from "@/core/format/formatNumber";

import type { Star } from "../types";
import { describeCompanions } from "./describeCompanions";
import { describeStarClass } from "./describeStarClass";
import { isCompositeSpectrum } from "./parseSpectralType";
import { describeDistance, joinSentences, selectPhrase, type PhraseTable } from "./sentences";
import { getAmplitudeMag, getSolarLuminosities, hasLargeAmplitude } from "./starLuminosity";

/** Beyond this distance, interstellar extinction commonly exceeds 0.3 magnitudes. */
const EXTINCTION_DISTANCE_LY = 1000;
/** Below this amplitude, the two ends of a range can round to the same tenth of a magnitude. */
const MIN_QUOTED_AMPLITUDE_MAG = 0.15;

const INSTRUMENT_BY_MAGNITUDE: PhraseTable = [
  { max: 3, phrase: "is visible to the naked eye even from a town" },
  { max: 4.5, phrase: "is visible to the naked eye away from bright lights" },
  { max: 6, phrase: "is visible to the naked eye under a dark sky" },
  { max: 8.5, phrase: "is within reach of binoculars" },
  { max: 11, phrase: "needs a small telescope" },
  { max: 13, phrase: "needs a telescope of about 150 mm" },
  { max: Infinity, phrase: "needs a large telescope or a camera" },
];

function compareWithSun(solarLuminosities: number): string {
  if (solarLuminosities > 1.25)
    return `${formatSignificant(solarLuminosities, 2)} times as much visible light as the Sun`;
  if (solarLuminosities > 0.8) return "as much visible light as the Sun";
  return `${formatSignificant(solarLuminosities * 100, 1)} per cent of the Sun’s visible light`;
}

function describeLuminosity(star: Star): string | undefined {
  const solarLuminosities = getSolarLuminosities(star);
  if (solarLuminosities === undefined || star.distanceLy === null) return undefined;
  const caveat = star.distanceLy > EXTINCTION_DISTANCE_LY ? ", or more if dust is dimming it" : "";
  return `To look as it does from there, it must give out roughly ${compareWithSun(solarLuminosities)}${caveat}.`;
}

function describeCompositeSpectrum({ spectralType }: Star): string | undefined {
  if (spectralType === null || !isCompositeSpectrum(spectralType)) return undefined;
  return "Its spectrum shows that some of the light comes from a second star.";
}

function formatPeriod(periodDays: number): string {
  const periodHours = periodDays * 24;
  if (periodHours < 2) return `${formatSignificant(periodHours * 60, 2)} minutes`;
  if (periodDays < 2) return `${formatSignificant(periodHours, 2)} hours`;
  if (periodDays < 730) return `${formatSignificant(periodDays, 2)} days`;
  return `${formatSignificant(periodDays / 365.25, 2)} years`;
}

function describeVariability(star: Star): string | undefined {
  if (!star.variability) return undefined;
  const { brightestMag, faintestMag, periodDays } = star.variability;
  const range =
    getAmplitudeMag(star) < MIN_QUOTED_AMPLITUDE_MAG
      ? "very slightly"
      : `between magnitudes ${formatNumber(brightestMag, 1)} and ${formatNumber(faintestMag, 1)}`;
  if (periodDays === null) return `Its brightness has been seen to vary ${range}.`;
  return `Its brightness varies ${range}, in a cycle of about ${formatPeriod(periodDays)}.`;
}

function describeVisibility(star: Star): string | undefined {
  const { magnitude, variability } = star;
  if (variability && hasLargeAmplitude(star)) {
    const atBrightest = selectPhrase(INSTRUMENT_BY_MAGNITUDE, variability.brightestMag);
    const atFaintest = selectPhrase(INSTRUMENT_BY_MAGNITUDE, variability.faintestMag);
    if (atBrightest !== atFaintest) return `At its brightest it ${atBrightest}; at its faintest it ${atFaintest}.`;
  }
  return magnitude === null ? undefined : `It ${selectPhrase(INSTRUMENT_BY_MAGNITUDE, magnitude)}.`;
}

export function describeStar(star: Star, constellationName: string | undefined): string {
  return joinSentences([
    describeStarClass(star, constellationName),
    describeDistance(star.distanceLy),
    describeLuminosity(star),
    describeCompositeSpectrum(star),
    describeVariability(star),
    describeVisibility(star),
    describeCompanions(star),
  ]);
}

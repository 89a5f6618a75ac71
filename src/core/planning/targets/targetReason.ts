import type { BodyState, Sky } from "@/core/astro/types";
import type { DeepSkyKind, SkyObject, Star } from "@/core/catalog/types";
import { formatLightYears, formatPercent } from "@/core/format/formatNumber";

import { SHOWPIECES } from "./showpieces";
import type { Instrument } from "./types";

const DEEP_SKY_APPEARANCES: Record<DeepSkyKind, string> = {
  galaxy: "The soft glow of a galaxy",
  galaxyGroup: "Several galaxies in one field",
  openCluster: "A cluster of stars born together",
  globularCluster: "A ball of ancient stars",
  nebula: "A faint cloud of gas and dust",
  darkNebula: "A dark cloud against the stars",
  planetaryNebula: "The shell of a dying star",
  supernovaRemnant: "The remains of an exploded star",
  starGroup: "A pattern of stars",
};

const MIN_WIDE_PAIR_ARCSEC = 15;
const MIN_MARS_DETAIL_ARCSEC = 10;

function describeMoon({ illuminatedFraction }: BodyState, instrument: Instrument): string {
  if (illuminatedFraction < 0.2) return "A thin crescent, its dark side lit by earthshine";
  if (instrument === "eye") return "Its dark patches are plains of old lava";
  return illuminatedFraction > 0.96
    ? "Bright rays spread from the crater Tycho"
    : "Craters stand out along the edge of the shadow";
}

function describeBody(body: BodyState, instrument: Instrument): string {
  const isMagnified = instrument === "telescope";
  switch (body.bodyId) {
    case "moon":
      return describeMoon(body, instrument);
    case "mercury":
      return "A brief chance to catch the innermost planet";
    case "venus":
      if (!isMagnified) return "Far brighter than any star";
      return `Shows a phase like the Moon’s, ${formatPercent(body.illuminatedFraction)} lit`;
    case "mars":
      if (!isMagnified) return "A steady orange light";
      return body.diameterDeg * 3600 >= MIN_MARS_DETAIL_ARCSEC
        ? "Near enough to show dark markings"
        : "A tiny orange disc, too far off for detail";
    case "jupiter":
      if (instrument === "eye") return "A steady light that outshines every star";
      return isMagnified ? "Cloud belts and up to four bright moons" : "Hold steady to see its moons in a line";
    case "saturn":
      return isMagnified ? "The ringed planet, with its moon Titan" : "A calm, pale gold light";
    default:
      return isMagnified ? "A distant ice giant, as a tiny bluish disc" : "A distant planet that looks like a star";
  }
}

function describeStar({ companions, distanceLy }: Star, instrument: Instrument): string {
  const companion = companions.at(0);
  if (instrument === "eye" || !companion) return appendDistance("One of the brightest stars", distanceLy);
  return companion.separationArcsec >= MIN_WIDE_PAIR_ARCSEC
    ? "A wide double star that splits at low power"
    : "A close double star: use high power";
}

function appendDistance(phrase: string, distanceLy: number | null): string {
  return distanceLy === null ? phrase : `${phrase}, ${formatLightYears(distanceLy, 2)} away`;
}

/** Says in a few words why `object` is worth a look through `instrument`. */
export function describeTargetReason(object: SkyObject, instrument: Instrument, sky: Sky): string {
  const note = SHOWPIECES[object.id]?.note;
  if (note) return note;
  if (object.target.kind === "body") return describeBody(sky.getBody(object.target.bodyId), instrument);
  if (object.type === "star") return describeStar(object, instrument);
  if (object.type === "deepSky") return appendDistance(DEEP_SKY_APPEARANCES[object.kind], object.distanceLy);
  return object.typeLabel;
}

import type { DeepSkyObject } from "../types";
import { selectPhrase, type PhraseTable } from "./sentences";

/** In magnitudes per square arcminute. M33 and M101, both notoriously diffuse, are fainter than this. */
const LOW_SURFACE_BRIGHTNESS = 14.1;
const MAX_VISUAL_MAG = 14;
const MAX_STARLIKE_SIZE_ARCMIN = 0.25;
const MIN_LOW_POWER_SIZE_ARCMIN = 5;

/** The limits are brighter than those for stars, because the light is spread over an area. */
const INSTRUMENT_BY_MAGNITUDE: PhraseTable = [
  { max: 7.5, phrase: "Binoculars should show it under a dark sky" },
  { max: 10.5, phrase: "A small telescope should show it under a dark sky" },
  { max: 12.5, phrase: "Seeing it takes a dark sky and a telescope of about 200 mm" },
  { max: MAX_VISUAL_MAG, phrase: "Seeing it takes a dark sky and a telescope of about 300 mm" },
  { max: Infinity, phrase: "It is so faint that it needs a camera or a very large telescope" },
];

function getCaveat({ kind, majorAxisArcmin, minorAxisArcmin }: DeepSkyObject, magnitude: number): string {
  if (!majorAxisArcmin || magnitude > MAX_VISUAL_MAG) return "";
  if (kind === "planetaryNebula" && majorAxisArcmin <= MAX_STARLIKE_SIZE_ARCMIN) {
    return "; at low power it looks like a star";
  }
  const areaSquareArcmin = (Math.PI / 4) * majorAxisArcmin * (minorAxisArcmin ?? majorAxisArcmin);
  const isLarge = majorAxisArcmin >= MIN_LOW_POWER_SIZE_ARCMIN;
  const isDiffuse = magnitude + 2.5 * Math.log10(areaSquareArcmin) > LOW_SURFACE_BRIGHTNESS;
  return kind === "galaxy" && isLarge && isDiffuse ? "; its light is thinly spread, so use low power" : "";
}

export function describeDeepSkyVisibility(object: DeepSkyObject): string {
  const { kind, magnitude } = object;
  if (kind === "darkNebula") return "It shows only in silhouette, and needs a very dark sky or a camera.";
  // The catalogue magnitude of a nebula is often that of the stars inside it, so it does not predict visibility.
  if (kind === "nebula" || kind === "supernovaRemnant") {
    return "Such clouds are much fainter to the eye than in photographs, and most need a telescope and a dark sky.";
  }
  if (magnitude === null) return "The catalogue gives no overall brightness for it.";
  return `${selectPhrase(INSTRUMENT_BY_MAGNITUDE, magnitude)}${getCaveat(object, magnitude)}.`;
}

import { applyProperMotion } from "@/core/astro/observation";
import { createStarKey, formatStarId } from "@/core/catalog/stars/starKeys";
import type { Star } from "@/core/catalog/types";
import { createDirection, type Vector } from "@/core/math/vector";

import type { BuildContext } from "../../buildContext";
import { PARALLAX_CORRECTIONS_MAS, STAR_CORRECTIONS } from "../corrections";
import { createTangentVector } from "../geometry";
import { LY_PER_PARSEC } from "../sources/stellariumDeepSky";
import type { StellariumStar } from "../sources/stellariumStars";
import { readD3Features, readD3Json, readHipTable, type Feature, type LonLat } from "../sources/textSources";

export const HIPPARCOS_YEARS_SINCE_J2000 = -8.75;
const MIN_PARALLAX_TO_ERROR_RATIO = 5;
const MIN_AMPLITUDE_MAG = 0.1;

/** A main star, or a companion that shares its HIP number. */
export interface HipparcosStar {
  id: string;
  starKey: number;
  hip: number;
  kind: "fixed";
  direction: Vector<"j2000">;
  properMotion: Vector<"j2000">;
  magnitude: number;
  /** The magnitude without the light of its companions, if it has any. */
  splitMagnitude?: number;
  /** NaN when unknown. */
  colorIndexBV: number;
}

export interface MainStar extends HipparcosStar {
  /** 0 when there is none. */
  hdNumber: number;
  /** To three significant digits. 0 when unknown. */
  distanceLy: number;
  spectralType: string;
  variability: Star["variability"];
}

/** In a GCVS row, flag 0 makes the second magnitude the minimum light and flag 1 makes it the amplitude. */
function parseVariability([, , brightest, flag, second, , band, , period]: string[]): Star["variability"] {
  const brightestMag = parseFloat(brightest);
  const faintestMag = flag === "1" ? brightestMag + parseFloat(second) : parseFloat(second);
  const isVisual = band === "V" || band === "Hp";
  const isNoticeable = faintestMag - brightestMag >= MIN_AMPLITUDE_MAG;
  return isVisual && isNoticeable ? { brightestMag, faintestMag, periodDays: parseFloat(period) || null } : null;
}

/** Returns the XHIP stars, brightest first, joined with Stellarium's tables by HIP number. */
export function readMainStars(context: BuildContext, componentsByHip: Map<number, StellariumStar[]>): MainStar[] {
  const features = readD3Features<Feature<number, { mag: number; bv: string }, LonLat>>(context, "stars.14.json");
  const d3Names = readD3Json<Record<number, { hd?: string } | undefined>>(context, "starnames.json");
  const motions = readHipTable(context, "stars/default/hip_pm.dat");
  const parallaxErrors = readHipTable(context, "stars/default/hip_plx_err.dat");
  const crossIds = readHipTable(context, "stars/default/cross-id.dat");
  const variables = readHipTable(context, "stars/default/gcvs_hip_part.dat");

  const stars = features.map(({ id: hip, properties, geometry }): MainStar => {
    const correction = STAR_CORRECTIONS[hip] ?? {};
    const direction = createDirection<"j2000">(...geometry.coordinates);
    const listedMotionMas = motions.get(correction.motionSourceHip ?? hip)?.[0].map(Number);
    const [eastMas, northMas] = correction.motionMas ?? listedMotionMas ?? [0, 0];
    const properMotion = createTangentVector(direction, eastMas / 1000, northMas / 1000);
    const yearsToJ2000 = correction.isAtHipparcosEpoch ? -HIPPARCOS_YEARS_SINCE_J2000 : 0;
    const components = componentsByHip.get(hip) ?? [];
    const parallaxMas =
      PARALLAX_CORRECTIONS_MAS[hip] ?? components.find((component) => component.parallaxMas > 0)?.parallaxMas ?? 0;
    const parallaxErrorMas = Number(parallaxErrors.get(hip)?.[0][0]) || Infinity;
    const isParallaxGood = parallaxMas > MIN_PARALLAX_TO_ERROR_RATIO * parallaxErrorMas;
    const variableRow = variables.get(hip)?.[0];
    const variability = variableRow ? parseVariability(variableRow) : null;
    const starKey = createStarKey(hip, 0);
    return {
      id: formatStarId(starKey),
      starKey,
      hip,
      kind: "fixed",
      direction: applyProperMotion({ kind: "fixed", direction, properMotion }, yearsToJ2000),
      properMotion,
      magnitude: correction.magnitude ?? properties.mag,
      colorIndexBV: parseFloat(properties.bv),
      hdNumber: Number(crossIds.get(hip)?.[0][2]) || Number(d3Names[hip]?.hd?.replace("HD ", "")) || 0,
      distanceLy: isParallaxGood ? Number(((1000 * LY_PER_PARSEC) / parallaxMas).toPrecision(3)) : 0,
      spectralType:
        correction.spectralType ?? components.find((component) => component.spectralType)?.spectralType ?? "",
      variability: correction.variability === undefined ? variability : correction.variability,
    };
  });
  return stars.sort((a, b) => a.magnitude - b.magnitude);
}

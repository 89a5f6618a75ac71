import { applyProperMotion } from "@/core/astro/observation";
import { getDeepSkyRadiusDeg } from "@/core/catalog/deepSky/deepSkyStore";
import { TYCHO_TIER_SPECS } from "@/core/catalog/stars/starTiers";
import type { DeepSkyObject } from "@/core/catalog/types";
import { doConesOverlap, type Vector } from "@/core/math/vector";

import type { BuildContext } from "../../buildContext";
import { createNeighborIndex } from "../geometry";
import type { StellariumStar } from "../sources/stellariumStars";
import { readTycho2Index } from "../sources/tycho2Index";
import { HIPPARCOS_YEARS_SINCE_J2000, type HipparcosStar } from "./mainStars";

export interface TychoStar {
  direction: Vector<"j2000">;
  magnitude: number;
  colorIndexBV?: number;
}

const DUPLICATE_RADIUS_ARCSEC = 3;
/** Hipparcos observed the brightest star within this radius, so an equally bright one there is a misplaced copy. */
const COPY_RADIUS_ARCSEC = 15;
const COPY_TOLERANCE_MAG = 0.2;
const MAX_MAGNITUDE_DISAGREEMENT = 1.5;
const MIN_UNCONFIRMED_MAG = 8;
/** A row this close to so bright a star, and absent from the index, is an artefact of its glare. */
const GLARE = { radiusArcsec: 30, maxMag: 2 };
/** The index omits the fainter star of a close pair and the neighbours of the brightest stars. */
const UNCONFIRMED_COMPANION_RADIUS_ARCSEC = 100;

/** Returns the stars of each of TYCHO_TIER_SPECS, brightest first. None duplicates another or a Hipparcos star. */
export function selectTychoStars(
  context: BuildContext,
  hipparcosStars: readonly HipparcosStar[],
  anonymousStars: readonly StellariumStar[],
  deepSkyObjects: readonly DeepSkyObject[],
): TychoStar[][] {
  const globularClusters = deepSkyObjects
    .filter(({ kind }) => kind === "globularCluster")
    .map((cluster) => ({ center: cluster.target.direction, radiusDeg: getDeepSkyRadiusDeg(cluster) }));
  const indexStars = readTycho2Index(context);
  const indexNeighbors = createNeighborIndex(indexStars);
  // Some rows of both sources are at the Hipparcos epoch, so a star also excludes its position at that epoch.
  const hipparcosPositions = hipparcosStars.flatMap((star) => [
    star,
    { ...star, direction: applyProperMotion(star, HIPPARCOS_YEARS_SINCE_J2000) },
  ]);
  const hipparcosNeighbors = createNeighborIndex(hipparcosPositions);
  const selected = createNeighborIndex<TychoStar>(hipparcosPositions);

  /**
   * Stellarium has rows that are not stars, such as dozens of magnitude 6 inside Omega Centauri. The index is thinned in
   * crowded fields, so absence from it rejects only a row that is bright or inside a globular cluster.
   */
  function isGenuine({ direction, magnitude }: TychoStar): boolean {
    const indexMatches = indexNeighbors.findNeighbors(direction, COPY_RADIUS_ARCSEC);
    if (indexMatches.some((match) => match.magnitude < magnitude + MAX_MAGNITUDE_DISAGREEMENT)) return true;
    if (globularClusters.some((cluster) => doConesOverlap(cluster, { center: direction, radiusDeg: 0 }))) return false;
    const glareSources = hipparcosNeighbors.findNeighbors(direction, GLARE.radiusArcsec);
    if (glareSources.some((source) => source.magnitude <= GLARE.maxMag)) return false;
    const primaries = hipparcosNeighbors.findNeighbors(direction, UNCONFIRMED_COMPANION_RADIUS_ARCSEC);
    return magnitude >= MIN_UNCONFIRMED_MAG || primaries.some((primary) => primary.magnitude < magnitude);
  }

  function selectDistinctStars(candidates: TychoStar[]): TychoStar[] {
    const distinctStars: TychoStar[] = [];
    for (const star of candidates.sort((a, b) => a.magnitude - b.magnitude)) {
      const isCopy = hipparcosNeighbors
        .findNeighbors(star.direction, COPY_RADIUS_ARCSEC)
        .some((original) => star.magnitude < original.magnitude + COPY_TOLERANCE_MAG);
      if (isCopy || selected.findNeighbors(star.direction, DUPLICATE_RADIUS_ARCSEC).length > 0) continue;
      selected.addItem(star);
      distinctStars.push(star);
    }
    return distinctStars;
  }

  const { minMag, maxMag } = TYCHO_TIER_SPECS[1];
  return [
    selectDistinctStars(anonymousStars.filter(isGenuine)),
    selectDistinctStars(indexStars.filter(({ magnitude }) => magnitude > minMag && magnitude <= maxMag)),
  ];
}

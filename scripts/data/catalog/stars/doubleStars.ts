import { createStarKey, formatStarId } from "@/core/catalog/stars/starKeys";
import type { Companion } from "@/core/catalog/types";
import { getPositionAngleDeg } from "@/core/math/rotation";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { addVectors, normalizeVector, scaleVector, subtractVectors, type Vector } from "@/core/math/vector";

import type { BuildContext } from "../../buildContext";
import { COMPANION_CORRECTIONS } from "../corrections";
import { createNeighborIndex, createTangentVector, getSeparationArcsec } from "../geometry";
import type { StellariumStar } from "../sources/stellariumStars";
import { readHipTable } from "../sources/textSources";
import type { HipparcosStar, MainStar } from "./mainStars";

const HIPPARCOS_EPOCH_YEAR = 1991;
const CATALOG_EPOCH_YEAR = 2000;
const MIN_SEPARATION_ARCSEC = 2;
const MAX_SEPARATION_ARCSEC = 65;
/** Stellarium's extract of the WDS has one pair for each star, often a different pair from the Hipparcos one. */
const WDS_MATCH_RADIUS_ARCSEC = 3;

export interface CompanionStar extends HipparcosStar {
  /** The year in which its offset from the primary was measured. */
  epochYear: number;
}

type Secondary = Pick<CompanionStar, "direction" | "epochYear" | "magnitude" | "colorIndexBV">;

function offsetDirection(origin: Vector<"j2000">, separationArcsec: number, positionAngleDeg: number): Vector<"j2000"> {
  const angleRad = positionAngleDeg * RAD_PER_DEG;
  const unitOffset = createTangentVector(origin, Math.sin(angleRad), Math.cos(angleRad));
  return normalizeVector(addVectors(origin, scaleVector(unitOffset, separationArcsec)));
}

/** Returns the fainter components, each at its WDS measurement if there is one and otherwise at its Hipparcos offset. */
function measureSecondaries(primary: HipparcosStar, components: StellariumStar[], wdsRow: string[] = []): Secondary[] {
  const [brightest, ...secondaries] = [...components].sort((a, b) => a.magnitude - b.magnitude);
  const [, wdsYear, wdsAngleDeg, wdsSeparationArcsec] = wdsRow.map(Number);
  const isWdsUsable = secondaries.length === 1 && wdsSeparationArcsec >= MIN_SEPARATION_ARCSEC;

  return secondaries.map(({ direction: sourceDirection, magnitude, colorIndexBV }) => {
    const offset = subtractVectors(sourceDirection, brightest.direction);
    const direction = normalizeVector(addVectors(primary.direction, offset));
    if (isWdsUsable) {
      const wdsDirection = offsetDirection(primary.direction, wdsSeparationArcsec, wdsAngleDeg);
      // Stellarium has some secondaries at epoch 2000 beside a primary at epoch 1991, so both readings are compared.
      const isSamePair = [direction, sourceDirection].some(
        (reading) => getSeparationArcsec(reading, wdsDirection) <= WDS_MATCH_RADIUS_ARCSEC,
      );
      if (isSamePair) return { direction: wdsDirection, epochYear: wdsYear, magnitude, colorIndexBV };
    }
    return { direction, epochYear: HIPPARCOS_EPOCH_YEAR, magnitude, colorIndexBV };
  });
}

function createCompanions(primary: HipparcosStar, components: StellariumStar[], wdsRow?: string[]): CompanionStar[] {
  const { hip, kind, properMotion } = primary;
  const corrected = COMPANION_CORRECTIONS[hip]?.map(({ separationArcsec, positionAngleDeg, magnitude, epochYear }) => ({
    direction: offsetDirection(primary.direction, separationArcsec, positionAngleDeg),
    epochYear,
    magnitude,
    colorIndexBV: NaN,
  }));
  return (corrected ?? measureSecondaries(primary, components, wdsRow))
    .filter(({ direction }) => getSeparationArcsec(direction, primary.direction) >= MIN_SEPARATION_ARCSEC)
    .map((secondary, index) => {
      const starKey = createStarKey(hip, index + 1);
      return { id: formatStarId(starKey), starKey, hip, kind, properMotion, ...secondary };
    });
}

/** Returns the resolvable secondaries that share a main star's HIP number, brightest first. Each moves with its primary. */
export function readCompanionStars(
  context: BuildContext,
  mainStars: readonly HipparcosStar[],
  componentsByHip: Map<number, StellariumStar[]>,
): CompanionStar[] {
  const wdsRows = readHipTable(context, "stars/default/wds_hip_part.dat");
  const { findNeighbors } = createNeighborIndex(mainStars);
  const isMainStar = ({ direction, hip }: CompanionStar) =>
    findNeighbors(direction, WDS_MATCH_RADIUS_ARCSEC).some((neighbor) => neighbor.hip !== hip);
  return mainStars
    .flatMap((star) => createCompanions(star, componentsByHip.get(star.hip) ?? [], wdsRows.get(star.hip)?.[0]))
    .filter((companion) => !isMainStar(companion))
    .sort((a, b) => a.magnitude - b.magnitude);
}

/** Returns the magnitude of the brightest component together with those that are too close to it to be split. */
function getPrimaryMagnitude(components: readonly StellariumStar[]): number {
  const [brightest] = [...components].sort((a, b) => a.magnitude - b.magnitude);
  const flux = components
    .filter(({ direction }) => getSeparationArcsec(direction, brightest.direction) < MIN_SEPARATION_ARCSEC)
    .reduce((sum, { magnitude }) => sum + 10 ** (-0.4 * magnitude), 0);
  return -2.5 * Math.log10(flux);
}

/** XHIP's magnitude includes the companion for some pairs only, so a primary's own comes from Stellarium's components. */
export function addSplitMagnitudes(
  mainStars: readonly MainStar[],
  companionStars: readonly CompanionStar[],
  componentsByHip: Map<number, StellariumStar[]>,
): MainStar[] {
  const primaryHips = new Set(companionStars.map(({ hip }) => hip));
  return mainStars.map((star) => {
    const components = componentsByHip.get(star.hip) ?? [];
    if (!primaryHips.has(star.hip) || components.length < 2) return star;
    return { ...star, splitMagnitude: Math.max(star.magnitude, getPrimaryMagnitude(components)) };
  });
}

/** Returns a function that lists the stars that a telescope shows close beside one of `stars`, brightest first. */
export function createCompanionFinder(stars: readonly (HipparcosStar | CompanionStar)[]) {
  const { findNeighbors } = createNeighborIndex(stars);

  return function findCompanions(star: HipparcosStar | CompanionStar): Omit<Companion, "name">[] {
    return findNeighbors(star.direction, MAX_SEPARATION_ARCSEC)
      .map((neighbor) => {
        const secondary = [neighbor, star].find((member): member is CompanionStar => "epochYear" in member);
        return {
          id: neighbor.id,
          magnitude: neighbor.magnitude,
          separationArcsec: Number(getSeparationArcsec(star.direction, neighbor.direction).toFixed(1)),
          positionAngleDeg: Math.round(getPositionAngleDeg(star.direction, neighbor.direction)) % 360,
          epochYear: secondary && neighbor.hip === star.hip ? secondary.epochYear : CATALOG_EPOCH_YEAR,
        };
      })
      .filter((companion) => companion.separationArcsec >= MIN_SEPARATION_ARCSEC)
      .sort((a, b) => a.magnitude - b.magnitude);
  };
}

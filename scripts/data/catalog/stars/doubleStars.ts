import { createStarKey, formatStarId } from "@/core/catalog/stars/starKeys";
import type { Companion } from "@/core/catalog/types";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { addVectors, normalizeVector, subtractVectors, type Vector } from "@/core/math/vector";

import type { BuildContext } from "../../buildContext";
import { createNeighborIndex, createTangentVector, getPositionAngleDeg, getSeparationArcsec } from "../geometry";
import type { StellariumStar } from "../sources/stellariumStars";
import { readHipTable } from "../sources/textSources";
import type { HipparcosStar } from "./mainStars";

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

interface Measurement {
  direction: Vector<"j2000">;
  epochYear: number;
}

function parseWdsMeasurement(primary: HipparcosStar, row: string[]): Measurement {
  const [epochYear, positionAngleDeg, separationArcsec] = row.map(Number);
  const angleRad = positionAngleDeg * RAD_PER_DEG;
  const eastArcsec = separationArcsec * Math.sin(angleRad);
  const offset = createTangentVector(primary.direction, eastArcsec, separationArcsec * Math.cos(angleRad));
  return { direction: normalizeVector(addVectors(primary.direction, offset)), epochYear };
}

function createCompanions(primary: HipparcosStar, components: StellariumStar[], wdsRow?: string[]): CompanionStar[] {
  const [brightest, ...secondaries] = [...components].sort((a, b) => a.magnitude - b.magnitude);
  const wds = wdsRow && secondaries.length === 1 ? parseWdsMeasurement(primary, wdsRow) : undefined;

  function measureSecondary(secondary: StellariumStar): Measurement {
    const offset = subtractVectors(secondary.direction, brightest.direction);
    const direction = normalizeVector(addVectors(primary.direction, offset));
    // Stellarium has some secondaries at epoch 2000 beside a primary at epoch 1991, so both readings are compared.
    const isSamePair = (measurement: Measurement) =>
      getSeparationArcsec(measurement.direction, primary.direction) >= MIN_SEPARATION_ARCSEC &&
      [direction, secondary.direction].some(
        (reading) => getSeparationArcsec(reading, measurement.direction) <= WDS_MATCH_RADIUS_ARCSEC,
      );
    return wds && isSamePair(wds) ? wds : { direction, epochYear: HIPPARCOS_EPOCH_YEAR };
  }

  return secondaries
    .map((secondary) => ({ ...secondary, ...measureSecondary(secondary) }))
    .filter(({ direction }) => getSeparationArcsec(direction, primary.direction) >= MIN_SEPARATION_ARCSEC)
    .map(({ direction, epochYear, magnitude, colorIndexBV }, index) => {
      const starKey = createStarKey(primary.hip, index + 1);
      const { hip, kind, properMotion } = primary;
      const id = formatStarId(starKey);
      return { id, starKey, hip, kind, direction, properMotion, epochYear, magnitude, colorIndexBV };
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

/** Returns a function that lists the stars that a telescope shows close beside one of `stars`, brightest first. */
export function createCompanionFinder(stars: readonly (HipparcosStar | CompanionStar)[]) {
  const { findNeighbors } = createNeighborIndex(stars);

  return function findCompanions(star: HipparcosStar | CompanionStar): Omit<Companion, "name">[] {
    return findNeighbors(star.direction, MAX_SEPARATION_ARCSEC)
      .map((neighbor) => {
        const secondary = [neighbor, star].find((member) => "epochYear" in member);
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

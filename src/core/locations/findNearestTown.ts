import { RAD_PER_DEG, wrapSignedDegrees } from "@/core/math/scalar";
import { findPartitionPoint } from "@/core/search/findPartitionPoint";

import { readTown, type Town } from "./town";
import { COORDINATE_UNITS_PER_DEG, type TownRecords } from "./townTables";

export interface NearestTown {
  town: Town;
  /** From the town's centre. */
  distanceKm: number;
  /** From the estimated edge of its built-up area, and 0 inside it. */
  edgeDistanceKm: number;
}

interface Candidate {
  index: number;
  distanceKm: number;
  radiusKm: number;
}

const MAX_DISTANCE_KM = 100;
const KM_PER_DEG = 111.195;
/** The data has no boundaries, so a town is modelled as a disc of this population density. */
const PEOPLE_PER_KM2 = 5000;
/** A town is a district of a city that covers it, in the same region, with at least this multiple of its population. */
const CITY_POPULATION_RATIO = 3;

/** Uses the equirectangular approximation, which is adequate up to `MAX_DISTANCE_KM` at the latitudes of towns. */
function listCandidates(records: TownRecords, latDeg: number, lonDeg: number): Candidate[] {
  const { latitudes, longitudes, populations } = records;
  const findFirstRowNorthOf = (limitDeg: number) =>
    findPartitionPoint(latitudes.length, (index) => latitudes[index] < limitDeg * COORDINATE_UNITS_PER_DEG);
  const startIndex = findFirstRowNorthOf(latDeg - MAX_DISTANCE_KM / KM_PER_DEG);
  const endIndex = findFirstRowNorthOf(latDeg + MAX_DISTANCE_KM / KM_PER_DEG);

  const candidates: Candidate[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    const northDeg = latitudes[index] / COORDINATE_UNITS_PER_DEG - latDeg;
    const lonDifferenceDeg = wrapSignedDegrees(longitudes[index] / COORDINATE_UNITS_PER_DEG - lonDeg);
    const eastDeg = lonDifferenceDeg * Math.cos((latDeg + northDeg / 2) * RAD_PER_DEG);
    const distanceKm = Math.hypot(northDeg, eastDeg) * KM_PER_DEG;
    if (distanceKm > MAX_DISTANCE_KM) continue;
    candidates.push({ index, distanceKm, radiusKm: Math.sqrt(populations[index] / (Math.PI * PEOPLE_PER_KM2)) });
  }
  return candidates;
}

function findMinimum(candidates: Candidate[], getCost: (candidate: Candidate) => number): Candidate {
  return candidates.reduce((best, candidate) => (getCost(candidate) < getCost(best) ? candidate : best));
}

function selectCandidate({ areas, populations }: TownRecords, candidates: Candidate[]): Candidate {
  const coveringTowns = candidates.filter(({ distanceKm, radiusKm }) => distanceKm < radiusKm);
  if (coveringTowns.length === 0) return findMinimum(candidates, ({ distanceKm, radiusKm }) => distanceKm - radiusKm);

  const localTown = findMinimum(coveringTowns, ({ distanceKm }) => distanceKm);
  const minCityPopulation = CITY_POPULATION_RATIO * populations[localTown.index];
  const cities = coveringTowns.filter(
    ({ index }) => areas[index] === areas[localTown.index] && populations[index] >= minCityPopulation,
  );
  return findMinimum([localTown, ...cities], ({ radiusKm }) => -radiusKm);
}

export function findNearestTown(records: TownRecords, latDeg: number, lonDeg: number): NearestTown | undefined {
  const candidates = listCandidates(records, latDeg, lonDeg);
  if (candidates.length === 0) return undefined;
  const { index, distanceKm, radiusKm } = selectCandidate(records, candidates);
  return { town: readTown(records, index), distanceKm, edgeDistanceKm: Math.max(0, distanceKm - radiusKm) };
}

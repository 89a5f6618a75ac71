import { getTangentBasis } from "@/core/math/rotation";
import { addVectors, createDirection, getSeparationDeg, scaleVector } from "@/core/math/vector";

import { readReferenceTable } from "./referenceTables";

export const SITES = {
  london: { latDeg: 51.5074, lonDeg: -0.1278, elevationM: 0 },
  paris: { latDeg: 48.8566, lonDeg: 2.3522, elevationM: 35 },
  sydney: { latDeg: -33.8688, lonDeg: 151.2093, elevationM: 20 },
  tromso: { latDeg: 69.6492, lonDeg: 18.9553, elevationM: 0 },
  luxor: { latDeg: 25.6872, lonDeg: 32.6396, elevationM: 76 },
  dallas: { latDeg: 32.7767, lonDeg: -96.797, elevationM: 131 },
  northPole: { latDeg: 90, lonDeg: 0, elevationM: 0 },
  geocenter: { latDeg: 0, lonDeg: 0, elevationM: -6_378_137 },
};

const RAD_PER_MAS = Math.PI / 648_000_000;
const KM_PER_SEC_PER_AU_PER_YEAR = 4.74047;

function createStarTarget(row) {
  const direction = createDirection(row.ra_deg, row.dec_deg);
  const { east, north } = getTangentBasis(direction);
  const tangentialMas = addVectors(scaleVector(east, row.pm_ra_cosdec_mas_yr), scaleVector(north, row.pm_dec_mas_yr));
  const radialMas = scaleVector(direction, (row.rv_km_s * row.parallax_mas) / KM_PER_SEC_PER_AU_PER_YEAR);
  return { kind: "fixed", direction, properMotion: scaleVector(addVectors(tangentialMas, radialMas), RAD_PER_MAS) };
}

export const REFERENCE_STARS = readReferenceTable("star_inputs.csv").map((row) => ({
  id: `hip${row.hip}`,
  name: row.name,
  target: createStarTarget(row),
  parallaxArcsec: row.parallax_mas / 1000,
}));

/** Returns the star or body that the reference tables call `name`. */
export function getReferenceObject(name) {
  const id = name.toLowerCase();
  return REFERENCE_STARS.find((star) => star.name === name) ?? { id, name, target: { kind: "body", bodyId: id } };
}

export const getRowSite = (row) => ({ latDeg: row.lat, lonDeg: row.lon, elevationM: row.elev });

export const getSeparationArcsec = (a, b) => 3600 * getSeparationDeg(a, b);

/** `expectedTime` is a Date, an ISO string or milliseconds. */
export const getErrorSeconds = (utcMs, expectedTime) => Math.abs(utcMs - new Date(expectedTime).getTime()) / 1000;

export function createDayInterval(startTime, dayCount = 1) {
  const startUtcMs = new Date(startTime).getTime();
  return { startUtcMs, endUtcMs: startUtcMs + dayCount * 86_400_000 };
}

/** Fails with every row whose error exceeds `tolerance`. With PRINT_WORST_ERRORS=1 it prints the worst error. */
export function expectErrorsWithin(rows, tolerance, getError) {
  expect(rows.length).toBeGreaterThan(0);
  const results = rows.map((row) => ({ error: Math.abs(getError(row)), row: JSON.stringify(row) }));
  if (process.env.PRINT_WORST_ERRORS) {
    const worstError = Math.max(...results.map(({ error }) => error));
    process.stdout.write(`${worstError.toPrecision(3)}\t${expect.getState().currentTestName}\n`);
  }
  expect(results.filter(({ error }) => !(error <= tolerance))).toEqual([]);
}

import fc from "fast-check";

import { BODY_CONSTANTS } from "@/core/astro/bodies";
import { convertJ2000ToGeometric, getJ2000Coordinates, getOfDateCoordinates } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { createDirection, createHorizonDirection, getLength } from "@/core/math/vector";

import { siteArbitrary, utcMsArbitrary } from "../../support/arbitraries";
import {
  expectErrorsWithin,
  getReferenceObject,
  getRowSite,
  getSeparationArcsec,
  SITES,
} from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";

const rows = readReferenceTable("bodies.csv");
const BODY_IDS = Object.keys(BODY_CONSTANTS);

const createRowSky = (row) => createSky(getRowSite(row), row.utc.getTime());
const getRowBody = (row) => createRowSky(row).getBody(row.body.toLowerCase());
const getCoordinateErrorArcsec = ({ raHours, decDeg }, expectedRaDeg, expectedDecDeg) =>
  getSeparationArcsec(createDirection(15 * raHours, decDeg), createDirection(expectedRaDeg, expectedDecDeg));

describe.each([
  ["Sun", 1.5],
  ["Moon", 1.5],
  ["Mercury", 1.5],
  ["Venus", 1.5],
  ["Mars", 1.5],
  ["Jupiter", 1.5],
  ["Saturn", 1.5],
  ["Uranus", 5],
  ["Neptune", 5],
  ["Pluto", 35],
])("%s, within %d″ of the reference", (name, toleranceArcsec) => {
  const bodyRows = rows.filter((row) => row.body === name);
  const { target } = getReferenceObject(name);

  test("in J2000 coordinates", () => {
    expectErrorsWithin(bodyRows, toleranceArcsec, (row) =>
      getCoordinateErrorArcsec(getJ2000Coordinates(target, createRowSky(row)), row.ra_j2000_deg, row.dec_j2000_deg),
    );
  });

  test("in coordinates of date", () => {
    expectErrorsWithin(bodyRows, toleranceArcsec, (row) =>
      getCoordinateErrorArcsec(getOfDateCoordinates(target, createRowSky(row)), row.ra_app_deg, row.dec_app_deg),
    );
  });

  test("in altitude and azimuth", () => {
    expectErrorsWithin(bodyRows, toleranceArcsec, (row) => {
      const direction = convertJ2000ToGeometric(getRowBody(row).direction, createRowSky(row));
      return getSeparationArcsec(direction, createHorizonDirection(row.az_deg, row.alt_deg));
    });
  });
});

test("distances are within 0.02%", () => {
  expectErrorsWithin(rows, 0.0002, (row) => getRowBody(row).distanceAu / row.dist_au - 1);
});

test("mean diameters are within 0.2% plus 0.01″", () => {
  expectErrorsWithin(rows, 1, (row) => {
    const { bodyId, diameterDeg } = getRowBody(row);
    const meanDiameterArcsec = 3600 * diameterDeg * Math.cbrt(1 - BODY_CONSTANTS[bodyId].flattening);
    return (meanDiameterArcsec - row.diam_arcsec) / (0.002 * row.diam_arcsec + 0.01);
  });
});

test("illuminated fractions are within 0.001", () => {
  expectErrorsWithin(rows, 0.001, (row) => getRowBody(row).illuminatedFraction - row.illum);
});

test("magnitudes are within 0.25, except for a thin crescent Moon", () => {
  const comparableRows = rows.filter((row) => row.body !== "Moon" || row.elong_deg > 40);
  expectErrorsWithin(comparableRows, 0.25, (row) => getRowBody(row).magnitude - row.mag);
});

test("every body has a finite state at every site and time", () => {
  fc.assert(
    fc.property(siteArbitrary, utcMsArbitrary, fc.constantFrom(...BODY_IDS), (site, utcMs, bodyId) => {
      const body = createSky(site, utcMs).getBody(bodyId);
      const values = [
        ...body.direction,
        ...body.sunDirection,
        body.diameterDeg,
        body.magnitude,
        body.illuminatedFraction,
      ];
      expect(values.every(Number.isFinite)).toBe(true);
    }),
  );
});

test.each(["1795-01-01", "2205-01-01"])("every body has a direction on %s, outside the supported range", (date) => {
  const sky = createSky(SITES.london, Date.parse(date));
  for (const bodyId of BODY_IDS) expect(getLength(sky.getBody(bodyId).direction)).toBeCloseTo(1, 12);
});

test("a result does not depend on the calls before it", () => {
  const computeBodies = (utcMs) => BODY_IDS.map(createSky(SITES.sydney, utcMs).getBody);
  const utcMs = Date.parse("2111-11-11T11:11Z");
  const coldResult = computeBodies(utcMs);
  for (let dayCount = 100; dayCount > 0; dayCount--) computeBodies(utcMs + dayCount * 80_000_000);
  expect(computeBodies(utcMs)).toEqual(coldResult);
});

test("a time that is not finite is refused", () => {
  expect(() => createSky(SITES.london, NaN)).toThrow("utcMs must be finite, but is NaN.");
});

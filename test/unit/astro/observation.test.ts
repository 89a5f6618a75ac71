import fc from "fast-check";

import { findConstellationAbbreviation } from "@/core/astro/constellationLookup";
import {
  convertApparentToJ2000,
  convertJ2000ToGeometric,
  getTargetDirection,
  observeTarget,
} from "@/core/astro/observation";
import { getRefractionDeg } from "@/core/astro/refraction";
import { createSky } from "@/core/astro/sky";
import { createDirection, createHorizonDirection } from "@/core/math/vector";

import { directionArbitrary, siteArbitrary, utcMsArbitrary } from "../../support/arbitraries";
import {
  expectErrorsWithin,
  getReferenceObject,
  getRowSite,
  getSeparationArcsec,
  SITES,
} from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";

const starRows = readReferenceTable("stars.csv");
const isNearbyStar = (row) => getReferenceObject(row.name).parallaxArcsec > 0.3;

function getStarErrorArcsec(row) {
  const sky = createSky(getRowSite(row), row.utc.getTime());
  const direction = convertJ2000ToGeometric(getTargetDirection(getReferenceObject(row.name).target, sky), sky);
  return getSeparationArcsec(direction, createHorizonDirection(row.az_deg, row.alt_deg));
}

test("stars are within 0.5″ of ERFA", () => {
  expectErrorsWithin(
    starRows.filter((row) => !isNearbyStar(row)),
    0.5,
    getStarErrorArcsec,
  );
});

test("the nearest stars, whose annual parallax is ignored, are within 1″ of ERFA", () => {
  expectErrorsWithin(starRows.filter(isNearbyStar), 1, getStarErrorArcsec);
});

test("an observation is the reference position raised by refraction", () => {
  expectErrorsWithin(starRows, 1, (row) => {
    const sky = createSky(getRowSite(row), row.utc.getTime());
    const { azDeg, altDeg } = observeTarget(getReferenceObject(row.name).target, sky);
    const expectedDirection = createHorizonDirection(row.az_deg, row.alt_deg + getRefractionDeg(row.alt_deg));
    return getSeparationArcsec(createHorizonDirection(azDeg, altDeg), expectedDirection);
  });
});

test("an apparent direction survives a round trip through J2000, also at the zenith and nadir", () => {
  fc.assert(
    fc.property(siteArbitrary, utcMsArbitrary, directionArbitrary, (site, utcMs, direction) => {
      const sky = createSky(site, utcMs);
      const target = { kind: "fixed", direction: convertApparentToJ2000(direction, sky) };
      const result = observeTarget(target, sky).direction;
      expect(getSeparationArcsec(result, direction)).toBeLessThan(0.01);
    }),
    { examples: [1, -1].map((z) => [SITES.london, 0, [0, 0, z]]) },
  );
});

test("every reference point lies in its constellation", () => {
  const mismatchedRows = readReferenceTable("constellations.csv").filter(
    (row) => findConstellationAbbreviation(createDirection(row.ra_j2000_deg, row.dec_j2000_deg)) !== row.constellation,
  );
  expect(mismatchedRows).toEqual([]);
});

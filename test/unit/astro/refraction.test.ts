import fc from "fast-check";

import { getApparentAltDeg, getGeometricAltDeg, getRefractionDeg } from "@/core/astro/refraction";

import { createNumberArbitrary } from "../../support/arbitraries";
import { expectErrorsWithin } from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";

test("refraction is within 10″ of Swiss Ephemeris", () => {
  const rows = readReferenceTable("refraction.csv");
  expectErrorsWithin(rows, 10, (row) => 3600 * getRefractionDeg(row.airless_alt_deg) - row.swiss_arcsec);
});

test.each([-90, 90])("refraction is zero at %d°", (altDeg) => {
  expect(getRefractionDeg(altDeg)).toBe(0);
});

test.each([-1, 0, 10])("refraction is continuous at %d°", (altDeg) => {
  expect(getRefractionDeg(altDeg - 1e-9)).toBeCloseTo(getRefractionDeg(altDeg + 1e-9), 8);
});

test("the inverse recovers every geometric altitude", () => {
  fc.assert(
    fc.property(createNumberArbitrary(-90, 90), (altDeg) => {
      expect(getGeometricAltDeg(getApparentAltDeg(altDeg))).toBeCloseTo(altDeg, 6);
    }),
    { examples: [[90], [-90], [-64.197], [-1], [-0.7]] },
  );
});

import { createAstroTime } from "@/core/astro/timeScales";

import { expectErrorsWithin } from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";

const rows = readReferenceTable("deltat.csv");

function getDeltaTSeconds(utcMs) {
  const { tt, ut } = createAstroTime(utcMs);
  return (tt - ut) * 86_400;
}

// The bundled table is built from the swiss_s column, so the comparison is with the other model.
test("ΔT is within 1 s of Skyfield up to 2027", () => {
  const pastRows = rows.filter((row) => row.year <= 2027);
  expectErrorsWithin(pastRows, 1, (row) => getDeltaTSeconds(Date.UTC(row.year, 0, 1)) - row.skyfield_s);
});

test("ΔT is continuous at every node, including the ends of the table", () => {
  expectErrorsWithin(
    rows,
    0.05,
    ({ year }) => getDeltaTSeconds(Date.UTC(year, 0, 5)) - getDeltaTSeconds(Date.UTC(year, 0, -3)),
  );
});

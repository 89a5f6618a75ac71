import { getEarthShadow, getLunarObscuration, getSolarObscuration } from "@/core/astro/eclipseGeometry";
import { createSky } from "@/core/astro/sky";

import { expectErrorsWithin, getRowSite, getSeparationArcsec, SITES } from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";

const rows = readReferenceTable("events.csv");
const lunarEclipseRows = rows.filter((row) => row.kind === "lunar_eclipse");

test("the covered fraction of the Sun is within 0.005 at each eclipse's peak", () => {
  const solarEclipseRows = rows.filter((row) => row.kind === "solar_eclipse");
  expectErrorsWithin(
    solarEclipseRows,
    0.005,
    (row) => getSolarObscuration(createSky(getRowSite(row), row.utc.getTime())) - row.obscuration,
  );
});

test("none of the Sun is covered just before first contact", () => {
  expect(getSolarObscuration(createSky(SITES.luxor, Date.parse("2027-08-02T08:40:10Z")))).toBe(0);
});

test.each([
  ["umbraRadiusDeg", "c1_utc"],
  ["umbraRadiusDeg", "c4_utc"],
  ["penumbraRadiusDeg", "p1_utc"],
])("from a site, the circle of %s touches the Moon within 10″ at %s", (radiusName, column) => {
  expectErrorsWithin(
    lunarEclipseRows.filter((row) => row[column]),
    10,
    (row) => {
      const sky = createSky(SITES.sydney, row[column].getTime());
      const moon = sky.getBody("moon");
      const shadow = getEarthShadow(sky);
      return getSeparationArcsec(moon.direction, shadow.center) - 3600 * (shadow[radiusName] + moon.diameterDeg / 2);
    },
  );
});

test("the whole Moon is in the umbra at the peak of each total eclipse", () => {
  const totalRows = lunarEclipseRows.filter((row) => row.type === "total");
  expectErrorsWithin(totalRows, 0, (row) => getLunarObscuration(createSky(SITES.london, row.utc.getTime())) - 1);
});

import { findConjunctions } from "@/core/planning/events/conjunctions";
import { findLunarEclipses } from "@/core/planning/events/lunarEclipses";
import { findMoonPhases } from "@/core/planning/events/moonPhases";
import { findOccultations } from "@/core/planning/events/occultations";
import { findOppositions } from "@/core/planning/events/planetEvents";
import { findSolarEclipses } from "@/core/planning/events/solarEclipses";

import { createDayInterval, getErrorSeconds, getReferenceObject, SITES } from "../../support/astronomy";

describe("the total solar eclipse of 2027-08-02", () => {
  const findEclipse = (site) => findSolarEclipses(site, createDayInterval("2027-08-02"))[0];

  test("is shown during totality at Luxor", () => {
    expect(getErrorSeconds(findEclipse(SITES.luxor).view.utcMs, "2027-08-02T10:05:19Z")).toBeLessThan(5);
  });

  test("is partial in London", () => {
    expect(findEclipse(SITES.london)).toMatchObject({
      globalType: "total",
      local: { visibleCover: { type: "partial" } },
    });
  });

  test("misses the North Pole, although the Sun is up", () => {
    expect(findEclipse(SITES.northPole)).toMatchObject({ local: null, visibility: { status: "outsidePath" } });
  });

  test("has one id at every site", () => {
    expect(findEclipse(SITES.sydney).id).toBe(findEclipse(SITES.luxor).id);
  });
});

test("in Rome the Sun sets before the peak of the eclipse of 2026-08-12, so less cover is seen", () => {
  const rome = { latDeg: 41.9, lonDeg: 12.5, elevationM: 0 };
  const [{ local }] = findSolarEclipses(rome, createDayInterval("2026-08-12"));
  expect(local.peak.altDeg).toBeLessThan(0);
  expect(local.visibleCover.obscuration).toBeLessThan(local.peakCover.obscuration - 0.1);
});

test.each([
  ["dallas", "total"],
  ["london", "partial"],
  ["luxor", "penumbral"],
])("the deepest stage of the lunar eclipse of 2025-03-14 seen from %s is %s", (siteName, expectedType) => {
  expect(findLunarEclipses(SITES[siteName], createDayInterval("2025-03-14"))[0].visibleType).toBe(expectedType);
});

test("the lunar eclipse of 2028-12-31 is below the horizon in Dallas", () => {
  const [eclipse] = findLunarEclipses(SITES.dallas, createDayInterval("2028-12-31"));
  expect(eclipse).toMatchObject({ visibleType: null, visibility: { status: "belowHorizon" } });
});

test.each([
  ["Saturn", "2024-08-21", "visible"],
  ["Venus", "2025-09-19", "daylight"],
])("the occultation of %s on %s in London has the status %s", (name, date, expectedStatus) => {
  const [occultation] = findOccultations(getReferenceObject(name), SITES.london, createDayInterval(date));
  expect(occultation.visibility.status).toBe(expectedStatus);
});

test("an occultation is shown just before the object disappears", () => {
  const [{ view, contacts }] = findOccultations(
    getReferenceObject("Mars"),
    SITES.dallas,
    createDayInterval("2025-01-14"),
  );
  expect(contacts.start.utcMs - view.utcMs).toBe(180_000);
});

test("an occultation that misses the site is not listed", () => {
  expect(findOccultations(getReferenceObject("Mars"), SITES.london, createDayInterval("2025-01-14"))).toEqual([]);
});

test("a star's occultation under the horizon is not listed", () => {
  expect(findOccultations(getReferenceObject("Alcyone"), SITES.london, createDayInterval("2027-01-18"))).toEqual([]);
});

test("the new Moon is lost in the Sun's glare", () => {
  const [newMoon] = findMoonPhases(SITES.london, createDayInterval("2027-10-29"));
  expect(newMoon.visibility).toEqual({ status: "nearSun" });
});

test("a planet at opposition is shown due south of London", () => {
  const [{ view }] = findOppositions("jupiter", SITES.london, createDayInterval("2027-02-11"));
  expect(view.azDeg).toBeCloseTo(180, 0);
});

test("the great conjunction of 2020 is shown in London at dusk on the same day", () => {
  const pair = { objects: ["Jupiter", "Saturn"].map(getReferenceObject), maxSeparationDeg: 1 };
  const [{ view }] = findConjunctions(pair, SITES.london, createDayInterval("2020-12-21"));
  expect(getErrorSeconds(view.utcMs, "2020-12-21T16:35Z")).toBeLessThan(600);
});

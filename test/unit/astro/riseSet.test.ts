import { getGeometricAltDeg } from "@/core/astro/refraction";
import { findHorizonCrossings, findRiseAndSet, findTransits } from "@/core/astro/riseSet";
import { createTrack, findHighestAltitude, findIntervalsAbove } from "@/core/astro/track";
import { TWILIGHT_SUN_ALT_DEG } from "@/core/astro/twilight";

import {
  createDayInterval,
  expectErrorsWithin,
  getErrorSeconds,
  getReferenceObject,
  getRowSite,
  SITES,
} from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";

const rows = readReferenceTable("riseset.csv");
const transitRows = rows.filter((row) => row.transit_utc);
const createRowTrack = (row) => createTrack(getReferenceObject(row.body).target, getRowSite(row));

function findRowCrossings(row) {
  const interval = createDayInterval(row.utc, row.window_days);
  if (row.kind === "riseset") return findHorizonCrossings(createRowTrack(row), interval);
  return findIntervalsAbove(createRowTrack(row), TWILIGHT_SUN_ALT_DEG[row.kind], interval)
    .flatMap(({ startUtcMs, endUtcMs }) => [
      { utcMs: startUtcMs, isAscending: true },
      { utcMs: endUtcMs, isAscending: false },
    ])
    .filter(({ utcMs }) => utcMs > interval.startUtcMs && utcMs < interval.endUtcMs);
}

describe("rises, sets, dawns and dusks", () => {
  const cases = rows.flatMap((row) => {
    const crossings = findRowCrossings(row);
    return [
      {
        row,
        expectedTime: row.rise_utc,
        rate: row.rise_rate,
        crossing: crossings.find(({ isAscending }) => isAscending),
      },
      {
        row,
        expectedTime: row.set_utc,
        rate: row.set_rate,
        crossing: crossings.find(({ isAscending }) => !isAscending),
      },
    ];
  });

  test("are found exactly where the reference has one", () => {
    expect(cases.filter(({ expectedTime, crossing }) => Boolean(expectedTime) !== Boolean(crossing))).toEqual([]);
  });

  test("are within 2 s plus the time to move 25″", () => {
    expectErrorsWithin(
      cases.filter(({ expectedTime }) => expectedTime),
      1,
      ({ expectedTime, rate, crossing }) => getErrorSeconds(crossing.utcMs, expectedTime) / (2 + 25 / rate),
    );
  });

  test("are within 2 s when the altitude changes by at least 1″ a second", () => {
    expectErrorsWithin(
      cases.filter(({ rate }) => rate >= 1),
      2,
      ({ expectedTime, crossing }) => getErrorSeconds(crossing.utcMs, expectedTime),
    );
  });
});

test("the state over 24 hours equals the reference", () => {
  const expectedStates = {
    normal: "risesAndSets",
    no_rise: "doesNotRise",
    no_set: "doesNotSet",
    always_up: "alwaysUp",
    always_down: "alwaysDown",
  };
  const mismatchedRows = rows
    .filter((row) => row.kind === "riseset")
    .filter(
      (row) => findRiseAndSet(createRowTrack(row), createDayInterval(row.utc)).state !== expectedStates[row.state_24h],
    );
  expect(mismatchedRows).toEqual([]);
});

test("transits are within 5 s", () => {
  expectErrorsWithin(transitRows, 5, (row) => {
    const [transitUtcMs] = findTransits(createRowTrack(row), createDayInterval(row.utc, 2));
    return getErrorSeconds(transitUtcMs, row.transit_utc);
  });
});

test("a star's highest altitude in a day is its transit altitude, within 2″", () => {
  expectErrorsWithin(
    transitRows.filter((row) => row.hip),
    2,
    (row) => {
      const { altDeg } = findHighestAltitude(createRowTrack(row), createDayInterval(row.utc));
      return 3600 * (getGeometricAltDeg(altDeg) - row.transit_alt_deg);
    },
  );
});

test.each([
  ["london", "Z", "08:00", "16:20"],
  ["sydney", "+11:00", "05:59", "20:09"],
])("sunrise and sunset in %s on 2027-01-15 round to the published minutes", (siteName, offset, riseTime, setTime) => {
  const track = createTrack(getReferenceObject("Sun").target, SITES[siteName]);
  const { riseUtcMs, setUtcMs } = findRiseAndSet(track, createDayInterval(`2027-01-15T00:00${offset}`));
  expect(getErrorSeconds(riseUtcMs, `2027-01-15T${riseTime}${offset}`)).toBeLessThan(30);
  expect(getErrorSeconds(setUtcMs, `2027-01-15T${setTime}${offset}`)).toBeLessThan(30);
});

test("the Moon does not rise in London on 2027-01-28", () => {
  const track = createTrack(getReferenceObject("Moon").target, SITES.london);
  expect(findRiseAndSet(track, createDayInterval("2027-01-28")).state).toBe("doesNotRise");
});

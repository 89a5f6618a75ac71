import { Body, Observer, SearchAltitude, SearchHourAngle } from "astronomy-engine";

import { findNightfallUtcMs } from "@/core/time/nightfall";
import { MS_PER_MINUTE } from "@/core/time/units";

const WINTER_NOON = new Date("2027-01-15T12:00:00Z");
const SUMMER_NOON = new Date("2027-06-21T12:00:00Z");

function findNightfall(latDeg, date) {
  return findNightfallUtcMs({ latDeg, lonDeg: 0, elevationM: 0 }, date.getTime());
}

describe("findNightfallUtcMs", () => {
  it("returns when the Sun sinks to 12° below the horizon", () => {
    const expected = SearchAltitude(Body.Sun, new Observer(51.5, 0, 0), -1, WINTER_NOON, 1, -12).date.getTime();
    expect(Math.abs(findNightfall(51.5, WINTER_NOON) - expected)).toBeLessThan(MS_PER_MINUTE);
  });

  it("returns solar midnight on a night that stays in twilight", () => {
    const expected = SearchHourAngle(Body.Sun, new Observer(60, 0, 0), 12, SUMMER_NOON).time.date.getTime();
    expect(Math.abs(findNightfall(60, SUMMER_NOON) - expected)).toBeLessThan(MS_PER_MINUTE);
  });

  it("returns null under the midnight Sun", () => {
    expect(findNightfall(75, SUMMER_NOON)).toBeNull();
  });
});

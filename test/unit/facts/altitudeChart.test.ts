import fc from "fast-check";

import { createBodyTarget } from "@/core/astro/bodies";
import { isInInterval } from "@/core/astro/timeInterval";
import { createTrack } from "@/core/astro/track";
import { buildAltitudeChart } from "@/core/facts/altitudeChart";

import { loadScenario } from "./factsTestSupport";

async function loadChart(...scenario) {
  const { track, utcMs, format } = await loadScenario(...scenario);
  return buildAltitudeChart(track, utcMs, format);
}

test.each(["2027-01-15T10:00Z", "2027-01-15T21:00Z", "2027-01-16T05:00Z"])(
  "at %s the chart shows the night of 15 January",
  async (time) => {
    const { interval } = await loadChart("M42", "london", time);
    expect(isInInterval(Date.parse("2027-01-16T00:00Z"), interval)).toBe(true);
  },
);

test("a winter night runs from day through each twilight and back", async () => {
  const { bands } = await loadChart("M42");
  const evening = ["day", "civil", "nautical", "astronomical"];
  expect(bands.map(({ phase }) => phase)).toEqual([...evening, "night", ...[...evening].reverse()]);
});

test("M42, at declination −5.4°, peaks 33° up at latitude 51.5°", async () => {
  expect((await loadChart("M42")).summary).toMatch(/^Highest in a dark sky at .*, 33° up\.$/);
});

test("the Sun is plotted through the day, and peaks 62° up at midsummer in London", async () => {
  expect(await loadChart("Sun", "london", "2027-06-21T09:00Z")).toMatchObject({
    period: "day",
    summary: expect.stringMatching(/^Highest at 13:0\d, 62° up\.$/),
  });
});

test("a star that never rises is below the horizon all night", async () => {
  expect((await loadChart("Canopus")).summary).toBe("Below the horizon all night.");
});

test("under the midnight Sun a star is up only in daylight", async () => {
  expect((await loadChart("Vega", "tromso", "2027-06-21T22:00Z")).summary).toMatch(/^Up only in daylight/);
});

test("every site and date gives a chart of at most a day, with finite altitudes", () => {
  const sites = fc.record({
    latDeg: fc.integer({ min: -90, max: 90 }),
    lonDeg: fc.integer({ min: -180, max: 180 }),
    elevationM: fc.constant(0),
  });
  const times = fc.integer({ min: Date.UTC(1800, 0), max: Date.UTC(2201, 0) - 1 });
  fc.assert(
    fc.property(sites, times, (site, utcMs) => {
      const track = createTrack(createBodyTarget("moon"), site);
      const { interval, samples } = buildAltitudeChart(track, utcMs, { timeZone: "UTC", uses24HourClock: true });
      const hourCount = (interval.endUtcMs - interval.startUtcMs) / 3_600_000;
      return hourCount > 1 && hourCount <= 24 && samples.every(({ altDeg }) => Math.abs(altDeg) <= 90);
    }),
    { numRuns: 40 },
  );
});

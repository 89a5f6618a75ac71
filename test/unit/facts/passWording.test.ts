import { createTrack } from "@/core/astro/track";
import { describePass, describeSkyPosition } from "@/core/facts/passWording";

import { expectErrorsWithin, getReferenceObject, getRowSite } from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";
import { loadScenario } from "./factsTestSupport";

async function loadPass(...scenario) {
  const { track, utcMs, format } = await loadScenario(...scenario);
  return describePass(track, utcMs, format);
}

async function loadSkyPosition(...scenario) {
  const { track, sky, format } = await loadScenario(...scenario);
  return describeSkyPosition(track, sky, format);
}

describe("describePass", () => {
  test("the next rise or set is that of the reference table, to the nearest minute", () => {
    const rows = readReferenceTable("riseset.csv").filter(
      (row) => row.kind === "riseset" && row.state_24h === "normal" && Math.min(row.rise_rate, row.set_rate) > 5,
    );
    expectErrorsWithin(rows, 35, (row) => {
      const track = createTrack(getReferenceObject(row.body).target, getRowSite(row));
      const pass = describePass(track, row.utc.getTime(), { timeZone: "UTC", uses24HourClock: true });
      const [text, expected] = row.rise_utc < row.set_utc ? [pass.rise, row.rise_utc] : [pass.set, row.set_utc];
      const [hour, minute] = text.value.split(":").map(Number);
      const errorSeconds = Math.abs(new Date(expected).setUTCHours(hour, minute, 0) - expected) / 1000;
      return Math.min(errorSeconds, 86_400 - errorSeconds);
    });
  });

  test("a set after midnight is named as tomorrow's", async () => {
    const { rise, set } = await loadPass("M42", "london", "2027-01-15T21:00Z");
    expect([rise.day, set.day]).toEqual([undefined, "tomorrow"]);
  });

  test("after midnight the pass under way rose yesterday", async () => {
    const { rise, set } = await loadPass("M42", "london", "2027-01-16T01:00Z");
    expect([rise.day, set.day]).toEqual(["yesterday", undefined]);
  });

  test("an ordinary pass has no note", async () => {
    expect((await loadPass("M42")).note).toBeUndefined();
  });

  test("M31 never sets in Paris, and still has a transit", async () => {
    expect(await loadPass("M31", "paris")).toMatchObject({ set: { value: "Never sets" }, transit: { isTime: true } });
  });

  test("Canopus never rises in London", async () => {
    expect((await loadPass("Canopus", "london")).rise.value).toBe("Never rises");
  });

  test("the midsummer Sun at Tromsø stays up from May to July", async () => {
    expect(await loadPass("Sun", "tromso", "2027-06-21T12:00Z")).toMatchObject({
      note: expect.stringContaining("stays up all day"),
      rise: { day: expect.stringMatching(/May$/) },
      set: { day: expect.stringMatching(/Jul$/) },
    });
  });

  test("the midwinter Sun at Tromsø stays down until January", async () => {
    expect(await loadPass("Sun", "tromso", "2027-12-21T12:00Z")).toMatchObject({
      note: expect.stringContaining("stays below the horizon all day"),
      rise: { day: expect.stringMatching(/Jan 2028$/) },
    });
  });

  test.each(["02:00", "20:00"])("the Moon does not rise in London on 28 January 2027, seen at %s", async (time) => {
    const { note } = await loadPass("Moon", "london", `2027-01-28T${time}Z`);
    expect(note).toBe("It does not rise today.");
  });
});

describe("describeSkyPosition", () => {
  test("Polaris stands in the north at about the latitude", async () => {
    expect(await loadSkyPosition("Polaris", "london")).toMatch(/^5[12]° up in the north$/);
  });

  test("the Sun at night gives tomorrow's sunrise", async () => {
    expect(await loadSkyPosition("Sun", "london")).toMatch(/^Below horizon · rises 0[78]:\d\d tomorrow$/);
  });

  test("a star that never rises says so", async () => {
    expect(await loadSkyPosition("Polaris", "sydney")).toBe("Below horizon · never rises here");
  });
});

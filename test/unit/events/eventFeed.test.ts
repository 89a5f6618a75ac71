import { createEventFeed, extendEventFeed, isFeedComplete } from "@/core/planning/events/eventFeed";

import { runToCompletion } from "../../support/runToCompletion";
import { LONDON } from "../tonight/tonightTestSupport";

function loadFirstPage(startTime, filter) {
  const query = { ...LONDON, startUtcMs: Date.parse(startTime), stars: [], isVisibleOnly: false, ...filter };
  return runToCompletion(extendEventFeed(createEventFeed(query)));
}

test("a filter lists only its kinds", () => {
  const { events } = loadFirstPage("2027-01-01", { kinds: ["season"] });
  expect(new Set(events.map(({ kind }) => kind))).toEqual(new Set(["season"]));
});

test("a second page continues the first without a gap or a repeat", () => {
  const { events } = runToCompletion(extendEventFeed(loadFirstPage("2027-01-01", { kinds: ["moonPhase"] })));
  const cycle = ["new", "firstQuarter", "full", "lastQuarter"];
  expect(events.length).toBeGreaterThanOrEqual(20);
  expect(events.map(({ phase }) => phase)).toEqual(events.map((_, index) => cycle[index % 4]));
});

test("the visibility filter leaves out the new Moon", () => {
  const { events } = loadFirstPage("2027-01-01", { kinds: ["moonPhase"], isVisibleOnly: true });
  expect(new Set(events.map(({ phase }) => phase))).toEqual(new Set(["firstQuarter", "full", "lastQuarter"]));
});

test("a page with no matches stops after five years and can be continued", () => {
  const feed = loadFirstPage("2027-01-01", { kinds: [] });
  expect(feed.endUtcMs).toBe(Date.parse("2032-01-01"));
  expect(isFeedComplete(feed)).toBe(false);
});

test("the feed is complete at the end of 2200", () => {
  const feed = loadFirstPage("2200-10-01", { kinds: ["season"] });
  expect(feed.events.map(({ season }) => season)).toEqual(["decemberSolstice"]);
  expect(isFeedComplete(feed)).toBe(true);
});

test("conjunctions in the Sun's glare are omitted", () => {
  const { events } = loadFirstPage("2027-08-01", { kinds: ["conjunction"] });
  expect(events.map(({ visibility }) => visibility.status)).not.toContain("nearSun");
});

test("the Moon and Jupiter are shown well up, although they are closest after setting", () => {
  const [{ objects, view }] = loadFirstPage("2027-03-18", { kinds: ["conjunction"] }).events;
  expect(objects.map(({ id }) => id)).toEqual(["moon", "jupiter"]);
  expect(view.altDeg).toBeGreaterThan(15);
});

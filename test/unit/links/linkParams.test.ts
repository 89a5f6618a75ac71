import fc from "fast-check";

import { parseLinkSite, parseLinkTime, parseLinkView } from "@/core/links/linkParams";

let notices;
const reportProblem = (message) => notices.push(message);
beforeEach(() => {
  notices = [];
});

test("a bad value is named and the rest of the view is kept", () => {
  const view = parseLinkView({ az: "90", alt: "up", fov: "60" }, reportProblem);
  expect([view, notices]).toEqual([{ azDeg: 90, fovDeg: 60 }, ["Ignored in the link: alt must be a number"]]);
});

test("a site without an elevation is at sea level", () => {
  expect(parseLinkSite({ lat: "-33.87", lon: "151.21" }, reportProblem)).toEqual({
    latDeg: -33.87,
    lonDeg: 151.21,
    elevationM: 0,
  });
});

test("a latitude out of range discards the site with one notice", () => {
  const site = parseLinkSite({ lat: "95", lon: "10" }, reportProblem);
  expect([site, notices]).toEqual([undefined, ["Ignored in the link: lat must be between −90 and 90"]]);
});

test.each([{ lat: "45" }, { lat: "45", lon: "" }])("a latitude without a longitude is reported: %j", (params) => {
  parseLinkSite(params, reportProblem);
  expect(notices).toEqual(["Ignored in the link: a place needs both lat and lon"]);
});

test("a time outside 1800–2200 is ignored with the range message", () => {
  const utcMs = parseLinkTime({ time: "1750-01-01T00:00:00Z" }, "UTC", reportProblem);
  expect([utcMs, notices]).toEqual([undefined, [expect.stringContaining("Date outside supported range")]]);
});

test("any text gives a field within range or none", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.double().map(String)), (fov) => {
      const { fovDeg = 60 } = parseLinkView({ fov }, reportProblem);
      expect(fovDeg >= 0.24 && fovDeg <= 120).toBe(true);
    }),
  );
});

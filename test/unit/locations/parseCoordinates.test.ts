import fc from "fast-check";

import { formatCoordinates } from "@/core/locations/formatCoordinates";
import { parseCoordinates } from "@/core/locations/parseCoordinates";

import { siteArbitrary } from "../../support/arbitraries";

describe("one angle", () => {
  test.each([
    ["48,14", 48.14],
    ["48,137", 48.137],
    ["48.", 48],
    ["+48.14°", 48.14],
    ["90", 90],
    ["−22.91", -22.91],
    ["-22.91 S", -22.91],
    ["22.91 South", -22.91],
    ["22°54′36″S", -22.91],
    ["22º 54’ 36” S", -22.91],
    ["22˚54'36''S", -22.91],
    ["22 54 36 s", -22.91],
    ["S 22° 54,6'", -22.91],
    ["-22:54:36", -22.91],
    ["22-54-36S", -22.91],
    ["22 deg 54 min 36 sec S", -22.91],
    ["22d 54m 36s", 22.91],
    ["22d 54m 36s S", -22.91],
    ["22d 54m 36south", -22.91],
  ])("parses latitude %j as %d", (text, expected) => {
    expect(parseCoordinates(text, "latitude").value).toEqual({ angleDeg: expect.closeTo(expected, 9) });
  });

  test.each([
    ["W68.2", -68.2],
    ["68.2e", 68.2],
    ["-0 07 48", -0.13],
    ["-180", -180],
  ])("parses longitude %j as %d", (text, expected) => {
    expect(parseCoordinates(text, "longitude").value).toEqual({ angleDeg: expect.closeTo(expected, 9) });
  });
});

describe("a pair", () => {
  test.each([
    "51.475, -0.13",
    "51.475,-0.13",
    "51.475\t-0.13",
    "(51.475, -0.13)",
    "51,475 -0,13",
    "51,475, -0,13",
    "51,475,-0,13",
    "51,475; -0,13",
    "51.475° N, 0.13° W",
    "51.475N0.13W",
    "0.13 W 51.475 N",
    "N51 28.500 W000 07.800",
    "51 28 30 -0 07 48",
    `51°28'30.0"N 0°07'48.0"W`,
    "51°28′30″N 0°07′48″W\ufeff / \ufeff51.475°N 0.13°W\ufeff / 51.475; -0.13",
    "Lat: 51.475, Long: -0.13",
    "geo:51.475,-0.13",
    "https://www.google.com/maps/@51.475,-0.13,15z",
    "https://www.google.com/maps/place/Park/@51.2,-0.4,9z/data=!8m2!3d51.475!4d-0.13",
  ])("parses %j", (text) => {
    expect(parseCoordinates(text, "latitude").value).toEqual({
      angleDeg: expect.closeTo(51.475, 9),
      otherAxisDeg: expect.closeTo(-0.13, 9),
    });
  });

  test("starts with the latitude in the longitude field too", () => {
    expect(parseCoordinates("51.4769, -0.0005", "longitude").value).toEqual({
      angleDeg: -0.0005,
      otherAxisDeg: 51.4769,
    });
  });

  test("inverts formatCoordinates", () => {
    fc.assert(
      fc.property(siteArbitrary, (site) => {
        const { angleDeg, otherAxisDeg } = parseCoordinates(formatCoordinates(site), "latitude").value;
        expect(Math.abs(angleDeg - site.latDeg)).toBeLessThan(0.0051);
        expect(Math.abs(otherAxisDeg - site.lonDeg)).toBeLessThan(0.0051);
      }),
    );
  });
});

describe("invalid text", () => {
  test.each([
    ["", "Latitude is required"],
    ["90 00 01", "Latitude must be between −90 and 90"],
    ["51.5, 200.5", "Longitude must be between −180 and 180"],
    ["68.2 W", "Latitude takes N or S, not W"],
    ["51 N 12 S", "Longitude takes E or W"],
    ["-22.9 N", "The minus sign and N disagree"],
    ["+22.9 S", "The plus sign and S disagree"],
    ["22 60", "Latitude minutes must be less than 60"],
    ["22 54 60", "Latitude seconds must be less than 60"],
    ["48, 14", "The comma could mark decimals or separate two numbers"],
    ["48,14,11", "The comma could mark decimals or separate two numbers"],
    ["22.5° 30′", "Latitude must be a number"],
    ["22 54.5 36", "Latitude must be a number"],
    ["N 22 S", "Latitude must be a number"],
    ["1e1", "Latitude must be a number"],
    ["London", "Latitude must be a number"],
  ])("rejects latitude %j with %j", (text, expected) => {
    expect(parseCoordinates(text, "latitude").message).toContain(expected);
  });

  test("rejects overlong text", () => {
    expect(parseCoordinates("1 ".repeat(100_000), "latitude").ok).toBe(false);
  });

  test("any text gives a latitude in range or a message", () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...`0159 .,-+°'"nsew;`) }), (text) => {
        const result = parseCoordinates(text, "latitude");
        return result.ok ? Math.abs(result.value.angleDeg) <= 90 : result.message.length > 0;
      }),
      { numRuns: 2000 },
    );
  });
});

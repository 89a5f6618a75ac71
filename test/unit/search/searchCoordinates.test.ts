import fc from "fast-check";

import { createSkyPoint } from "@/core/catalog/positionIds";
import { searchCoordinates } from "@/core/search/searchCoordinates";

import { directionArbitrary } from "../../support/arbitraries";

const getPointNames = (query) => searchCoordinates(query).objects.map((point) => point.name);

test.each([
  "5h 30m 00s −5° 15′ 00″",
  "05h30m00s -05d15m00s",
  "5h30m -5°15'",
  "05:30:00 -05:15:00",
  "05 30 00.0 -05 15 00",
  "RA 5h 30m, Dec -5° 15’",
  "RA: 5:30 Dec: –5:15",
  "5h 30m 5° 15′ S",
  "5.5h -5.25",
  "82.5, -5.25",
  "82,5 -5,25",
  "82.5° -5.25°",
  "J053000.0-051500",
])("%s is read as one southern point", (query) => {
  expect(getPointNames(query)).toEqual(["05h 30m 00.0s, −05° 15′ 00″"]);
});

test.each([
  "5 30 00 22 15 00",
  "5 30 22 15",
  "5:30 22:15",
  "82.5 22.25",
  "82.5,22.25",
  "82,5 22,25",
  "5h30m00s 22d15m00s",
  "5h 30m 22° 15′ N",
  "5h 30m 22.25",
])("%s is read as one northern point", (query) => {
  expect(getPointNames(query)).toEqual(["05h 30m 00.0s, +22° 15′ 00″"]);
});

test("a declination between −1° and 0° keeps its sign", () => {
  expect(getPointNames("5h -00 30")).toEqual(["05h 00m 00.0s, −00° 30′ 00″"]);
});

test("a right ascension that could be degrees or hours gives both points", () => {
  expect(getPointNames("15.0 +10")).toEqual(["01h 00m 00.0s, +10° 00′ 00″", "15h 00m 00.0s, +10° 00′ 00″"]);
});

test.each([
  ["25h +10", "Right ascension must be between 0h and 24h, or 0° and 360°"],
  ["-5 +10", "Right ascension must be between 0h and 24h, or 0° and 360°"],
  ["5h +95", "Declination must be between −90° and 90°"],
  ["5h 61m +10", "Minutes and seconds must be less than 60"],
])("%s is refused with its cause", (query, notice) => {
  expect(searchCoordinates(query)).toEqual({ objects: [], notice });
});

test.each(["61 Cyg", "47 Tuc", "m 31", "7000", "9 s", "5h 35m", "Sh2-155"])("%s is not coordinates", (query) => {
  expect(searchCoordinates(query)).toBeUndefined();
});

test("the name of a point is read as that point", () => {
  fc.assert(
    fc.property(directionArbitrary, (direction) => {
      const { name } = createSkyPoint(direction);
      expect(getPointNames(name)).toEqual([name]);
    }),
  );
});

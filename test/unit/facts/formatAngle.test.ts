import fc from "fast-check";

import { formatAngularSize, formatAzimuth, formatRightAscension, formatSignedAngle } from "@/core/format/formatAngle";

function parseSexagesimal(text) {
  const [whole, minutes, seconds] = text.match(/[\d.]+/g).map(Number);
  return { minutes, seconds, value: (text.startsWith("−") ? -1 : 1) * (whole + minutes / 60 + seconds / 3600) };
}

test.each([
  [41.269167, "+41° 16′ 09″"],
  [-0.299167, "−0° 17′ 57″"],
  [29.99999, "+30° 00′ 00″"],
  [-0.00001, "+0° 00′ 00″"],
])("a signed angle of %p° reads %s", (angleDeg, expected) => {
  expect(formatSignedAngle(angleDeg)).toBe(expected);
});

test("an azimuth that rounds to 360° reads 0°", () => {
  expect(formatAzimuth(359.99999)).toBe("0° 00′ 00″");
});

test("a right ascension that rounds to 24h reads 0h", () => {
  expect(formatRightAscension(23.999999)).toBe("0h 00m 00.0s");
});

test("any signed angle reads back to half an arcsecond, with no field of 60", () => {
  fc.assert(
    fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (angleDeg) => {
      const { minutes, seconds, value } = parseSexagesimal(formatSignedAngle(angleDeg));
      expect(Math.max(minutes, seconds)).toBeLessThan(60);
      expect(Math.abs(value - angleDeg) * 3600).toBeLessThanOrEqual(0.5001);
    }),
  );
});

test("any right ascension reads back to 0.05 s", () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 23.9999, noNaN: true }), (raHours) => {
      const { value } = parseSexagesimal(formatRightAscension(raHours));
      expect(Math.abs(value - raHours) * 3600).toBeLessThanOrEqual(0.0501);
    }),
  );
});

test.each([
  [2.34 / 3600, "2.3″"],
  [18.44 / 3600, "18.4″"],
  [0.52, "31.2′"],
  [3.17, "3.2°"],
])("a size of %p° reads %s", (sizeDeg, expected) => {
  expect(formatAngularSize(sizeDeg)).toBe(expected);
});

import { getBodyOrientation } from "@/core/astro/bodyOrientation";
import { getJupiterMoonVisibility } from "@/core/astro/jupiterMoons";
import { createSky } from "@/core/astro/sky";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { getCrossProduct, getDotProduct, normalizeVector } from "@/core/math/vector";
import { MS_PER_MINUTE } from "@/core/time/units";

import { expectErrorsWithin, SITES } from "../../support/astronomy";

test("the moons are within 0.02 Jupiter radii of Meeus's example 44.b", () => {
  const sky = createSky(SITES.geocenter, Date.parse("1992-12-16"));
  const jupiter = sky.getBody("jupiter");
  const radiusRad = (jupiter.diameterDeg / 2) * RAD_PER_DEG;
  const west = normalizeVector(getCrossProduct(jupiter.direction, getBodyOrientation("jupiter", sky)[2]));
  const north = getCrossProduct(west, jupiter.direction);
  const expectedOffsets = [
    { moonId: "io", x: -3.45, y: 0.214 },
    { moonId: "europa", x: 7.442, y: 0.275 },
    { moonId: "ganymede", x: 1.201, y: 0.59 },
    { moonId: "callisto", x: 7.072, y: 1.029 },
  ];
  expectErrorsWithin(expectedOffsets, 0.02, ({ moonId, x, y }) => {
    const { direction } = sky.getBody(moonId);
    return Math.hypot(getDotProduct(direction, west) / radiusRad - x, getDotProduct(direction, north) / radiusRad - y);
  });
});

// The times are from Astronomy (2025, 2026) and BBC Sky at Night (2021). An ingress or egress lasts up to 10 minutes.
test.each([
  ["io", "2025-12-28T05:48Z", "visible", "inTransit"],
  ["io", "2025-12-28T08:05Z", "inTransit", "visible"],
  ["europa", "2026-02-09T02:54Z", "visible", "inTransit"],
  ["ganymede", "2026-02-08T05:02Z", "visible", "occulted"],
  ["ganymede", "2026-02-08T11:15Z", "eclipsed", "visible"],
  ["callisto", "2021-08-07T02:22Z", "visible", "eclipsed"],
])("%s at %s changes from %s to %s", (moonId, time, expectedBefore, expectedAfter) => {
  const states = [-10, 10].map((offsetMinutes) =>
    getJupiterMoonVisibility(moonId, createSky(SITES.dallas, Date.parse(time) + offsetMinutes * MS_PER_MINUTE)),
  );
  expect(states).toEqual([expectedBefore, expectedAfter]);
});

import { getBodyOrientation, getSubObserverPoint } from "@/core/astro/bodyOrientation";
import { createSky } from "@/core/astro/sky";
import { applyRotation, getPositionAngleDeg } from "@/core/math/rotation";
import { getSphericalAngles } from "@/core/math/vector";

import { SITES } from "../../support/astronomy";

// The numbered examples are from Meeus, Astronomical Algorithms, 2nd edition.

const createGeocentricSky = (time) => createSky(SITES.geocenter, Date.parse(time));
const getRingTiltDeg = (time) => getSubObserverPoint("saturn", createGeocentricSky(time)).latDeg;

test("the Moon's libration matches example 53.a", () => {
  const libration = getSubObserverPoint("moon", createGeocentricSky("1992-04-12"));
  expect(libration).toEqual({ lonDeg: expect.closeTo(-1.23, 1), latDeg: expect.closeTo(4.2, 1) });
});

test("the Moon's subsolar point matches example 53.b", () => {
  const sky = createGeocentricSky("1992-04-12");
  const sunDirection = applyRotation(getBodyOrientation("moon", sky), sky.getBody("moon").sunDirection);
  expect(getSphericalAngles(sunDirection)).toEqual({
    lonDeg: expect.closeTo(67.9, 1),
    latDeg: expect.closeTo(1.46, 1),
  });
});

test.each([
  ["moon", "53.a", "1992-04-12", 15.08],
  ["mars", "42.a", "1992-11-09", 347.64],
  ["jupiter", "43.a", "1992-12-16", 24.8],
  ["saturn", "45.a", "1992-12-16", 6.741],
])("the position angle of the pole of %s matches example %s", (bodyId, _example, date, expectedAngleDeg) => {
  const sky = createGeocentricSky(date);
  const direction = applyRotation(sky.j2000ToOfDate, sky.getBody(bodyId).direction);
  const pole = applyRotation(sky.j2000ToOfDate, getBodyOrientation(bodyId, sky)[2]);
  expect(getPositionAngleDeg(direction, pole)).toBeCloseTo(expectedAngleDeg, 1);
});

test("the centre of the disk of Mars matches example 42.a", () => {
  const center = getSubObserverPoint("mars", createGeocentricSky("1992-11-09"));
  expect(center).toEqual({ lonDeg: expect.closeTo(-111.55, 0), latDeg: expect.closeTo(12.44, 1) });
});

test("the tilt of Saturn's rings matches example 45.a", () => {
  expect(getRingTiltDeg("1992-12-16")).toBeCloseTo(16.442, 1);
});

test("Earth crosses Saturn's ring plane on 2025-03-23", () => {
  expect(getRingTiltDeg("2025-03-23")).toBeGreaterThan(0);
  expect(getRingTiltDeg("2025-03-24")).toBeLessThan(0);
});

test("Saturn's rings are open by 27° in October 2017", () => {
  expect(getRingTiltDeg("2017-10-16")).toBeCloseTo(27, 1);
});

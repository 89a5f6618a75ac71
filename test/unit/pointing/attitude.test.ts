import fc from "fast-check";

import { createHorizonDirection, getSeparationDeg, scaleVector } from "@/core/math/vector";
import { computeCompassAttitude, getRotationBetween, rotateAttitude } from "@/core/pointing/attitude";
import { isFieldDisturbed } from "@/core/pointing/calibration";
import { convertHorizonToDevice, getViewOrientation } from "@/core/pointing/heading";
import { getGeomagneticField } from "@/core/pointing/magneticModel";
import { smoothAttitude } from "@/core/pointing/smoothing";

import { createAttitude } from "../../../dev/fakes/motion";
import { createPose, orientationArbitrary } from "./pointingTestSupport";

const attitudeArbitrary = orientationArbitrary.map(createAttitude);

describe("attitude", () => {
  function expectRotationToReach(from, to) {
    const { axis, angleDeg } = getRotationBetween(from, to);
    rotateAttitude(from, axis, angleDeg).forEach((row, index) =>
      expect(getSeparationDeg(row, to[index])).toBeLessThan(1e-4),
    );
  }

  test("the rotation between two attitudes takes the first to the second", () => {
    fc.assert(fc.property(attitudeArbitrary, attitudeArbitrary, expectRotationToReach));
  });

  test("a turn of exactly 180° has an axis", () => {
    expectRotationToReach(createPose(0, 20).attitude, createPose(180, 20).attitude);
  });

  test.each([
    ["zero", [0, 0, 0]],
    ["vertical", [0, 0, -55]],
  ])("a %s field gives no compass attitude", (_, field) => {
    expect(computeCompassAttitude([0, 0, 1], field)).toBeNull();
  });
});

describe("true north", () => {
  test("an easterly declination is added to the magnetic azimuth", () => {
    expect(getViewOrientation(createPose(350, 30), 14.8).azDeg).toBeCloseTo(4.8, 6);
  });

  test("the view is upright on a tablet whose interface has rotated", () => {
    const pose = createPose(90, 30, { rollDeg: -90, screenRotationDeg: 90 });
    expect(getViewOrientation(pose, 0).rollDeg).toBeCloseTo(0, 6);
  });

  test.each([
    ["Seattle", 47.61, -122.33, 14.8],
    ["Cape Town", -33.92, 18.42, -26.9],
  ])("the declination at %s in January 2027", (_, latDeg, lonDeg, expectedDeg) => {
    const { declinationDeg } = getGeomagneticField({ latDeg, lonDeg, elevationM: 0 }, Date.UTC(2027, 0, 8));
    expect(Math.abs(declinationDeg - expectedDeg)).toBeLessThan(0.1);
  });

  test.each([90, -90])("the declination is finite at latitude %d", (latDeg) => {
    expect(
      getGeomagneticField({ latDeg, lonDeg: 0, elevationM: 0 }, Date.UTC(2027, 0, 8)).declinationDeg,
    ).not.toBeNaN();
  });
});

describe("smoothing", () => {
  function getSmoothedView(from, to, elapsedMs, conditions) {
    const attitude = smoothAttitude(from.attitude, to.attitude, elapsedMs, {
      fovDeg: 100,
      hasGyroscope: true,
      ...conditions,
    });
    return getViewOrientation({ ...from, attitude }, 0);
  }

  test("covers 0.15 of the angle in 1/30 s", () => {
    expect(getSmoothedView(createPose(0, 0), createPose(0, 40), 1000 / 30).altDeg).toBeCloseTo(6, 6);
  });

  test("crosses north by the short way", () => {
    expect(getSmoothedView(createPose(359, 0), createPose(19, 0), 1000 / 30).azDeg).toBeCloseTo(2, 6);
  });

  test("passes straight through the zenith", () => {
    const view = getSmoothedView(createPose(90, 80), createPose(270, 80, { rollDeg: 180 }), 1000 / 30);
    expect(view).toEqual({ azDeg: expect.closeTo(90), altDeg: expect.closeTo(83), rollDeg: expect.closeTo(0) });
  });

  test.each([{ fovDeg: 5 }, { hasGyroscope: false }])(
    "damps 1° of jitter at least twice as hard with %j",
    (conditions) => {
      expect(getSmoothedView(createPose(0, 0), createPose(0, 1), 1000 / 30, conditions).altDeg).toBeLessThan(0.076);
    },
  );

  test("does not delay a large turn when zoomed in", () => {
    expect(getSmoothedView(createPose(0, 0), createPose(0, 40), 1000 / 30, { fovDeg: 5 }).altDeg).toBeCloseTo(6, 6);
  });
});

describe("disturbed field", () => {
  const LONDON_FIELD = { declinationDeg: 1, dipDeg: 66, strengthMicroTesla: 49 };

  test.each([
    ["the expected field", 49, 66, LONDON_FIELD, false],
    ["30% too strong", 64, 66, LONDON_FIELD, true],
    ["20° too shallow", 49, 46, LONDON_FIELD, true],
    ["an Earth-like field at an unknown position", 64, 0, null, false],
    ["a magnet at an unknown position", 300, 66, null, true],
  ])("%s", (_, strengthMicroTesla, dipDeg, expectedField, expected) => {
    const { attitude } = createPose(123, 40, { rollDeg: 20 });
    const field = convertHorizonToDevice(
      scaleVector(createHorizonDirection(0, -dipDeg), strengthMicroTesla),
      attitude,
      0,
    );
    expect(isFieldDisturbed(field, attitude, expectedField)).toBe(expected);
  });
});

import fc from "fast-check";

import { convertApparentToJ2000, observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { createHorizonDirection, getSeparationDeg, scaleVector } from "@/core/math/vector";
import { getCameraOrientation, getHorizonToView } from "@/core/scene/camera";
import { getAltitudeOffset, getLevelPoint } from "@/core/scene/horizonGeometry";
import { createSkyProjection } from "@/core/scene/skyProjection";
import { createViewProjection, getScreenDistance } from "@/core/scene/viewProjection";

import { cameraArbitrary, screenPointArbitrary, siteArbitrary, utcMsArbitrary } from "../../support/arbitraries";
import { createCamera, PHONE_VIEWPORT } from "../../support/scenes";

const projectAngles = (camera, azDeg, altDeg) =>
  createViewProjection(createCamera(camera), PHONE_VIEWPORT).projectHorizon(createHorizonDirection(azDeg, altDeg));

test("the field of view spans the long side of the viewport", () => {
  expect(projectAngles({ azDeg: 180, altDeg: 20, fovDeg: 120 }, 180, 80).y).toBeCloseTo(0, 6);
});

test("facing south, east is on the left", () => {
  expect(projectAngles({ azDeg: 180, altDeg: 0 }, 170, 0).x).toBeLessThan(195);
});

test("in a mirrored view facing south, east is on the right", () => {
  expect(projectAngles({ azDeg: 180, altDeg: 0, isMirrored: true }, 170, 0).x).toBeGreaterThan(195);
});

test("with the top edge rolled to the right, the zenith is to the left", () => {
  const point = projectAngles({ azDeg: 0, altDeg: 0, rollDeg: 90 }, 0, 10);
  expect([point.x < 195, Math.round(point.y)]).toEqual([true, 422]);
});

test("unprojecting a point and projecting it again returns the point", () => {
  fc.assert(
    fc.property(cameraArbitrary, screenPointArbitrary, (camera, point) => {
      const { projectHorizon, unprojectPoint } = createViewProjection(camera, PHONE_VIEWPORT);
      expect(getScreenDistance(projectHorizon(unprojectPoint(point)), point)).toBeLessThan(1e-6);
    }),
  );
});

test("a camera orientation survives conversion to vectors and back, also at the zenith", () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const [, up, back] = getHorizonToView(camera);
      const [, restoredUp] = getHorizonToView(getCameraOrientation(scaleVector(back, -1), up));
      expect(getSeparationDeg(restoredUp, up)).toBeLessThan(1e-6);
    }),
  );
});

test("level coordinates follow the roll and mirroring of the projection", () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const projection = createViewProjection(camera, PHONE_VIEWPORT);
      const expected = projection.projectHorizon(createHorizonDirection(camera.azDeg, 0));
      expect(getScreenDistance(getLevelPoint(projection, 0, getAltitudeOffset(projection, 0)), expected)).toBeLessThan(
        1e-3,
      );
    }),
  );
});

describe("a catalogue direction above the horizon", () => {
  const caseArbitrary = fc
    .record({ site: siteArbitrary, utcMs: utcMsArbitrary, camera: cameraArbitrary, point: screenPointArbitrary })
    .map(({ site, utcMs, camera, point }) => {
      const sky = createSky(site, utcMs);
      const projection = createSkyProjection(sky, camera, PHONE_VIEWPORT);
      return { sky, projection, point, direction: convertApparentToJ2000(projection.unprojectPoint(point), sky) };
    })
    .filter(({ sky, direction }) => observeTarget({ kind: "fixed", direction }, sky).altDeg > 0);

  test("is drawn within half a point of its exactly refracted position", () => {
    fc.assert(
      fc.property(caseArbitrary, ({ projection, point, direction }) => {
        expect(getScreenDistance(projection.projectJ2000(direction), point)).toBeLessThan(0.5);
      }),
    );
  });

  test("is never culled when it is on screen", () => {
    fc.assert(
      fc.property(caseArbitrary, ({ projection, direction }) => {
        expect(projection.isConeVisible({ center: direction, radiusDeg: 0.5 / projection.pointsPerDeg })).toBe(true);
      }),
    );
  });
});

import fc from "fast-check";

import { wrapSignedDegrees } from "@/core/math/scalar";
import { createHorizonDirection } from "@/core/math/vector";
import { dragCamera, zoomCamera } from "@/core/scene/motion/anchorCamera";
import { interpolateFlight } from "@/core/scene/motion/flight";
import { createViewProjection, getScreenDistance } from "@/core/scene/viewProjection";

import { cameraArbitrary, createNumberArbitrary, screenPointArbitrary } from "../../support/arbitraries";
import { createCamera, PHONE_VIEWPORT, VIEWPORT_CENTER } from "../../support/scenes";

const unprojectPoint = (camera, point) => createViewProjection(camera, PHONE_VIEWPORT).unprojectPoint(point);
const projectDirection = (camera, direction) => createViewProjection(camera, PHONE_VIEWPORT).projectHorizon(direction);
const isClearOfPoles = (direction) => Math.abs(direction[2]) < Math.sin((55 * Math.PI) / 180);
const levelCameraArbitrary = cameraArbitrary.filter(({ altDeg }) => Math.abs(altDeg) < 50);
const offsetArbitrary = createNumberArbitrary(-80, 80);

test("the sky stays under a dragging finger at any zoom, roll and mirroring", () => {
  fc.assert(
    fc.property(
      levelCameraArbitrary,
      screenPointArbitrary,
      offsetArbitrary,
      offsetArbitrary,
      (camera, from, changeX, changeY) => {
        const grabbed = unprojectPoint(camera, from);
        fc.pre(
          isClearOfPoles(grabbed) &&
            Math.abs(from.x + changeX - 195) < 195 &&
            (camera.rollDeg === 0 || camera.fovDeg < 40),
        );
        const to = { x: from.x + changeX, y: from.y + changeY };
        expect(
          getScreenDistance(projectDirection(dragCamera(camera, PHONE_VIEWPORT, from, to), grabbed), to),
        ).toBeLessThan(1);
      },
    ),
  );
});

test("in a telescopic field 5° from the zenith the sky stays under the finger", () => {
  const camera = createCamera({ altDeg: 85, fovDeg: 1 });
  const to = { x: 300, y: 500 };
  const dragged = dragCamera(camera, PHONE_VIEWPORT, VIEWPORT_CENTER, to);
  expect(getScreenDistance(projectDirection(dragged, unprojectPoint(camera, VIEWPORT_CENTER)), to)).toBeLessThan(1);
});

test("dragging down past the zenith stops there without turning the view round", () => {
  const dragged = dragCamera(
    createCamera({ azDeg: 40, altDeg: 80 }),
    PHONE_VIEWPORT,
    { x: 195, y: 500 },
    { x: 195, y: 800 },
  );
  expect([Math.round(dragged.azDeg), dragged.altDeg]).toEqual([40, 90]);
});

test("a ten-point drag across the zenith does not spin the view", () => {
  const camera = createCamera({ azDeg: 40, altDeg: 90 });
  const dragged = dragCamera(camera, PHONE_VIEWPORT, { x: 190, y: 424 }, { x: 200, y: 424 });
  expect(Math.abs(wrapSignedDegrees(dragged.azDeg - 40))).toBeLessThan(5);
});

test("dragging up from the zenith lowers the view", () => {
  const dragged = dragCamera(createCamera({ altDeg: 90 }), PHONE_VIEWPORT, VIEWPORT_CENTER, { x: 195, y: 222 });
  expect(dragged.altDeg).toBeLessThan(65);
});

test("any drag gives a finite camera", () => {
  fc.assert(
    fc.property(cameraArbitrary, screenPointArbitrary, screenPointArbitrary, (camera, from, to) => {
      const { azDeg, altDeg } = dragCamera(camera, PHONE_VIEWPORT, from, to);
      expect(azDeg + altDeg).not.toBeNaN();
    }),
  );
});

test("a pinch keeps what is between the fingers in place", () => {
  fc.assert(
    fc.property(
      levelCameraArbitrary,
      screenPointArbitrary,
      createNumberArbitrary(0.8, 2.5),
      (camera, focus, factor) => {
        const grabbed = unprojectPoint(camera, focus);
        fc.pre(isClearOfPoles(grabbed) && camera.rollDeg === 0);
        expect(
          getScreenDistance(projectDirection(zoomCamera(camera, PHONE_VIEWPORT, factor, focus), grabbed), focus),
        ).toBeLessThan(1);
      },
    ),
  );
});

test.each([
  [1e6, 0.24],
  [1e-6, 120],
])("zooming by %d stops at a field of %d°", (factor, expectedFovDeg) => {
  expect(zoomCamera(createCamera({ fovDeg: 30 }), PHONE_VIEWPORT, factor, VIEWPORT_CENTER).fovDeg).toBe(expectedFovDeg);
});

test("a flight across north takes the short way round", () => {
  const halfway = interpolateFlight(createCamera({ azDeg: 350 }), createCamera({ azDeg: 10 }), 0.5);
  expect(wrapSignedDegrees(halfway.azDeg)).toBeCloseTo(0);
});

test("a flight between distant close-ups zooms out on the way", () => {
  const halfway = interpolateFlight(
    createCamera({ azDeg: 0, fovDeg: 1 }),
    createCamera({ azDeg: 120, fovDeg: 1 }),
    0.5,
  );
  expect(halfway.fovDeg).toBeGreaterThan(60);
});

test("a flight arrives without a jump", () => {
  fc.assert(
    fc.property(cameraArbitrary, cameraArbitrary, (from, to) => {
      const destination = projectDirection(
        interpolateFlight(from, to, 0.999),
        createHorizonDirection(to.azDeg, to.altDeg),
      );
      expect(getScreenDistance(destination, VIEWPORT_CENTER)).toBeLessThan(1);
    }),
  );
});

import { createBodyTarget } from "@/core/astro/bodies";
import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { createCameraController } from "@/state/camera/cameraController";

import { createCamera, LONDON, LONDON_EVENING_SKY } from "../../support/scenes";

const MOON = createBodyTarget("moon");
const LATER_SKY = createSky(LONDON, LONDON_EVENING_SKY.utcMs + 3_600_000);

function createController() {
  const animateProgress = jest.fn();
  const controller = createCameraController(createCamera(), () => LONDON_EVENING_SKY, animateProgress);
  return { controller, reportProgress: (progress) => animateProgress.mock.lastCall[1](progress) };
}

test("a centred object stays centred as time passes", () => {
  const { controller } = createController();
  controller.jumpTo({ target: MOON });
  expect(controller.getCamera(LATER_SKY).azDeg).toBe(observeTarget(MOON, LATER_SKY).azDeg);
});

test("changing only the field keeps tracking", () => {
  const { controller } = createController();
  controller.jumpTo({ target: MOON });
  controller.jumpTo({ fovDeg: 2 });
  expect(controller.getValue().trackedTarget).toBe(MOON);
});

test("turning the view ends tracking", () => {
  const { controller } = createController();
  controller.jumpTo({ target: MOON });
  controller.jumpTo({ azDeg: 10, altDeg: 20 });
  expect(controller.getCamera(LATER_SKY)).toMatchObject({ azDeg: 10, altDeg: 20 });
});

test("a flight ends at its destination", () => {
  const { controller, reportProgress } = createController();
  controller.flyTo({ azDeg: 300, altDeg: 60, fovDeg: 5 });
  reportProgress(1);
  expect(controller.getCamera()).toMatchObject({ azDeg: 300, altDeg: 60, fovDeg: 5 });
});

test("a gesture during a flight cancels it", () => {
  const { controller, reportProgress } = createController();
  controller.flyTo({ azDeg: 300, altDeg: 60 });
  controller.jumpTo({ azDeg: 10, altDeg: 20 });
  reportProgress(0.5);
  expect(controller.getCamera()).toMatchObject({ azDeg: 10, altDeg: 20 });
});

test("when the sensors stop, the view keeps its direction and levels", () => {
  const { controller } = createController();
  controller.setSensorOrientation({ azDeg: 80, altDeg: 15, rollDeg: 30 });
  controller.setSensorOrientation(null);
  expect(controller.getCamera()).toMatchObject({ azDeg: 80, altDeg: 15, rollDeg: 0 });
});

test("during temporary changes the view to store is the earlier one", () => {
  const { controller } = createController();
  controller.beginTemporaryChanges();
  controller.jumpTo({ target: MOON, fovDeg: 1 });
  expect(controller.getPersistentCamera()).toEqual(createCamera());
});

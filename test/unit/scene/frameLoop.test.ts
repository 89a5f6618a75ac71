import { loadCatalog } from "@/core/catalog/loadCatalog";
import { adaptMotionDetail, FULL_DETAIL } from "@/core/scene/motionDetail";
import { getRedrawDelayMs, isSkyCurrent } from "@/core/scene/redrawDelay";
import { createFrameLoop } from "@/features/sky/frameLoop";
import { createStore } from "@/state/store";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { createSceneInput } from "../../support/scenes";

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
  jest.useFakeTimers();
});
afterEach(() => jest.clearAllTimers());

function startLoop({ speed = 0, frameIntervalMs = 16, ...sceneOptions } = {}) {
  global.requestAnimationFrame = (callback) => setTimeout(callback, frameIntervalMs);
  const scenes = [];
  const loop = createFrameLoop({
    motionDetail: createStore(FULL_DETAIL),
    getInput: () => createSceneInput(catalog, sceneOptions),
    getRedrawDelayMs: (scene) => getRedrawDelayMs(scene, false) / speed,
    onScene: (scene) => scenes.push(scene),
    onError: (error) => scenes.push(error),
  });
  loop.requestFrame();
  return { ...loop, scenes };
}

function dragForFrames({ requestFrame }, frameCount, frameIntervalMs) {
  for (let frame = 0; frame < frameCount; frame++) {
    requestFrame();
    jest.advanceTimersByTime(frameIntervalMs);
  }
}

const getLastLimit = ({ scenes }) => scenes.at(-1).context.starScale.limitingMag;

test("a paused, untouched sky draws one frame and then nothing", () => {
  const { scenes } = startLoop();
  jest.advanceTimersByTime(3_600_000);
  expect(scenes).toHaveLength(1);
});

test("a live sky at 120° redraws only a few times a minute", () => {
  const { scenes } = startLoop({ speed: 1 });
  jest.advanceTimersByTime(60_000);
  expect(scenes.length).toBeGreaterThan(2);
  expect(scenes.length).toBeLessThan(10);
});

test("several requests before a display refresh draw one frame", () => {
  const { scenes, requestFrame } = startLoop();
  requestFrame();
  requestFrame();
  jest.advanceTimersByTime(1000);
  expect(scenes).toHaveLength(1);
});

test("an animation that requests frames from its own display callback is drawn on every refresh", () => {
  const { scenes, requestFrame } = startLoop();
  jest.advanceTimersByTime(1000);
  function stepAnimation() {
    requestAnimationFrame(stepAnimation);
    requestFrame();
  }
  requestAnimationFrame(stepAnimation);
  jest.advanceTimersByTime(20 * 16);
  expect(scenes).toHaveLength(20);
});

test("frames that are on time keep every star", () => {
  const loop = startLoop({ settings: { limitingMag: 12 } });
  dragForFrames(loop, 30, 16);
  expect(getLastLimit(loop)).toBe(12);
});

test("frames that are requested only on every third refresh are not late", () => {
  const loop = startLoop({ settings: { limitingMag: 12 } });
  dragForFrames(loop, 30, 48);
  expect(getLastLimit(loop)).toBe(12);
});

test("late frames shed stars down to the default limit", () => {
  const loop = startLoop({ settings: { limitingMag: 12 }, frameIntervalMs: 50 });
  dragForFrames(loop, 30, 50);
  expect(getLastLimit(loop)).toBe(6.5);
});

test("frames that each take longer than the rest delay still shed stars", () => {
  const loop = startLoop({ settings: { limitingMag: 12 }, frameIntervalMs: 400 });
  dragForFrames(loop, 30, 400);
  expect(getLastLimit(loop)).toBe(6.5);
});

test("a second drag starts with the detail that the first one ended with", () => {
  const loop = startLoop({ settings: { limitingMag: 12 }, frameIntervalMs: 50 });
  dragForFrames(loop, 30, 50);
  jest.advanceTimersByTime(5000);
  loop.requestMovingFrame();
  jest.advanceTimersByTime(50);
  expect(getLastLimit(loop)).toBeCloseTo(6.5, 1);
});

test("the full limit returns once motion ends", () => {
  const loop = startLoop({ settings: { limitingMag: 12 }, frameIntervalMs: 50 });
  dragForFrames(loop, 30, 50);
  jest.advanceTimersByTime(500);
  expect(getLastLimit(loop)).toBe(12);
});

test("frames that are on time are never marked as running late", () => {
  const loop = startLoop();
  dragForFrames(loop, 30, 16);
  expect(loop.scenes.filter((scene) => scene.isRunningLate)).toEqual([]);
});

test("late frames are followed by one frame in full detail", () => {
  const loop = startLoop({ frameIntervalMs: 50 });
  dragForFrames(loop, 30, 50);
  jest.advanceTimersByTime(60_000);
  expect(loop.scenes.slice(-2).map((scene) => scene.isRunningLate)).toEqual([true, false]);
});

test.each([
  [120, true],
  [2, false],
])("in a field of %d°, whether a sky one second old is current is %s", (fovDeg, expected) => {
  const { sky } = createSceneInput(catalog, {});
  expect(isSkyCurrent(sky, sky.site, sky.utcMs + 1000, fovDeg)).toBe(expected);
});

test("the sky of another site is not current", () => {
  const { sky } = createSceneInput(catalog, {});
  expect(isSkyCurrent(sky, { ...sky.site, latDeg: -30 }, sky.utcMs, 120)).toBe(false);
});

test("a slow build lowers the limit of the next moving frame", () => {
  expect(adaptMotionDetail(FULL_DETAIL, 12, { buildMs: 30, intervalMs: 0 }).limitingMag).toBeLessThan(12);
});

test("a fault while building a frame is reported rather than thrown", () => {
  const { scenes } = startLoop({ palette: null });
  jest.advanceTimersByTime(100);
  expect(scenes[0].name).toBe("TypeError");
});

import { getViewOrientation } from "@/core/pointing/heading";
import { startMotionTracking } from "@/state/pointing/motionTracking";

import { createPose } from "./pointingTestSupport";

const FRAME_MS = 16;

function startTracking({ isContinuous = true } = {}) {
  const subscribe = jest.fn(() => () => {});
  const altitudesDeg = [];
  const callbacks = { onCalibrationState: jest.fn(), onUnavailable: jest.fn() };
  const stopTracking = startMotionTracking(
    { isContinuous, subscribe },
    {
      ...callbacks,
      getFovDeg: () => 100,
      getExpectedField: () => null,
      onPose: (pose) => altitudesDeg.push(getViewOrientation(pose, 0).altDeg),
    },
  );
  const [{ onReading }] = subscribe.mock.lastCall;
  const emitReading = (altDeg, overrides) =>
    onReading({ ...createPose(0, altDeg), fieldMicroTesla: null, ...overrides });

  function emitReadings(altDeg, { durationMs, intervalMs = 33, ...overrides }) {
    for (let elapsedMs = 0; elapsedMs + intervalMs <= durationMs; elapsedMs += intervalMs) {
      emitReading(altDeg, overrides);
      jest.advanceTimersByTime(intervalMs);
    }
  }
  return { ...callbacks, altitudesDeg, emitReading, emitReadings, stopTracking };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["requestAnimationFrame", "cancelAnimationFrame"] });
  globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(performance.now()), FRAME_MS);
  globalThis.cancelAnimationFrame = clearTimeout;
});

describe("poses", () => {
  test("a reading moves the pose before the next frame", () => {
    const { emitReading, altitudesDeg } = startTracking();
    emitReading(0);
    emitReading(40);
    expect(altitudesDeg.at(-1)).toBeGreaterThan(3);
  });

  test("the pose advances on every frame between readings", () => {
    const { emitReading, altitudesDeg } = startTracking();
    emitReading(0);
    emitReading(40);
    jest.advanceTimersByTime(5 * FRAME_MS);
    expect(new Set(altitudesDeg).size).toBe(2 + 5);
  });

  test.each([33, 200])("a 90° turn is within 1° after 1 s, with a reading every %d ms", (intervalMs) => {
    const { emitReading, emitReadings, altitudesDeg } = startTracking();
    emitReading(0);
    emitReadings(90, { durationMs: 1000, intervalMs });
    expect(altitudesDeg.at(-1)).toBeGreaterThan(89);
  });

  test("a still phone causes no redraws", () => {
    const { emitReadings, altitudesDeg } = startTracking();
    emitReadings(30, { durationMs: 2000 });
    expect(altitudesDeg).toHaveLength(1);
  });

  test("stopping cancels the watchdog and the animation", () => {
    const { emitReading, stopTracking } = startTracking();
    emitReading(0);
    emitReading(40);
    stopTracking();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("watchdog", () => {
  test("fires after 3 s without a reading, and not before", () => {
    const { onUnavailable } = startTracking();
    jest.advanceTimersByTime(2999);
    expect(onUnavailable).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["fires when continuous sensors stall", true, 1],
    ["accepts silence from sensors that report only changes", false, 0],
  ])("%s", (_, isContinuous, expectedCallCount) => {
    const { emitReading, onUnavailable } = startTracking({ isContinuous });
    emitReading(30);
    jest.advanceTimersByTime(3000);
    expect(onUnavailable).toHaveBeenCalledTimes(expectedCallCount);
  });

  test("counts a reading that has no attitude", () => {
    const { emitReadings, onUnavailable } = startTracking();
    emitReadings(0, { durationMs: 5000, attitude: null });
    expect(onUnavailable).not.toHaveBeenCalled();
  });
});

describe("calibration", () => {
  test.each([
    [1900, false],
    [2100, true],
  ])("after %d ms of zero field, needsCalibration is %s", (durationMs, expected) => {
    const { emitReadings, onCalibrationState } = startTracking();
    emitReadings(30, { durationMs, fieldMicroTesla: [0, 0, 0] });
    expect(onCalibrationState).toHaveBeenLastCalledWith(expected);
  });

  test("the need clears once the field is plausible again", () => {
    const { emitReadings, onCalibrationState } = startTracking();
    emitReadings(30, { durationMs: 2100, fieldMicroTesla: [0, 0, 0] });
    emitReadings(30, { durationMs: 2100, fieldMicroTesla: [0, 45, 0] });
    expect(onCalibrationState).toHaveBeenLastCalledWith(false);
  });
});

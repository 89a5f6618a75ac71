import { motion } from "@/services/device/motion.web";

import vectors from "../../reference/pointing-vectors.json";
import { getAttitudeErrorDeg } from "./pointingTestSupport";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: () => Promise.reject(new Error("Wake lock refused")),
  deactivateKeepAwake: () => Promise.reject(new Error("Wake lock not active")),
}));

function subscribeToAdapter() {
  const readings = [];
  const onUnavailable = jest.fn();
  const unsubscribe = motion.subscribe({ onReading: (reading) => readings.push(reading), onUnavailable });
  return { readings, onUnavailable, unsubscribe };
}

function dispatchOrientation(angles) {
  window.dispatchEvent(Object.assign(new Event("deviceorientationabsolute"), angles));
}

beforeEach(() => {
  const orientation = Object.assign(new EventTarget(), { angle: 0 });
  globalThis.window = Object.assign(new EventTarget(), { ondeviceorientationabsolute: null, screen: { orientation } });
});

test.each(vectors.web)("$name", ({ reading, expected }) => {
  const { readings } = subscribeToAdapter();
  dispatchOrientation(reading.deviceorientationabsolute);
  expect(getAttitudeErrorDeg(readings[0].attitude, expected)).toBeLessThan(vectors.toleranceDeg.web);
});

test("a desktop's null angles mean unavailable", () => {
  const { onUnavailable } = subscribeToAdapter();
  dispatchOrientation({ alpha: null, beta: null, gamma: null });
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test("a browser without absolute orientation is unavailable", () => {
  delete window.ondeviceorientationabsolute;
  expect(subscribeToAdapter().onUnavailable).toHaveBeenCalledTimes(1);
});

test("NaN angles are not a reading", () => {
  const { readings } = subscribeToAdapter();
  dispatchOrientation({ alpha: NaN, beta: 10, gamma: 0 });
  expect(readings).toEqual([]);
});

test("a rotation of the screen is reported while the phone is still", () => {
  const { readings } = subscribeToAdapter();
  dispatchOrientation({ alpha: 0, beta: 0, gamma: -80 });
  window.screen.orientation.angle = 90;
  window.screen.orientation.dispatchEvent(new Event("change"));
  expect(readings.map((reading) => reading.screenRotationDeg)).toEqual([0, 90]);
});

test("nothing is reported after unsubscribing", () => {
  const { readings, unsubscribe } = subscribeToAdapter();
  unsubscribe();
  dispatchOrientation({ alpha: 0, beta: 10, gamma: 0 });
  expect(readings).toEqual([]);
});

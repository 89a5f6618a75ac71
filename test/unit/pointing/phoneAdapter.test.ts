import vectors from "../../reference/pointing-vectors.json";
import { getAttitudeErrorDeg } from "./pointingTestSupport";

function createFakeEmitter() {
  const listeners = new Set();
  return {
    addListener: jest.fn((listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    }),
    hasListeners: () => listeners.size > 0,
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
  };
}

function createFakeSensor(isAvailable) {
  return { ...createFakeEmitter(), isAvailableAsync: async () => isAvailable, setUpdateInterval: jest.fn() };
}

/** Loads the real adapter over fake native modules, and subscribes to it. */
function subscribeToAdapter(platform, { hasGyroscope = true, hasMagnetometer = true } = {}) {
  const sensors = {
    Accelerometer: createFakeSensor(true),
    DeviceMotion: createFakeSensor(hasGyroscope),
    Magnetometer: createFakeSensor(platform === "ios" || hasMagnetometer),
    MagnetometerUncalibrated: createFakeSensor(platform === "ios" && hasMagnetometer),
  };
  const appState = createFakeEmitter();
  const screenOrientation = createFakeEmitter();
  const wakeLocks = new Set();
  jest.resetModules();
  jest.doMock("expo-sensors", () => sensors);
  jest.doMock("react-native", () => ({
    Platform: { OS: platform },
    AppState: { addEventListener: (_, listener) => appState.addListener(listener) },
  }));
  jest.doMock("expo-keep-awake", () => ({
    activateKeepAwakeAsync: async (tag) => wakeLocks.add(tag),
    deactivateKeepAwake: async (tag) => wakeLocks.delete(tag),
  }));
  jest.doMock("expo-screen-orientation", () => ({
    Orientation: { UNKNOWN: 0, PORTRAIT_UP: 1, PORTRAIT_DOWN: 2, LANDSCAPE_LEFT: 3, LANDSCAPE_RIGHT: 4 },
    getOrientationAsync: async () => 1,
    addOrientationChangeListener: screenOrientation.addListener,
  }));

  const readings = [];
  const onUnavailable = jest.fn();
  const { motion } = jest.requireActual("@/services/device/motion");
  const unsubscribe = motion.subscribe({ onReading: (reading) => readings.push(reading), onUnavailable });
  return { sensors, appState, screenOrientation, wakeLocks, readings, onUnavailable, unsubscribe };
}

async function startAdapter(platform, hardware) {
  const adapter = subscribeToAdapter(platform, hardware);
  await jest.advanceTimersByTimeAsync(0);
  return adapter;
}

/** Emits a reference reading from every sensor at 30 ms intervals. In the reference file, null stands for NaN. */
function emitSamples({ sensors }, { deviceMotion, accelerometer, magnetometer }, sampleCount = 2) {
  const { alpha, beta, gamma } = deviceMotion.rotation;
  for (let index = 0; index < sampleCount; index++) {
    jest.advanceTimersByTime(30);
    const rotation = {
      alpha: alpha ?? NaN,
      beta: beta ?? NaN,
      gamma: gamma ?? NaN,
      timestamp: performance.now() / 1000,
    };
    if (magnetometer) sensors.Magnetometer.emitEvent(magnetometer);
    sensors.DeviceMotion.emitEvent({ orientation: 0, ...deviceMotion, rotation });
    sensors.Accelerometer.emitEvent(accelerometer);
  }
}

const findCase = (platform, name) => vectors[platform].find((testCase) => testCase.name === name);
const isAnySensorRunning = ({ sensors }) => Object.values(sensors).some((sensor) => sensor.hasListeners());

beforeEach(() => jest.useFakeTimers());

describe.each(["android", "ios"])("%s", (platform) => {
  const tilted = findCase(platform, "E, 45 degrees up");

  describe.each([true, false])("hasGyroscope: %s", (hasGyroscope) => {
    test.each(vectors[platform])("$name", async ({ reading, expected }) => {
      const adapter = await startAdapter(platform, { hasGyroscope });
      emitSamples(adapter, reading);
      expect(getAttitudeErrorDeg(adapter.readings.at(-1).attitude, expected)).toBeLessThan(
        vectors.toleranceDeg[platform],
      );
    });

    test("emits nothing while every value is NaN", async () => {
      const adapter = await startAdapter(platform, { hasGyroscope });
      const vector = { x: NaN, y: NaN, z: NaN };
      const deviceMotion = { rotation: {}, accelerationIncludingGravity: vector };
      emitSamples(adapter, { deviceMotion, accelerometer: vector, magnetometer: vector });
      expect(adapter.readings).toEqual([]);
    });
  });

  test("holds the last attitude while the phone passes through upright", async () => {
    const adapter = await startAdapter(platform);
    emitSamples(adapter, tilted.reading);
    emitSamples(adapter, findCase(platform, "horizon E, exactly upright (gimbal lock)").reading, 1);
    expect(adapter.readings[1].attitude).toEqual(adapter.readings[0].attitude);
  });

  test("stops emitting when the magnetometer stalls on a phone with no gyroscope", async () => {
    const adapter = await startAdapter(platform, { hasGyroscope: false });
    emitSamples(adapter, tilted.reading, 1);
    jest.advanceTimersByTime(1000);
    emitSamples(adapter, { ...tilted.reading, magnetometer: undefined });
    expect(adapter.readings).toHaveLength(1);
  });

  test("is unavailable without a magnetometer", async () => {
    const adapter = await startAdapter(platform, { hasMagnetometer: false });
    expect(adapter.onUnavailable).toHaveBeenCalledTimes(1);
    expect(isAnySensorRunning(adapter)).toBe(false);
  });

  test.each(["DeviceMotion", "Magnetometer", "Accelerometer"])("sets the interval of %s to 30 ms", async (name) => {
    const { sensors } = await startAdapter(platform);
    expect(sensors[name].setUpdateInterval).toHaveBeenCalledWith(30);
  });

  test("stops every sensor on unsubscribe", async () => {
    const adapter = await startAdapter(platform);
    adapter.unsubscribe();
    expect(isAnySensorRunning(adapter)).toBe(false);
  });

  test("starts no sensor when unsubscribed during the availability check", async () => {
    const adapter = subscribeToAdapter(platform);
    adapter.unsubscribe();
    await jest.advanceTimersByTimeAsync(0);
    expect(isAnySensorRunning(adapter)).toBe(false);
  });

  test("keeps the screen awake only while subscribed", async () => {
    const { wakeLocks, unsubscribe } = await startAdapter(platform);
    expect(wakeLocks.size).toBe(1);
    unsubscribe();
    await jest.advanceTimersByTimeAsync(0);
    expect(wakeLocks.size).toBe(0);
  });
});

describe("Android's quirks", () => {
  const { reading } = findCase("android", "E, 45 degrees up");

  test("events with a missing or repeated rotation are not readings", async () => {
    const { sensors, readings } = await startAdapter("android");
    const staleEvent = { ...reading.deviceMotion, rotation: { ...reading.deviceMotion.rotation, timestamp: 5 } };
    [{}, staleEvent, staleEvent].forEach(sensors.DeviceMotion.emitEvent);
    expect(readings).toEqual([]);
  });

  test.each([true, false])("reports the display's rotation (hasGyroscope: %s)", async (hasGyroscope) => {
    const adapter = await startAdapter("android", { hasGyroscope });
    emitSamples(adapter, { ...reading, deviceMotion: { ...reading.deviceMotion, orientation: 90 } });
    expect(adapter.readings.at(-1).screenRotationDeg).toBe(90);
  });

  test("adds and removes a listener on return to the foreground, which stops the restarted sensors", async () => {
    const adapter = await startAdapter("android");
    adapter.unsubscribe();
    adapter.sensors.DeviceMotion.addListener.mockClear();
    adapter.appState.emitEvent("active");
    expect(adapter.sensors.DeviceMotion.addListener).toHaveBeenCalledTimes(1);
    expect(isAnySensorRunning(adapter)).toBe(false);
  });

  test("the app declares the permission for sampling above 5 Hz", () => {
    const { permissions } = jest.requireActual("../../../app.json").expo.android;
    expect(permissions).toContain("android.permission.HIGH_SAMPLING_RATE_SENSORS");
  });
});

describe("iOS's quirks", () => {
  test("reports the interface's rotation", async () => {
    const adapter = await startAdapter("ios");
    adapter.screenOrientation.emitEvent({ orientationInfo: { orientation: 4 } });
    emitSamples(adapter, findCase("ios", "horizon E, landscape, top edge left").reading);
    expect(adapter.readings.at(-1).screenRotationDeg).toBe(90);
  });

  test.each(vectors.iosTopNorth)("corrects a yaw measured from the top edge: $name", async ({ reading, expected }) => {
    const adapter = await startAdapter("ios");
    for (const sweepCase of vectors.iosTopNorth) emitSamples(adapter, sweepCase.reading, 15);
    emitSamples(adapter, reading);
    expect(getAttitudeErrorDeg(adapter.readings.at(-1).attitude, expected)).toBeLessThan(vectors.toleranceDeg.ios);
  });

  test("does not correct the yaw until the phone has turned", async () => {
    const [{ reading, expected }] = vectors.iosTopNorth;
    const adapter = await startAdapter("ios");
    emitSamples(adapter, reading, 150);
    expect(getAttitudeErrorDeg(adapter.readings.at(-1).attitude, expected)).toBeGreaterThan(89);
  });
});

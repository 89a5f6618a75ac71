import type { Attitude } from "@/core/pointing/attitude";
import { getHorizonToView, type CameraOrientation } from "@/core/scene/camera";
import type { MotionReading, MotionSource } from "@/services/motion";

const READING_INTERVAL_MS = 33;
const ZENITH_TILT_DELAY_MS = 500;

/** Returns the attitude of a phone whose back faces `orientation`, with the azimuth from magnetic north. */
export function createAttitude(orientation: CameraOrientation): Attitude {
  const [right, top, normal] = getHorizonToView(orientation);
  return [
    [right[0], right[1], right[2]],
    [top[0], top[1], top[2]],
    [normal[0], normal[1], normal[2]],
  ];
}

/** Replays `getOrientation` from the start of each subscription. While it returns null, the sensors are silent. */
export function createScriptedMotionSource(
  getOrientation: (elapsedMs: number) => CameraOrientation | null,
  fieldMicroTesla: MotionReading["fieldMicroTesla"] = null,
): MotionSource {
  return {
    isContinuous: true,
    subscribe({ onReading }) {
      const startMs = performance.now();
      const timer = setInterval(() => {
        const orientation = getOrientation(performance.now() - startMs);
        if (!orientation) return;
        onReading({ attitude: createAttitude(orientation), fieldMicroTesla, screenRotationDeg: 0, hasGyroscope: true });
      }, READING_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}

function getSweepOrientation(elapsedMs: number): CameraOrientation {
  return {
    azDeg: 180 + 45 * Math.sin(elapsedMs / 9000),
    altDeg: 35 + 15 * Math.sin(elapsedMs / 5500),
    rollDeg: 4 * Math.sin(elapsedMs / 3000),
  };
}

function getZenithOrientation(elapsedMs: number): CameraOrientation {
  return { azDeg: 180, altDeg: elapsedMs < ZENITH_TILT_DELAY_MS ? 0 : 90, rollDeg: 0 };
}

const UNAVAILABLE_SOURCE: MotionSource = {
  isContinuous: true,
  subscribe({ onUnavailable }) {
    const timer = setTimeout(onUnavailable, 0);
    return () => clearTimeout(timer);
  },
};

const SOURCES_BY_SCENARIO: Record<string, MotionSource | undefined> = {
  sweep: createScriptedMotionSource(getSweepOrientation),
  zenith: createScriptedMotionSource(getZenithOrientation),
  silent: createScriptedMotionSource(() => null),
  "no-magnetometer": UNAVAILABLE_SOURCE,
  uncalibrated: createScriptedMotionSource(getSweepOrientation, [0, 0, 0]),
};

export function createFakeMotionSource(scenario = "sweep"): MotionSource {
  const source = SOURCES_BY_SCENARIO[scenario];
  if (source) return source;
  throw new Error(`Unknown motion scenario "${scenario}". Use one of: ${Object.keys(SOURCES_BY_SCENARIO).join(", ")}.`);
}

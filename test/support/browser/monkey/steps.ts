import fc from "fast-check";

import { ROUTE_PATHS, TIME_CONTROL_PATH } from "@/navigation/routes";

const NUMBERS = ["0", "-0", "6", "25", "48,14", "200", "-90", "90", "180", "9001", "1e309", "0.0000001"];
const NOTATIONS = ["22°54′36″S", "W68.2", "51.5, -0.1", "8in", "f/6", "10x50", "5h35m -5°23′", "1800", "2200", "24:00"];
const NAMES = ["m 31", "α CMa", "HIP 32349", "saturn", "a", "Garden", "Deep", "portland maine", "Longyearbyen"];
const ODD_TEXTS = ["", "   ", "🔭", "مرصد", "(*[\\", "%", "=1+1", "constructor", "__proto__", "W".repeat(2100)];

const OBJECT_NAMES = ["M42", "M31", "Sun", "Moon", "Saturn", "Polaris", "Octans", "HIP 0", "constructor", "100%"];
const TOUR_IDS = ["orion", "missing", "constructor"];

/** Each list has the values of one part of a link: ordinary, at a limit, invalid and absent. */
const QUERY_PARTS = [
  ["lat=51.5&lon=0", "lat=90&lon=0", "lat=-90&lon=180", "lat=0&lon=-180&elev=9000", "lat=95&lon=x", "lat=1", "", ""],
  ["time=2027-01-15T21:00Z", "time=1800-01-01T00:00", "time=2200-12-31T23:59:59", "time=2201-06-01", "time=%", ""],
  ["az=0&alt=90", "az=-360&alt=-90", "az=1e999&alt=up", "az=1&az=2", "", ""],
  ["fov=120", "fov=2", "fov=0.24", "fov=0", ""],
  [...OBJECT_NAMES.map((name) => `select=${encodeURIComponent(name)}`), "q=m4", "q=%E0%A4%A", ""],
  ["location=denied", "location=delayed", "motion=silent", "motion=uncalibrated", "tours=offline", "tours=slow", ""],
];

const point = fc.record({ x: fc.integer({ min: 5, max: 385 }), y: fc.integer({ min: 5, max: 780 }) });
const fingerPath = fc.tuple(point, point);

const link = fc
  .record({
    pattern: fc.constantFrom(...Object.values(ROUTE_PATHS), "", TIME_CONTROL_PATH, "missing/page", "object/"),
    name: fc.constantFrom(...OBJECT_NAMES),
    tourId: fc.constantFrom(...TOUR_IDS),
    queryParts: fc.tuple(...QUERY_PARTS.map((values) => fc.constantFrom(...values))),
  })
  .map(({ pattern, queryParts, ...parameters }) => {
    const path = pattern.replace(/:(\w+)/, (_match, name) => encodeURIComponent(parameters[name]));
    return `/${path}?${queryParts.filter(Boolean).join("&")}`;
  });

/** The relative frequency and the arguments of each action. */
const STEP_KINDS = {
  tapControl: { weight: 66, candidateIndices: fc.tuple(fc.nat(), fc.nat(), fc.nat()) },
  typeText: { weight: 12, index: fc.nat(), text: fc.constantFrom(...NUMBERS, ...NOTATIONS, ...NAMES, ...ODD_TEXTS) },
  tapScreen: { weight: 6, point, tapCount: fc.constantFrom(1, 1, 2) },
  moveFingers: { weight: 6, paths: fc.array(fingerPath, { minLength: 1, maxLength: 2 }), isFling: fc.boolean() },
  pressKey: { weight: 3, key: fc.constantFrom("Escape", "Escape", "+", "-", "ArrowUp", "ArrowLeft") },
  goBack: { weight: 2 },
  returnToSky: { weight: 2 },
  openLink: { weight: 2, link },
  relaunchApp: { weight: 1 },
};

/** The same `seed` always gives the same steps. */
export function generateSteps(seed, stepCount) {
  const choices = Object.entries(STEP_KINDS).map(([action, { weight, ...parameters }]) => ({
    weight,
    arbitrary: fc.record({ action: fc.constant(action), ...parameters }),
  }));
  return fc.sample(fc.oneof(...choices), { seed, numRuns: stepCount, unbiased: true });
}

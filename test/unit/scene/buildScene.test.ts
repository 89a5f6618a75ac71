import fc from "fast-check";

import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { DEFAULT_DISPLAY_SETTINGS, DISPLAY_OPTIONS } from "@/core/records/displaySettings";
import { buildScene } from "@/core/scene/buildScene";
import { NIGHT_SCENE_PALETTE } from "@/theme/scenePalettes";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { cameraArbitrary, siteArbitrary, utcMsArbitrary } from "../../support/arbitraries";
import { createSceneInput, loadTestScene } from "../../support/scenes";

const OBJECT_NAMES = ["Sun", "Moon", "Saturn", "Io", "Polaris", "M31", "Orion"];

let catalog;
let objects;
beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
  objects = await Promise.all(OBJECT_NAMES.map((name) => catalog.loadObject(name)));
});

/** Non-finite numbers become their names, which JSON would otherwise write as null. */
function serializeDrawing({ context, ...drawing }) {
  return JSON.stringify(drawing, (_key, value) =>
    typeof value === "number" && !Number.isFinite(value) ? String(value) : value,
  );
}

const toggleKeys = Object.keys(DISPLAY_OPTIONS).filter((key) => DISPLAY_OPTIONS[key].control === "toggle");
const optionsArbitrary = fc.record({
  site: fc.oneof(
    siteArbitrary,
    fc.constantFrom(90, -90).map((latDeg) => ({ latDeg, lonDeg: 180, elevationM: 0 })),
  ),
  utcMs: utcMsArbitrary,
  camera: cameraArbitrary,
  settings: fc.record(Object.fromEntries(toggleKeys.map((key) => [key, fc.boolean()]))),
  viewport: fc.constantFrom({ width: 320, height: 568 }, { width: 900, height: 900 }, { width: 1920, height: 1080 }),
  objectIndex: fc.integer({ min: 0, max: 2 * OBJECT_NAMES.length }),
  isCentered: fc.boolean(),
});

function buildRandomScene({ site, utcMs, camera, objectIndex, isCentered, ...options }) {
  const selectedObject = objects[objectIndex] ?? null;
  const { azDeg, altDeg, ...lens } = camera;
  const view = selectedObject && isCentered ? { centerOn: selectedObject, camera: lens } : { camera };
  return buildScene(createSceneInput(catalog, { ...options, ...view, sky: createSky(site, utcMs), selectedObject }));
}

test("no scene holds NaN, Infinity or undefined text, at any place, time and camera", () => {
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      expect(serializeDrawing(buildRandomScene(options)).match(/(NaN|Infinity|undefined).{0,80}/)?.[0]).toBeUndefined();
    }),
    { numRuns: 400 },
  );
});

test("every path starts with a move and holds only commands and plain numbers", () => {
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      const { gradients, skyPaths, foregroundPaths } = buildRandomScene(options);
      const malformed = [...gradients, ...skyPaths, ...foregroundPaths].filter(
        ({ pathData }) => !/^M[-\d MLQAZchlsv]+$/.test(pathData),
      );
      expect(malformed).toEqual([]);
    }),
  );
});

test("a scene in the night palette has no green or blue", () => {
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      const colors = serializeDrawing(buildRandomScene({ ...options, palette: NIGHT_SCENE_PALETTE })).match(
        /#[0-9a-f]{6}/gi,
      );
      expect(colors.filter((color) => !color.endsWith("0000"))).toEqual([]);
    }),
    { numRuns: 50 },
  );
});

function getOtherValue(option) {
  if (option.control === "toggle") return !option.defaultValue;
  if (option.control === "slider") return option.max;
  return Object.keys(option.choices).findLast((value) => value !== option.defaultValue);
}

// Night mode selects the palette, which is an input of the scene rather than a setting that it reads.
test.each(Object.keys(DEFAULT_DISPLAY_SETTINGS).filter((key) => key !== "nightMode"))(
  "the option %s changes the scene",
  async (key) => {
    const views = [
      {},
      { centerOn: await catalog.loadObject("M42"), camera: { fovDeg: 3 } },
      { centerOn: await catalog.loadObject("Jupiter") },
    ];
    const loadDrawings = (settings) =>
      Promise.all(views.map(async (view) => serializeDrawing(await loadTestScene(catalog, { ...view, settings }))));
    const defaultDrawings = await loadDrawings({});
    const changedDrawings = await loadDrawings({ [key]: getOtherValue(DISPLAY_OPTIONS[key]) });
    expect(changedDrawings.some((drawing, index) => drawing !== defaultDrawings[index])).toBe(true);
  },
);

test.each([
  ["opaque under a view of the sky", { camera: { altDeg: 20 } }, 1],
  ["translucent when the view goes under it", { camera: { altDeg: -30 } }, 0.5],
])("the ground is %s", async (_situation, options, expectedOpacity) => {
  const scene = await loadTestScene(catalog, options);
  expect(scene.foregroundPaths.find((path) => path.key === "ground").opacity).toBe(expectedOpacity);
});

test("the ground is translucent when the selection is under it", async () => {
  const scene = await loadTestScene(catalog, { selectedObject: await catalog.loadObject("Canopus") });
  expect(scene.foregroundPaths.find((path) => path.key === "ground").opacity).toBe(0.5);
});

test("a selected deep-sky object is drawn with its layer off", async () => {
  const selectedObject = await catalog.loadObject("M78");
  const scene = await loadTestScene(catalog, { selectedObject, settings: { showDeepSky: false } });
  expect(scene.pickTargets.map((target) => target.objectId)).toContain("m78");
});

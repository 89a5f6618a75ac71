import fc from "fast-check";

import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { buildScene } from "@/core/scene/buildScene";
import { describeScene } from "@/core/scene/describeScene";
import { doRectsOverlap } from "@/core/scene/labels/placeLabels";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { cameraArbitrary } from "../../support/arbitraries";
import { createSceneInput, loadTestScene, LONDON } from "../../support/scenes";

const CROWDED_OPTIONS = {
  coveredRects: [
    { left: 0, top: 0, width: 390, height: 90 },
    { left: 0, top: 844 - 160, width: 390, height: 160 },
  ],
  settings: { labelDensity: "high", altAzGrid: true, eqGrid: true },
};

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});

const buildLabels = (options) => buildScene(createSceneInput(catalog, options)).labels;
const listTexts = (labels, kind) => labels.filter((label) => label.kind === kind).map((label) => label.text);

test("labels never overlap each other", () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const labels = buildLabels({ ...CROWDED_OPTIONS, camera });
      expect(labels.filter((a) => labels.some((b) => a !== b && doRectsOverlap(a, b)))).toEqual([]);
    }),
  );
});

test("labels stay on screen and clear of the bars", () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const isOutside = ({ left, top, width, height }) =>
        left < 0 || left + width > 390 || top < 90 || top + height > 844 - 160;
      expect(buildLabels({ ...CROWDED_OPTIONS, camera }).filter(isOutside)).toEqual([]);
    }),
  );
});

test("labels do not flicker while a hand shakes the view", () => {
  const layouts = [];
  let previousLabels = [];
  for (let frame = 0; frame < 40; frame++) {
    const camera = { azDeg: 170 + 0.15 * Math.sin(frame), altDeg: 35 + 0.15 * Math.cos(1.7 * frame), fovDeg: 80 };
    previousLabels = buildLabels({ settings: { labelDensity: "high" }, camera, previousLabels });
    layouts.push(previousLabels.map((label) => `${label.key} ${label.side}`).join());
  }
  expect(new Set(layouts.slice(15)).size).toBe(1);
});

test("labels stay out of the area that an overlay covers", () => {
  const overlays = [() => ({ coversRect: (rect) => rect.top < 422 })];
  expect(Math.min(...buildLabels({}).map((label) => label.top))).toBeLessThan(422);
  expect(buildLabels({ overlays }).filter((label) => label.top < 422)).toEqual([]);
});

test("an unresolved pair is never named after its fainter star", async () => {
  const centerOn = await catalog.loadObject("hip71683");
  const texts = listTexts(buildLabels({ centerOn, settings: { showGround: false } }), "star");
  expect(texts).toContain("Rigil Kentaurus");
  expect(texts).not.toContain("Toliman");
});

test.each([
  ["2027-01-15T12:00:00Z", true],
  ["2027-01-15T21:00:00Z", false],
])("in London at %s, whether labels need a dark backing is %s", (time, expected) => {
  const scene = buildScene(createSceneInput(catalog, { sky: createSky(LONDON, Date.parse(time)) }));
  expect(scene.hasBrightBackground).toBe(expected);
});

test("with labels off, the compass keeps its letters", () => {
  expect(buildLabels({ settings: { showLabels: false } }).map((label) => label.text)).toEqual(["S"]);
});

test("the alt/az grid has a circle every 10°", () => {
  const texts = listTexts(
    buildLabels({ settings: { altAzGrid: true, showLabels: false, limitingMag: -1 } }),
    "horizontalGrid",
  );
  expect(texts).toEqual(expect.arrayContaining(["10°", "20°", "30°", "40°", "50°", "60°", "70°", "80°"]));
});

test("the alt/az grid has a line every 15°, with letters for the cardinal points", () => {
  const options = {
    camera: { altDeg: 90 },
    viewport: { width: 2000, height: 2000 },
    settings: { altAzGrid: true, showLabels: false, limitingMag: -1 },
  };
  const expected = Array.from({ length: 24 }, (_, index) => (index % 6 === 0 ? "NESW"[index / 6] : `${15 * index}°`));
  expect(listTexts(buildLabels(options), "horizontalGrid")).toEqual(expect.arrayContaining(expected));
});

test("the equatorial grid is numbered in minutes round M42 at a 2° field", async () => {
  const scene = await loadTestScene(catalog, {
    centerOn: await catalog.loadObject("M42"),
    camera: { fovDeg: 2 },
    settings: { eqGrid: true, showLabels: false, limitingMag: -1 },
  });
  expect(listTexts(scene.labels, "equatorialGrid")).toEqual(expect.arrayContaining(["5h 36m", "−5°30′"]));
});

test("a screen reader hears the direction and what is in view", async () => {
  expect(describeScene(await loadTestScene(catalog))).toMatch(
    /facing south, 35 degrees above.*Constellations:.*Orion.*Stars:.*Sirius/i,
  );
});

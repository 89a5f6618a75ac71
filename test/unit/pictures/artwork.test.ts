import fc from "fast-check";

import { ARTWORK_FIGURES } from "@assets/artwork/figures";

import { loadCatalog } from "@/core/catalog/loadCatalog";
import { createDirection, getSeparationDeg } from "@/core/math/vector";
import { buildArtwork } from "@/core/scene/layers/artwork";
import { createPatchPlane } from "@/core/scene/patches/patchPlane";
import { placePatch } from "@/core/scene/patches/placePatch";
import { getArtworkCredit } from "@/features/pictures/artworkCredit";

import { getImageDirection, getImagePoint, solveImageProjection } from "../../../scripts/data/pictures/imageProjection";
import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { createNumberArbitrary, directionArbitrary } from "../../support/arbitraries";
import { readReferenceTable } from "../../support/referenceTables";
import {
  attitudeArbitrary,
  createCenteredContext,
  getImageOffset,
  getPlacementError,
  isInsideImage,
  readScreenAlpha,
} from "./patchTestSupport";

const STYLES = ["historical", "modern"];

let catalog;
/** The record of each patch, and those of its figure's anchor stars that lie on it, by image id. */
const anchoredPatches = new Map();

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
  // The table holds the anchor stars of Stellarium's constellationsart.fab files.
  for (const { origin, constellation, hip1, hip2, hip3 } of readReferenceTable("artwork_anchors.csv")) {
    const stars = await Promise.all([hip1, hip2, hip3].map((hipNumber) => catalog.loadObject(`hip${hipNumber}`)));
    const figure = ARTWORK_FIGURES.find((row) => row.origin === origin && row.constellations.includes(constellation));
    for (const record of figure.patches) {
      const directions = stars.map((star) => star.target.direction);
      const anchors = directions.filter((direction) => isInsideImage(getImageOffset(record, direction)));
      anchoredPatches.set(record[0], { record, anchors });
    }
  }
});

const getFigureId = (patch) => patch.imageId.replace(/_\d$/, "");

/** Returns the placement error of each anchor star on screen, as a fraction of its patch's side, over random views. */
function sampleRelativeAnchorErrors(artworkStyle) {
  const views = fc.sample(fc.tuple(directionArbitrary, createNumberArbitrary(10, 120), attitudeArbitrary), 1000);
  return views.flatMap(([direction, fovDeg, attitude]) => {
    const context = createCenteredContext(direction, { fovDeg, ...attitude }, { settings: { artworkStyle } });
    const { projection } = context;
    return buildArtwork(context).patches.flatMap((patch) => {
      const { record, anchors } = anchoredPatches.get(patch.imageId);
      return anchors
        .filter((anchor) => projection.isOnScreen(projection.projectJ2000(anchor)))
        .map((anchor) => getPlacementError(record, patch, anchor, projection) / patch.size);
    });
  });
}

test("every centred patch is within a point of its anchor stars at any roll, zoom and mirroring", () => {
  for (const { record, anchors } of anchoredPatches.values()) {
    const plane = createPatchPlane(record);
    for (const [fovDeg, attitude] of fc.sample(fc.tuple(createNumberArbitrary(30, 120), attitudeArbitrary), 5)) {
      const { projection } = createCenteredContext(plane.center, { fovDeg, ...attitude });
      const patch = placePatch(plane, projection, 1);
      for (const anchor of anchors) expect(getPlacementError(record, patch, anchor, projection)).toBeLessThan(1);
    }
  }
});

describe.each(STYLES)("%s style", (artworkStyle) => {
  const settings = { artworkStyle };

  test("has exactly one figure for each of the 88 constellations", () => {
    const figures = ARTWORK_FIGURES.filter((figure) => figure.styles.includes(artworkStyle));
    const expected = catalog.constellations.map((constellation) => constellation.abbreviation);
    expect(expected).toHaveLength(88);
    expect(figures.flatMap((figure) => figure.constellations).sort()).toEqual(expected.sort());
  });

  test("keeps off-centre figures within 6% of their size of their anchor stars", () => {
    const relativeErrors = sampleRelativeAnchorErrors(artworkStyle);
    expect(relativeErrors.length).toBeGreaterThan(1000);
    expect(Math.max(...relativeErrors)).toBeLessThan(0.06);
  });

  test.each(["Betelgeuse", "Regulus", "Antares"])("paints the figure over %s", async (name) => {
    const { target } = await catalog.loadObject(name);
    for (const attitude of fc.sample(attitudeArbitrary, 10)) {
      const context = createCenteredContext(target.direction, { fovDeg: 40, ...attitude }, { settings });
      const point = context.projection.projectJ2000(target.direction);
      expect(await readScreenAlpha("artwork", buildArtwork(context).patches, point)).toBeGreaterThan(0.05);
    }
  });

  test("shows at most three figures at once", () => {
    fc.assert(
      fc.property(directionArbitrary, (direction) => {
        const { patches } = buildArtwork(createCenteredContext(direction, { fovDeg: 120 }, { settings }));
        expect(new Set(patches.map(getFigureId)).size).toBeLessThanOrEqual(3);
      }),
    );
  });
});

test("the figure at the centre of the view has the opacity of the setting", async () => {
  const { target } = await catalog.loadObject("con-leo");
  const context = createCenteredContext(target.direction, { fovDeg: 90 }, { settings: { artworkOpacity: 65 } });
  expect(buildArtwork(context).patches.find((patch) => getFigureId(patch) === "sufi_leo").opacity).toBeCloseTo(0.65);
});

test("a figure fades gradually as the view pans away from it", () => {
  const opacities = Array.from({ length: 500 }, (_, stepIndex) => {
    const direction = createDirection(160 + stepIndex / 10, 15);
    const context = createCenteredContext(direction, { fovDeg: 120 }, { settings: { artworkOpacity: 100 } });
    return buildArtwork(context).patches.find((patch) => getFigureId(patch) === "sufi_leo")?.opacity ?? 0;
  });
  expect([opacities[0], opacities.at(-1)]).toEqual([1, 0]);
  expect(Math.max(...opacities.slice(1).map((opacity, index) => Math.abs(opacity - opacities[index])))).toBeLessThan(
    0.1,
  );
});

test("the selected constellation's figure shows in full far from the centre", async () => {
  const options = { settings: { artworkOpacity: 100 }, selectedObject: await catalog.loadObject("con-gem") };
  const { target } = await catalog.loadObject("Rigel");
  const { patches } = buildArtwork(createCenteredContext(target.direction, { fovDeg: 120 }, options));
  expect(patches.find((patch) => getFigureId(patch) === "sufi_gem").opacity).toBe(1);
});

test("the data build maps each anchor pixel to its star and back", () => {
  const anchors = [
    { x: 360, y: 145, direction: createDirection(76, 15) },
    { x: 256, y: 210, direction: createDirection(89, 7) },
    { x: 360, y: 360, direction: createDirection(79, -8) },
  ];
  const projection = solveImageProjection(anchors);
  for (const { x, y, direction } of anchors) {
    expect(getSeparationDeg(getImageDirection(projection, x, y), direction)).toBeCloseTo(0, 8);
    expect(getImagePoint(projection, direction)).toEqual({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });
  }
});

test.each([
  ["Ori", "historical", "Al-Sufi"],
  ["Vel", "historical", "Al-Sufi"],
  ["Tel", "historical", "Johan Meuris"],
  ["Ori", "modern", "Johan Meuris"],
])("%s in the %s style is credited to %s", (abbreviation, artworkStyle, expectedAuthor) => {
  expect(getArtworkCredit(abbreviation, artworkStyle).author).toContain(expectedAuthor);
});

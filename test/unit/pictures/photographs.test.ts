import fc from "fast-check";
import sharp from "sharp";

import { PHOTOGRAPH_PATCHES } from "@assets/photographs/patches";

import { loadCatalog } from "@/core/catalog/loadCatalog";
import { buildPhotographs } from "@/core/scene/layers/photographs";
import { getDeepSkyPicture } from "@/features/pictures/deepSkyPicture";

import { readPhotographTable } from "../../../scripts/data/pictures/photographTable";
import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { createNumberArbitrary } from "../../support/arbitraries";
import {
  attitudeArbitrary,
  createCenteredContext,
  getImageOffset,
  getPlacementError,
  isInsideImage,
  readScreenAlpha,
} from "./patchTestSupport";

const MESSIER_NUMBERS = Array.from({ length: 110 }, (_, index) => index + 1);
const rows = readPhotographTable(false);

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});

function findPatchRecord({ source }) {
  const mainRow = rows.find((row) => row.source === source);
  return PHOTOGRAPH_PATCHES.find(([imageId]) => imageId === `photograph_${mainRow.objectId}`);
}

test("every Messier object has a picture, except the double star M40", () => {
  expect(MESSIER_NUMBERS.filter((number) => !getDeepSkyPicture(`m${number}`))).toEqual([40]);
});

test("licensedPicturesOnly omits the 19 pictures that have no licence of their own", () => {
  const licensedIds = readPhotographTable(true).map((row) => row.objectId);
  const expectedNumbers = [1, 15, 21, 24, 27, 39, 47, 51, 57, 58, 63, 76, 81, 82, 96, 97, 101, 105, 106];
  expect(rows.map((row) => row.objectId).filter((objectId) => !licensedIds.includes(objectId))).toEqual(
    expectedNumbers.map((number) => `m${number}`),
  );
});

test("a picture carries its photographer and licence", () => {
  expect(getDeepSkyPicture("ngc3372").credit).toMatchObject({ author: "Harel Boren", license: "CC BY-SA 4.0" });
});

test.each(["jupiter", "m42_night", "constructor", ""])("the id %j has no picture", (objectId) => {
  expect(getDeepSkyPicture(objectId)).toBeUndefined();
});

test("every picture's id is the id of a catalogue object", async () => {
  const objects = await Promise.all(rows.map((row) => catalog.loadObject(row.objectId)));
  expect(objects.map((object) => object?.id)).toEqual(rows.map((row) => row.objectId));
});

test("every object's catalogue position lies inside its picture", async () => {
  const objects = await Promise.all(rows.map((row) => catalog.loadObject(row.objectId)));
  const misplacedRows = rows.filter((row, index) => {
    const { x, y } = getImageOffset(findPatchRecord(row), objects[index].target.direction);
    return !isInsideImage({ x: (x + 0.5 - row.cropX) / row.cropSide, y: (y + 0.5 - row.cropY) / row.cropSide });
  });
  expect(misplacedRows).toEqual([]);
});

test("the night copy of the blue Pleiades is as bright in red as the original is in blue", async () => {
  const [, , blue] = (await sharp("assets/photographs/objects/m45.webp").stats()).channels;
  const [nightRed] = (await sharp("assets/photographs/objects/m45_night.webp").stats()).channels;
  expect(nightRed.mean).toBeGreaterThan(0.95 * blue.mean);
});

test("the patch table is in descending order of size", () => {
  const sidesDeg = PHOTOGRAPH_PATCHES.map(([, , , sideDeg]) => sideDeg);
  expect(sidesDeg).toEqual([...sidesDeg].sort((a, b) => b - a));
});

test("every photograph stays within half a point of its object at any roll, zoom and mirroring", async () => {
  const views = fc.sample(fc.tuple(createNumberArbitrary(0.2, 5), attitudeArbitrary), rows.length);
  for (const [index, [fieldRatio, attitude]] of views.entries()) {
    const record = findPatchRecord(rows[index]);
    const [imageId, , , sideDeg] = record;
    const { direction } = (await catalog.loadObject(rows[index].objectId)).target;
    const context = createCenteredContext(direction, { fovDeg: Math.max(0.24, fieldRatio * sideDeg), ...attitude });
    const patch = buildPhotographs(context).patches.find((candidate) => candidate.imageId === imageId);
    expect(getPlacementError(record, patch, direction, context.projection)).toBeLessThan(0.5);
  }
});

test.each([
  ["m45", ["Alcyone", "Maia", "Merope", "Electra"]],
  ["m31", ["m31", "m32", "m110"]],
  ["m86", ["m84", "m86", "m87"]],
])("the photograph of %s is bright at the catalogue positions of %j", async (objectId, memberNames) => {
  const { target } = await catalog.loadObject(objectId);
  const members = await Promise.all(memberNames.map((name) => catalog.loadObject(name)));
  for (const [fovDeg, attitude] of fc.sample(fc.tuple(createNumberArbitrary(2, 10), attitudeArbitrary), 20)) {
    const context = createCenteredContext(target.direction, { fovDeg, ...attitude });
    for (const member of members) {
      const point = context.projection.projectJ2000(member.target.direction);
      expect(await readScreenAlpha("photographs/sky", buildPhotographs(context).patches, point)).toBeGreaterThan(0.8);
    }
  }
});

test("a photograph fades in as the view zooms in", async () => {
  const { target } = await catalog.loadObject("m51");
  const [wide, medium, narrow] = [40, 10, 2].map(
    (fovDeg) =>
      buildPhotographs(createCenteredContext(target.direction, { fovDeg })).patches.find(
        (patch) => patch.imageId === "photograph_m51",
      )?.opacity ?? 0,
  );
  expect([wide, narrow]).toEqual([0, 1]);
  expect(medium).toBeGreaterThan(0);
  expect(medium).toBeLessThan(1);
});

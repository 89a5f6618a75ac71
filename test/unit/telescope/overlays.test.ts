import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { createSceneContext } from "@/core/scene/buildScene";
import { PATH_UNITS_PER_POINT } from "@/core/scene/pathData";
import { createSkyProjection } from "@/core/scene/skyProjection";
import { buildTelradRings, createEyepieceLayer, createFieldLayer } from "@/core/telescope/fieldLayers";
import { getEyepieceFovDeg, IMAGE_ORIENTATIONS } from "@/core/telescope/fieldView";
import { createMeasureLayer } from "@/core/telescope/measureLayer";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { createSceneInput, loadTestScene, LONDON, PHONE_VIEWPORT, VIEWPORT_CENTER } from "../../support/scenes";
import { createSetup, DOBSONIAN, EYEPIECE_25 } from "./telescopeTestSupport";

const { field } = createSetup([DOBSONIAN, EYEPIECE_25]);
let catalog;

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});

function createContext(options) {
  return createSceneContext(createSceneInput(catalog, options));
}

/** Each circle is two arcs. */
function listCircleDiameters({ paths }) {
  const radii = [...paths[0].pathData.matchAll(/A(\d+)/g)].map((match) => Number(match[1]) / PATH_UNITS_PER_POINT);
  return radii.filter((_, index) => index % 2 === 0).map((radius) => Math.round(2 * radius));
}

/** Returns the cosine of the angle between two points, as seen from the centre of the viewport. */
function getAlignment(a, b) {
  const [aRad, bRad] = [a, b].map(({ x, y }) => Math.atan2(y - VIEWPORT_CENTER.y, x - VIEWPORT_CENTER.x));
  return Math.cos(aRad - bRad);
}

test("Telrad rings are 0.5°, 2° and 4° across at 100 points a degree", () => {
  expect(listCircleDiameters(buildTelradRings(createContext({ camera: { fovDeg: 8.44 } })))).toEqual([50, 200, 400]);
});

test("the field fills the width of a phone in the eyepiece view", () => {
  const context = createContext({ camera: { fovDeg: getEyepieceFovDeg(field, PHONE_VIEWPORT) } });
  expect(listCircleDiameters(createFieldLayer(field)(context))).toEqual([PHONE_VIEWPORT.width - 16]);
});

describe.each(Object.entries(IMAGE_ORIENTATIONS))("%s image", (_, orientation) => {
  async function createEyepieceView() {
    const star = await catalog.loadObject("Procyon");
    const context = createContext({ centerOn: star, camera: { fovDeg: 2.5, ...orientation } });
    const { labels } = createEyepieceLayer(field)(context);
    return { ...context, star, findMark: (text) => labels.find((label) => label.text === text) };
  }

  test("the north mark points at Polaris", async () => {
    const { projection, findMark } = await createEyepieceView();
    const polaris = await catalog.loadObject("Polaris");
    expect(getAlignment(findMark("N"), projection.projectTarget(polaris.target))).toBeGreaterThan(0.999);
  });

  test("the drift mark points to where a centred star is a minute later", async () => {
    const { projection, sky, star, findMark } = await createEyepieceView();
    const later = createSkyProjection(createSky(LONDON, sky.utcMs + 60_000), projection.camera, PHONE_VIEWPORT);
    expect(getAlignment(findMark("drift"), later.projectTarget(star.target))).toBeGreaterThan(0.999);
  });
});

test.each([120, 0.24])("a measurement across the sky is a few segments at a field of %d°", async (fovDeg) => {
  const ends = await Promise.all(["Sirius", "Vega"].map(catalog.loadObject));
  const { paths } = createMeasureLayer(ends)(createContext({ centerOn: ends[0], camera: { fovDeg } }));
  expect(paths[0].pathData.match(/L/g).length).toBeLessThan(40);
});

test("the eyepiece view names the stars inside its field and not those outside it", async () => {
  const centerOn = await catalog.loadObject("Alnilam");
  const scene = await loadTestScene(catalog, {
    centerOn,
    camera: { fovDeg: 10 },
    overlays: [createEyepieceLayer(field)],
  });
  const beltNames = ["Alnitak", "Alnilam", "Mintaka"];
  expect(scene.labels.map((label) => label.text).filter((text) => beltNames.includes(text))).toEqual(["Alnilam"]);
});

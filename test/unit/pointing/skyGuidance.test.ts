import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { createTrack } from "@/core/astro/track";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { getSolarSystemObject } from "@/core/catalog/solarSystem";
import { describeBelowHorizon } from "@/core/facts/passWording";
import { formatScreenDirection } from "@/core/format/formatDirection";
import { alignCompass, listCompassReferences } from "@/core/pointing/compassAlignment";
import { getGuidance } from "@/core/pointing/guide";
import { buildGuideArrow } from "@/core/pointing/guideArrow";
import { getViewOrientation } from "@/core/pointing/heading";
import { listReferenceObjects } from "@/core/pointing/referenceObjects";
import { getReticleContent } from "@/core/pointing/reticle";
import { buildScene } from "@/core/scene/buildScene";
import { PATH_UNITS_PER_POINT } from "@/core/scene/pathData";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { createSceneInput, LONDON } from "../../support/scenes";
import { createPose } from "./pointingTestSupport";

const JUPITER = getSolarSystemObject("jupiter");
const sky = createSky(LONDON, Date.UTC(2027, 0, 15, 23));
const jupiter = observeTarget(JUPITER.target, sky);
let catalog;
let brightStars;

function createCamera(azDeg, altDeg, overrides) {
  return { azDeg, altDeg, rollDeg: 0, fovDeg: 100, isMirrored: false, ...overrides };
}

function createScene(camera, selectedObject = null) {
  return buildScene(createSceneInput(catalog, { sky, camera, selectedObject }));
}

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
  ({ brightStars } = await catalog.loadNotableStars());
  const region = { center: [0, 0, 1], radiusDeg: 180 };
  await catalog.loadStarTiles({ region, limitingMag: 8, deepLimitingMag: -Infinity, yearsSinceJ2000: 27 });
});

describe("reticle", () => {
  test.each([
    [1.2, 0],
    [-1.2, 0],
    [0, 1],
    [0, -1],
  ])("names Jupiter when aimed %d° right of it and %d° above it", (rightDeg, upDeg) => {
    const scene = createScene(createCamera(jupiter.azDeg + rightDeg, jupiter.altDeg + upDeg));
    expect(getReticleContent(scene)).toMatchObject({ objectId: "jupiter", constellation: { name: "Leo" } });
  });

  test("does not name Jupiter from 2.5° away", () => {
    const scene = createScene(createCamera(jupiter.azDeg, jupiter.altDeg + 2.5));
    expect(getReticleContent(scene).objectId).not.toBe("jupiter");
  });

  test.each(["Mintaka", "Alnilam", "Alnitak"])("tells %s from its neighbours in Orion's belt", async (name) => {
    const star = await catalog.loadObject(name);
    const { azDeg, altDeg } = observeTarget(star.target, sky);
    expect(getReticleContent(createScene(createCamera(azDeg, altDeg))).objectId).toBe(star.id);
  });

  test("names Alcor beside the brighter Mizar when zoomed in", async () => {
    const alcor = await catalog.loadObject("Alcor");
    const { azDeg, altDeg } = observeTarget(alcor.target, sky);
    expect(getReticleContent(createScene(createCamera(azDeg, altDeg, { fovDeg: 20 }))).objectId).toBe(alcor.id);
  });
});

describe("guide", () => {
  test.each([
    ["below the target", 0, -20, 0, "up"],
    ["left of the target", -20, 0, 0, "right"],
    ["below the target, with the top edge to the right", 0, -20, 90, "left"],
    ["facing away from the target", 175, 0, 0, "left"],
  ])("phone %s", (_, rightDeg, upDeg, rollDeg, expected) => {
    const camera = createCamera(jupiter.azDeg + rightDeg, jupiter.altDeg + upDeg, { rollDeg });
    expect(formatScreenDirection(getGuidance(JUPITER, sky, camera).screenAngleDeg)).toBe(expected);
  });

  test("the arrow's tip lies on the line from the centre to the drawn target", () => {
    const { context } = createScene(createCamera(jupiter.azDeg + 20, jupiter.altDeg - 15, { rollDeg: 30 }), JUPITER);
    const target = context.projection.projectTarget(JUPITER.target);
    const { pathData } = buildGuideArrow(context).paths.find((path) => path.key === "guideArrow");
    const [tipX, tipY] = pathData.match(/\d+/g).map((units) => units / PATH_UNITS_PER_POINT);
    expect(Math.atan2(tipY - 422, tipX - 195)).toBeCloseTo(Math.atan2(target.y - 422, target.x - 195), 2);
  });

  test("there is no arrow on arrival", () => {
    expect(buildGuideArrow(createScene(createCamera(jupiter.azDeg, jupiter.altDeg + 1), JUPITER).context)).toEqual({});
  });

  test.each([
    ["Jupiter", null],
    ["Sun", expect.stringMatching(/^Below horizon · rises 07:5\d tomorrow$/)],
    ["Canopus", "Below horizon · never rises here"],
  ])("the horizon message for %s on a January night in London", async (name, expected) => {
    const format = { timeZone: "Europe/London", uses24HourClock: true };
    const { target } = await catalog.loadObject(name);
    expect(describeBelowHorizon(createTrack(target, LONDON), sky.utcMs, format)).toEqual(expected);
  });
});

describe("Align", () => {
  const listSuggestedNames = (utcMs) =>
    listCompassReferences(listReferenceObjects(brightStars, createSky(LONDON, utcMs))).map(({ object }) => object.name);

  test("leaves under 0.5° of a 25° bias, after aiming 0.3° to one side", () => {
    const measured = getViewOrientation(createPose(jupiter.azDeg + 25.3, jupiter.altDeg), 0);
    const { correctionDeg } = alignCompass(measured, jupiter);
    expect(Math.abs(getViewOrientation(createPose(300 + 25, 10), correctionDeg).azDeg - 300)).toBeLessThan(0.5);
  });

  test.each([
    [20, "tooHigh"],
    [-20, "tooLow"],
  ])("refuses an aim that is %d° out in altitude", (altErrorDeg, status) => {
    expect(alignCompass({ ...jupiter, altDeg: jupiter.altDeg + altErrorDeg }, jupiter)).toEqual({ status });
  });

  test("suggests the brightest objects that are up", () => {
    expect(listSuggestedNames(sky.utcMs).slice(0, 3)).toEqual(["Moon", "Jupiter", "Sirius"]);
  });

  test("suggests only the Moon by day", () => {
    expect(listSuggestedNames(Date.UTC(2027, 0, 15, 14))).toEqual(["Moon"]);
  });

  test("suggests nothing during the solar eclipse of 2 August 2027", () => {
    expect(listSuggestedNames(Date.UTC(2027, 7, 2, 9))).toEqual([]);
  });
});

import fc from "fast-check";

import { applyRotation, invertRotation } from "@/core/math/rotation";
import { DEG_PER_RAD, wrapSignedDegrees } from "@/core/math/scalar";
import { createDirection, getDotProduct, getSeparationDeg } from "@/core/math/vector";
import { getBodyToView } from "@/core/scene/bodies/bodyView";
import { applyTransform, DISC_RADIUS_UNITS } from "@/core/scene/bodies/discShapes";
import { getMoonMesh } from "@/core/scene/bodies/moonMesh";
import { projectToMoonTexture, unprojectFromMoonTexture } from "@/core/scene/bodies/moonTexture";
import { buildPhaseShade } from "@/core/scene/bodies/phaseShade";

import { VIEWPORT_CENTER } from "../../support/scenes";
import {
  findDisc,
  findLabel,
  findShape,
  findTarget,
  isPointInPolygon,
  loadBodyScene,
  parseOutline,
  SYDNEY,
} from "../../support/bodyScenes";

const createAngleArbitrary = (minDeg, maxDeg) =>
  fc.integer({ min: 10 * minDeg, max: 10 * maxDeg }).map((tenths) => tenths / 10);
const createDirectionArbitrary = (lonRangeDeg, latRangeDeg) =>
  fc
    .tuple(createAngleArbitrary(...lonRangeDeg), createAngleArbitrary(...latRangeDeg))
    .map(([lonDeg, latDeg]) => createDirection(lonDeg, latDeg));

const librationArbitrary = createDirectionArbitrary([-9, 9], [-8, 8]);
const visiblePointArbitrary = createDirectionArbitrary([0, 360], [0, 90]);

const getScreenBearingDeg = ({ x, y }) => Math.atan2(y - VIEWPORT_CENTER.y, x - VIEWPORT_CENTER.x) * DEG_PER_RAD;

test("the texture projection is invertible wherever libration reaches", () => {
  fc.assert(
    fc.property(createDirectionArbitrary([-105, 105], [-90, 90]), (direction) => {
      expect(getSeparationDeg(unprojectFromMoonTexture(projectToMoonTexture(direction)), direction)).toBeLessThan(1e-6);
    }),
  );
});

test("at any libration the mesh shows each visible point within 0.02 radii of its true place", () => {
  fc.assert(
    fc.property(librationArbitrary, visiblePointArbitrary, (observerDirection, viewDirection) => {
      const expected = { x: viewDirection[0], y: -viewDirection[1] };
      const { x, y } = projectToMoonTexture(
        applyRotation(invertRotation(getBodyToView(observerDirection)), viewDirection),
      );
      const piece = getMoonMesh(observerDirection).pieces.findLast(({ clipPathData }) =>
        isPointInPolygon(expected, parseOutline(clipPathData)),
      );
      const drawn = applyTransform(piece.transform, { x: x * DISC_RADIUS_UNITS, y: y * DISC_RADIUS_UNITS });
      const error = Math.hypot(drawn.x / DISC_RADIUS_UNITS - expected.x, drawn.y / DISC_RADIUS_UNITS - expected.y);
      expect(error).toBeLessThan(0.02);
    }),
    { numRuns: 300 },
  );
});

test("at any libration a label's anchor is within 0.02 radii of the true place of its feature", () => {
  fc.assert(
    fc.property(
      librationArbitrary,
      createDirectionArbitrary([0, 360], [16, 90]),
      (observerDirection, viewDirection) => {
        const direction = applyRotation(invertRotation(getBodyToView(observerDirection)), viewDirection);
        const { x, y } = getMoonMesh(observerDirection).projectPoint(direction);
        expect(Math.hypot(x - viewDirection[0], y + viewDirection[1])).toBeLessThan(0.02);
      },
    ),
  );
});

test.each([
  [-7, false],
  [7, true],
])("at a libration of %d° in longitude, a feature at 84° east has an anchor: %s", (lonDeg, isExpected) => {
  const point = getMoonMesh(createDirection(lonDeg, 0)).projectPoint(createDirection(84, 10));
  expect(point !== undefined).toBe(isExpected);
});

test("the night layer covers exactly the points where the Sun is below the horizon", () => {
  const sunArbitrary = createDirectionArbitrary([0, 0], [-85, 85]);
  fc.assert(
    fc.property(sunArbitrary, createDirectionArbitrary([0, 360], [8, 90]), (sunDirection, point) => {
      const sinSunAlt = getDotProduct(sunDirection, point);
      fc.pre(Math.abs(sinSunAlt) > 0.03);
      const nightLayer = buildPhaseShade(sunDirection, "mediumMoon", "#000000")[0].layers.at(-1);
      expect(isPointInPolygon({ x: point[0], y: -point[1] }, parseOutline(nightLayer.pathData))).toBe(sinSunAlt < 0);
    }),
  );
});

test.each([
  ["from London", {}],
  ["from Sydney", { site: SYDNEY }],
  ["with the camera rolled", { camera: { rollDeg: 70 } }],
  ["in a mirrored view", { camera: { rollDeg: 200, isMirrored: true } }],
])("the crescent's lit side faces the Sun %s", async (_situation, options) => {
  const scene = await loadBodyScene("moon", "2027-01-11T13:00Z", 120, options);
  const { rotationRad } = findShape(scene, "moon", "shade");
  const brightLimb = applyTransform(findDisc(scene, "moon").transform, {
    x: Math.cos(rotationRad),
    y: Math.sin(rotationRad),
  });
  const sun = scene.context.projection.projectTarget({ kind: "body", bodyId: "sun" });
  expect(wrapSignedDegrees(getScreenBearingDeg(brightLimb) - getScreenBearingDeg(sun))).toBeCloseTo(0, 0);
});

test("Tycho is at the bottom of the midnight full Moon in London", async () => {
  const scene = await loadBodyScene("moon", "2027-01-22T00:00Z", 1.3);
  expect(findLabel(scene, "Tycho").top).toBeGreaterThan(VIEWPORT_CENTER.y + 80);
});

test("Tycho is at the top of the midnight full Moon in Sydney", async () => {
  const scene = await loadBodyScene("moon", "2027-01-22T14:00Z", 1.3, { site: SYDNEY });
  expect(findLabel(scene, "Tycho").top).toBeLessThan(VIEWPORT_CENTER.y - 80);
});

test("at first quarter only the sunlit features are labelled", async () => {
  const scene = await loadBodyScene("moon", "2027-01-15T19:00Z", 1.3);
  expect(["Mare Serenitatis", "Copernicus"].filter((name) => findLabel(scene, name))).toEqual(["Mare Serenitatis"]);
});

test("the Moon is readable at the widest field", async () => {
  expect(findTarget(await loadBodyScene("moon", "2027-01-15T19:00Z", 120), "moon").radius).toBeGreaterThan(10);
});

test("the Moon has its true size in a narrow field", async () => {
  const scene = await loadBodyScene("moon", "2027-01-15T19:00Z", 2);
  const expectedRadius = (844 * scene.context.sky.getBody("moon").diameterDeg) / 2 / 2;
  const [a, b] = findDisc(scene, "moon").transform;
  expect(Math.hypot(a, b)).toBeCloseTo(expectedRadius, 0);
});

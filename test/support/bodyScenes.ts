import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { getSolarSystemObject } from "@/core/catalog/solarSystem";
import { DISC_RADIUS_UNITS } from "@/core/scene/bodies/discShapes";

import { fileAssetReader } from "../../scripts/support/fileAssetReader";
import { loadTestScene, LONDON } from "./scenes";

export const LUXOR = { latDeg: 25.69, lonDeg: 32.64, elevationM: 0 };
export const SYDNEY = { latDeg: -33.87, lonDeg: 151.21, elevationM: 0 };

const catalogPromise = loadCatalog(fileAssetReader);

/** Loads a scene, without ground, that is centred on a body. */
export async function loadBodyScene(bodyId, time, fovDeg, { site = LONDON, camera, settings, ...options } = {}) {
  return loadTestScene(await catalogPromise, {
    sky: createSky(site, new Date(time).getTime()),
    centerOn: getSolarSystemObject(bodyId),
    camera: { fovDeg, ...camera },
    settings: { showGround: false, ...settings },
    ...options,
  });
}

export const findDisc = (scene, key) => scene.discs.find((disc) => disc.key === key);
export const findShape = (scene, discKey, key) => findDisc(scene, discKey).shapes.find((shape) => shape.key === key);
export const findTarget = (scene, objectId) => scene.pickTargets.find((target) => target.objectId === objectId);
export const findLabel = (scene, text) => scene.labels.find((label) => label.text === text);

/** Returns the outline of path data as a polygon in disc coordinates. */
export function parseOutline(pathData) {
  const points = [];
  for (const [, command, operands] of pathData.matchAll(/([MLQ])([-\d ]+)/g)) {
    const [x1, y1, x2, y2] = operands.split(" ").map((operand) => Number(operand) / DISC_RADIUS_UNITS);
    const start = points.at(-1);
    const getCurvePoint = (t) => ({
      x: (1 - t) ** 2 * start.x + 2 * t * (1 - t) * x1 + t ** 2 * x2,
      y: (1 - t) ** 2 * start.y + 2 * t * (1 - t) * y1 + t ** 2 * y2,
    });
    points.push(...(command === "Q" ? [0.25, 0.5, 0.75, 1].map(getCurvePoint) : [{ x: x1, y: y1 }]));
  }
  return points;
}

export function isPointInPolygon({ x, y }, polygon) {
  const crossings = polygon.filter((from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    return from.y > y !== to.y > y && x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y);
  });
  return crossings.length % 2 === 1;
}

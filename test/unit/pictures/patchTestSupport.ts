import fc from "fast-check";
import sharp from "sharp";

import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { getSphericalAngles } from "@/core/math/vector";
import { DEFAULT_DISPLAY_SETTINGS } from "@/core/records/displaySettings";
import { createSkyProjection } from "@/core/scene/skyProjection";

import { createNumberArbitrary } from "../../support/arbitraries";

const PHONE_VIEWPORT = { width: 390, height: 844 };

export const attitudeArbitrary = fc.record({ rollDeg: createNumberArbitrary(-180, 180), isMirrored: fc.boolean() });

const SKIES = [-60, 0, 60].flatMap((latDeg) =>
  [-120, -60, 0, 60, 120, 180].map((lonDeg) => createSky({ latDeg, lonDeg, elevationM: 0 }, Date.UTC(2027, 0, 1))),
);

export function createContext(sky, camera, { settings = {}, diffuseOpacity = 1, selectedObject = null } = {}) {
  return {
    projection: createSkyProjection(sky, { rollDeg: 0, isMirrored: false, ...camera }, PHONE_VIEWPORT),
    settings: { ...DEFAULT_DISPLAY_SETTINGS, ...settings },
    dimming: { diffuseOpacity },
    selectedObject,
  };
}

/** Returns a context whose view is centred on the J2000 `direction`, from a site where it is high in the sky. */
export function createCenteredContext(direction, camera, options = {}) {
  const target = { kind: "fixed", direction };
  const sky = SKIES.find((candidate) => observeTarget(target, candidate).altDeg > 50);
  const { azDeg, altDeg } = observeTarget(target, sky);
  return createContext(sky, { azDeg, altDeg, ...camera }, options);
}

/**
 * Returns where a patch's image shows `direction`, from −0.5 to 0.5 rightward and downward. It uses spherical
 * trigonometry, independently of the vector algebra under test.
 */
export function getImageOffset([, raDeg, decDeg, sideDeg, positionAngleDeg], direction) {
  const { sin, cos, tan } = Math;
  const { lonDeg, latDeg } = getSphericalAngles(direction);
  const [raOffset, dec, centerDec, side, topAngle] = [lonDeg - raDeg, latDeg, decDeg, sideDeg, positionAngleDeg].map(
    (angleDeg) => (angleDeg * Math.PI) / 180,
  );
  const separation = Math.acos(Math.min(1, sin(centerDec) * sin(dec) + cos(centerDec) * cos(dec) * cos(raOffset)));
  const angle = Math.atan2(sin(raOffset), cos(centerDec) * tan(dec) - sin(centerDec) * cos(raOffset)) - topAngle;
  const radius = tan(separation / 2) / tan(side / 4) / 2;
  return { x: -radius * sin(angle), y: -radius * cos(angle) };
}

/** Returns the image offset that a placed patch shows at the screen `point`. */
function convertScreenToImage(patch, point) {
  const rotationRad = (patch.rotationDeg * Math.PI) / 180;
  const x = (point.x - patch.x) / patch.size;
  const y = (point.y - patch.y) / patch.size;
  return {
    x: (patch.isMirrored ? -1 : 1) * (x * Math.cos(rotationRad) + y * Math.sin(rotationRad)),
    y: y * Math.cos(rotationRad) - x * Math.sin(rotationRad),
  };
}

export const isInsideImage = (offset) => Math.max(Math.abs(offset.x), Math.abs(offset.y)) < 0.5;

/** Returns the distance in points between where `patch` shows `direction` and where a star there is drawn. */
export function getPlacementError(record, patch, direction, projection) {
  const expected = getImageOffset(record, direction);
  const actual = convertScreenToImage(patch, projection.projectJ2000(direction));
  return patch.size * Math.hypot(actual.x - expected.x, actual.y - expected.y);
}

const alphaChannelsByPath = new Map();

function readAlphaChannel(filePath) {
  if (!alphaChannelsByPath.has(filePath)) {
    alphaChannelsByPath.set(
      filePath,
      sharp(filePath).extractChannel("alpha").raw().toBuffer({ resolveWithObject: true }),
    );
  }
  return alphaChannelsByPath.get(filePath);
}

/** Composites the bundled images of `patches`, at full opacity, and returns the alpha at the screen `point`. */
export async function readScreenAlpha(assetDirectory, patches, point) {
  let transparency = 1;
  for (const patch of patches) {
    const offset = convertScreenToImage(patch, point);
    if (!isInsideImage(offset)) continue;
    const { data, info } = await readAlphaChannel(`assets/${assetDirectory}/${patch.imageId}.webp`);
    const [column, row] = [offset.x, offset.y].map((value) => Math.floor((value + 0.5) * info.width));
    transparency *= 1 - data[row * info.width + column] / 255;
  }
  return 1 - transparency;
}

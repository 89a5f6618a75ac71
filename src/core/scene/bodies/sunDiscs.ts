import { getSolarObscuration } from "@/core/astro/eclipseGeometry";
import type { Sky } from "@/core/astro/types";
import { getTangentBasis } from "@/core/math/rotation";
import { getRampFraction, interpolateNumber } from "@/core/math/scalar";
import { scaleVector } from "@/core/math/vector";

import { interpolateColor } from "../color";
import type { SceneContext } from "../types";
import { getDiscTransform } from "./bodyView";
import { createCenteredGradient, type BodyDisc } from "./discShapes";
import { getDrawnRadius } from "./enlargement";
import { createCorona, createHalo } from "./glowShapes";
import type { PlacedBody } from "./placeBodies";

const LIMB_DARKENING_RADII = [0, 0.5, 0.75, 0.9, 0.97, 1];

/** The Sun reddens below this sine of the altitude, which is about 7°. */
const REDDENING_SIN_ALT = 0.12;

/** Between these radii on screen, the view changes from the glare that the eye sees to a filtered telescope's. */
const GLARE_RADIUS_RANGE = [16, 70] as const;

/** Returns 1 in a total solar eclipse and 0 until the last seconds before it. */
export function getTotalityFraction(sky: Sky): number {
  return getRampFraction(getSolarObscuration(sky), 0.99, 1);
}

/** The glare arises in the air, so it belongs over the Moon or a planet that is in front of the Sun. */
export function buildSunDiscs(sun: PlacedBody, context: SceneContext): { disc: BodyDisc; glare: BodyDisc } {
  const { sky, projection, settings } = context;
  const palette = context.palette.bodies;
  const observerDirection = scaleVector(sun.state.direction, -1);
  const { east, north } = getTangentBasis(observerDirection);
  const transform = getDiscTransform(sun, [east, north, observerDirection], projection);

  const closeUpFraction = getRampFraction(getDrawnRadius(sun), ...GLARE_RADIUS_RANGE);
  const reddening = settings.showAtmosphere ? getRampFraction(Math.abs(sun.sinAlt), REDDENING_SIN_ALT, 0) : 0;
  const centerColor = interpolateColor(
    palette.colors.sun,
    palette.sunLimb,
    reddening * interpolateNumber(0.05, 1, closeUpFraction),
  );
  const limbColor = interpolateColor(palette.sunLimb, palette.settingSun, reddening);
  const limbDarkening = interpolateNumber(0.08, 1, closeUpFraction);
  const photosphere = createCenteredGradient(
    "photosphere",
    LIMB_DARKENING_RADII.map((radius) => ({
      radius,
      color: interpolateColor(centerColor, limbColor, limbDarkening * (1 - Math.sqrt(1 - radius ** 2))),
      opacity: 1,
    })),
  );

  // The glare is turned down as an eclipse begins, so that it does not wash out the Moon's edge.
  const obscuration = getSolarObscuration(sky);
  const filterFraction = Math.max(closeUpFraction, getRampFraction(obscuration, 0, 0.02));
  const glareOpacity = interpolateNumber(0.75, 0.2, filterFraction) * Math.sqrt(1 - obscuration);
  const glare = createHalo(
    interpolateColor(centerColor, limbColor, 0.08),
    glareOpacity,
    interpolateNumber(5, 2.2, closeUpFraction),
  );
  const totality = obscuration > 0 ? getTotalityFraction(sky) : 0;
  const corona = totality > 0 ? [createCorona(palette.corona, totality)] : [];
  return {
    disc: { key: "sun", transform, shapes: totality < 1 ? [...corona, photosphere] : corona },
    glare: { key: "sunGlare", transform, shapes: totality < 1 ? [glare] : [] },
  };
}

import { createCenteredGradient, type RadialShape } from "./discShapes";

const HALO_FRACTIONS = [0, 0.08, 0.2, 0.36, 0.56, 0.78, 1];

/** Returns light that is even over the disc and fades out between the limb and `extent` radii. */
export function createHalo(color: string, opacity: number, extent: number): RadialShape {
  return createCenteredGradient(
    "halo",
    HALO_FRACTIONS.map((fraction) => ({
      radius: 1 + fraction * (extent - 1),
      color,
      opacity: (opacity * (1 - fraction) ** 2) / (1 + 4 * fraction),
    })),
  );
}

/** Returns a planet as a point of light. Its core is solid and sharp, which sets it apart from the stars. */
export function createLightPoint(coreColor: string, color: string, opacity: number): RadialShape {
  return createCenteredGradient("point", [
    { radius: 0.15, color: coreColor, opacity },
    { radius: 0.85, color, opacity },
    { radius: 1.1, color, opacity: 0.42 * opacity },
    { radius: 1.9, color, opacity: 0.17 * opacity },
    { radius: 3.2, color, opacity: 0.05 * opacity },
    { radius: 5, color, opacity: 0 },
  ]);
}

const CORONA_RADII = [1, 1.08, 1.2, 1.38, 1.62, 1.95, 2.4, 3, 3.8, 5];

export function createCorona(color: string, opacity: number): RadialShape {
  const getBrightness = (radius: number): number => radius ** -2.6;
  const edgeBrightness = getBrightness(CORONA_RADII[CORONA_RADII.length - 1]);
  return createCenteredGradient(
    "corona",
    CORONA_RADII.map((radius) => ({ radius, color, opacity: opacity * (getBrightness(radius) - edgeBrightness) })),
  );
}

import { createBodyTarget } from "@/core/astro/bodies";
import { observeTarget } from "@/core/astro/observation";
import { getEffectiveSunAltDeg } from "@/core/astro/skyBrightness";
import { clampNumber, getRampFraction, RAD_PER_DEG } from "@/core/math/scalar";
import { createHorizonDirection, doConesOverlap } from "@/core/math/vector";

import { interpolateColor } from "../color";
import { getAltitudeOffset, getLevelPoint } from "../horizonGeometry";
import { formatCircle } from "../pathData";
import type { AtmosphereColors } from "../scenePalette";
import type { GradientShape, SceneContext } from "../types";
import type { ViewProjection } from "../viewProjection";

export interface Atmosphere {
  colors: AtmosphereColors;
  backgroundColor: string;
  gradients: GradientShape[];
}

/** The opacity of a glow from its source (0) to its edge (1), sampled for gradient stops. */
const getGlowOpacity = (fraction: number): number => (1 - fraction) ** 2.6;
const STOP_FRACTIONS = [0, 0.12, 0.28, 0.48, 0.72, 1];

const HORIZON_GLOW_HEIGHT_DEG = 30;
const SUN_GLOW_RADIUS_DEG = 55;

/** In a narrower field the gradients are replaced by the flat colour at the centre of the view. */
const GRADIENT_FOV_RANGE_DEG = [8, 20] as const;

function getAtmosphereColors({ palette, settings, sky }: SceneContext): AtmosphereColors {
  const entries = palette.atmosphere;
  const sunAltDeg = settings.showAtmosphere ? getEffectiveSunAltDeg(sky) : -90;
  const upperIndex = entries.findIndex((entry) => entry.sunAltDeg >= sunAltDeg);
  if (upperIndex === 0) return entries[0];
  if (upperIndex === -1) return entries[entries.length - 1];
  const lower = entries[upperIndex - 1];
  const upper = entries[upperIndex];
  const fraction = getRampFraction(sunAltDeg, lower.sunAltDeg, upper.sunAltDeg);
  return {
    sunAltDeg,
    zenith: interpolateColor(lower.zenith, upper.zenith, fraction),
    horizon: interpolateColor(lower.horizon, upper.horizon, fraction),
    sunGlow: interpolateColor(lower.sunGlow, upper.sunGlow, fraction),
    ground: interpolateColor(lower.ground, upper.ground, fraction),
  };
}

/** The projection maps the horizon to a circle, so its glow is a ring: inside it looking up, outside it looking down. */
function getHorizonGlow(projection: ViewProjection, color: string, strength: number): GradientShape[] {
  const { camera, horizonRegion, focalLength } = projection;
  if (camera.altDeg - horizonRegion.radiusDeg > HORIZON_GLOW_HEIGHT_DEG || camera.altDeg + horizonRegion.radiusDeg < -5)
    return [];

  const side = camera.altDeg >= 0 ? 1 : -1;
  // At altitude 0 the circle is a straight line; half a degree keeps its radius finite.
  const horizonRadius = focalLength / Math.sin(Math.max(0.5, Math.abs(camera.altDeg)) * RAD_PER_DEG);
  const horizonOffset = getAltitudeOffset(projection, 0);
  const thickness = getAltitudeOffset(projection, HORIZON_GLOW_HEIGHT_DEG) - horizonOffset;
  const rings = [
    { radius: horizonRadius + (side * thickness) / 6, opacity: 0 },
    ...STOP_FRACTIONS.map((fraction) => ({
      radius: horizonRadius - side * thickness * fraction,
      opacity: strength * getGlowOpacity(fraction),
    })),
  ].sort((a, b) => a.radius - b.radius);

  const center = getLevelPoint(projection, 0, horizonOffset + side * horizonRadius);
  const { radius } = rings[rings.length - 1];
  const stops = rings.map((ring) => ({ offset: ring.radius / radius, opacity: ring.opacity }));
  return [
    {
      key: "horizonGlow",
      pathData: formatCircle(center, radius) + formatCircle(center, rings[0].radius),
      color,
      center,
      radius,
      stops,
    },
  ];
}

/** The glow on the Sun's side. In twilight its centre sinks below the horizon, which leaves a low, wide arch. */
function getSunGlow({ sky, projection }: SceneContext, colors: AtmosphereColors, strength: number): GradientShape[] {
  const sun = observeTarget(createBodyTarget("sun"), sky);
  const eclipseFactor = getRampFraction(sun.altDeg - getEffectiveSunAltDeg(sky), 12, 2);
  const opacity =
    strength * eclipseFactor * getRampFraction(sun.altDeg, -18, -9) * (1.9 - 1.3 * getRampFraction(sun.altDeg, 0, 12));
  const direction = createHorizonDirection(sun.azDeg, sun.altDeg - 9 * getRampFraction(sun.altDeg, 12, 0));
  if (opacity === 0 || !doConesOverlap({ center: direction, radiusDeg: SUN_GLOW_RADIUS_DEG }, projection.horizonRegion))
    return [];

  const center = projection.projectHorizon(direction);
  // The geometric mean of the scales at the Sun and at the view's centre approximates the scale between them.
  const radius = SUN_GLOW_RADIUS_DEG * Math.sqrt(center.pointsPerDeg * projection.pointsPerDeg);
  const stops = STOP_FRACTIONS.map((offset) => ({ offset, opacity: Math.min(1, opacity * getGlowOpacity(offset)) }));
  return [{ key: "sunGlow", pathData: formatCircle(center, radius), color: colors.sunGlow, center, radius, stops }];
}

export function buildAtmosphere(context: SceneContext): Atmosphere {
  const colors = getAtmosphereColors(context);
  if (!context.settings.showAtmosphere) return { colors, backgroundColor: colors.zenith, gradients: [] };

  const { camera } = context.projection;
  const strength = getRampFraction(camera.fovDeg, ...GRADIENT_FOV_RANGE_DEG);
  const centerGlowOpacity = getGlowOpacity(clampNumber(Math.abs(camera.altDeg) / HORIZON_GLOW_HEIGHT_DEG, 0, 1));
  return {
    colors,
    backgroundColor: interpolateColor(colors.zenith, colors.horizon, (1 - strength) * centerGlowOpacity),
    gradients:
      strength === 0
        ? []
        : [...getHorizonGlow(context.projection, colors.horizon, strength), ...getSunGlow(context, colors, strength)],
  };
}

import { clampNumber, DEG_PER_RAD, interpolateNumber, RAD_PER_DEG } from "@/core/math/scalar";
import type { Vector } from "@/core/math/vector";

import { formatOutline, type Arc, type ShadeShape } from "./discShapes";

interface ShadeStyle {
  /** The number of steps in brightness from the terminator to full light. */
  bandCount: number;
  /** The shade extends this far past the limb, in radii, to cover the antialiased edge of the picture. */
  margin: number;
  /** The sine of the Sun's altitude from which the ground is fully lit, at quarter phase. */
  softness: number;
}

const SHADE_STYLES = {
  planet: { bandCount: 6, margin: 0.07, softness: 0.4 },
  smallMoon: { bandCount: 2, margin: 0.04, softness: 0.16 },
  mediumMoon: { bandCount: 14, margin: 0.016, softness: 0.3 },
  largeMoon: { bandCount: 36, margin: 0.005, softness: 0.34 },
} satisfies Record<string, ShadeStyle>;

type ShadeStyleName = keyof typeof SHADE_STYLES;

/** At a smaller phase angle the unlit part is under 0.1% of the diameter. */
const MIN_PHASE_ANGLE_DEG = 3;

/** Two nearly opaque shapes leave a light seam where they abut. Several faint layers do not. */
const MAX_NIGHT_LAYER_COUNT = 5;

function createLimbArc(radius: number, startRad: number, endRad: number): Arc {
  return {
    getPoint: (angleRad) => ({ x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad) }),
    startRad,
    endRad,
  };
}

/** Returns the visible part of the circle on the globe where the sine of the Sun's altitude is `sinSunAlt`. */
function createIsophoteArc(phaseAngleRad: number, sinSunAlt: number): Arc {
  const sinPhase = Math.sin(phaseAngleRad);
  const cosPhase = Math.cos(phaseAngleRad);
  const radius = Math.sqrt(1 - sinSunAlt ** 2);
  const halfSpanRad = Math.acos(clampNumber((-sinSunAlt * cosPhase) / (radius * sinPhase), -1, 1));
  return {
    getPoint: (angleRad) => ({
      x: sinSunAlt * sinPhase - radius * cosPhase * Math.cos(angleRad),
      y: radius * Math.sin(angleRad),
    }),
    startRad: -halfSpanRad,
    endRad: halfSpanRad,
  };
}

function formatBand(terminator: Arc, isophote: Arc, limbRadius: number): string {
  const end = isophote.getPoint(isophote.endRad);
  const limbAngleRad = Math.atan2(end.y, Math.abs(end.x));
  return formatOutline([
    terminator,
    createLimbArc(limbRadius, Math.PI / 2, limbAngleRad),
    { ...isophote, startRad: isophote.endRad, endRad: isophote.startRad },
    createLimbArc(limbRadius, -limbAngleRad, -Math.PI / 2),
  ]);
}

function buildShadeLayers(phaseAngleDeg: number, nightBrightness: number, style: ShadeStyle): ShadeShape["layers"] {
  const { bandCount, margin, softness } = style;
  const phaseAngleRad = phaseAngleDeg * RAD_PER_DEG;
  const terminator = createIsophoteArc(phaseAngleRad, 0);
  const getBrightness = (bandIndex: number): number =>
    interpolateNumber(nightBrightness, 1, bandIndex / (bandCount + 1));

  const nightLayerCount = Math.min(MAX_NIGHT_LAYER_COUNT, Math.ceil(bandCount / 3));
  const nightLayer = {
    pathData: formatOutline([terminator, createLimbArc(1 + margin, Math.PI / 2, 1.5 * Math.PI)]),
    opacity: 1 - nightBrightness ** (1 / nightLayerCount),
  };
  // Each band starts at the terminator and so overlaps all the narrower ones.
  const bands = Array.from({ length: bandCount }, (_, index) => {
    const fraction = (index + 1) / bandCount;
    const sinSunAlt = softness * Math.sin(phaseAngleRad) * (0.4 * fraction + 0.6 * fraction ** 3);
    return {
      pathData: formatBand(terminator, createIsophoteArc(phaseAngleRad, sinSunAlt), 1 + margin),
      opacity: 1 - getBrightness(index + 1) / getBrightness(index + 2),
    };
  });
  // The faintest bands go first, so that the stronger ones cover the rounding errors of 8-bit blending.
  return [...bands.reverse(), ...Array.from({ length: nightLayerCount }, () => nightLayer)];
}

const MAX_CACHED_SHADE_COUNT = 8;
const layerCache = new Map<string, ShadeShape["layers"]>();

/** Returns the same array until the phase has visibly changed, so that React skips the layers on most frames. */
function getShadeLayers(
  phaseAngleDeg: number,
  nightBrightness: number,
  styleName: ShadeStyleName,
): ShadeShape["layers"] {
  const roundedPhaseAngleDeg = Math.round(10 * phaseAngleDeg) / 10;
  const roundedBrightness = Math.round(200 * nightBrightness) / 200;
  const cacheKey = `${styleName} ${roundedPhaseAngleDeg} ${roundedBrightness}`;
  const cachedLayers = layerCache.get(cacheKey);
  if (cachedLayers) return cachedLayers;
  if (layerCache.size >= MAX_CACHED_SHADE_COUNT) layerCache.clear();
  const layers = buildShadeLayers(roundedPhaseAngleDeg, roundedBrightness, SHADE_STYLES[styleName]);
  layerCache.set(cacheKey, layers);
  return layers;
}

/**
 * Shades the night side with `skyColor`, because the air in front of a body is lit whether the body is or not.
 * `nightBrightness` is the fraction of the picture that still shows there.
 */
export function buildPhaseShade(
  sunDirection: Vector<"view">,
  styleName: ShadeStyleName,
  skyColor: string,
  nightBrightness = 0,
): ShadeShape[] {
  const [x, y, z] = sunDirection;
  const phaseAngleDeg = Math.atan2(Math.hypot(x, y), z) * DEG_PER_RAD;
  if (phaseAngleDeg < MIN_PHASE_ANGLE_DEG) return [];
  const layers = getShadeLayers(phaseAngleDeg, nightBrightness, styleName);
  return [{ kind: "shade", key: "shade", layers, color: skyColor, rotationRad: Math.atan2(-y, x) }];
}

import { clampNumber, DEG_PER_RAD, RAD_PER_DEG } from "@/core/math/scalar";
import type { DisplaySettings } from "@/core/records/displaySettings";
import type { ImageType } from "@/core/records/equipment";
import { MAX_FOV_DEG, MIN_FOV_DEG, type Camera, type Viewport } from "@/core/scene/camera";

import type { OpticalField } from "./opticalSetup";

export const IMAGE_ORIENTATIONS: Record<ImageType, Pick<Camera, "rollDeg" | "isMirrored">> = {
  upright: { rollDeg: 0, isMirrored: false },
  inverted: { rollDeg: 180, isMirrored: false },
  mirrored: { rollDeg: 0, isMirrored: true },
};

/** Hides the drawings that an eyepiece or a finder does not show. */
export const INSTRUMENT_VIEW_SETTINGS: Partial<DisplaySettings> = {
  showLines: false,
  showArtwork: false,
  showAsterisms: false,
  showBoundaries: false,
  showEcliptic: false,
  showMeridian: false,
  altAzGrid: false,
  eqGrid: false,
};

/** A photograph hides the stars that the eye sees in a nebula and is dazzling, so only a camera's frame shows it. */
export const FIELD_SETTINGS_BY_SHAPE: Record<OpticalField["shape"], Partial<DisplaySettings>> = {
  circle: { ...INSTRUMENT_VIEW_SETTINGS, showPhotographs: false },
  frame: INSTRUMENT_VIEW_SETTINGS,
};

interface VerticalFit {
  /** In layout points, above and below. */
  margin: number;
  /** In a low viewport the panels stand at the side and the margins give way, so that this share of its height is used. */
  minHeightFraction: number;
}

const HORIZONTAL_MARGIN = 8;
/** Clears the top bar and the eyepiece panel. A circle has no corners, so it can reach further between them. */
const EYEPIECE_FITS: Record<OpticalField["shape"], VerticalFit> = {
  circle: { margin: 132, minHeightFraction: 0.56 },
  frame: { margin: 132, minHeightFraction: 0.36 },
};
/** Clears the taller panel of a star hop or a measurement. */
const PANEL_FIT: VerticalFit = { margin: 190, minHeightFraction: 0.42 };

/** Returns the camera's field at which a centred area of the sky just fits inside the margins of `viewport`. */
function getFittingFovDeg(
  area: { widthDeg: number; heightDeg: number },
  { width, height }: Viewport,
  { margin, minHeightFraction }: VerticalFit,
): number {
  const usableHeight = Math.max(height - 2 * margin, height * minHeightFraction);
  // In the stereographic projection a centred span is proportional to the tangent of a quarter of its angle.
  const tangentPerPoint = Math.max(
    Math.tan((area.widthDeg * RAD_PER_DEG) / 4) / (width - 2 * HORIZONTAL_MARGIN),
    Math.tan((area.heightDeg * RAD_PER_DEG) / 4) / usableHeight,
  );
  return clampNumber(4 * Math.atan(tangentPerPoint * Math.max(width, height)) * DEG_PER_RAD, MIN_FOV_DEG, MAX_FOV_DEG);
}

export function getEyepieceFovDeg(field: OpticalField, viewport: Viewport): number {
  const area = field.shape === "circle" ? { widthDeg: field.diameterDeg, heightDeg: field.diameterDeg } : field;
  return getFittingFovDeg(area, viewport, EYEPIECE_FITS[field.shape]);
}

/** Returns the camera's field at which a circle `spanDeg` across stays clear of a tool's panel. */
export function getPanelFovDeg(spanDeg: number, viewport: Viewport): number {
  return getFittingFovDeg({ widthDeg: spanDeg, heightDeg: spanDeg }, viewport, PANEL_FIT);
}

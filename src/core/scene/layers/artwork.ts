import { ARTWORK_FIGURES } from "@assets/artwork/figures";

import { clampNumber, DEG_PER_RAD, getRampFraction } from "@/core/math/scalar";
import { doConesOverlap, getDotProduct, type Vector } from "@/core/math/vector";

import type { ArtworkStyle } from "../patches/artworkRecord";
import { createPatchPlane, type PatchPlane } from "../patches/patchPlane";
import { placePatch } from "../patches/placePatch";
import type { ImagePatch, SceneContext } from "../types";

interface ArtworkFigure {
  constellations: readonly string[];
  planes: readonly PatchPlane[];
  maxOpacity: number;
}

/** The fields at which a figure is gone and whole. It makes way for the photographs, unless it is selected. */
const FADE_FOVS_DEG = [22, 45] as const;
const SELECTED_FADE_FOVS_DEG = [8, 20] as const;
/** Excludes the selected constellation's figure. */
const MAX_FIGURE_COUNT = 3;
/** A figure has faded out when it is this much farther from the centre of the view than the nearest figure. */
const FADE_WIDTH_DEG = 12;
/** The typical radius of a figure's body, as a fraction of the radius of its patch. */
const BODY_RADIUS_FRACTION = 0.25;

/** Al-Sufi’s river is a broad, featureless stroke that would outshine the figures beside it. */
const SUFI_ERIDANUS_OPACITY = 0.3;

const figuresByStyle: Partial<Record<ArtworkStyle, readonly ArtworkFigure[]>> = {};

function getFigures(style: ArtworkStyle): readonly ArtworkFigure[] {
  figuresByStyle[style] ??= ARTWORK_FIGURES.filter((record) => record.styles.includes(style)).map((record) => ({
    constellations: record.constellations,
    planes: record.patches.map(createPatchPlane),
    maxOpacity: record.origin === "sufi" && record.constellations.includes("Eri") ? SUFI_ERIDANUS_OPACITY : 1,
  }));
  return figuresByStyle[style];
}

/** Returns the distance from `direction` to the figure's body, negative inside it. */
function getFigureDistanceDeg({ planes }: ArtworkFigure, direction: Vector<"j2000">): number {
  let distanceDeg = Infinity;
  for (let index = 0; index < planes.length; index++) {
    const separationDeg = Math.acos(clampNumber(getDotProduct(planes[index].center, direction), -1, 1)) * DEG_PER_RAD;
    distanceDeg = Math.min(distanceDeg, separationDeg - BODY_RADIUS_FRACTION * planes[index].radiusDeg);
  }
  return distanceDeg;
}

export function buildArtwork({ projection, settings, selectedObject }: SceneContext): { patches: ImagePatch[] } {
  const patches: ImagePatch[] = [];
  const { fovDeg } = projection.camera;
  if (!settings.showArtwork || fovDeg <= SELECTED_FADE_FOVS_DEG[0]) return { patches };

  const figures = getFigures(settings.artworkStyle);
  const distancesDeg = figures.map((figure) => getFigureDistanceDeg(figure, projection.region.center));
  const sortedDistancesDeg = new Float64Array(distancesDeg).sort();
  const fadeStartDeg = sortedDistancesDeg[0];
  // Ending the fade at the first surplus figure limits the count without a figure ever appearing abruptly.
  const fadeEndDeg = Math.min(fadeStartDeg + FADE_WIDTH_DEG, sortedDistancesDeg[MAX_FIGURE_COUNT]);

  figures.forEach((figure, index) => {
    const isSelected =
      selectedObject?.type === "constellation" && figure.constellations.includes(selectedObject.abbreviation);
    if (!isSelected && distancesDeg[index] >= fadeEndDeg) return;
    const fadeOpacity = isSelected
      ? getRampFraction(fovDeg, ...SELECTED_FADE_FOVS_DEG)
      : getRampFraction(fovDeg, ...FADE_FOVS_DEG) * getRampFraction(distancesDeg[index], fadeEndDeg, fadeStartDeg);
    const opacity = (figure.maxOpacity * fadeOpacity * settings.artworkOpacity) / 100;
    if (opacity === 0) return;
    for (const plane of figure.planes) {
      const patch = doConesOverlap(plane, projection.region) && placePatch(plane, projection, opacity);
      if (patch) patches.push(patch);
    }
  });
  return { patches };
}

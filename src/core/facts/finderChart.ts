import { ARTWORK_FIGURES } from "@assets/artwork/figures";

import { getTargetDirection } from "@/core/astro/observation";
import type { Sky } from "@/core/astro/types";
import { hasFigure } from "@/core/catalog/hasFigure";
import type { Constellation, SkyObject } from "@/core/catalog/types";
import { getTangentBasis } from "@/core/math/rotation";
import { clampNumber } from "@/core/math/scalar";
import { DEFAULT_DISPLAY_SETTINGS } from "@/core/records/displaySettings";
import type { Scene, SceneInput } from "@/core/scene/buildScene";
import { MAX_FOV_DEG } from "@/core/scene/camera";
import { getFramingFovDeg } from "@/core/scene/framing";
import { loadScene } from "@/core/scene/loadScene";
import type { ArtworkStyle } from "@/core/scene/patches/artworkRecord";

import { getFigureFrame } from "./figureOutline";

interface FinderChartOptions extends Pick<SceneInput, "sky" | "catalog" | "palette" | "viewport"> {
  artworkStyle: ArtworkStyle;
}

/** Width over height. */
export const CHART_ASPECT_RATIO = 5 / 4;

/** Leaves room round a figure for its artwork and labels. */
const FIGURE_MARGIN_FACTOR = 1.35;
/** Artwork fades in a narrower field. */
const MIN_CONSTELLATION_FOV_DEG = 30;
const MAX_POINT_FOV_DEG = 30;
/** About the field of a finderscope. */
const FINDER_FOV_DEG = 6;
/** A chart is smaller than the screen, so the default limit would crowd it. */
const CHART_LIMITING_MAG = 4.4;

/** Returns the angle that the width of the chart spans. */
export function getChartFovDeg(object: SkyObject, sky: Sky): number {
  if (hasFigure(object)) {
    const { widthDeg, heightDeg } = getFigureFrame(object.figure);
    const figureFovDeg = FIGURE_MARGIN_FACTOR * Math.max(widthDeg, heightDeg * CHART_ASPECT_RATIO);
    const minFovDeg = object.type === "constellation" ? MIN_CONSTELLATION_FOV_DEG : FINDER_FOV_DEG;
    return clampNumber(figureFovDeg, minFovDeg, MAX_FOV_DEG);
  }
  const minFovDeg = object.type === "deepSky" ? FINDER_FOV_DEG : 0;
  return clampNumber(getFramingFovDeg(object, sky), minFovDeg, MAX_POINT_FOV_DEG);
}

function createSceneInput(object: SkyObject, options: FinderChartOptions): SceneInput {
  const { sky, artworkStyle, ...sceneOptions } = options;
  const center = hasFigure(object) ? getFigureFrame(object.figure).center : getTargetDirection(object.target, sky);
  const { east, north } = getTangentBasis(center);
  return {
    ...sceneOptions,
    // With the centre at the zenith, refraction does not distort the chart.
    sky: { ...sky, j2000ToHorizon: [east, north, center], aberration: [0, 0, 0] },
    camera: { azDeg: 180, altDeg: 90, rollDeg: 0, fovDeg: getChartFovDeg(object, sky), isMirrored: false },
    selectedObject: object,
    lightPollution: "darkSite",
    settings: {
      ...DEFAULT_DISPLAY_SETTINGS,
      limitingMag: CHART_LIMITING_MAG,
      showGround: false,
      showAtmosphere: false,
      showMilkyWay: false,
      showPlanets: false,
      showDeepSky: object.type === "deepSky" || object.type === "point",
      showLines: !hasFigure(object),
      showArtwork: object.type === "constellation",
      // In night mode the labels and the artwork are both red, and only brightness separates them.
      artworkOpacity: options.palette.bodies.usesNightImages ? 28 : 50,
      artworkStyle,
      labelDensity: object.type === "asterism" ? "low" : "medium",
      labelSize: "small",
    },
  };
}

/** Keeps only the constellation's own artwork and the labels of its brightest stars. */
async function isolateConstellation(scene: Scene, constellation: Constellation): Promise<Scene> {
  const { stars } = await scene.context.catalog.loadConstellationHighlights(constellation);
  const figures = ARTWORK_FIGURES.filter(({ constellations }) => constellations.includes(constellation.abbreviation));
  const imageIds = figures.flatMap(({ patches }) => patches.map(([imageId]) => imageId));
  return {
    ...scene,
    patches: scene.patches.filter(({ imageId }) => imageIds.includes(imageId)),
    labels: scene.labels.filter(({ kind, objectId }) => kind === "body" || stars.some(({ id }) => id === objectId)),
  };
}

/** Builds an atlas chart of `object`: north up, with no horizon or daylight. */
export async function loadFinderChart(object: SkyObject, options: FinderChartOptions): Promise<Scene> {
  const scene = await loadScene(createSceneInput(object, options));
  return object.type === "constellation" ? isolateConstellation(scene, object) : scene;
}

import { ARTWORK_FIGURES } from "@assets/artwork/figures";

import { hasFigure } from "@/core/catalog/hasFigure";
import type { Constellation, SkyObject } from "@/core/catalog/types";
import { getTangentBasis } from "@/core/math/rotation";
import { DEFAULT_DISPLAY_SETTINGS } from "@/core/records/displaySettings";
import type { Scene, SceneInput } from "@/core/scene/buildScene";
import { loadScene } from "@/core/scene/loadScene";
import type { ArtworkStyle } from "@/core/scene/patches/artworkRecord";

import { getChartView } from "./chartView";

interface FinderChartOptions extends Pick<SceneInput, "sky" | "catalog" | "palette" | "viewport"> {
  artworkStyle: ArtworkStyle;
}

/** A chart is smaller than the screen, so the default limit would crowd it. */
const CHART_LIMITING_MAG = 4.4;

function createSceneInput(object: SkyObject, options: FinderChartOptions): SceneInput {
  const { sky, artworkStyle, ...sceneOptions } = options;
  const { center, fovDeg } = getChartView(object, sky, artworkStyle);
  const { east, north } = getTangentBasis(center);
  return {
    ...sceneOptions,
    // With the centre at the zenith, refraction does not distort the chart.
    sky: { ...sky, j2000ToHorizon: [east, north, center], aberration: [0, 0, 0] },
    camera: { azDeg: 180, altDeg: 90, rollDeg: 0, fovDeg, isMirrored: false },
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

import { observeTarget } from "@/core/astro/observation";
import type { LightPollution } from "@/core/astro/skyBrightness";

import type { Camera, Viewport } from "./camera";
import { getSkyDimming } from "./dimming";
import type { LabelKind } from "./labels/labelStyles";
import { placeLabels, type PlacedLabel, type ScreenRect } from "./labels/placeLabels";
import { buildArtwork } from "./layers/artwork";
import { buildAtmosphere } from "./layers/atmosphere";
import { buildBodies, type BodyDisc } from "./layers/bodies";
import { buildBoundaries } from "./layers/boundaries";
import { buildDeepSkySymbols } from "./layers/deepSkySymbols";
import { buildAsterisms, buildConstellations, buildSelectedFigure } from "./layers/figures";
import { buildGround, getGroundOpacity } from "./layers/ground";
import { buildEcliptic, buildEquatorialGrid, buildHorizontalGrid, buildMeridian } from "./layers/guides";
import { buildMilkyWay } from "./layers/milkyWay";
import { buildPhotographs } from "./layers/photographs";
import { buildSelectionMarker } from "./layers/selectionMarker";
import { buildStars } from "./layers/stars";
import { isObjectHidden } from "./occlusion";
import { createSkyProjection } from "./skyProjection";
import { createStarScale } from "./stars/starScale";
import type {
  Glow,
  GradientShape,
  ImagePatch,
  LayerContent,
  PathShape,
  PickTarget,
  SceneContext,
  SceneLayer,
} from "./types";

export interface SceneInput extends Pick<SceneContext, "sky" | "catalog" | "settings" | "palette" | "selectedObject"> {
  camera: Camera;
  viewport: Viewport;
  lightPollution: LightPollution;
  /** The bars and panels over the viewport, which labels stay clear of. */
  coveredRects?: readonly ScreenRect[];
  /** Extra layers, drawn over the ground. */
  overlays?: readonly SceneLayer[];
  /** The labels of the previous frame, which keep their positions where they can. */
  previousLabels?: readonly PlacedLabel[];
  /** Whether this is a moving frame on a device that misses display refreshes. A frame at rest will follow it. */
  isRunningLate?: boolean;
}

/** One frame as plain data. The fields from `backgroundColor` to `labels` are in painting order. */
export interface Scene {
  backgroundColor: string;
  patches: ImagePatch[];
  gradients: GradientShape[];
  glows: Glow[];
  skyPaths: PathShape[];
  discs: BodyDisc[];
  foregroundPaths: PathShape[];
  labels: PlacedLabel[];
  /** Whether daylight, a photograph or a large disc could be behind a label, which then needs a dark backing to be read. */
  hasBrightBackground: boolean;
  isRunningLate: boolean;
  /** Everything selectable except stars, which picking finds in the catalogue. */
  pickTargets: PickTarget[];
  starCount: number;
  context: SceneContext;
}

/** The layers under the stars, lowest first. */
const BACKGROUND_LAYERS: readonly SceneLayer[] = [
  buildMilkyWay,
  buildPhotographs,
  buildArtwork,
  buildEquatorialGrid,
  buildHorizontalGrid,
  buildBoundaries,
  buildEcliptic,
  buildMeridian,
  buildAsterisms,
  buildConstellations,
  buildSelectedFigure,
  buildDeepSkySymbols,
];

/** The "Labels" option hides names, but not the lettering of the compass, grids and overlays. */
const GUIDE_LABEL_KINDS: readonly LabelKind[] = ["compass", "horizontalGrid", "equatorialGrid", "annotation"];

const CLOSE_UP_FOV_DEG = 10;
const LARGE_DISC_RADIUS = 60;
const BRIGHT_SKY_SUN_ALT_DEG = -8;

export function createSceneContext(input: SceneInput): SceneContext {
  const { sky, catalog, settings, palette, selectedObject, camera } = input;
  const dimming = getSkyDimming(sky, settings, input.lightPollution);
  const selectionAltDeg = selectedObject ? observeTarget(selectedObject.target, sky).altDeg : undefined;
  return {
    sky,
    catalog,
    settings,
    palette,
    selectedObject,
    dimming,
    projection: createSkyProjection(sky, camera, input.viewport),
    starScale: createStarScale(Math.min(settings.limitingMag, dimming.nakedEyeLimitMag), camera.fovDeg),
    groundOpacity: settings.showGround ? getGroundOpacity(camera, selectionAltDeg) : 0,
  };
}

function collectPaths(layers: readonly LayerContent[]): PathShape[] {
  return layers.flatMap((layer) => layer.paths ?? []).filter((path) => path.pathData !== "");
}

export function buildScene(input: SceneInput): Scene {
  const { viewport, settings, coveredRects = [], overlays = [], previousLabels = [] } = input;
  const context = createSceneContext(input);
  const atmosphere = buildAtmosphere(context);
  const stars = buildStars(context);
  const bodies = buildBodies(context, atmosphere);
  const skyLayers: LayerContent[] = [...BACKGROUND_LAYERS.map((buildLayer) => buildLayer(context)), stars, bodies];
  const patches = skyLayers.flatMap((layer) => layer.patches ?? []);
  const glows = skyLayers.flatMap((layer) => layer.glows ?? []);
  const pickTargets = skyLayers.flatMap((layer) => layer.pickTargets ?? []);
  const foregroundLayers = [
    buildGround(context, atmosphere.colors),
    ...overlays.map((buildLayer) => buildLayer(context)),
    buildSelectionMarker(context, pickTargets),
  ];

  const opaqueTargets = pickTargets.filter((target) => target.isOpaque);
  const candidates = [...skyLayers, ...foregroundLayers]
    .flatMap((layer) => layer.labels ?? [])
    .filter((label) => context.projection.isOnScreen(label, label.clearance))
    .filter(
      (label) =>
        GUIDE_LABEL_KINDS.includes(label.kind) ||
        (settings.showLabels && !isObjectHidden(label, opaqueTargets, context)),
    );
  // A later layer's label replaces an earlier one with the same key, as the selection marker's does.
  const uniqueCandidates = [...new Map(candidates.map((label) => [label.key, label])).values()];
  const hasBrightPictures =
    input.camera.fovDeg < CLOSE_UP_FOV_DEG &&
    (opaqueTargets.some((target) => target.radius > LARGE_DISC_RADIUS) || patches.some((patch) => patch.opacity > 0.5));

  return {
    backgroundColor: atmosphere.backgroundColor,
    patches,
    gradients: atmosphere.gradients,
    skyPaths: collectPaths(skyLayers),
    glows,
    discs: bodies.discs,
    foregroundPaths: collectPaths(foregroundLayers),
    labels: placeLabels(uniqueCandidates, {
      viewport,
      coveredRects,
      overlays: foregroundLayers.filter((layer) => layer.coversRect),
      obstacles: [...glows, ...bodies.pickTargets],
      previousLabels,
      settings,
    }),
    hasBrightBackground: hasBrightPictures || atmosphere.colors.sunAltDeg > BRIGHT_SKY_SUN_ALT_DEG,
    isRunningLate: input.isRunningLate ?? false,
    pickTargets,
    starCount: stars.starCount,
    context,
  };
}

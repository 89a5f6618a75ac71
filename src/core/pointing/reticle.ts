import { convertApparentToJ2000 } from "@/core/astro/observation";
import type { Constellation } from "@/core/catalog/types";
import { findConstellationAt } from "@/core/facts/objectSummary";
import { clampNumber } from "@/core/math/scalar";
import { doRectsOverlap, isPointInRect } from "@/core/scene/labels/placeLabels";
import { getViewCenter } from "@/core/scene/overlayShapes";
import type { Scene } from "@/core/scene/buildScene";
import { formatCircle, formatCrosshair } from "@/core/scene/pathData";
import { findNearbyTargets } from "@/core/scene/picking";
import type { LayerContent, PickTarget, SceneContext } from "@/core/scene/types";
import type { ScreenPoint } from "@/core/scene/viewProjection";

export interface ReticleContent {
  objectId: string | undefined;
  /** The constellation of the object, or else of the centre of the view. */
  constellation: Constellation | undefined;
}

/** The radius of the reticle's ring in layout points. */
export const RETICLE_RADIUS = 22;
const TICK_LENGTH = 6;
const RING_PATH_KEY = "reticleRing";
const TYPICAL_LABEL_SIZE = { width: 170, height: 48 };

const NAMING_RADIUS_DEG = 2;
/** In layout points. In a narrow field, 2° would reach beyond the screen. */
const MAX_NAMING_RADIUS = 100;

/** An object stands out when it is no more than this much fainter than the brightest one near the reticle. */
const STANDOUT_RANGE_MAG = 3;
/** In magnitudes above the faint stars of this zoom: what always stands out, and what never does. */
const ALWAYS_STANDOUT_EXCESS_MAG = 5.5;
const MIN_STANDOUT_EXCESS_MAG = 2.5;

function findReticleTarget(scene: Scene, center: ScreenPoint): PickTarget | undefined {
  const { projection, starScale } = scene.context;
  const radius = Math.min(NAMING_RADIUS_DEG * projection.pointsPerDeg, MAX_NAMING_RADIUS);
  const targets = findNearbyTargets(scene, center, radius).sort((a, b) => a.distance - b.distance);
  const standoutMag = clampNumber(
    Math.min(...targets.map(({ magnitude }) => magnitude)) + STANDOUT_RANGE_MAG,
    starScale.referenceMag - ALWAYS_STANDOUT_EXCESS_MAG,
    starScale.referenceMag - MIN_STANDOUT_EXCESS_MAG,
  );
  return targets.find(({ magnitude }) => magnitude <= standoutMag) ?? targets.at(0);
}

/** Names the nearest object within 2° that stands out at this zoom, or else the nearest one that is drawn. */
export function getReticleContent(scene: Scene): ReticleContent {
  const { projection, sky, catalog } = scene.context;
  const center = getViewCenter(projection);
  const target = findReticleTarget(scene, center);
  const direction = convertApparentToJ2000(projection.unprojectPoint(target ?? center), sky);
  return { objectId: target?.objectId, constellation: findConstellationAt(direction, catalog.constellations) };
}

export function buildReticleRing({ projection, palette }: SceneContext): LayerContent {
  const center = getViewCenter(projection);
  const pathData =
    formatCircle(center, RETICLE_RADIUS) + formatCrosshair(center, RETICLE_RADIUS - TICK_LENGTH, RETICLE_RADIUS);
  return {
    paths: [{ key: RING_PATH_KEY, pathData, stroke: palette.annotation, strokeWidth: 1.5 }],
    coversRect: (rect) => isPointInRect(center, rect, RETICLE_RADIUS),
  };
}

/** Returns how far above the centre the reticle's label ends. With a selection it also clears the guide arrow. */
export function getReticleLabelOffset(hasSelection: boolean): number {
  return RETICLE_RADIUS + (hasSelection ? 36 : 12);
}

/** Keeps the sky's labels out from under the reticle's label. */
export function reserveReticleLabelSpace({ projection, selectedObject }: SceneContext): LayerContent {
  const { x, y } = getViewCenter(projection);
  const { width, height } = TYPICAL_LABEL_SIZE;
  const top = y - getReticleLabelOffset(selectedObject !== null) - height;
  return { coversRect: (rect) => doRectsOverlap(rect, { left: x - width / 2, top, width, height }) };
}

export function hasReticleRing(scene: Scene): boolean {
  return scene.foregroundPaths.some((path) => path.key === RING_PATH_KEY);
}

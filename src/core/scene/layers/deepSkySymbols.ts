import type { DeepSkyKind, DeepSkyObject } from "@/core/catalog/types";
import { getTangentBasis, rotateAboutAxis } from "@/core/math/rotation";
import { addVectors, scaleVector } from "@/core/math/vector";

import { DENSITY_OFFSETS_MAG } from "../labels/labelStyles";
import { formatCircle, formatCrosshair, formatEllipse, formatPolygon } from "../pathData";
import type { SkyProjection } from "../skyProjection";
import type { LabelCandidate, LayerContent, PathShape, PickTarget, SceneContext } from "../types";
import type { ProjectedPoint } from "../viewProjection";
import { isShownByPhotograph } from "./photographs";

const MIN_SYMBOL_RADIUS = 4;
/** A larger symbol is drawn fainter, so that it does not compete with the stars, and gives way to a photograph. */
const LARGE_SYMBOL_RADIUS = 11;
/** The corner of a larger square reads as a stray line, and overstates the nebula. */
const MAX_SQUARE_RADIUS = 40;
const DASHED_KINDS: readonly DeepSkyKind[] = ["openCluster", "starGroup", "galaxyGroup", "darkNebula"];
const ASSUMED_MAGNITUDE = 11;

function getSymbolRadius(object: DeepSkyObject, center: ProjectedPoint): number {
  return Math.max(MIN_SYMBOL_RADIUS, ((object.majorAxisArcmin ?? 0) / 120) * center.pointsPerDeg);
}

/** The object's ellipse at its true size and angle, or a circle when either is unknown. */
function formatOutline(
  object: DeepSkyObject,
  center: ProjectedPoint,
  radius: number,
  projection: SkyProjection,
): string {
  const { majorAxisArcmin, minorAxisArcmin, positionAngleDeg, target } = object;
  if (!majorAxisArcmin || !minorAxisArcmin || positionAngleDeg === null) return formatCircle(center, radius);
  const majorAxis = rotateAboutAxis(getTangentBasis(target.direction).north, target.direction, -positionAngleDeg);
  const axisPoint = projection.projectJ2000(addVectors(target.direction, scaleVector(majorAxis, 1e-4)));
  const minorRadius = Math.max(MIN_SYMBOL_RADIUS / 2, (radius * minorAxisArcmin) / majorAxisArcmin);
  return formatEllipse(center, radius, minorRadius, Math.atan2(axisPoint.y - center.y, axisPoint.x - center.x));
}

/** The conventional atlas symbol of the object's kind. */
function formatSymbol(
  object: DeepSkyObject,
  center: ProjectedPoint,
  radius: number,
  projection: SkyProjection,
): string {
  switch (object.kind) {
    case "globularCluster":
      return formatCircle(center, radius) + formatCrosshair(center, Math.max(0, radius - 8), radius);
    case "planetaryNebula":
      return formatCircle(center, radius) + formatCrosshair(center, radius, radius + 3);
    case "nebula":
    case "darkNebula":
    case "supernovaRemnant":
      if (radius > MAX_SQUARE_RADIUS) return formatOutline(object, center, radius, projection);
      return formatPolygon([
        { x: center.x - radius, y: center.y - radius },
        { x: center.x + radius, y: center.y - radius },
        { x: center.x + radius, y: center.y + radius },
        { x: center.x - radius, y: center.y + radius },
      ]);
    default:
      return formatOutline(object, center, radius, projection);
  }
}

function listShownObjects({
  settings,
  catalog,
  projection,
  selectedObject,
  starScale,
}: SceneContext): readonly DeepSkyObject[] {
  let objects = settings.showDeepSky ? catalog.getDeepSkyObjects(projection.region, projection.camera.fovDeg) : [];
  if (settings.realisticSky)
    objects = objects.filter((object) => (object.magnitude ?? ASSUMED_MAGNITUDE) <= starScale.limitingMag);
  if (selectedObject?.type !== "deepSky") return objects;
  return [selectedObject, ...objects.filter((object) => object.id !== selectedObject.id)];
}

export function buildDeepSkySymbols(context: SceneContext): LayerContent {
  const { projection, palette, settings } = context;
  // A symbol appears first, and its label at a field this many times narrower.
  const labelFovDeg = projection.camera.fovDeg * 2 ** (0.25 - 0.6 * DENSITY_OFFSETS_MAG[settings.labelDensity]);
  const createPath = (key: string, opacity: number, dashLength?: number): PathShape => {
    return { key, pathData: "", stroke: palette.deepSkySymbol, strokeWidth: 0.5, opacity, dashLength };
  };
  const smallPaths = { solid: createPath("deepSky", 0.9), dashed: createPath("deepSkyDashed", 1, 2) };
  const largePaths = { solid: createPath("deepSkyLarge", 0.4), dashed: createPath("deepSkyLargeDashed", 0.55, 4) };
  const labels: LabelCandidate[] = [];
  const pickTargets: PickTarget[] = [];

  for (const object of listShownObjects(context)) {
    const center = projection.projectJ2000(object.target.direction);
    const radius = getSymbolRadius(object, center);
    if (!projection.isOnScreen(center, radius)) continue;
    const isLarge = radius >= LARGE_SYMBOL_RADIUS;
    const path = (isLarge ? largePaths : smallPaths)[DASHED_KINDS.includes(object.kind) ? "dashed" : "solid"];
    if (!(isLarge && isShownByPhotograph(object, context)))
      path.pathData += formatSymbol(object, center, radius, projection);

    const { x, y } = center;
    const objectId = object.id;
    // A symbol stands out more than the object's own magnitude suggests.
    const magnitude = 0.6 * (object.magnitude ?? ASSUMED_MAGNITUDE) + (object.messierNumber === null ? 1.5 : 0);
    pickTargets.push({ objectId, x, y, radius, magnitude });
    if (object.maxFovDeg >= labelFovDeg || object.messierNumber !== null) {
      labels.push({
        key: objectId,
        objectId,
        text: object.name,
        kind: "deepSky",
        x,
        y,
        clearance: Math.min(radius, 90),
        rank: magnitude,
      });
    }
  }

  return { paths: [...Object.values(smallPaths), ...Object.values(largePaths)], labels, pickTargets };
}

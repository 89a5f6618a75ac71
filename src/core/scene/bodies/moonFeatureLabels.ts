import { MOON_FEATURES } from "@assets/bodies/moon_features";

import { BODY_CONSTANTS } from "@/core/astro/bodies";
import { applyRotation } from "@/core/math/rotation";
import { createDirection, getDotProduct, type Vector } from "@/core/math/vector";
import type { DisplaySettings } from "@/core/records/displaySettings";

import type { LabelCandidate, SceneContext } from "../types";
import type { ScreenPoint } from "../viewProjection";
import type { BodyView } from "./bodyView";
import { applyTransform, type AffineTransform } from "./discShapes";
import { getMoonMesh, type MoonMesh } from "./moonMesh";
import type { PlacedBody } from "./placeBodies";

const DENSITY_FACTORS: Record<DisplaySettings["labelDensity"], number> = { low: 0.65, medium: 1, high: 1.5 };

/** Under a Sun lower than about 2°, the ground is too dark to show a feature. */
const MIN_SIN_SUN_ALT = 0.035;

let cache: { mesh: MoonMesh; pointsByName: Map<string, ScreenPoint | undefined> } | undefined;

/** A label follows the mesh, so that it stays exactly on its feature in the picture. */
function getFeaturePoint(mesh: MoonMesh, name: string, direction: Vector<"body">): ScreenPoint | undefined {
  if (cache?.mesh !== mesh) cache = { mesh, pointsByName: new Map() };
  if (!cache.pointsByName.has(name)) cache.pointsByName.set(name, mesh.projectPoint(direction));
  return cache.pointsByName.get(name);
}

/** Names the features that face the observer and are in sunlight. A crater's label stands beside it. */
export function buildMoonFeatureLabels(
  moon: PlacedBody,
  view: BodyView,
  transform: AffineTransform,
  { settings }: SceneContext,
): LabelCandidate[] {
  const effectiveRadius = moon.trueRadius * DENSITY_FACTORS[settings.labelDensity];
  if (effectiveRadius < MOON_FEATURES[0].minMoonRadius) return [];
  const mesh = getMoonMesh(view.observerDirection);
  const sunDirection = applyRotation(view.j2000ToBody, moon.state.sunDirection);
  const pointsPerKm = moon.trueRadius / BODY_CONSTANTS.moon.equatorialRadiusKm;
  const labels: LabelCandidate[] = [];

  for (const { name, kind, lonDeg, latDeg, diameterKm, minMoonRadius } of MOON_FEATURES) {
    if (minMoonRadius > effectiveRadius) break;
    const direction = createDirection<"body">(lonDeg, latDeg);
    if (getDotProduct(direction, sunDirection) < MIN_SIN_SUN_ALT) continue;
    const discPoint = getFeaturePoint(mesh, name, direction);
    if (!discPoint) continue;
    labels.push({
      key: `moon-${name}`,
      text: name,
      kind: "surfaceFeature",
      ...applyTransform(transform, discPoint),
      clearance: kind === "crater" ? (diameterKm / 2) * pointsPerKm : 0,
      rank: minMoonRadius / 100,
    });
  }
  return labels;
}

import { MOON_FEATURES } from "@assets/bodies/moon_features";

import { BODY_CONSTANTS } from "@/core/astro/bodies";
import { applyRotation } from "@/core/math/rotation";
import { createDirection, getDotProduct } from "@/core/math/vector";
import type { DisplaySettings } from "@/core/records/displaySettings";

import type { LabelCandidate, SceneContext } from "../types";
import type { BodyView } from "./bodyView";
import { applyTransform, type AffineTransform } from "./discShapes";
import type { PlacedBody } from "./placeBodies";

const DENSITY_FACTORS: Record<DisplaySettings["labelDensity"], number> = { low: 0.65, medium: 1, high: 1.5 };

/** Nearer to the limb than this cosine, about 78° from the centre of the disc, a feature is too foreshortened to see. */
const MIN_COS_VIEW_ANGLE = 0.2;
/** Under a Sun lower than about 2°, the ground is too dark to show a feature. */
const MIN_SIN_SUN_ALT = 0.035;

/** Names the features that face the observer and are in sunlight. A crater's label stands beside it. */
export function buildMoonFeatureLabels(
  moon: PlacedBody,
  view: BodyView,
  transform: AffineTransform,
  { settings }: SceneContext,
): LabelCandidate[] {
  const effectiveRadius = moon.trueRadius * DENSITY_FACTORS[settings.labelDensity];
  const sunDirection = applyRotation(view.j2000ToBody, moon.state.sunDirection);
  const pointsPerKm = moon.trueRadius / BODY_CONSTANTS.moon.equatorialRadiusKm;
  const labels: LabelCandidate[] = [];

  for (const { name, kind, lonDeg, latDeg, diameterKm, minMoonRadius } of MOON_FEATURES) {
    if (minMoonRadius > effectiveRadius) break;
    const direction = createDirection<"body">(lonDeg, latDeg);
    const [east, north, cosViewAngle] = applyRotation(view.bodyToView, direction);
    if (cosViewAngle < MIN_COS_VIEW_ANGLE || getDotProduct(direction, sunDirection) < MIN_SIN_SUN_ALT) continue;
    labels.push({
      key: `moon-${name}`,
      text: name,
      kind: "surfaceFeature",
      ...applyTransform(transform, { x: east, y: -north }),
      clearance: kind === "crater" ? (diameterKm / 2) * pointsPerKm : 0,
      rank: minMoonRadius / 100,
    });
  }
  return labels;
}

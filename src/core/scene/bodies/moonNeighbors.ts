import { isBehindBody } from "../occlusion";
import { findStarsNearPoint } from "../stars/visibleStars";
import type { SceneContext } from "../types";
import { getScreenDistance, type ScreenPoint } from "../viewProjection";
import type { PlacedBody } from "./placeBodies";

/** A star stands out when it is this much brighter than `StarScale.referenceMag`. */
const PROMINENCE_MAG = 3.5;
const SEARCH_RADIUS = 22;

/** Returns the prominent stars, and the selected one, that an enlarged Moon could cover although the true one does not. */
export function findNeighborStars(moon: PlacedBody, context: SceneContext): ScreenPoint[] {
  const { starScale, projection, selectedObject } = context;
  const limitingMag = Math.min(starScale.limitingMag, starScale.referenceMag - PROMINENCE_MAG);
  const prominentContext = { ...context, starScale: { ...starScale, limitingMag, deepLimitingMag: -Infinity } };
  const stars: ScreenPoint[] = findStarsNearPoint(prominentContext, moon, SEARCH_RADIUS);
  if (selectedObject?.type === "star") stars.push(projection.projectTarget(selectedObject.target));
  return stars.filter(
    (star) => getScreenDistance(star, moon) < SEARCH_RADIUS && !isBehindBody(star, moon.state, context),
  );
}
